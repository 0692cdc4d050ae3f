import {create} from 'zustand';

/** The downloaded fraction of each offline copy that is being saved, by document id. */
export const useOfflineProgressStore = create<Record<string, number | undefined>>(() => ({}));
