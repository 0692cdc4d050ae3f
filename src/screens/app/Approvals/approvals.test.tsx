import {screen, waitFor} from '@testing-library/react-native';
import {createTestTeam} from '../../../../test/backend';
import {createTestOrder} from '../../../../test/planning';
import {openFeature, waitForResponse} from '../../../../test/planningScreens';
import {createDevice, fillField, pressButton, pressControl, pressTab, renderApp} from '../../../../test/renderApp';

/** Opens Approvals for `userKey`, with one order that the member raised for the manager. */
async function openApprovals(userKey) {
  const team = await createTestTeam();
  const order = await createTestOrder(team);
  const device = await renderApp(team[userKey]);
  await openFeature('Approvals');
  await screen.findByText('€12,480.00');
  return {...team, device, orderPath: `/purchase-orders/${order.id}`};
}

/** The currency is that of the member's previous order. */
async function fillOrderForm(amountText) {
  await pressButton('New purchase order');
  await fillField('Supplier', 'Kansai Scan');
  await fillField('Description', 'Barcode scanners');
  await fillField('Amount', amountText);
  await pressButton('Approver');
  await pressControl('radio', 'Priya Raman');
}

test('the More sheet counts the orders to approve', async () => {
  const team = await createTestTeam();
  await createTestOrder(team);
  await renderApp(team.manager);

  await pressTab('More');

  expect(await screen.findByRole('button', {name: 'Approvals, 1 waiting'})).toBeOnTheScreen();
});

test('a member is offered no "To approve" list', async () => {
  await openApprovals('member');

  expect(screen.queryByRole('tab', {name: 'To approve'})).toBeNull();
});

test('the longest amount does not grow with the text size, which would split it', async () => {
  const team = await createTestTeam();
  await createTestOrder(team, {amount: '999999999999999.999', currency: 'KWD'});
  await renderApp(team.member);

  await openFeature('Approvals');

  expect(await screen.findByText('KWD 999,999,999,999,999.999')).toHaveProp('maxFontSizeMultiplier', 1);
});

test("a card's date precedes its description, which may be truncated", async () => {
  await openApprovals('member');

  expect(screen.getByText('PO-0001 · Today · Replacement racking')).toBeVisible();
});

describe('deciding', () => {
  test('a rejection with a blank comment is blocked', async () => {
    const {device} = await openApprovals('manager');
    await pressButton('Reject');
    await fillField('Comment', '   ');

    await pressButton('Reject');

    expect(await screen.findByText('Say why you are rejecting this order.')).toBeOnTheScreen();
    expect(device.network.requestLines.join()).not.toContain('/decision');
  });

  test('an order that was rejected with a comment offers no further action', async () => {
    await openApprovals('manager');
    await pressButton('€12,480.00');
    await pressButton('Reject');
    await fillField('Comment', 'Over budget');

    await pressButton('Reject');

    expect(await screen.findByText('Amara Diallo rejected it')).toBeVisible();
    expect(screen.queryByRole('button', {name: /^(Approve|Reject|Reassign)/})).toBeNull();
  });

  test('an order is approved after a confirmation', async () => {
    const {member, orderPath} = await openApprovals('manager');
    await pressButton('Approve');
    await screen.findByText('Approve €12,480.00?');

    await pressButton('Approve');

    await waitForResponse(member, orderPath, {status: 'approved'});
  });

  test('a reassigned order leaves the list to approve', async () => {
    await openApprovals('manager');
    await pressButton('€12,480.00');

    await pressButton('Reassign');
    await pressControl('radio', 'Priya Raman');
    await pressButton('Reassign order');

    expect(await screen.findByText('Nothing to approve')).toBeVisible();
  });

  test("an administrator reaches another approver's pending order to reassign it", async () => {
    const team = await createTestTeam();
    await createTestOrder(team);
    await renderApp(team.admin);
    await openFeature('Approvals');

    await pressControl('switch', 'All pending orders');
    await pressButton('€12,480.00');

    expect(await screen.findByRole('button', {name: /^Reassign/})).toBeEnabled();
  });

  test('a decision needs a connection', async () => {
    const {device} = await openApprovals('manager');

    await device.setAirplaneMode(true);

    expect(screen.getAllByRole('button', {name: /^(Approve|Reject) PO-0001$/, disabled: true})).toHaveLength(2);
    expect(screen.getAllByText('Needs connection')[0]).toBeVisible();
  });

  test('the requester sees the decision live', async () => {
    const {manager, orderPath} = await openApprovals('member');

    await manager.post(`${orderPath}/decision`, {status: 'approved'});

    expect(await screen.findByText('Approved')).toBeVisible();
  });
});

