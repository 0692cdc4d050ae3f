import {eq} from 'drizzle-orm';
import {describe, expect, test} from 'vitest';
import {attachToMessage, attachToOrder, createTestAttachment} from '../../../../test/attachmentFactories.ts';
import {createTeamDocument} from '../../../../test/documentFactories.ts';
import {createTestTeam, findAuditEntries} from '../../../../test/factories.ts';
import {db, listStoredKeys, runDueJobs, testServer} from '../../../../test/testServer.ts';
import {documents, documentVersions} from '../../../db/schema/documents.ts';
import {purgeDeletedDocumentsJob, purgeUnusedAttachmentsJob} from './purge.ts';
import {sweepOrphanedFilesJob} from './storedFiles.ts';

async function runJobAfterDays(job, dayCount) {
  await job.run({...testServer.dependencies, clock: {now: () => new Date(Date.now() + dayCount * 86_400_000)}}, {});
  await runDueJobs();
}

async function storeFile() {
  return (await testServer.dependencies.fileStorage.saveFile([Buffer.from('content')])).storageKey;
}

/** Gives the document a rendition, and returns the keys of both its files. */
async function addRendition(document) {
  const [{storageKey, previewKey}] = await db
    .update(documentVersions)
    .set({previewKey: await storeFile()})
    .where(eq(documentVersions.id, document.currentVersionId))
    .returning();
  return [storageKey, previewKey];
}

async function filterStoredKeys(storageKeys) {
  const storedKeys = await listStoredKeys();
  return storageKeys.filter(storageKey => storedKeys.includes(storageKey));
}

const countRows = document => db.$count(documents, eq(documents.id, document.id));
const createBinaryDocument = () => createTeamDocument({name: 'data.bin'});

describe('the purge of deleted documents', () => {
  test.each([
    [29, 1],
    [30, 0],
  ])('after %i days leaves %i rows', async (dayCount, expectedCount) => {
    const {manager, document, documentPath} = await createBinaryDocument();
    await manager.delete(documentPath);

    await runJobAfterDays(purgeDeletedDocumentsJob, dayCount);

    expect(await countRows(document)).toBe(expectedCount);
  });

  test('deletes the stored files, renditions included', async () => {
    const {manager, document, documentPath} = await createBinaryDocument();
    const storageKeys = await addRendition(document);
    await manager.delete(documentPath);

    await runJobAfterDays(purgeDeletedDocumentsJob, 30);

    expect(await filterStoredKeys(storageKeys)).toEqual([]);
  });

  test('is audited without an actor', async () => {
    const {manager, document, documentPath} = await createBinaryDocument();
    await manager.delete(documentPath);

    await runJobAfterDays(purgeDeletedDocumentsJob, 30);

    expect(await findAuditEntries(document.id, 'purge')).toMatchObject([{actorId: null}]);
  });

  test("keeps the file of an order's copy", async () => {
    const {admin, manager, document, documentPath} = await createBinaryDocument();
    const {body: attachment} = await admin.get(`/documents/${await attachToOrder(manager, admin, document)}`);
    await manager.delete(documentPath);

    await runJobAfterDays(purgeDeletedDocumentsJob, 30);

    expect(String((await admin.download(`/versions/${attachment.currentVersionId}/file`)).body)).toBe(
      'Quarterly notes',
    );
  });
});

describe('the purge of unused attachments', () => {
  test.each([
    [44, 1],
    [45, 0],
  ])('after %i days leaves %i rows', async (dayCount, expectedCount) => {
    const attachment = await createTestAttachment((await createTestTeam()).member, {name: 'data.bin'});

    await runJobAfterDays(purgeUnusedAttachmentsJob, dayCount);

    expect(await countRows(attachment)).toBe(expectedCount);
  });

  test.each([
    ['message', attachToMessage],
    ['purchase order', attachToOrder],
  ])('keeps the attachment of a %s', async (_title, attachDocument) => {
    const {manager, member} = await createTestTeam();
    const attachment = await createTestAttachment(member, {name: 'data.bin'});
    await attachDocument(member, manager, attachment);

    await runJobAfterDays(purgeUnusedAttachmentsJob, 45);

    expect(await countRows(attachment)).toBe(1);
  });

  test('keeps filed documents', async () => {
    const {document} = await createBinaryDocument();

    await runJobAfterDays(purgeUnusedAttachmentsJob, 45);

    expect(await countRows(document)).toBe(1);
  });
});

describe('the sweep of orphaned files', () => {
  test('deletes only the old files that no version names', async () => {
    const referencedKeys = await addRendition((await createBinaryDocument()).document);
    const orphanedKey = await storeFile();

    await runJobAfterDays(sweepOrphanedFilesJob, 8);

    expect(await filterStoredKeys([...referencedKeys, orphanedKey])).toEqual(referencedKeys);
  });

  test('keeps a recent file', async () => {
    await createBinaryDocument();
    const orphanedKey = await storeFile();

    await runJobAfterDays(sweepOrphanedFilesJob, 6);

    expect(await listStoredKeys()).toContain(orphanedKey);
  });

  test('deletes nothing when the database knows less than half of the files', async () => {
    await Promise.all(Array.from({length: (await listStoredKeys()).length + 1}, storeFile));
    const expectedKeys = await listStoredKeys();

    await runJobAfterDays(sweepOrphanedFilesJob, 8);

    expect(await listStoredKeys()).toEqual(expectedKeys);
  });
});
