import {createTestTeam} from '../test/backend';
import {expect, fillField, pickFile, pressButton, pressTab, test} from './fixtures';

const NEXT_YEAR = new Date().getFullYear() + 1;

async function openFeature(page, name) {
  await pressTab(page, 'More');
  await expect(page.getByRole('button', {name: 'Close sheet'})).toBeVisible();
  await pressButton(page, new RegExp(`^${name}`));
}

async function pickDateTime(page, fieldName, value) {
  await pressButton(page, fieldName);
  await page.getByLabel(/^Pick a/).fill(value);
  await pressButton(page, 'OK');
}

test('a purchase order is rejected only with a comment, after which it is final', async ({openDevice}) => {
  const {manager, member} = await createTestTeam();
  const {page: requesterPage} = await openDevice(member);
  await openFeature(requesterPage, 'Approvals');
  await pressButton(requesterPage, 'Raise an order');
  await fillField(requesterPage, 'Supplier', 'Norrland Racking');
  await fillField(requesterPage, 'Description', 'Replacement racking');
  await pressButton(requesterPage, /^Currency/);
  await requesterPage.getByRole('radio', {name: /^EUR/}).click();
  await fillField(requesterPage, 'Amount', '12.480,50');
  await pressButton(requesterPage, /^Approver/);
  await requesterPage.getByRole('radio', {name: /^Amara Diallo/}).click();
  await pressButton(requesterPage, /^Attachment/);
  await pickFile(requesterPage, 'File', {name: 'Quote.txt', content: 'Forty bays of racking'});
  await pressButton(requesterPage, 'Send for approval');
  await pressButton(requesterPage, 'Send order');

  const {page} = await openDevice(manager);
  await openFeature(page, 'Approvals');
  await pressButton(page, /^€12,480\.50/);
  await expect(page.getByText('Forty bays of racking')).toBeVisible();
  await pressButton(page, 'Reject PO-0001');
  await expect(page.getByText('Reject PO-0001?')).toBeVisible();
  await pressButton(page, 'Reject');
  await expect(page.getByText('Say why you are rejecting this order.')).toBeVisible();
  const [order] = (await member.get('/purchase-orders')).items;
  expect(order.status).toBe('pending');

  await fillField(page, 'Comment', 'Over budget');
  await pressButton(page, 'Reject');

  await expect(page.getByRole('heading', {name: 'Comment from Amara Diallo'})).toBeVisible();
  await expect(page.getByRole('button', {name: /^(Approve|Reject|Reassign)/})).toHaveCount(0);
  await expect(requesterPage.getByRole('button', {name: /Rejected PO-0001/})).toBeVisible();
  await expect(manager.post(`/purchase-orders/${order.id}/decision`, {status: 'approved'})).rejects.toThrow(
    'already_decided',
  );
});

test('a task assigned for 15 March at 00:30 in Kolkata is due on 15 March in Los Angeles', async ({openDevice}) => {
  const {manager, member} = await createTestTeam();
  const {page: assigneePage} = await openDevice(member, {timezoneId: 'America/Los_Angeles'});
  await openFeature(assigneePage, 'Tasks');
  const {page} = await openDevice(manager, {timezoneId: 'Asia/Kolkata'});
  // The picker returns the chosen day with the current time of day.
  await page.clock.setSystemTime(new Date().setUTCHours(-5, 0, 0, 0));

  await openFeature(page, 'Tasks');
  await pressButton(page, 'New task');
  await fillField(page, 'Title', 'Count stock');
  await pressButton(page, /^Assignee/);
  await page.getByRole('radio', {name: /^Jonas Weber/}).click();
  await pickDateTime(page, /^Due date/, `${NEXT_YEAR}-03-15`);
  await pressButton(page, 'Create task');

  await expect(page.getByRole('button', {name: /^Count stock Due 15 Mar.*Jonas Weber/})).toBeVisible();
  await expect(assigneePage.getByRole('button', {name: /^Count stock Due 15 Mar.*From Amara Diallo/})).toBeVisible();
  expect((await member.get('/notifications')).items).toMatchObject([{kind: 'task'}]);
});

test('an invitation opens the event in the local time of the attendee', async ({openDevice}) => {
  const {manager, member} = await createTestTeam();
  const {page} = await openDevice(manager, {timezoneId: 'Asia/Kolkata'});
  await openFeature(page, 'Calendar');
  await pressButton(page, 'New event');
  await fillField(page, 'Title', 'Supplier review');
  await pickDateTime(page, /^Start date/, `${NEXT_YEAR}-07-15`);
  await pickDateTime(page, /^Start time/, '09:00');
  await pressButton(page, /^Attendees/);
  await page.getByRole('checkbox', {name: /^Jonas Weber/}).click();
  await pressButton(page, 'Done (2)');
  await pressButton(page, 'Create event');
  await expect(page.getByRole('button', {name: 'Supplier review 09:00–10:00'})).toBeVisible();

  const {page: attendeePage} = await openDevice(member, {timezoneId: 'America/Los_Angeles'});
  await openFeature(attendeePage, 'Notifications');
  await pressButton(attendeePage, /^Amara Diallo invited you/);

  await expect(attendeePage.getByText('20:30–21:30', {exact: true})).toBeVisible();
  await expect(attendeePage.getByText(new RegExp(`^\\w{3} 14 Jul ${NEXT_YEAR}$`))).toBeVisible();
});
