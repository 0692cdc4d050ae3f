import {screen, waitFor} from '@testing-library/react-native';
import {createTestTeam} from '../../../../../test/backend';
import {openDocumentsTab, pickUploadFile} from '../../../../../test/documents';
import {pressButton, pressHardwareBack} from '../../../../../test/renderApp';

describe('a picked file that is not yet queued', () => {
  async function openUploadSheet() {
    const device = await openDocumentsTab((await createTestTeam()).manager);
    await pickUploadFile(device);
    return device;
  }

  test('is removed by Cancel', async () => {
    const device = await openUploadSheet();

    await pressButton('Cancel');

    await waitFor(() => expect(device.files.size).toBe(0));
  });

  test('cannot be dismissed through the backdrop', async () => {
    await openUploadSheet();

    expect(screen.queryByRole('button', {name: 'Close sheet'})).not.toBeOnTheScreen();
  });

  test('has its fields disabled while it is being encrypted', async () => {
    const device = await openUploadSheet();
    let resolveRead;
    const pendingRead = new Promise(resolve => (resolveRead = resolve));
    jest.spyOn(device.nativeServices.fileStore, 'readBytes').mockReturnValueOnce(pendingRead);

    await pressButton('Upload');

    await screen.findByRole('button', {name: 'Upload', busy: true});
    expect(screen.getByRole('switch', {name: /^Private/})).toBeDisabled();
    expect(screen.getByRole('button', {name: /^Folder/})).toBeDisabled();
    expect(screen.getByLabelText('Name')).toBeDisabled();
    // A mutation that stays pending keeps a timer running after the test.
    resolveRead(new Uint8Array(8));
    await screen.findByText(/^Version 1/);
  });

  test("can be kept after Android's back button", async () => {
    await openUploadSheet();
    await pressHardwareBack();

    await pressButton('Keep it');
    await pressButton('Upload');

    expect(await screen.findByText(/^Version 1 · 8 B/)).toBeOnTheScreen();
  });

  test("can be discarded after Android's back button", async () => {
    const device = await openUploadSheet();
    await pressHardwareBack();

    await pressButton('Discard upload');

    await waitFor(() => expect(device.files.size).toBe(0));
  });
});
