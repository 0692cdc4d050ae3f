import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {Socket} from 'socket.io-client';
import MessageList from '../src/screens/app/Chat/thread/MessageList';
import {fillField, pressButton, pressTab, renderApp} from './renderApp';

export async function navigateToThread(channelName = 'depot') {
  await pressTab('Chat');
  await pressButton(channelName);
  await screen.findByLabelText('Message');
}

export async function renderThread(user) {
  const device = await renderApp(user);
  await navigateToThread();
  return device;
}

export async function sendText(text) {
  await fillField('Message', text);
  await pressButton(/^Send$/);
  await waitFor(() => expect(screen.getByLabelText('Message')).toHaveDisplayValue(''));
}

export async function attachFile(device, name = 'notes.txt') {
  device.setPickedFile(name, 'Two pallets are damaged');
  await pressButton('Attach');
  await pressButton('File');
  await screen.findByText(name);
}

export async function openMessageActions(text) {
  await fireEvent(await screen.findByText(text), 'longPress');
}

/** The list is virtualised, so only its data holds the messages that are off screen. */
export function getListedMessages() {
  return screen.UNSAFE_getByType(MessageList).props.messages;
}

/** The device registers for pushes when its socket first connects. */
export function waitForSocket(device) {
  return waitFor(() => expect(device.network.requestLines).toContain('PUT /notifications/push-token'));
}

/** Makes the app send over REST, where a test can intercept it. The caller restores the returned spy. */
export function disableSocket() {
  return jest.spyOn(Socket.prototype, 'connect').mockReturnThis();
}
