import {pgTable, text, uuid} from 'drizzle-orm/pg-core';
import {documents} from './documents.ts';

/** The text of a document's current version. There is no row until it is extracted, or when the file has no text. */
export const documentTexts = pgTable('document_texts', {
  documentId: uuid()
    .primaryKey()
    .references(() => documents.id, {onDelete: 'cascade'}),
  content: text().notNull(),
});
