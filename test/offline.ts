import {screen, waitFor} from '@testing-library/react-native';
import {QueryClientProvider} from '@tanstack/react-query';
import {waitForSocket} from './chatApp';
import {createDevice} from './renderApp';

export const getQueryClient = () => screen.UNSAFE_getByType(QueryClientProvider).props.client;

/** The prefetch has begun once it has asked for the directory, and it leaves no gap between its requests. */
export async function waitForPrefetch(device) {
  await waitFor(() => expect(device.network.requestLines).toContain('GET /users?limit=200'));
  const queryClient = getQueryClient();
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
}

/** Waits for a Retry button that stays: the catch-up after the socket connects refetches, which replaces an earlier one. */
export async function waitForSettledFailure(device) {
  await waitForSocket(device);
  await waitFor(() => {
    expect(getQueryClient().isFetching()).toBe(0);
    expect(screen.getByRole('button', {name: 'Retry'})).toBeOnTheScreen();
  });
}

/** Signs `user` in, opens nothing but Home, and restarts the app in airplane mode. */
export async function renderAppOffline(user) {
  const device = await createDevice(user);
  await device.launchApp();
  await screen.findByRole('button', {name: /unread messages$/});
  await waitForPrefetch(device);
  await device.setAirplaneMode(true);
  await device.launchApp();
  await screen.findByText(/^Offline/);
  return device;
}
