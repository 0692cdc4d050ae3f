import {createHash} from 'node:crypto';
import {createMemoryDevice} from '../../dev/memory/createMemoryDevice';
import {configureApiClient} from '../api/client';
import {createTransfers} from './transfers';

const CONTENT = Buffer.alloc(3_000_000, 'Portico');
const DESTINATION_PATH = '/app/temporary/report.pdf';

beforeEach(() => {
  jest.useFakeTimers();
  configureApiClient({
    serverUrl: 'https://portico.invalid',
    getAccessToken: async () => 'token',
    refreshAccessToken: async () => 'token',
    onError: () => {},
  });
});

afterEach(() => jest.useRealTimers());

/** Downloads `CONTENT` through a native transfer that behaves as `runTransfer` does. */
function startDownload(runTransfer, options = {}) {
  const {nativeServices, files} = createMemoryDevice();
  nativeServices.fileTransfer.downloadToPath = request =>
    new Promise((resolve, reject) => {
      request.signal.addEventListener('abort', () => reject(new Error('aborted')));
      runTransfer(request, body => files.set(request.destinationPath, Buffer.from(body))).then(resolve, reject);
    });
  const errorCode = createTransfers(nativeServices)
    .downloadToPath({
      urlPath: '/versions/1/file',
      destinationPath: DESTINATION_PATH,
      expectedSha256: createHash('sha256').update(CONTENT).digest('hex'),
      ...options,
    })
    .catch(error => error.code);
  return {files, errorCode};
}

async function transferAt50KilobytesPerSecond({onProgress}, writeBody) {
  for (let transferredBytes = 50_000; transferredBytes <= CONTENT.length; transferredBytes += 50_000) {
    await new Promise(resolve => setTimeout(resolve, 1000));
    onProgress(transferredBytes, CONTENT.length);
  }
  writeBody(CONTENT);
  return {status: 200};
}

function stallTransfer(_request, writeBody) {
  writeBody(CONTENT.subarray(0, 1000));
  return new Promise(() => {});
}

test('a download of 3 MB at 50 kB/s completes', async () => {
  const {files, errorCode} = startDownload(transferAt50KilobytesPerSecond);

  await jest.advanceTimersByTimeAsync(60_000);

  expect(await errorCode).toBeUndefined();
  expect(CONTENT.equals(files.get(DESTINATION_PATH))).toBe(true);
});

test('a slow download reports its progress', async () => {
  const onProgress = jest.fn();
  startDownload(transferAt50KilobytesPerSecond, {onProgress});

  await jest.advanceTimersByTimeAsync(45_000);

  expect(onProgress).toHaveBeenLastCalledWith(0.75);
});

test('a download times out after 30 s without progress', async () => {
  const {files, errorCode} = startDownload(stallTransfer);

  await jest.advanceTimersByTimeAsync(30_000);

  expect([await errorCode, files.size]).toEqual(['timeout', 0]);
});

test('a cancelled download stores nothing', async () => {
  const controller = new AbortController();
  const {files, errorCode} = startDownload(stallTransfer, {signal: controller.signal});
  await jest.advanceTimersByTimeAsync(1000);

  controller.abort();

  expect([await errorCode, files.size]).toEqual(['cancelled', 0]);
});

test.each([
  ['returns a JSON error', 404, JSON.stringify({code: 'not_found', message: 'version was not found'}), 'not_found'],
  ["returns a proxy's error page", 502, '<h1>Bad Gateway</h1>', 'network_error'],
  ['is cut short', 200, CONTENT.subarray(0, 1000), 'network_error'],
])('a download that %s stores nothing', async (_title, status, body, expectedCode) => {
  const {files, errorCode} = startDownload(async (_request, writeBody) => {
    writeBody(body);
    return {status};
  });

  expect([await errorCode, files.size]).toEqual([expectedCode, 0]);
});
