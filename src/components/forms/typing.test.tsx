import {fireEvent, screen} from '@testing-library/react-native';
import {StyleSheet} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import {createTestTeam} from '../../../test/backend';
import {renderThread} from '../../../test/chatApp';
import {createChatTeam, postMessage} from '../../../test/chatBackend';
import {listAncestors, showKeyboard} from '../../../test/display';
import {createTestOrder} from '../../../test/planning';
import {openFeature} from '../../../test/planningScreens';
import {fillField, pressButton, pressHardwareBack, renderApp, setAppState} from '../../../test/renderApp';
import MessageList from '../../screens/app/Chat/thread/MessageList';
import ScrollContent from '../layout/ScrollContent';
import BottomSheet from '../sheets/BottomSheet';
import TextField from './TextField';

const findAncestor = (element, type) => listAncestors(element).find(ancestor => ancestor.type === type);

async function startTask() {
  await renderApp((await createTestTeam()).member);
  await openFeature('Tasks');
  await pressButton('New task');
  await fillField('Title', 'Count');
}

async function startMessage() {
  const {manager, member, channel} = await createChatTeam();
  await postMessage(manager, channel, 'Is the lorry in?');
  await renderThread(member);
  await screen.findByText('Is the lorry in?');
  await fillField('Message', 'Ye');
}

// An element gets new props whenever its parent renders. The keystroke is synchronous, so no response can interfere.
describe('a keystroke', () => {
  test('in the composer does not render the thread', async () => {
    await startMessage();
    const {props} = screen.UNSAFE_getByType(MessageList);

    fireEvent.changeText(screen.getByLabelText('Message'), 'Yes');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Yes');
    expect(screen.UNSAFE_getByType(MessageList).props === props).toBe(true);
  });

  test.each([
    ['the form', ScrollContent],
    ['another field', TextField],
  ])('in an editor does not render %s', async (_name, type) => {
    await startTask();
    const getChildProps = () => findAncestor(screen.getByLabelText('Description'), type).children[0].props;
    const props = getChildProps();

    fireEvent.changeText(screen.getByLabelText('Title'), 'Count stock');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Count stock');
    expect(getChildProps() === props).toBe(true);
  });
});

describe('the keyboard', () => {
  test('lifts a five-line message together with its button', async () => {
    await startMessage();

    await fillField('Message', '1\n2\n3\n4\n5');

    const avoidingView = screen
      .UNSAFE_getAllByType(KeyboardAvoidingView)
      .find(view => view.props.behavior === 'padding');
    for (const element of [screen.getByLabelText('Message'), screen.getByRole('button', {name: 'Send'})]) {
      expect(listAncestors(element).includes(avoidingView)).toBe(true);
    }
  });

  test('limits a sheet, with its buttons, to the height above it', async () => {
    const team = await createTestTeam();
    await createTestOrder(team);
    await renderApp(team.manager);
    await openFeature('Approvals');
    await pressButton('Reject');
    const sheet = findAncestor(await screen.findByLabelText('Comment'), BottomSheet);
    const backdrop = sheet.find(({type, props}) => type === 'View' && props.accessibilityLabel === 'Close sheet');
    await fireEvent(backdrop, 'layout', {nativeEvent: {layout: {width: 360, height: 640}}});

    await showKeyboard(280);

    const maxHeights = listAncestors(screen.getByRole('button', {name: 'Reject'})).map(
      ({props}) => StyleSheet.flatten(props.style)?.maxHeight,
    );
    expect(maxHeights).toContain(360);
  });
});

test("Android's back button asks before it leaves an editor with typed text", async () => {
  await startTask();

  await pressHardwareBack();

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('an editor keeps its text while the app is in the background', async () => {
  await startTask();

  await setAppState('background');
  await setAppState('active');

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Count');
});
