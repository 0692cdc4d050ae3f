import type {FilePicker, FileStore} from '../../src/types/nativeFiles';
import {browserFiles} from './contents';

function promptForFile(accept: string): Promise<File | undefined> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {type: 'file', accept});
    input.onchange = () => resolve(input.files?.[0]);
    input.oncancel = () => resolve(undefined);
    input.click();
  });
}

export function createBrowserFilePicker(fileStore: FileStore): FilePicker {
  return {
    async pickFile(source) {
      const file = await promptForFile(source === 'file' ? '' : 'image/*');
      if (!file) {
        return {status: 'cancelled'};
      }
      const path = `${fileStore.temporaryDirectory}/${crypto.randomUUID()}`;
      await browserFiles.set(path, new Uint8Array(await file.arrayBuffer()));
      return {status: 'picked', file: {path, name: file.name, mimeType: file.type, sizeBytes: file.size}};
    },

    async saveFile({path, name}) {
      Object.assign(document.createElement('a'), {href: await fileStore.getImageUri(path), download: name}).click();
      return true;
    },
  };
}
