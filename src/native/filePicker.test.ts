import '../../test/nativeFileMocks';
import {CachesDirectoryPath, exists} from '@dr.pogodin/react-native-fs';
import {keepLocalCopy, pick, saveDocuments} from '@react-native-documents/picker';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {MAX_FILE_SIZE_BYTES} from '../config/limits';
import {filePicker} from './filePicker';
import {fileStore} from './fileStore';

jest.mock('react-native-image-picker', () => ({launchCamera: jest.fn(), launchImageLibrary: jest.fn()}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  saveDocuments: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

describe('picking a document', () => {
  const copyDirectory = `${CachesDirectoryPath}/picker copy`;

  async function mockPickedDocument(metadata) {
    await fileStore.appendBytes(`${copyDirectory}/document`, Buffer.from('minutes'));
    pick.mockResolvedValue([{uri: 'content://provider/1', name: null, type: null, size: null, ...metadata}]);
    keepLocalCopy.mockResolvedValue([{status: 'success', localUri: encodeURI(`file://${copyDirectory}/document`)}]);
  }

  test('returns a copy in the temporary directory', async () => {
    await mockPickedDocument({name: 'Minutes.txt', type: 'text/plain'});

    expect((await filePicker.pickFile('file')).file).toEqual({
      path: expect.stringContaining(fileStore.temporaryDirectory),
      name: 'Minutes.txt',
      mimeType: 'text/plain',
      sizeBytes: 7,
    });
  });

  test('fills in metadata that the provider omits', async () => {
    await mockPickedDocument();

    const {file} = await filePicker.pickFile('file');

    expect(file).toMatchObject({name: 'Untitled', mimeType: 'application/octet-stream', sizeBytes: 7});
  });

  test("removes the library's directory", async () => {
    await mockPickedDocument();

    await filePicker.pickFile('file');

    expect(await exists(copyDirectory)).toBe(false);
  });

  test('does not copy a file over the size limit', async () => {
    await mockPickedDocument({size: MAX_FILE_SIZE_BYTES + 1});

    const {file} = await filePicker.pickFile('file');

    expect(file.sizeBytes).toBe(MAX_FILE_SIZE_BYTES + 1);
    expect(keepLocalCopy).not.toHaveBeenCalled();
  });

  test('reports a cancellation', async () => {
    pick.mockRejectedValue({code: 'OPERATION_CANCELED'});

    expect(await filePicker.pickFile('file')).toEqual({status: 'cancelled'});
  });

  test('rejects on another picker error', async () => {
    pick.mockRejectedValue({code: 'NULL_PRESENTER'});

    await expect(filePicker.pickFile('file')).rejects.toEqual({code: 'NULL_PRESENTER'});
  });

  test('rejects when the copy fails', async () => {
    await mockPickedDocument();
    keepLocalCopy.mockResolvedValue([{status: 'error', copyError: 'No space left'}]);

    await expect(filePicker.pickFile('file')).rejects.toThrow('No space left');
  });
});

describe('picking an image', () => {
  test('names the image after the current time', async () => {
    await fileStore.appendBytes(`${CachesDirectoryPath}/8F2A.jpg`, Buffer.from('image'));
    launchImageLibrary.mockResolvedValue({
      assets: [{uri: `file://${CachesDirectoryPath}/8F2A.jpg`, type: 'image/jpg'}],
    });

    expect((await filePicker.pickFile('photo')).file).toMatchObject({
      name: expect.stringMatching(/^Photo [\d-]{10} [\d.]{8}\.jpg$/),
      mimeType: 'image/jpeg',
      sizeBytes: 5,
    });
  });

  test.each([
    [{didCancel: true}, 'cancelled'],
    [{errorCode: 'permission'}, 'permission_denied'],
    [{errorCode: 'camera_unavailable'}, 'camera_unavailable'],
  ])('translates %j to %s', async (response, status) => {
    launchCamera.mockResolvedValue(response);

    expect(await filePicker.pickFile('camera')).toEqual({status});
  });

  test('rejects on another picker error', async () => {
    launchCamera.mockResolvedValue({errorCode: 'others', errorMessage: 'Activity error'});

    await expect(filePicker.pickFile('camera')).rejects.toThrow('Activity error');
  });
});

describe('saving a file', () => {
  const file = {path: '/cache/Q1 report.pdf', name: 'Q1 report.pdf', mimeType: 'application/pdf'};

  test('exports a copy from the encoded URI', async () => {
    saveDocuments.mockResolvedValue([{uri: 'content://provider/2', error: null}]);

    expect(await filePicker.saveFile(file)).toBe(true);
    expect(saveDocuments.mock.lastCall[0]).toMatchObject({sourceUris: ['file:///cache/Q1%20report.pdf'], copy: true});
  });

  test('reports a cancellation', async () => {
    saveDocuments.mockRejectedValue({code: 'OPERATION_CANCELED'});

    expect(await filePicker.saveFile(file)).toBe(false);
  });

  test('rejects when the result carries an error', async () => {
    saveDocuments.mockResolvedValue([{uri: 'content://provider/2', error: 'No output stream'}]);

    await expect(filePicker.saveFile(file)).rejects.toThrow('No output stream');
  });
});
