import {create} from 'zustand';
import type {Document} from '../api/generated';
import type {PickedFile} from '../types/nativeFiles';

export type DraftAttachment = PickedFile | Document;

/** The composer's attachment, by channel id. Unlike a draft it is not persisted: each start removes temporary files. */
export const useDraftAttachmentStore = create<Record<string, DraftAttachment | undefined>>(() => ({}));
