import {create} from 'zustand';

/** The fraction sent of each upload, by `clientId`. */
export const useUploadProgressStore = create<Record<string, number | undefined>>(() => ({}));
