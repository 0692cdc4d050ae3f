import type {FilePicker} from '../types/nativeFiles';
import {cryptography} from './cryptography';
import {pickDocument, saveDocument} from './documentPicker';
import {fileStore} from './fileStore';
import {pickImage} from './imagePicker';

export const filePicker: FilePicker = {
  pickFile(source) {
    const path = `${fileStore.temporaryDirectory}/${cryptography.generateUuid()}`;
    return source === 'file' ? pickDocument(path) : pickImage(source, path);
  },
  saveFile: saveDocument,
};
