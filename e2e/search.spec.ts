import {createReportPdf} from '../test/backend';
import {createChatTeam, postMessage, postMessages} from '../test/chatBackend';
import {expect, pressButton, test} from './fixtures';

test('each result of a search opens its item', async ({openDevice}) => {
  const {manager, member, workspace, channel} = await createChatTeam();
  const content = await createReportPdf({title: 'Demurrage', pageCount: 1});
  await manager.upload('/documents', {folderId: workspace.rootFolderId, filename: 'Carriers.pdf', content});
  await postMessage(manager, channel, 'Who pays the démurrage?');
  await postMessages(manager, channel, 60);
  await expect.poll(async () => (await member.get('/search?query=demurrage')).items.length).toBe(2);
  const {page} = await openDevice(member);

  await pressButton(page, 'Open search');
  await page.getByRole('searchbox', {name: 'Search everything'}).pressSequentially('DEMURR');
  await pressButton(page, /Carriers\.pdf Demurrage/);
  await expect(page.getByRole('heading', {name: 'Carriers'})).toBeVisible();
  await pressButton(page, 'Back');
  await pressButton(page, /Who pays the démurrage/);

  await expect(page.getByTestId('highlighted-message').getByText('Who pays the démurrage?')).toBeInViewport();
});
