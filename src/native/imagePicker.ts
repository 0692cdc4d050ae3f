import {format} from 'date-fns/format';
import {launchCamera, launchImageLibrary, type OptionsCommon} from 'react-native-image-picker';
import type {PickResult} from '../types/nativeFiles';
import {fileStore} from './fileStore';
import {toFilePath} from './fileUris';

// With other values iOS may return HEIC bytes labelled as JPEG.
const PICKER_OPTIONS: OptionsCommon = {mediaType: 'photo', assetRepresentationMode: 'compatible', quality: 0.9};

/** Moves the picked image to `path`. */
export async function pickImage(source: 'photo' | 'camera', path: string): Promise<PickResult> {
  const {didCancel, errorCode, errorMessage, assets} = await (source === 'camera'
    ? launchCamera({...PICKER_OPTIONS, presentationStyle: 'fullScreen'})
    : launchImageLibrary(PICKER_OPTIONS));
  if (didCancel) {
    return {status: 'cancelled'};
  }
  if (errorCode === 'permission') {
    return {status: 'permission_denied'};
  }
  if (errorCode === 'camera_unavailable') {
    return {status: 'camera_unavailable'};
  }
  const {uri, type = 'image/jpeg'} = assets?.[0] ?? {};
  if (!uri) {
    throw new Error(`image picker returned no image for source "${source}": ${errorMessage}`);
  }
  await fileStore.moveFile(toFilePath(uri), path);
  const extension = uri.slice(uri.lastIndexOf('.'));
  return {
    status: 'picked',
    file: {
      path,
      // The library's own file name is a UUID or a media id.
      name: `Photo ${format(new Date(), 'yyyy-MM-dd HH.mm.ss')}${extension}`,
      mimeType: type === 'image/jpg' ? 'image/jpeg' : type,
      sizeBytes: await fileStore.getSizeBytes(path),
    },
  };
}
