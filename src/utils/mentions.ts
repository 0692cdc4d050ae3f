import type {UserReference} from '../api/generated';
import {normalizeForSearch} from './text';

const MAX_QUERY_LENGTH = 40;
const MAX_SUGGESTION_COUNT = 20;
// An "@" after one of these belongs to an e-mail address or a URL. Scripts written without spaces are left out.
const ADDRESS_CHARACTER = /[\w/+\u00c0-\u052f-]/;
// Digits, and the letters and accents of the Latin, Greek and Cyrillic scripts.
const WORD_CHARACTER = /[\w\u00c0-\u052f]/;
const LINK_OR_AT_SIGN = /\b(?:https?:\/\/|portico:\/\/|www\.)[^\s<>"\u3000-\u303f\uff00-\uff0f]+|@/gi;

export type TextSegment =
  | {type: 'text'; text: string}
  | {type: 'mention'; text: string; userIds: string[]}
  | {type: 'link'; text: string; url: string};

export interface MentionQuery {
  /** The index of the "@". */
  startIndex: number;
  /** The text between the "@" and the caret. */
  query: string;
}

function isMentionStart(text: string, index: number): boolean {
  return text[index] === '@' && !ADDRESS_CHARACTER.test(text[index - 1] ?? '');
}

/** Returns the mention that is being typed at `caretIndex`. */
export function findMentionQuery(text: string, caretIndex = text.length): MentionQuery | undefined {
  const startIndex = text.slice(0, caretIndex).lastIndexOf('@');
  const query = text.slice(startIndex + 1, caretIndex);
  const isQuery = isMentionStart(text, startIndex) && query.length <= MAX_QUERY_LENGTH && !/^\s|\n/.test(query);
  return isQuery ? {startIndex, query} : undefined;
}

/** Returns the users whose name contains `query`, ignoring case and accents. Matches at a word's start come first. */
export function suggestUsers(users: UserReference[], query: string): UserReference[] {
  const searchText = normalizeForSearch(query);
  const getRank = ({name}: UserReference): number =>
    ` ${normalizeForSearch(name)}`.includes(` ${searchText}`) ? 0 : 1;
  return users
    .filter(user => normalizeForSearch(user.name).includes(searchText))
    .sort((first, second) => getRank(first) - getRank(second))
    .slice(0, MAX_SUGGESTION_COUNT);
}

export function insertMention(text: string, {startIndex, query}: MentionQuery, user: UserReference): string {
  const followingText = text.slice(startIndex + 1 + query.length).replace(/^ /, '');
  return `${text.slice(0, startIndex)}@${user.name} ${followingText}`;
}

/** Of two names that match at `index`, such as "Ana" and "Ana Silva", the longer one wins. */
function parseMention(text: string, index: number, users: UserReference[]): TextSegment | undefined {
  const [name] = users
    .map(user => user.name)
    .filter(userName => text.startsWith(userName, index + 1))
    .filter(userName => !WORD_CHARACTER.test(text[index + 1 + userName.length] ?? ''))
    .sort((first, second) => second.length - first.length);
  if (name === undefined || !isMentionStart(text, index)) {
    return undefined;
  }
  return {type: 'mention', text: `@${name}`, userIds: users.filter(user => user.name === name).map(user => user.id)};
}

/** Leaves out the punctuation of the surrounding sentence. */
function parseLink(candidate: string): TextSegment {
  const trailingCharacters = candidate.includes('(') ? ".,;:!?'" : ".,;:!?')";
  let length = candidate.length;
  while (trailingCharacters.includes(candidate.charAt(length - 1))) {
    length -= 1;
  }
  const text = candidate.slice(0, length);
  // Android matches a scheme case-sensitively, and keyboards capitalise the first letter.
  const url = /^www/i.test(text) ? `https://${text}` : text.replace(/^\w+/, scheme => scheme.toLowerCase());
  return {type: 'link', text, url};
}

/** Splits `text` into plain text, links, and mentions of `users`. */
export function parseTextSegments(text: string, users: UserReference[]): TextSegment[] {
  const segments: TextSegment[] = [];
  let offset = 0;
  for (const {0: candidate, index} of text.matchAll(LINK_OR_AT_SIGN)) {
    const segment = candidate === '@' ? parseMention(text, index, users) : parseLink(candidate);
    if (segment && index >= offset) {
      segments.push({type: 'text', text: text.slice(offset, index)}, segment);
      offset = index + segment.text.length;
    }
  }
  segments.push({type: 'text', text: text.slice(offset)});
  return segments.filter(segment => segment.text !== '');
}

/** Returns those of `users` whom `text` tags, once each. */
export function findMentionedUsers(text: string, users: UserReference[]): UserReference[] {
  const userIds = parseTextSegments(text, users).flatMap(segment =>
    segment.type === 'mention' ? segment.userIds : [],
  );
  return [...new Set(userIds)].flatMap(userId => users.find(user => user.id === userId) ?? []);
}
