import {randomUUID} from 'node:crypto';
import {act, screen, waitFor} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {createChatTeam} from '../../test/chatBackend';
import {fillField, openLink, pressButton, renderApp} from '../../test/renderApp';
import {useLockStore} from '../stores/useLockStore';

const findThreadTitle = () => screen.findByRole('heading', {name: '# depot'});

test.each(['channels', 'documents', 'tasks', 'events', 'purchase-orders', 'dashboards'])(
  'a link to a missing item of %s says that it is no longer available',
  async path => {
    await renderApp((await createChatTeam()).member);

    await openLink(`portico://${path}/${randomUUID()}`);

    await waitFor(() => expect(screen.getByText('No longer available')).toBeOnTheScreen());
  },
);

test('a link that launches a signed-out app opens after sign-in', async () => {
  const {member, channel} = await createChatTeam();
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`portico://channels/${channel.id}`);
  await renderApp();

  await fillField('Organisation domain', member.email);
  await pressButton('Continue');
  await openLink('portico://auth/callback?authorizationCode=unrelated');
  await fillField('Password', member.password);
  await pressButton('Sign in');

  expect(await findThreadTitle()).toBeOnTheScreen();
});

test('a notification pressed while the app is locked opens only after unlocking', async () => {
  const {member, channel} = await createChatTeam();
  const device = await renderApp(member);
  await screen.findByRole('tab', {name: 'Home'});
  await act(async () => useLockStore.setState({isLocked: true, remainingAttemptCount: 0}));
  await act(async () => device.pressNotification(`portico://channels/${channel.id}`));
  expect(screen.queryByText(/^(# depot|Conversation)$/, {includeHiddenElements: true})).toBeNull();

  await act(async () => useLockStore.setState({isLocked: false}));

  expect(await findThreadTitle()).toBeOnTheScreen();
});
