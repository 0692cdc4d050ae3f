import Share from 'react-native-share';
import {shareSheet} from './shareSheet';

jest.mock('react-native-share', () => ({open: jest.fn()}));

const file = {path: '/cache/Plan #2.pdf', name: 'Plan #2.pdf', mimeType: 'application/pdf'};

test('shares the encoded URI', async () => {
  await shareSheet.shareFile(file);

  expect(Share.open.mock.lastCall[0]).toMatchObject({url: 'file:///cache/Plan%20%232.pdf', type: 'application/pdf'});
});

test('resolves when the user cancels', async () => {
  Share.open.mockImplementationOnce(async ({failOnCancel = true}) => {
    if (failOnCancel) {
      throw new Error('User did not share');
    }
  });

  await expect(shareSheet.shareFile(file)).resolves.toBeUndefined();
});
