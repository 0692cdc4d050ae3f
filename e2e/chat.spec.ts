import {createChatTeam, postMessage, postMessages} from '../test/chatBackend';
import {expect, fillField, pressButton, pressTab, test} from './fixtures';

async function openThread(page) {
  await pressTab(page, 'Chat');
  await pressButton(page, /^depot/);
}

const getMessage = (page, text) => page.getByTestId('message-list').getByText(text, {exact: true});

test('a message written offline is pending until the device reconnects', async ({openDevice}) => {
  const {manager, member} = await createChatTeam();
  const [sender, recipient] = await Promise.all([openDevice(member), openDevice(manager)]);
  await Promise.all([openThread(sender.page), openThread(recipient.page)]);
  await sender.setAirplaneMode(true);
  await fillField(sender.page, 'Message', 'Boarding now');
  await pressButton(sender.page, 'Send');
  await expect(getMessage(sender.page, 'Pending')).toBeVisible();

  await sender.setAirplaneMode(false);

  await expect(sender.page.getByRole('button', {name: /^Boarding now Message from you, sent/})).toBeVisible();
  await expect(getMessage(recipient.page, 'Boarding now')).toHaveCount(1);
});

test('a tagged colleague gets a mention that opens the message', async ({openDevice}) => {
  const {manager, member} = await createChatTeam();
  const [sender, recipient] = await Promise.all([openDevice(member), openDevice(manager)]);
  await openThread(sender.page);

  await fillField(sender.page, 'Message', 'Over to you @am');
  await pressButton(sender.page, 'Tag Amara Diallo');
  await pressButton(sender.page, 'Send');

  await pressButton(recipient.page, 'Open notifications, 1 unread');
  await pressButton(recipient.page, /^Jonas Weber mentioned you/);
  await expect(recipient.page.getByTestId('highlighted-message')).toContainText('Over to you @Amara Diallo');
});

async function openLongThread(openDevice) {
  const team = await createChatTeam();
  await postMessages(team.member, team.channel, 120);
  const {page} = await openDevice(team.member);
  await openThread(page);
  await expect(getMessage(page, 'Message 120')).toBeInViewport();
  return {...team, page};
}

test('a tall new message stays in view above a five-line draft', async ({openDevice}) => {
  const {manager, channel, page} = await openLongThread(openDevice);
  await postMessage(manager, channel, 'Line\n'.repeat(12));
  await expect(page.getByTestId('message-121')).toBeInViewport({ratio: 0.99});

  await fillField(page, 'Message', '1\n2\n3\n4\n5');

  await expect(page.getByTestId('message-121')).toBeInViewport({ratio: 0.99});
});

test('scrolling up reaches the start of a long thread', async ({openDevice}) => {
  const {page} = await openLongThread(openDevice);
  await getMessage(page, 'Message 120').hover();

  await expect
    .poll(
      async () => {
        await page.mouse.wheel(0, -1500);
        return getMessage(page, 'Message 1').isVisible();
      },
      {intervals: [200]},
    )
    .toBe(true);
});
