import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {pressButton, pressTab} from './renderApp';

export async function openFeature(name) {
  await pressTab('More');
  await pressButton(name);
  await screen.findByRole('heading', {name});
}

export async function pickDateTime(fieldLabel, value) {
  await pressButton(fieldLabel);
  await fireEvent(await screen.findByTestId('date-time-picker'), 'confirm', value);
}

export function waitForResponse(user, path, expected) {
  return waitFor(async () => expect(await user.get(path)).toMatchObject(expected));
}

export function waitForRemoval(text) {
  return waitFor(() => expect(screen.queryByText(text, {includeHiddenElements: true})).not.toBeOnTheScreen());
}
