import Share from 'react-native-share';
import type {ShareSheet} from '../types/nativeFiles';
import {toFileUri} from './fileUris';

export const shareSheet: ShareSheet = {
  // The receiving app takes the file's name from `path`.
  async shareFile({path, mimeType}) {
    await Share.open({url: toFileUri(path), type: mimeType, failOnCancel: false});
  },
};
