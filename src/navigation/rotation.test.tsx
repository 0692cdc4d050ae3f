import {screen} from '@testing-library/react-native';
import {createTestTeam} from '../../test/backend';
import {renderThread} from '../../test/chatApp';
import {createChatTeam} from '../../test/chatBackend';
import {setWindowSize, TABLET_LANDSCAPE, TABLET_PORTRAIT} from '../../test/display';
import {createTeamDocument, openDocumentsTab} from '../../test/documents';
import {openFeature} from '../../test/planningScreens';
import {fillField, pressButton, pressTab, renderApp, setAppState} from '../../test/renderApp';

test('an editor keeps its text across the two-pane breakpoint', async () => {
  await setWindowSize(TABLET_PORTRAIT);
  await renderApp((await createTestTeam()).member);
  await openFeature('Tasks');
  await pressButton('New task');
  await fillField('Title', 'Count stock');

  await setWindowSize(TABLET_LANDSCAPE);

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Count stock');
});

test('a list keeps its search when the detail pane appears', async () => {
  await setWindowSize(TABLET_PORTRAIT);
  await openDocumentsTab((await createTeamDocument()).member);
  await fillField('Search documents', 'Plan');

  await setWindowSize(TABLET_LANDSCAPE);

  await screen.findByText('No document selected');
  expect(screen.getByLabelText('Search documents')).toHaveDisplayValue('Plan');
});

test('the selected conversation stays open with its draft after a turn to portrait', async () => {
  await setWindowSize(TABLET_LANDSCAPE);
  await renderThread((await createChatTeam()).member);
  await fillField('Message', 'Half a sentence');

  await setWindowSize(TABLET_PORTRAIT);

  expect(await screen.findByLabelText('Message')).toHaveDisplayValue('Half a sentence');
});

test("a turn to portrait does not open another tab's selection", async () => {
  await setWindowSize(TABLET_LANDSCAPE);
  await renderThread((await createChatTeam()).member);
  await pressTab('Home');

  await setWindowSize(TABLET_PORTRAIT);

  expect(screen.getByRole('tab', {name: /^Home/})).toBeSelected();
});

test('a resize in the background opens no screen', async () => {
  await setWindowSize(TABLET_LANDSCAPE);
  await renderThread((await createChatTeam()).member);
  await setAppState('background');

  await setWindowSize(TABLET_PORTRAIT);
  await setWindowSize(TABLET_LANDSCAPE);

  await setAppState('active');
  expect(screen.getByRole('tab', {name: /^Chat/})).toBeSelected();
});
