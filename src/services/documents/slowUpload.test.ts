import {configureApiClient} from '../../api/client';
import {createTransfers} from '../transfers';

const SIZE_BYTES = 3_000_000;
const BYTES_PER_SECOND = 50_000;

async function uploadSlowly({onProgress, signal}) {
  for (let sentBytes = BYTES_PER_SECOND; sentBytes <= SIZE_BYTES; sentBytes += BYTES_PER_SECOND) {
    await jest.advanceTimersByTimeAsync(1000);
    if (signal.aborted) {
      throw new Error('transfer was aborted');
    }
    onProgress(sentBytes, SIZE_BYTES);
  }
  return {status: 201, body: '{"currentVersion": 1}'};
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('an upload of 3 MB at 50 kB/s completes with progress', async () => {
  configureApiClient({serverUrl: 'https://portico.invalid', getAccessToken: async () => 'token', onError: jest.fn()});
  const onProgress = jest.fn();
  const transfers = createTransfers({fileTransfer: {uploadFromPath: uploadSlowly}});

  const document = await transfers.uploadFromPath({urlPath: '/documents', fields: {}, filePath: '/file', onProgress});

  expect(document).toEqual({currentVersion: 1});
  expect(onProgress).toHaveBeenCalledWith(0.5);
});
