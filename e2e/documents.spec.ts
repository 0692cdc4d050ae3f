import {createReportPdf, createTestTeam} from '../test/backend';
import {expect, pickFile, pressButton, pressTab, test} from './fixtures';

const DOCUMENT_NAME = 'Annual report.pdf';
const DOCUMENT_ROW_NAME = /^Annual report\.pdf/;

const createContent = () => createReportPdf({title: 'Annual report', paddingSizeBytes: 2_097_152});

async function createTeamWithDocument() {
  const team = await createTestTeam();
  await team.manager.upload('/documents', {
    folderId: team.workspace.rootFolderId,
    filename: DOCUMENT_NAME,
    content: await createContent(),
  });
  return team;
}

test("a manager's 2 MB PDF becomes an audited version 1 with a preview", async ({openDevice}) => {
  const {admin, manager} = await createTestTeam();
  const {page} = await openDevice(manager);
  await pressTab(page, 'Documents');

  await pressButton(page, 'Upload a document');
  await pickFile(page, 'File', {name: DOCUMENT_NAME, content: await createContent()});
  await pressButton(page, 'Upload');

  await expect(page.getByRole('button', {name: DOCUMENT_ROW_NAME})).toContainText('Version 1 · 2.0 MB');
  await pressButton(page, DOCUMENT_ROW_NAME);
  await pressButton(page, 'Open preview');
  await expect(page.getByRole('img', {name: /Annual report.*Page 1 of 1/})).toBeVisible();
  expect((await admin.get('/admin/audit-entries?action=upload')).items).toMatchObject([{actorId: manager.id}]);
});

test('the same name becomes the current version 2, above version 1', async ({openDevice}) => {
  const {page} = await openDevice((await createTeamWithDocument()).manager);
  await pressTab(page, 'Documents');

  await pressButton(page, 'Add a document or folder');
  await pickFile(page, 'File', {name: DOCUMENT_NAME, content: await createContent()});
  await pressButton(page, 'Upload version 2');

  await expect(page.getByRole('button', {name: DOCUMENT_ROW_NAME})).toContainText('Version 2');
  await pressButton(page, DOCUMENT_ROW_NAME);
  await expect(page.getByRole('button', {name: /^Version \d/})).toHaveText([/^v2.*Current$/, /^v1/]);
});

test('a member with view permission is not offered Share, Permissions or Delete', async ({openDevice}) => {
  const {page} = await openDevice((await createTeamWithDocument()).member);
  await pressTab(page, 'Documents');

  await pressButton(page, DOCUMENT_ROW_NAME);

  await expect(page.getByRole('button', {name: 'Download'})).toBeVisible();
  await expect(page.getByRole('button', {name: /^(Share|Permissions|Delete)$/})).toHaveCount(0);
});
