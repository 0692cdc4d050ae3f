import {createReportPdf, createTestTeam} from '../test/backend';
import {expect, pressButton, pressTab, test} from './fixtures';

test('a document that is kept offline opens after a restart in airplane mode', async ({openDevice}) => {
  const {manager, member, workspace} = await createTestTeam();
  const content = await createReportPdf({title: 'Site safety plan', pageCount: 2});
  await manager.upload('/documents', {folderId: workspace.rootFolderId, filename: 'Site safety plan.pdf', content});
  const {page, setAirplaneMode} = await openDevice(member);
  await pressTab(page, 'Documents');
  await pressButton(page, /^Site safety plan\.pdf/);
  await page.getByRole('switch', {name: /^Keep offline/}).click();
  await expect(page.getByText('Version 1 is on this device')).toBeVisible();

  await setAirplaneMode(true);
  await page.reload();
  await pressTab(page, 'Documents');
  await pressButton(page, /^Offline/);
  await pressButton(page, /^Site safety plan\.pdf/);

  await expect(page.getByRole('img', {name: /Site safety plan.*Page 2 of 2/})).toBeVisible();
});
