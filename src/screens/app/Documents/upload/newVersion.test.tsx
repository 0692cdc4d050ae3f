import {screen, waitFor} from '@testing-library/react-native';
import {createTeamDocument, openDocumentDetail} from '../../../../../test/documents';
import {pressButton} from '../../../../../test/renderApp';

describe('"New version"', () => {
  async function pickNewVersion(name) {
    const device = await openDocumentDetail((await createTeamDocument()).manager);
    device.setPickedFile(name, 'My draft');
    await pressButton('New version');
    await pressButton('Choose a file');
    return device;
  }

  test.each([
    ['Plan.txt', ['Choose a file']],
    ['Floor plan.png', ['Choose a file', 'Choose a photo']],
    ['Pallet.jpeg', ['Choose a file', 'Choose a photo', 'Take a photo']],
  ])('for %s offers only the sources of that format', async (filename, expected) => {
    await openDocumentDetail((await createTeamDocument({filename})).manager, filename);

    await pressButton('New version');

    expect(screen.getAllByText(/^(Choose|Take) a /).map(text => text.props.children)).toEqual(expected);
  });

  test('takes a file with another name', async () => {
    await pickNewVersion('Plan final.txt');

    expect(await screen.findByText('v2')).toBeVisible();
  });

  test('counts a version that is queued offline', async () => {
    const device = await openDocumentDetail((await createTeamDocument()).manager);
    await device.setAirplaneMode(true);
    device.setPickedFile('Plan.txt', 'My draft');
    await pressButton('New version');
    await pressButton('Choose a file');
    await screen.findByText('Waiting for a connection');

    await pressButton('New version');

    expect(screen.getByText('Upload version 3')).toBeOnTheScreen();
  });

  test('refuses a file of another format', async () => {
    const device = await pickNewVersion('Plan.docx');

    await waitFor(() => expect(device.toastMessages).toContain('A new version of this document must be a .txt file.'));
  });
});
