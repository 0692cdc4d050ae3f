import {screen} from '@testing-library/react-native';
import {createTestTeam} from '../../../test/backend';
import {getQueryClient, renderAppOffline} from '../../../test/offline';
import {createTestTask, getRelativeDate} from '../../../test/planning';
import {waitForResponse} from '../../../test/planningScreens';
import {keepDocumentOffline} from '../../../test/previews';
import {openLink, pressControl, setAppState} from '../../../test/renderApp';
import {formatLink} from '../../utils/links';
import {MAX_CACHE_SIZE_BYTES} from './cachePersistence';

/** A query that exceeds the limit by itself evicts every query that no screen shows, and then itself. */
async function overfillCache() {
  const queryClient = getQueryClient();
  queryClient.setQueryData(['oversized'], 'x'.repeat(MAX_CACHE_SIZE_BYTES));
  await setAppState('background');
  await setAppState('active');
  expect(queryClient.getQueryState(['oversized'])?.status).toBeUndefined();
}

test('eviction keeps offline files', async () => {
  const {document, device} = await keepDocumentOffline();
  await device.setAirplaneMode(true);
  await device.launchApp();
  await screen.findByText(/^Offline/);

  await overfillCache();
  await device.launchApp();
  await openLink(formatLink({target: {targetType: 'document', id: document.id}}));

  expect(await screen.findByText('First draft', {includeHiddenElements: true})).toBeOnTheScreen();
});

test('eviction keeps unsent changes', async () => {
  const team = await createTestTeam();
  const task = await createTestTask(team, {dueDate: getRelativeDate(1)});
  const device = await renderAppOffline(team.member);
  await pressControl('checkbox', 'Done: Count stock');

  await overfillCache();
  await device.launchApp();
  await device.setAirplaneMode(false);

  await waitForResponse(team.manager, `/tasks/${task.id}`, {status: 'done'});
});
