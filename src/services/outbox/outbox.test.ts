import {createMemoryDevice} from '../../../dev/memory/createMemoryDevice';
import {ApiError} from '../../api/ApiError';
import {useConnectionStore} from '../../stores/useConnectionStore';
import {listOutboxEntries} from './entries';
import {createOutbox} from './outbox';
import {defineOutboxKind} from './types';

const TEST_KIND = defineOutboxKind('test');
const MINUTE_MS = 60_000;

const sendPayload = jest.fn();
const checkReachability = jest.fn();
let outbox;

const getSentPayloads = () => sendPayload.mock.calls.flat();
const getStatuses = () => listOutboxEntries(TEST_KIND).map(entry => entry.status);

function enqueuePayload(payload, fields = {}) {
  return outbox.enqueueEntry(TEST_KIND, {queueKey: 'queue', title: 'Change', payload, ...fields});
}

function rejectPayload(rejectedPayload, code) {
  sendPayload.mockImplementation(async payload => {
    if (payload === rejectedPayload) {
      throw new ApiError(code, 'rejected by the test');
    }
  });
}

beforeEach(async () => {
  jest.useFakeTimers();
  sendPayload.mockReset();
  checkReachability.mockResolvedValue(true);
  useConnectionStore.setState({isOnline: true});
  outbox = createOutbox(createMemoryDevice().nativeServices, checkReachability);
  outbox.registerHandler(TEST_KIND, {sendEntry: entry => sendPayload(entry.payload)});
  await outbox.start({id: 'user'});
});

afterEach(() => outbox.stop());

test('an entry fails after three attempts, without holding up the next', async () => {
  rejectPayload(1, 'timeout');

  enqueuePayload(1);
  enqueuePayload(2);
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(getSentPayloads()).toEqual([1, 1, 1, 2]);
  expect(getStatuses()).toEqual(['failed']);
});

test('a refused entry fails at once with its reason', async () => {
  rejectPayload(1, 'forbidden');

  enqueuePayload(1);
  await jest.advanceTimersByTimeAsync(0);

  expect(listOutboxEntries(TEST_KIND)).toMatchObject([{status: 'failed', errorCode: 'forbidden'}]);
});

test.each([
  ['unauthenticated', true],
  ['rate_limited', true],
  ['service_unavailable', true],
  ['ip_not_allowed', true],
  ['network_error', false],
])('%s is not an attempt (server reachable: %s)', async (code, isReachable) => {
  rejectPayload(1, code);
  checkReachability.mockResolvedValue(isReachable);

  enqueuePayload(1);
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(listOutboxEntries(TEST_KIND)).toMatchObject([{status: 'pending', attemptCount: 0}]);
});

test('a slow entry does not block another queue', async () => {
  sendPayload.mockReturnValueOnce(new Promise(() => {}));

  enqueuePayload(1);
  enqueuePayload(2);
  enqueuePayload(3, {queueKey: 'other'});
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(getSentPayloads()).toEqual([1, 3]);
});

test('an entry waits for the request of a discarded predecessor', async () => {
  sendPayload.mockReturnValueOnce(new Promise(resolve => setTimeout(resolve, MINUTE_MS)));
  outbox.discardEntry(enqueuePayload(1));

  enqueuePayload(2);

  expect(getSentPayloads()).toEqual([1]);
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  expect(getSentPayloads()).toEqual([1, 2]);
});

test('an entry fails with its dependency', async () => {
  rejectPayload(1, 'executable_refused');

  enqueuePayload(2, {dependencyId: enqueuePayload(1, {queueKey: 'upload'})});
  await jest.advanceTimersByTimeAsync(0);

  expect(getStatuses()).toEqual(['failed', 'failed']);
});

test('retrying an entry sends its dependency first', async () => {
  rejectPayload(1, 'conflict');
  const clientId = enqueuePayload(2, {dependencyId: enqueuePayload(1, {queueKey: 'upload'})});
  await jest.advanceTimersByTimeAsync(0);
  sendPayload.mockReset();

  outbox.retryEntry(clientId);
  await jest.advanceTimersByTimeAsync(0);

  expect(getSentPayloads()).toEqual([1, 2]);
});

test('a refused entry without a title is dropped', async () => {
  rejectPayload(1, 'not_found');

  enqueuePayload(1, {title: undefined});
  await jest.advanceTimersByTimeAsync(0);

  expect(getStatuses()).toEqual([]);
});

test.each([
  ['expiry', 'user', 1],
  ['expiry', 'another user', 0],
  ['sign_out', 'user', 0],
  ['revocation', 'user', 0],
])('after %s, "%s" finds %i entries', async (endReason, userId, expectedCount) => {
  useConnectionStore.setState({isOnline: false});
  enqueuePayload(1);
  outbox.stop();
  await outbox.clearData(endReason);

  await outbox.start({id: userId});

  expect(getStatuses()).toHaveLength(expectedCount);
});
