import type {AuditAction} from '../actions.ts';
import {ADMINISTRATION_PHRASES} from './administrationPhrases.ts';
import {DOCUMENT_PHRASES} from './documentPhrases.ts';
import {GENERAL_PHRASES} from './generalPhrases.ts';
import {formatTarget, type NamedAuditEntry, type PhraseFormatter} from './nouns.ts';
import {SIGN_IN_PHRASES} from './signInPhrases.ts';

const PHRASES: Record<AuditAction, PhraseFormatter> = {
  ...SIGN_IN_PHRASES,
  ...ADMINISTRATION_PHRASES,
  ...DOCUMENT_PHRASES,
  ...GENERAL_PHRASES,
};

/** The subject of an entry without an actor. Any other such entry comes from the CLI. */
const ANONYMOUS_SUBJECTS: Partial<Record<AuditAction, string>> = {
  sign_in_failure: 'Someone',
  import: 'Another system',
  purge: 'Portico',
};

export function describeAuditEntry(entry: NamedAuditEntry): string {
  const subject = entry.actorName ?? ANONYMOUS_SUBJECTS[entry.action] ?? 'The server operator';
  return `${subject} ${PHRASES[entry.action](formatTarget(entry), entry)}`;
}
