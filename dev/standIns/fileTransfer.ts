import axios, {type AxiosRequestConfig} from 'axios';
import type {FileTransfer, TransferRequest} from '../../src/types/nativeFiles';
import type {FileContents} from './fileStore';

function toRequestConfig({headers, signal}: TransferRequest): AxiosRequestConfig {
  return {headers, signal, validateStatus: () => true};
}

export function createStandInFileTransfer(contents: FileContents): FileTransfer {
  return {
    async uploadFromPath(request) {
      const formData = new FormData();
      Object.entries(request.fields).forEach(([name, value]) => formData.append(name, value));
      formData.append('file', new Blob([(await contents.get(request.filePath)) ?? '']));
      const {status, data} = await axios.post<string>(request.url, formData, {
        ...toRequestConfig(request),
        responseType: 'text',
        onUploadProgress: ({loaded, total = 0}) => request.onProgress(loaded, total),
      });
      return {status, body: data};
    },

    async downloadToPath(request) {
      const {status, data} = await axios.get<ArrayBuffer>(request.url, {
        ...toRequestConfig(request),
        responseType: 'arraybuffer',
        onDownloadProgress: ({loaded, total = 0}) => request.onProgress(loaded, total),
      });
      await contents.set(request.destinationPath, new Uint8Array(data));
      return {status};
    },
  };
}
