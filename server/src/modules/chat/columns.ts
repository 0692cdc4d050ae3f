import {getTableColumns, sql, type SQL, type SQLWrapper} from 'drizzle-orm';
import {channelMembers, channels, messages} from '../../db/schema/chat.ts';
import {selectUserReferences} from '../users/userName.ts';
import type {MessageSummary} from './schemas.ts';

/** `condition` refers to the summarised message as `summarised`. */
function selectMessageSummary(condition: SQL): SQL<MessageSummary | null> {
  return sql`(
    select json_build_object(
      'id', summarised.id,
      'sequence', summarised.sequence,
      'authorId', summarised.author_id,
      'authorName', (select name from users where users.id = summarised.author_id),
      'body', left(summarised.body, 200),
      'hasAttachment', summarised.attachment_doc_id is not null,
      'isDeleted', summarised.deleted_at is not null)
    from messages summarised where ${condition})`;
}

export function selectMemberIds(channelId: SQLWrapper): SQL<string[]> {
  return sql`to_json(array(select member.user_id from channel_members member where member.channel_id = ${channelId}))`;
}

// Subqueries instead of joins: PostgreSQL then reads one page from the index, and evaluates them for that page only.
export const messageColumns = {
  ...getTableColumns(messages),
  status: sql<'sent'>`'sent'`,
  authorName: sql<string>`(select name from users where users.id = messages.author_id)`,
  mentionedUsers: selectUserReferences(messages.mentions),
  replyTo: selectMessageSummary(sql`summarised.id = messages.reply_to_id`),
};

/**
 * For a join of `channel_members` and `channels`. Sequences have no gaps, so the unread messages need no counting:
 * they are the distance to the read position, less the member's own messages and the deleted ones in it.
 */
export const unreadCountColumn = sql<number>`
  case when channel_members.read_sequence = channels.last_sequence then 0 else
    channels.last_sequence - channel_members.read_sequence
    - (select count(*)::int from messages
       where messages.channel_id = channels.id and messages.sequence > channel_members.read_sequence
         and messages.author_id = channel_members.user_id)
    - (select count(*)::int from messages
       where messages.channel_id = channels.id and messages.sequence > channel_members.read_sequence
         and messages.deleted_at is not null and messages.author_id <> channel_members.user_id)
  end`;

/** A channel as the member of the joined `channel_members` row sees it. */
export const channelColumns = {
  ...getTableColumns(channels),
  name: sql<string>`case when channels.kind = 'channel' then channels.name else coalesce((
    select (select name from users where users.id = member.user_id) from channel_members member
    where member.channel_id = channels.id and member.user_id <> channel_members.user_id), '') end`,
  memberIds: selectMemberIds(channels.id),
  readSequence: channelMembers.readSequence,
  unreadCount: unreadCountColumn,
  lastMessage: selectMessageSummary(
    sql`summarised.channel_id = channels.id and summarised.sequence = channels.last_sequence`,
  ),
};
