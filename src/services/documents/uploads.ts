import {ApiError, hasErrorCode} from '../../api/ApiError';
import type {Document} from '../../api/generated';
import {MAX_FILE_SIZE_BYTES} from '../../config/limits';
import {listDraftFiles} from '../../stores/useDraftAttachmentStore';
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
  /** Replaces `pickedFile` with an encrypted copy. After a failure `pickedFile` stays. */
  storeFile(pickedFile: PickedFile): Promise<EncryptedFile>;
  /** Queues a stored file. Returns the entry's `clientId`. */
  enqueuePayload(payload: UploadPayload): string;
  /** Stores `pickedFile` and queues it. Resolves with the entry's `clientId`. */
  enqueueUpload(pickedFile: PickedFile, fields: UploadFields): Promise<string>;
  /** Removes `file`, unless an entry or a draft still refers to it. */
  releaseFile(file: EncryptedFile): Promise<void>;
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

function getReferencedPaths(): string[] {
  const queuedFiles = listOutboxEntries(UPLOAD_KIND).map(entry => entry.payload.file);
  return [...queuedFiles, ...listDraftFiles()].map(file => file.relativePath);
}

/** Whether an upload with `fields` becomes a version of the document with this `folderId` and `name`. */
export function matchesDocument(fields: UploadFields, {folderId, name}: Pick<Document, 'folderId' | 'name'>): boolean {
  return fields.folderId === folderId && toNameKey(fields.name) === toNameKey(name);
}

export function createUploads({nativeServices, outbox, localFiles, transfers, queryClient}: CoreServices): Uploads {
  const {fileStore, cryptography, toast} = nativeServices;

  async function storeFile(pickedFile: PickedFile): Promise<EncryptedFile> {
    assertFileSize(pickedFile);
    const file = await localFiles.encryptFile(pickedFile.path, DIRECTORY_NAME);
    await fileStore.removePath(pickedFile.path);
    return file;
  }

  function enqueuePayload(payload: UploadPayload): string {
    const {folderId, name} = payload.fields;
    const clientId = cryptography.generateUuid();
    const queueKey = folderId ? `upload:${folderId}:${toNameKey(name)}` : `upload:${clientId}`;
    return outbox.enqueueEntry(UPLOAD_KIND, {clientId, queueKey, title: `Upload ${name}`, payload});
  }

  async function removeUnlessReferenced(relativePath: string, referencedPaths = getReferencedPaths()): Promise<void> {
    if (!referencedPaths.includes(relativePath)) {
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
    releaseEntry: ({payload}) => removeUnlessReferenced(payload.file.relativePath),
  });

  return {
    storeFile,
    enqueuePayload,
    releaseFile: file => removeUnlessReferenced(file.relativePath),

    async enqueueUpload(pickedFile, fields) {
      return enqueuePayload({fields, file: await storeFile(pickedFile), sizeBytes: pickedFile.sizeBytes});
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

    // Removes copies that nothing refers to: those of a previous user, or of an enqueue that a crash interrupted.
    async start() {
      const referencedPaths = getReferencedPaths();
      for (const fileName of await fileStore.listDirectory(`${fileStore.persistentDirectory}/${DIRECTORY_NAME}`)) {
        await removeUnlessReferenced(`${DIRECTORY_NAME}/${fileName}`, referencedPaths);
      }
    },

    clearData: reason => (reason === 'expiry' ? undefined : localFiles.removePersistentPath(DIRECTORY_NAME)),
  };
}
