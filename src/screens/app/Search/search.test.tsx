import {screen, waitFor} from '@testing-library/react-native';
import {createTestTeam} from '../../../../test/backend';
import {createChatTeam, postMessage, postMessages} from '../../../../test/chatBackend';
import {createTeamDocument, uploadTestDocument} from '../../../../test/documents';
import {waitForSettledFailure} from '../../../../test/offline';
import {createTestEvent, createTestOrder, createTestTask} from '../../../../test/planning';
import {keepDocumentOffline} from '../../../../test/previews';
import {fillField, pressButton, renderApp} from '../../../../test/renderApp';

const SEARCH_REQUEST = /^GET \/search/;

async function openSearch(user, query) {
  const device = await renderApp(user);
  await pressButton('Open search');
  await fillField('Search everything', query);
  return device;
}

async function searchOffline(query) {
  const team = await keepDocumentOffline();
  await uploadTestDocument(team.manager, team.workspace, {filename: 'Floor plan.txt'});
  await pressButton('Back');
  await team.device.setAirplaneMode(true);
  await pressButton('Open search');
  await fillField('Search offline documents', query);
  return team;
}

test('each type of result has its own group', async () => {
  const team = await createChatTeam();
  await uploadTestDocument(team.manager, team.workspace, {filename: 'Jonas.txt'});
  await postMessage(team.manager, team.channel, 'Welcome, Jonas');
  await createTestTask(team, {title: 'Train Jonas'});
  await createTestEvent(team, {title: 'Meet Jonas'});
  await createTestOrder(team, {description: 'A laptop for Jonas'});

  await openSearch(team.manager, 'jonas');

  for (const name of ['People', 'Documents', 'Messages', 'Tasks', 'Events', 'Purchase orders']) {
    expect(await screen.findByRole('heading', {name})).toBeOnTheScreen();
  }
});

test('the match is highlighted', async () => {
  const {manager, member, channel} = await createChatTeam();
  await postMessage(manager, channel, '🎉 Welcome to Zürich');

  await openSearch(member, 'zuri');

  expect(await screen.findByTestId('search-match')).toHaveTextContent('Züri');
});

test('a message result opens the thread at that message', async () => {
  const {manager, member, channel} = await createChatTeam();
  await postMessage(manager, channel, 'Demurrage applies');
  await postMessages(manager, channel, 3);
  await openSearch(member, 'demurrage');

  await pressButton(/Demurrage/);

  expect(await screen.findByTestId('highlighted-message')).toHaveTextContent(/Demurrage applies/);
});

test('a document result opens the document', async () => {
  const {member} = await createTeamDocument();
  await openSearch(member, 'plan');

  await pressButton('Plan');

  expect(await screen.findByRole('switch', {name: /^Keep offline/})).toBeOnTheScreen();
});

test('a person result opens a direct message', async () => {
  const {member} = await createTestTeam();
  await openSearch(member, 'amara');

  await pressButton('Amara Diallo');

  expect(await screen.findByText('Direct message')).toBeOnTheScreen();
});

test('the user is offered no message to themselves', async () => {
  const {member} = await createTestTeam();

  await openSearch(member, 'jonas');

  await screen.findByText('You');
  expect(screen.queryByRole('button', {name: /Weber/})).toBeNull();
});

test('"See all" lists the results that the group leaves out', async () => {
  const {manager, member, channel} = await createChatTeam();
  await postMessages(manager, channel, 4);
  await openSearch(member, 'message');

  await pressButton('See all messages');

  expect(await screen.findByText('Message 1')).toBeOnTheScreen();
});

test('a complete group has no "See all"', async () => {
  const {manager, member, channel} = await createChatTeam();
  await postMessages(manager, channel, 3);

  await openSearch(member, 'message');

  await screen.findByText('Message 1');
  expect(screen.queryByText('See all messages')).toBeNull();
});

test('the results stay while the next ones load', async () => {
  const {member} = await createTeamDocument();
  const {network} = await openSearch(member, 'pl');
  await screen.findByText('Plan.txt');
  network.interceptRequests(SEARCH_REQUEST, () => {}, Infinity);

  await fillField('Search everything', 'plant');

  await waitFor(() => expect(network.requestLines).toContainEqual(expect.stringContaining('query=plant')));
  expect(screen.getByText('Plan.txt')).toBeOnTheScreen();
});

test('the results are current after going back to them', async () => {
  const {manager, member, channel} = await createChatTeam();
  const message = await postMessage(manager, channel, 'Demurrage applies');
  await openSearch(member, 'demurrage');
  await pressButton(/Demurrage/);
  await manager.delete(`/messages/${message.id}`);

  await pressButton('Back');

  expect(await screen.findByText('No matches')).toBeOnTheScreen();
});

test('a document that is deleted leaves the open results', async () => {
  const {manager, member, document} = await createTeamDocument();
  await openSearch(member, 'plan');
  await screen.findByText('Plan.txt');

  await manager.delete(`/documents/${document.id}`);

  expect(await screen.findByText('No matches')).toBeOnTheScreen();
});

test('clearing the field says what can be found', async () => {
  const {member} = await createTeamDocument();
  await openSearch(member, 'plan');
  await screen.findByText('Plan.txt');

  await pressButton('Clear search');

  expect(await screen.findByText('Find anything')).toBeOnTheScreen();
});

test('a failed search can be retried', async () => {
  const {member} = await createTeamDocument();
  const device = await openSearch(member, '');
  const stopFailing = device.network.failRequests(SEARCH_REQUEST);
  await fillField('Search everything', 'plan');
  await waitForSettledFailure(device);
  stopFailing();

  await pressButton('Retry');

  expect(await screen.findByText('Plan.txt')).toBeOnTheScreen();
});

test('offline, only the offline documents are found', async () => {
  await searchOffline('plan');

  expect(await screen.findByTestId('search-match')).toHaveTextContent('Plan');
  expect(screen.queryByText('Floor plan.txt')).toBeNull();
});

test('offline, the screen says what it searches', async () => {
  await searchOffline('floor');

  await screen.findByText('No offline document matches');
  expect(screen.getByText('Offline · Searching the names of offline documents')).toBeOnTheScreen();
});

test('reconnecting repeats the search on the server', async () => {
  const {device} = await searchOffline('floor');

  await device.setAirplaneMode(false);

  expect(await screen.findByText('Floor plan.txt')).toBeOnTheScreen();
});
