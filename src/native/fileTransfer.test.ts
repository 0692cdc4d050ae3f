import BlobUtil from 'react-native-blob-util';
import {fileTransfer} from './fileTransfer';

jest.mock('react-native-blob-util', () => ({
  config: jest.fn().mockReturnThis(),
  fetch: jest.fn(),
  fs: {exists: async path => path !== '/missing'},
  wrap: path => `wrapped:${path}`,
}));
jest.useFakeTimers();

/** Like the library's task, it rejects when it is cancelled. Without `responseInfo` it stays pending until then. */
function mockTask(responseInfo) {
  const cancel = jest.fn();
  const task = new Promise((resolve, reject) => {
    cancel.mockImplementation(() => reject(new Error('canceled')));
    if (responseInfo) {
      resolve({info: () => responseInfo, text: () => 'response body'});
    }
  });
  function reportProgress(listener) {
    listener(25, 100);
    return task;
  }
  BlobUtil.fetch.mockReturnValue(
    Object.assign(task, {cancel, progress: reportProgress, uploadProgress: reportProgress}),
  );
  return task;
}

function createRequest(overrides) {
  return {
    url: 'https://portico.example/documents',
    headers: {},
    fields: {},
    filePath: '/source',
    destinationPath: '/destination',
    signal: new AbortController().signal,
    onProgress: jest.fn(),
    ...overrides,
  };
}

beforeEach(() => BlobUtil.fetch.mockReset());

describe.each(['uploadFromPath', 'downloadToPath'])('%s', methodName => {
  test('resolves with an error status', async () => {
    mockTask({status: 403});

    expect(await fileTransfer[methodName](createRequest())).toMatchObject({status: 403});
  });

  test('rejects a response without a status', async () => {
    mockTask({});

    await expect(fileTransfer[methodName](createRequest())).rejects.toThrow('without an HTTP status');
  });

  test('reports progress', async () => {
    mockTask({status: 200});
    const request = createRequest();

    await fileTransfer[methodName](request);

    expect(request.onProgress).toHaveBeenCalledWith(25, 100);
  });

  test('sends nothing when the signal is already aborted', async () => {
    await expect(fileTransfer[methodName](createRequest({signal: AbortSignal.abort()}))).rejects.toThrow('aborted');
    expect(BlobUtil.fetch).not.toHaveBeenCalled();
  });
});

describe('an abort during a transfer', () => {
  function startAbortedDownload() {
    const controller = new AbortController();
    const download = fileTransfer.downloadToPath(createRequest({signal: controller.signal}));
    controller.abort();
    return download;
  }

  test('rejects the transfer', async () => {
    mockTask();

    await expect(startAbortedDownload()).rejects.toThrow('canceled');
  });

  test('is sent again, for a request that had not started', async () => {
    const task = mockTask();
    await startAbortedDownload().catch(() => {});

    jest.runOnlyPendingTimers();

    expect(task.cancel).toHaveBeenCalledTimes(2);
  });
});

test('sends the fields before the file part', async () => {
  mockTask({status: 201});

  await fileTransfer.uploadFromPath(createRequest({fields: {name: 'Plan "B".pdf'}}));

  expect(BlobUtil.fetch.mock.lastCall[3]).toEqual([
    {name: 'name', data: 'Plan "B".pdf'},
    {name: 'file', filename: 'file', data: 'wrapped:/source'},
  ]);
});

test('rejects the upload of a missing file', async () => {
  await expect(fileTransfer.uploadFromPath(createRequest({filePath: '/missing'}))).rejects.toThrow('does not exist');
});
