import {documentTexts} from '../src/db/schema/documentTexts.ts';
import {createChatTeam, sendTestMessage} from './chatFactories.ts';
import {listItems} from './clients.ts';
import {createTestDocument} from './factories.ts';
import {db} from './testServer.ts';

export function fetchResults(user, query, options) {
  return listItems(user, '/search', {query, ...options});
}

export async function fetchResultIds(user, query, options) {
  return (await fetchResults(user, query, options)).map(result => result.id);
}

/** Searches a new organisation whose only content is a message with `body`. */
export async function searchMessage(body, query) {
  const {member, channel} = await createChatTeam();
  await sendTestMessage(member, channel, {body});
  return fetchResults(member, query, {targetType: 'message'});
}

/** Stores `content` as the extracted text, without running the extraction job. */
export async function storeTestText(document, content) {
  await db.insert(documentTexts).values({documentId: document.id, content});
  return document;
}

export async function createTextDocument({manager, workspace}, filename, content) {
  return storeTestText(await createTestDocument(manager, workspace, {filename}), content);
}

export function sliceRanges(text, ranges) {
  return ranges.map(({start, end}) => text.slice(start, end));
}
