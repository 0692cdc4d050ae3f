import {renderAsync, screen} from '@testing-library/react-native';
import {createMemoryDevice} from '../../../../../dev/memory/createMemoryDevice';
import {createMessage} from '../../../../../test/chatMessages';
import {AppServicesContext} from '../../../../hooks/useAppServices';
import {CurrentUserContext} from '../../../../hooks/useCurrentUser';
import {applyLiveMessage} from '../../../../services/chat/thread';
import * as messageBubbleModule from '../message/MessageBubble';
import MessageList from './MessageList';

const appServices = {nativeServices: createMemoryDevice().nativeServices};
const user = {id: 'reader'};
const showMessage = jest.fn();

function createList({messages}) {
  return (
    <AppServicesContext value={appServices}>
      <CurrentUserContext value={user}>
        <MessageList messages={messages} hasNewer={false} onShowMessage={showMessage} />
      </CurrentUserContext>
    </AppServicesContext>
  );
}

test.each([
  ['a new message', 10_001, [10_001]],
  ['an edit', 9_998, [9_998, 9_999]],
])('%s in a thread of 10,000 renders at most its row with the next one', async (_title, sequence, expected) => {
  const messages = Array.from({length: 10_000}, (_, index) => createMessage(index + 1));
  const thread = {messages, hasNewer: false, changeSequence: 10_000};
  const renderBubble = jest.spyOn(messageBubbleModule, 'default');
  await renderAsync(createList(thread));
  await screen.findByText('Message 9998');
  renderBubble.mockClear();

  const message = createMessage(sequence, {changeSequence: 10_001, body: 'Changed'});
  await screen.rerenderAsync(createList(applyLiveMessage(thread, message)));

  await screen.findByText('Changed');
  expect(renderBubble.mock.calls.map(([props]) => props.message.sequence).sort()).toEqual(expected);
});
