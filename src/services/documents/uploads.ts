import {ApiError} from '../../api/ApiError';
import type {Document} from '../../api/generated';
import {MAX_FILE_SIZE_BYTES} from '../../config/limits';
import {useOutboxStore} from '../../stores/useOutboxStore';
import {useUploadProgressStore} from '../../stores/useUploadProgressStore';
import type {PickedFile} from '../../types/nativeFiles';
import type {CoreServices} from '../coreServices';
import {defineOutboxKind} from '../outbox/types';
import type {SessionService} from '../sessionService';
import type {EncryptedFile} from '../storage/localFiles';

const DIRECTORY_NAME = 'uploads';

/** Without `folderId` the upload is an attachment, whose document id is the upload's `clientId`. */
export type UploadFields = {name: string; folderId?: string; baseVersion?: number; isPrivate?: boolean};

export interface UploadPayload {
  fields: UploadFields;
  file: EncryptedFile;
  sizeBytes: number;
}

export const UPLOAD_KIND = defineOutboxKind<UploadPayload>('upload');

export interface Uploads extends SessionService {
  /** Replaces `pickedFile` with an encrypted copy and queues it. Resolves with the entry's `clientId`. */
  enqueueUpload(pickedFile: PickedFile, fields: UploadFields): Promise<string>;
}

export function createUploads({nativeServices, outbox, localFiles, transfers, queryClient}: CoreServices): Uploads {
  const {fileStore, cryptography} = nativeServices;

  outbox.registerHandler(UPLOAD_KIND, {
    async sendEntry({clientId, payload}, signal) {
      const filePath = await localFiles.decryptFile(payload.file);
      try {
        await transfers.uploadFromPath<Document>({
          urlPath: '/documents',
          fields: {...payload.fields, clientId},
          filePath,
          signal,
          onProgress: fraction => useUploadProgressStore.setState({[clientId]: fraction}),
        });
        await queryClient.invalidateQueries({queryKey: ['document']});
      } finally {
        useUploadProgressStore.setState({[clientId]: undefined});
        await fileStore.removePath(filePath);
      }
    },
    releaseEntry: ({payload}) => localFiles.removePersistentPath(payload.file.relativePath),
  });

  return {
    async enqueueUpload({path, sizeBytes}, fields) {
      if (sizeBytes > MAX_FILE_SIZE_BYTES) {
        throw new ApiError('file_too_large', `sizeBytes (${sizeBytes}) exceeds ${MAX_FILE_SIZE_BYTES}`);
      }
      const file = await localFiles.encryptFile(path, DIRECTORY_NAME);
      const clientId = cryptography.generateUuid();
      const queueKey = fields.folderId
        ? `upload:${fields.folderId}:${fields.name.toLowerCase()}`
        : `upload:${clientId}`;
      outbox.enqueueEntry(UPLOAD_KIND, {
        clientId,
        queueKey,
        title: `Upload ${fields.name}`,
        payload: {fields, file, sizeBytes},
      });
      await fileStore.removePath(path);
      return clientId;
    },

    // Removes copies that no entry refers to: those of a previous user, or of an enqueue that a crash interrupted.
    async start() {
      const queuedPaths = useOutboxStore
        .getState()
        .entries.filter(UPLOAD_KIND.matchesEntry)
        .map(entry => entry.payload.file.relativePath);
      for (const fileName of await fileStore.listDirectory(`${fileStore.persistentDirectory}/${DIRECTORY_NAME}`)) {
        if (!queuedPaths.includes(`${DIRECTORY_NAME}/${fileName}`)) {
          await localFiles.removePersistentPath(`${DIRECTORY_NAME}/${fileName}`);
        }
      }
    },

    clearData: reason => (reason === 'expiry' ? undefined : localFiles.removePersistentPath(DIRECTORY_NAME)),
  };
}
