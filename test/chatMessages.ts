/** A sent message, for tests that need no server. */
export function createMessage(sequence, overrides = {}) {
  return {
    id: `message-${sequence}`,
    channelId: 'channel',
    authorId: 'author',
    authorName: 'Amara Diallo',
    clientId: `client-${sequence}`,
    status: 'sent',
    sequence,
    changeSequence: sequence,
    body: `Message ${sequence}`,
    mentions: [],
    mentionedUsers: [],
    attachmentDocId: null,
    replyTo: null,
    reactions: [],
    sentAt: '2027-01-08T09:00:00.000Z',
    editedAt: null,
    deletedAt: null,
    ...overrides,
  };
}
