export type ChatStackParams = {
  Thread: {channelId: string; aroundSequence?: number};
};
