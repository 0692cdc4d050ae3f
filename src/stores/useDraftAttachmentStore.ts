import {create} from 'zustand';
import type {EncryptedFile} from '../types/encryptedFile';

/** An existing document, or the encrypted copy of a picked file. */
export type DraftAttachment = {name: string; sizeBytes: number} & ({documentId: string} | {file: EncryptedFile});

/** The composer's attachment, by channel id. */
export const useDraftAttachmentStore = create<Record<string, DraftAttachment | undefined>>(() => ({}));

export function listDraftFiles(): EncryptedFile[] {
  const attachments = Object.values(useDraftAttachmentStore.getState());
  return attachments.flatMap(attachment => (attachment && 'file' in attachment ? [attachment.file] : []));
}
