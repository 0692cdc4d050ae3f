import {create} from 'zustand';

/** The channel whose thread the user is looking at. A mention in it needs no alert. */
export const useVisibleChannelStore = create<{channelId: string | null}>(() => ({channelId: null}));
