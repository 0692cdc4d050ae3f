import {ApiError, hasErrorCode} from '../../api/ApiError';
import type {Document} from '../../api/generated';
import {MAX_FILE_SIZE_BYTES} from '../../config/limits';
import {useOutboxStore, type OutboxEntry} from '../../stores/useOutboxStore';
import {useUploadProgressStore} from '../../stores/useUploadProgressStore';
import type {EncryptedFile} from '../../types/encryptedFile';
import type {PickedFile} from '../../types/nativeFiles';
import {toNameKey} from '../../utils/documentNames';
import type {CoreServices} from '../coreServices';
import {listOutboxEntries} from '../outbox/entries';
import {defineOutboxKind} from '../outbox/types';
import type {SessionService} from '../sessionService';

const DIRECTORY_NAME = 'uploads';

/** Without `folderId` the upload is an attachment, whose document id is the upload's `clientId`. */
export interface UploadFields {
  name: string;
  folderId?: string;
  /** Not sent. A refused upload is offered the folders of this workspace. */
  workspaceId?: string;
  baseVersion?: number;
  isPrivate?: boolean;
}

export interface UploadPayload {
  fields: UploadFields;
  file: EncryptedFile;
  sizeBytes: number;
}

export const UPLOAD_KIND = defineOutboxKind<UploadPayload>('upload');

interface ImmediateUploadOptions {
  signal?: AbortSignal;
  onProgress?: (fraction: number) => void;
}

export interface Uploads extends SessionService {
  /** Replaces `pickedFile` with an encrypted copy and queues it. Resolves with the entry's `clientId`. */
  enqueueUpload(pickedFile: PickedFile, fields: UploadFields): Promise<string>;
  /** Queues the file of a refused entry again, with other `fields`. */
  requeueUpload(entry: OutboxEntry<UploadPayload>, fields: UploadFields): void;
  /** Uploads an attachment at once. `pickedFile` is removed on success, and kept for another attempt on failure. */
  uploadAttachment(pickedFile: PickedFile, options?: ImmediateUploadOptions): Promise<Document>;
}

function assertFileSize({sizeBytes}: PickedFile): void {
  if (sizeBytes > MAX_FILE_SIZE_BYTES) {
    throw new ApiError('file_too_large', `sizeBytes (${sizeBytes}) exceeds ${MAX_FILE_SIZE_BYTES}`);
  }
}

function getQueuedPaths(): string[] {
  return listOutboxEntries(UPLOAD_KIND).map(entry => entry.payload.file.relativePath);
}

/** Whether an upload with `fields` becomes a version of the document with this `folderId` and `name`. */
export function matchesDocument(fields: UploadFields, {folderId, name}: Pick<Document, 'folderId' | 'name'>): boolean {
  return fields.folderId === folderId && toNameKey(fields.name) === toNameKey(name);
}

export function createUploads({nativeServices, outbox, localFiles, transfers, queryClient}: CoreServices): Uploads {
  const {fileStore, cryptography, toast} = nativeServices;

  function enqueuePayload(payload: UploadPayload): string {
    const {folderId, name} = payload.fields;
    const clientId = cryptography.generateUuid();
    const queueKey = folderId ? `upload:${folderId}:${toNameKey(name)}` : `upload:${clientId}`;
    return outbox.enqueueEntry(UPLOAD_KIND, {clientId, queueKey, title: `Upload ${name}`, payload});
  }

  async function removeUnlessQueued(relativePath: string, queuedPaths = getQueuedPaths()): Promise<void> {
    if (!queuedPaths.includes(relativePath)) {
      await localFiles.removePersistentPath(relativePath);
    }
  }

  async function sendFile({clientId, payload}: OutboxEntry<UploadPayload>, signal: AbortSignal): Promise<void> {
    const {workspaceId, ...fields} = payload.fields;
    const filePath = await localFiles.decryptFile(payload.file);
    try {
      await transfers.uploadFromPath<Document>({
        urlPath: '/documents',
        fields: {...fields, clientId},
        filePath,
        signal,
        onProgress: fraction => useUploadProgressStore.setState({[clientId]: fraction}),
      });
      await queryClient.invalidateQueries({queryKey: ['document']});
    } finally {
      useUploadProgressStore.setState({[clientId]: undefined});
      await fileStore.removePath(filePath);
    }
  }

  /** Bases the uploads that were queued after `sentEntry`, with the same `baseVersion`, on the version that it added. */
  function rebaseLaterUploads(sentEntry: OutboxEntry<UploadPayload>): void {
    const {baseVersion} = sentEntry.payload.fields;
    const queue = listOutboxEntries(UPLOAD_KIND).filter(entry => entry.queueKey === sentEntry.queueKey);
    const sentIndex = queue.findIndex(entry => entry.clientId === sentEntry.clientId);
    for (const entry of queue.slice(sentIndex + 1)) {
      const {payload} = entry;
      if (baseVersion !== undefined && payload.fields.baseVersion === baseVersion) {
        // The response's currentVersion is not used: after a retry it can include another user's later version.
        outbox.replacePayload(entry, {...payload, fields: {...payload.fields, baseVersion: baseVersion + 1}});
      }
    }
  }

  /** The user may have left the folder by now. An attachment's state shows on its message instead. */
  function announceOutcome({folderId}: UploadFields, message: string): void {
    if (folderId) {
      toast.showMessage(message);
    }
  }

  outbox.registerHandler(UPLOAD_KIND, {
    async sendEntry(entry, signal) {
      try {
        await sendFile(entry, signal);
        rebaseLaterUploads(entry);
        announceOutcome(entry.payload.fields, 'Document uploaded');
      } catch (error) {
        if (hasErrorCode(error, 'version_conflict', 'forbidden', 'not_found', 'executable_refused')) {
          announceOutcome(entry.payload.fields, 'An upload needs your attention in Documents');
        }
        throw error;
      }
    },
    releaseEntry: ({payload}) => removeUnlessQueued(payload.file.relativePath),
  });

  return {
    async enqueueUpload(pickedFile, fields) {
      assertFileSize(pickedFile);
      const file = await localFiles.encryptFile(pickedFile.path, DIRECTORY_NAME);
      const clientId = enqueuePayload({fields, file, sizeBytes: pickedFile.sizeBytes});
      await fileStore.removePath(pickedFile.path);
      return clientId;
    },

    requeueUpload({clientId, payload}, fields) {
      // A second press can arrive while the sheet is closing.
      if (useOutboxStore.getState().entries.some(entry => entry.clientId === clientId)) {
        enqueuePayload({...payload, fields});
        outbox.discardEntry(clientId);
      }
    },

    async uploadAttachment(pickedFile, options) {
      assertFileSize(pickedFile);
      const document = await transfers.uploadFromPath<Document>({
        ...options,
        urlPath: '/documents',
        fields: {name: pickedFile.name},
        filePath: pickedFile.path,
      });
      await fileStore.removePath(pickedFile.path);
      return document;
    },

    // Removes copies that no entry refers to: those of a previous user, or of an enqueue that a crash interrupted.
    async start() {
      const queuedPaths = getQueuedPaths();
      for (const fileName of await fileStore.listDirectory(`${fileStore.persistentDirectory}/${DIRECTORY_NAME}`)) {
        await removeUnlessQueued(`${DIRECTORY_NAME}/${fileName}`, queuedPaths);
      }
    },

    clearData: reason => (reason === 'expiry' ? undefined : localFiles.removePersistentPath(DIRECTORY_NAME)),
  };
}
