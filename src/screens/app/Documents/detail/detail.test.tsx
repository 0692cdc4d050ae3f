import {screen, waitFor} from '@testing-library/react-native';
import {createTeamDocument, openDocumentDetail, uploadTestDocument} from '../../../../../test/documents';
import {fillField, pressButton, pressHardwareBack, pressTab} from '../../../../../test/renderApp';

const RESTRICTED_ACTION = /^(Share|Permissions|Delete)$/;

test('a member with view permission is not offered Share, Permissions or Delete', async () => {
  await openDocumentDetail((await createTeamDocument()).member);
  expect(screen.queryByText(RESTRICTED_ACTION)).toBeNull();

  await pressButton('More actions');

  expect(await screen.findByRole('button', {name: 'Download'})).toBeOnTheScreen();
  expect(screen.queryByText(RESTRICTED_ACTION)).toBeNull();
});

test('offline, the actions that need the server are disabled', async () => {
  const device = await openDocumentDetail((await createTeamDocument()).manager);

  await device.setAirplaneMode(true);

  expect(screen.getAllByRole('button', {name: RESTRICTED_ACTION, disabled: true})).toHaveLength(3);
});

test('offline, a section that is not cached says when it will load', async () => {
  const device = await openDocumentDetail((await createTeamDocument()).member);
  await device.setAirplaneMode(true);

  await pressTab('Activity');

  expect(await screen.findByText('The activity will load when you reconnect.')).toBeVisible();
});

test('with large text, the page repeats a name that the header truncates', async () => {
  const {member, document} = await createTeamDocument({filename: 'Operations report.txt'});

  await openDocumentDetail(member, document.name);

  expect(screen.getByText('Operations report.txt')).toBeVisible();
});

test('an old version is restored as a new one', async () => {
  const {manager, workspace} = await createTeamDocument();
  await uploadTestDocument(manager, workspace);
  await openDocumentDetail(manager);

  await pressButton('Actions for version 1');
  await pressButton('Restore as a new version');
  await pressButton('Restore version');

  expect(await screen.findByRole('button', {name: 'v3'})).toHaveTextContent(/Current/);
});

test('deleting returns to a list without the document', async () => {
  await openDocumentDetail((await createTeamDocument()).manager);

  await pressButton('Delete');
  await pressButton('Delete document');

  expect(await screen.findByText('No documents yet')).toBeVisible();
});

test('the activity trail says who did what', async () => {
  await openDocumentDetail((await createTeamDocument()).member);

  await pressTab('Activity');

  expect(await screen.findByText('Uploaded version 1')).toBeVisible();
  expect(screen.getByText(/^Amara Diallo · /)).toBeVisible();
});

describe('a comment', () => {
  async function postComment(text) {
    await pressButton('Comment');
    await fillField('Your comment', text);
    await pressButton('Post comment');
  }

  test('tags a colleague who is picked from the suggestions', async () => {
    const {manager, member, document} = await createTeamDocument();
    await openDocumentDetail(member);
    await pressButton('Comment');

    await fillField('Your comment', 'Over to @am');
    await pressButton('Tag Amara Diallo');
    await pressButton('Post comment');

    expect(await screen.findByText('Over to @Amara Diallo')).toBeVisible();
    await waitFor(async () =>
      expect((await manager.get('/notifications')).items).toMatchObject([{kind: 'mention', refId: document.id}]),
    );
  });

  test('written offline is pending until the device reconnects', async () => {
    const {member, document} = await createTeamDocument();
    const device = await openDocumentDetail(member);
    await device.setAirplaneMode(true);
    await postComment('Agreed');
    await screen.findByText('Pending');

    await device.setAirplaneMode(false);

    await waitFor(() => expect(screen.queryAllByText('Pending').length).toBe(0));
    expect(await screen.findByText('Agreed')).toBeVisible();
    expect((await member.get(`/documents/${document.id}/comments`)).items).toHaveLength(1);
  });

  test('lists its links in a sheet', async () => {
    await openDocumentDetail((await createTeamDocument()).member);
    await postComment('See https://portico.invalid/rates');

    await pressButton('Links in this comment');

    expect(await screen.findByRole('button', {name: /^Open link/})).toHaveTextContent(/portico\.invalid\/rates/);
  });

  test('is kept as a draft when its sheet is closed', async () => {
    await openDocumentDetail((await createTeamDocument()).member);
    await pressButton('Comment');
    await fillField('Your comment', 'Not sure about');

    await pressHardwareBack();

    expect(await screen.findByText('Draft: Not sure about')).toBeVisible();
  });
});
