export type ChatStackParams = {
  /** With `aroundSequence`, the thread opens at that message and highlights it. */
  Thread: {channelId: string; aroundSequence?: number};
  ChannelDetails: {channelId: string};
  NewChannel: undefined;
};
