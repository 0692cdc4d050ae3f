import {create} from 'zustand';
import type {Link} from '../utils/links';

/** Holds a received link until the app is signed in and unlocked. */
export const useLinkStore = create<{pendingLink: Link | null}>(() => ({pendingLink: null}));
