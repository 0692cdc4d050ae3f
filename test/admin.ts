import {screen} from '@testing-library/react-native';
import {createTestTeam} from './backend';
import {pressButton, pressTab, renderApp} from './renderApp';

/** Launches the app as the administrator of a new team, and opens Admin and then its row titled `rowTitle`. */
export async function openAdminScreen(rowTitle) {
  const team = await createTestTeam();
  const device = await renderApp(team.admin);
  await pressTab('More');
  await pressButton('Admin');
  await screen.findByText('Have signed in');
  if (rowTitle) {
    await pressButton(rowTitle);
  }
  return {...team, device};
}
