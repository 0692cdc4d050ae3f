import {screen} from '@testing-library/react-native';
import {createTestTeam, createTestUser} from '../../../test/backend';
import {navigateToThread} from '../../../test/chatApp';
import {createChatTeam, postMessages} from '../../../test/chatBackend';
import {createTestDashboard} from '../../../test/dashboards';
import {uploadTestDocument} from '../../../test/documents';
import {renderAppOffline} from '../../../test/offline';
import {createTestEvent, createTestOrder, createTestTask} from '../../../test/planning';
import {openFeature} from '../../../test/planningScreens';
import {fillField, openLink, pressButton, pressTab} from '../../../test/renderApp';
import {formatLink} from '../../utils/links';

describe('offline, without an earlier visit', () => {
  test.each([
    ['task', team => createTestTask(team, {description: 'Aisles 1 to 12'}), 'Aisles 1 to 12'],
    ['event', createTestEvent, /^\d attendees?$/],
    ['event', team => createTestEvent(team, {recurrence: {frequency: 'weekly'}}), /^\d attendees?$/],
    ['purchase_order', createTestOrder, /^€12,480/],
    ['document', ({manager, workspace}) => uploadTestDocument(manager, workspace), 'Keep offline'],
    ['dashboard', async ({admin}) => (await createTestDashboard(admin)).dashboard, '€120'],
    ['channel', ({manager, channel}) => postMessages(manager, channel, 2).then(() => channel), 'Message 1'],
  ])('a link to a %s opens it (%#)', async (targetType, createTarget, expectedText) => {
    const team = await createChatTeam();
    const {id} = await createTarget(team);
    await renderAppOffline(team.member);

    await openLink(formatLink({target: {targetType, id}}));

    expect(await screen.findByText(expectedText)).toBeVisible();
  });

  test('the unread notifications are listed', async () => {
    const team = await createTestTeam();
    await createTestTask(team);
    await renderAppOffline(team.member);

    await pressButton('1 notifications');
    await pressTab('Unread');

    expect(await screen.findByText(/^Amara Diallo assigned/)).toBeVisible();
  });

  test("the workspace's root folder is listed", async () => {
    const {manager, member, workspace} = await createTestTeam();
    await uploadTestDocument(manager, workspace);
    await renderAppOffline(member);

    await pressTab('Documents');

    expect(await screen.findByText('Plan.txt')).toBeVisible();
  });

  test("a channel's members can be tagged", async () => {
    await renderAppOffline((await createChatTeam()).member);
    await navigateToThread();

    await fillField('Message', '@am');

    expect(await screen.findByRole('button', {name: 'Tag Amara Diallo'})).toBeVisible();
  });

  test("the assignee picker searches the workspace's members, ignoring accents", async () => {
    const {organisation, manager, workspace} = await createTestTeam();
    const newMember = await createTestUser(organisation, 'member', 'Zoë Lind');
    await createTestUser(organisation, 'member', 'Zoe Marsh');
    await manager.put(`/workspaces/${workspace.id}/members/${newMember.id}`);
    await renderAppOffline(manager);
    await openFeature('Tasks');
    await pressButton('New task');
    await pressButton('Assignee');
    await screen.findByRole('radio', {name: /^Jonas Weber/});

    await fillField('Search people', 'zoe');

    expect(await screen.findByRole('radio')).toHaveTextContent(/Zoë Lind/);
  });
});