describe('raising', () => {
  test('the confirmation shows how a decimal comma was read', async () => {
    await openApprovals('member');
    await fillOrderForm('1.250,5');

    await pressButton('Send for approval');

    expect(await screen.findByText('Request €1,250.50?')).toBeOnTheScreen();
  });

  test('an ambiguous amount is refused beside its field', async () => {
    await openApprovals('member');
    await fillOrderForm('1,250');

    await pressButton('Send for approval');

    expect(await screen.findByText(/^1,250 can be read two ways/)).toBeVisible();
  });

  test('changing the currency validates the amount again', async () => {
    await openApprovals('member');
    await fillOrderForm('1,250');
    await pressButton('Send for approval');
    await screen.findByText(/^1,250 can be read two ways/);

    await pressButton('Currency');
    await fillField('Search', 'JPY');
    await pressControl('radio', 'JPY');

    expect(await screen.findByText('Read as ¥1,250')).toBeVisible();
  });

  test('the form keeps its text when a failed list of orders is refetched', async () => {
    const team = await createTestTeam();
    const device = await createDevice(team.manager);
    device.network.interceptRequests(
      /^GET \/purchase-orders\?requesterId/,
      ({respond}) => respond(500, {code: 'internal_error'}),
      Infinity,
    );
    await device.launchApp();
    await openFeature('Approvals');
    await pressButton('New purchase order');
    await fillField('Supplier', 'Kansai Scan');

    await createTestOrder(team);
    await screen.findByText('€12,480.00', {includeHiddenElements: true});

    expect(await screen.findByLabelText('Supplier')).toHaveDisplayValue('Kansai Scan');
  });

  async function attachOffer(device) {
    device.setPickedFile('Offer.txt', 'Ten scanners');
    await pressButton('Attachment');
    await pressButton('File');
    await screen.findByText('Offer.txt');
  }

  test('the approver receives the order with its uploaded attachment', async () => {
    const {admin, device} = await openApprovals('member');
    await fillOrderForm('99,90');
    await attachOffer(device);

    await pressButton('Send for approval');
    await pressButton('Send order');

    await waitForResponse(admin, `/purchase-orders?approverId=${admin.id}`, {
      items: [{amount: '99.90', currency: 'EUR', attachmentName: 'Offer.txt'}],
    });
  });

  test('a photo whose upload failed can be uploaded without taking it again', async () => {
    const {device} = await openApprovals('member');
    await pressButton('New purchase order');
    device.setPickedFile('Offer.jpg', 'Ten scanners');
    device.network.interceptRequests(/^POST \/documents/, ({dropResponse}) => dropResponse());
    await pressButton('Attachment');
    await pressButton('Camera');
    await screen.findByText(/^Offer\.jpg was not attached/);

    await pressButton('Retry upload');

    await waitFor(() => {
      expect(screen.getByText('Offer.jpg')).toBeVisible();
      expect(screen.getByRole('button', {name: 'Send for approval'})).toBeEnabled();
    });
  });

  async function sendWithLostResponse() {
    const {member, device} = await openApprovals('member');
    await fillOrderForm('500');
    await pressButton('Send for approval');
    device.network.interceptRequests(/^POST \/purchase-orders/, ({dropResponse}) => dropResponse());
    await pressButton('Send order');
    await screen.findByText(/^Portico cannot be reached/);
    return {member, device};
  }

  test('sending again after a lost response raises one order', async () => {
    const {member, device} = await sendWithLostResponse();

    await pressButton('Send order');

    await waitFor(() => expect(device.toastMessages).toContainEqual(expect.stringMatching(/^PO-0002 sent to/)));
    expect((await member.get('/purchase-orders')).items).toMatchObject([{amount: '500.00'}, {amount: '12480.00'}]);
  });

  test.each([
    ['amount', () => fillField('Amount', '600')],
    ['attachment', attachOffer],
  ])('changing the %s after a lost response says that the first order stands', async (_field, editForm) => {
    const {device} = await sendWithLostResponse();
    await pressButton('Cancel');
    await editForm(device);
    await pressButton('Send for approval');

    await pressButton('Send order');

    await waitFor(() =>
      expect(device.toastMessages).toContain('PO-0002 had already been sent, without your later edits'),
    );
  });
});
