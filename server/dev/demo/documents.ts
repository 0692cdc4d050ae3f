import {randomUUID} from 'node:crypto';
import path from 'node:path/posix';
import {Readable} from 'node:stream';
import {DateTime, type DurationLike} from 'luxon';
import {deleteDocument} from '../../src/modules/documents/changes.ts';
import {createComment} from '../../src/modules/documents/comments/service.ts';
import {shareDocument} from '../../src/modules/documents/sharing/shareDocument.ts';
import {uploadDocument} from '../../src/modules/documents/uploadDocument.ts';
import {createFolder} from '../../src/modules/folders/service.ts';
import {createDemoContent} from './documentContents.ts';
import type {DemoOrganisation, DemoUsername} from './organisations.ts';

const PRIVATE_NAME = 'Shift lead pay review.pdf';

/** A path starts with its workspace. A repeated path is a new version. */
const UPLOADS: [filePath: string, uploader: DemoUsername, ageDays: number][] = [
  ['operations/Reports/Q4 operations report.pdf', 'amara', 6],
  ['operations/Reports/Q4 operations report.pdf', 'amara', 2],
  ['operations/Reports/Q4 operations report.pdf', 'amara', 0],
  ['operations/Reports/Carrier audit.pdf', 'tomas', 9],
  ['operations/Reports/Carrier audit (old draft).pdf', 'tomas', 16],
  ['operations/Reports/Board packs/Operations board pack.pdf', 'amara', 24],
  ['operations/Supplier contracts/Alpen Cargo agreement.pdf', 'tomas', 38],
  ['operations/Supplier contracts/Carrier rates.csv', 'mei', 5],
  ['operations/Lyon depot/Lyon depot safety plan.pdf', 'chloe', 12],
  ['operations/Lyon depot/Floor plan.png', 'jonas', 8],
  ['operations/Warehouse lease draft.docx', 'amara', 11],
  ['operations/Warehouse lease draft.docx', 'amara', 3],
  ['operations/Q1 budget.xlsx', 'jonas', 7],
  ['operations/Q1 budget.xlsx', 'amara', 1],
  ['operations/Shift handover notes.txt', 'kwame', 0],
  [`operations/${PRIVATE_NAME}`, 'amara', 4],
  ['finance/Forecasts/Cash flow forecast.xlsx', 'olena', 2],
  ['finance/Supplier payment terms.pdf', 'ingrid', 19],
  ['company/Policies/Travel policy.docx', 'priya', 33],
  ['company/Employee handbook.pdf', 'priya', 44],
  ['company/Employee handbook.pdf', 'priya', 14],
];

const SHARES: [name: string, sharer: DemoUsername, recipients: DemoUsername[], level: 'view' | 'edit'][] = [
  ['Supplier payment terms.pdf', 'ingrid', ['jonas', 'tomas'], 'view'],
  ['Warehouse lease draft.docx', 'amara', ['ingrid'], 'edit'],
  ['Carrier audit.pdf', 'tomas', ['amara'], 'edit'],
];

const COMMENTS: [name: string, author: DemoUsername, ageHours: number, body: string, tagged?: DemoUsername][] = [
  ['Q4 operations report.pdf', 'jonas', 22.4, 'The volumes on page 2 leave out the Milan route.'],
  ['Q4 operations report.pdf', 'amara', 1.1, 'Good catch, @Jonas Weber. It is in version 3.', 'jonas'],
  ['Q4 operations report.pdf', 'tomas', 0.6, '@Amara Diallo this is ready for the board pack.', 'amara'],
  ['Warehouse lease draft.docx', 'ingrid', 20.2, 'The break clause after three years works for us.'],
];

/** Spreads the uploads of earlier days over office hours. */
function getUploadAge(ageDays: number, index: number): DurationLike {
  const now = DateTime.now();
  const uploadedAt = now.minus({days: ageDays}).set({hour: 9 + (index % 8), minute: (index * 13) % 60});
  return ageDays === 0 ? {minutes: 75 + index} : now.diff(uploadedAt);
}

/** Returns the ids of the documents by name. */
async function seedUploads({workspaces, createContext}: DemoOrganisation): Promise<Map<string, string>> {
  const folderIds = new Map(Object.entries(workspaces).map(([key, workspace]) => [key, workspace.rootFolderId]));
  const documentIds = new Map<string, string>();

  async function ensureFolder(folderPath: string): Promise<string> {
    const existingId = folderIds.get(folderPath);
    if (existingId) {
      return existingId;
    }
    const parentId = await ensureFolder(path.dirname(folderPath));
    const {id} = await createFolder(createContext('priya', {days: 48}), {parentId, name: path.basename(folderPath)});
    folderIds.set(folderPath, id);
    return id;
  }

  for (const [index, [filePath, uploader, ageDays]] of UPLOADS.entries()) {
    const filename = path.basename(filePath);
    const versionNumber = UPLOADS.slice(0, index + 1).filter(([otherPath]) => otherPath === filePath).length;
    const {entity} = await uploadDocument(createContext(uploader, getUploadAge(ageDays, index)), {
      fields: {folderId: await ensureFolder(path.dirname(filePath)), isPrivate: filename === PRIVATE_NAME},
      filename,
      content: Readable.from([await createDemoContent(filename, versionNumber)]),
    });
    documentIds.set(filename, entity.id);
  }
  return documentIds;
}

export async function seedDocuments(demo: DemoOrganisation): Promise<void> {
  const {createContext, getUserId} = demo;
  const documentIds = await seedUploads(demo);

  function getDocumentId(name: string): string {
    const documentId = documentIds.get(name);
    if (!documentId) {
      throw new Error(`name "${name}" is not in UPLOADS`);
    }
    return documentId;
  }

  for (const [name, sharer, recipients, level] of SHARES) {
    await shareDocument(createContext(sharer, {days: 2}), getDocumentId(name), {
      userIds: recipients.map(getUserId),
      level,
    });
  }
  for (const [name, author, hours, body, tagged] of COMMENTS) {
    const mentions = tagged ? [getUserId(tagged)] : [];
    await createComment(createContext(author, {hours}), getDocumentId(name), {clientId: randomUUID(), body, mentions});
  }
  await deleteDocument(createContext('tomas', {days: 9}), getDocumentId('Carrier audit (old draft).pdf'));
}
