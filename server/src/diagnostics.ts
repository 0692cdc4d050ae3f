import {hasPendingMigrations} from './db/migrate.ts';
import {documentVersions} from './db/schema/documents.ts';
import type {BaseDependencies} from './dependencies.ts';
import {attributeErrorTo, describeError} from './fatalError.ts';
import {createSmtpTransport} from './mail/mailer.ts';
import {isLibreOfficeInstalled} from './modules/previews/converter/libreOffice.ts';

export async function assertDatabaseReachable({pool}: BaseDependencies): Promise<void> {
  await pool.query('select 1').catch(attributeErrorTo('DATABASE_URL'));
}

export async function assertDatabaseReady(dependencies: BaseDependencies): Promise<void> {
  await assertDatabaseReachable(dependencies);
  if (await hasPendingMigrations(dependencies)) {
    throw new Error('The database has pending migrations. Run the migrate command first.');
  }
}

async function writeProbeFile({fileStorage}: BaseDependencies): Promise<void> {
  const {storageKey} = await fileStorage.saveFile([Buffer.from('probe')]);
  await fileStorage.deleteFile(storageKey);
}

/** Fails when the storage or the key does not belong to this database. */
async function readStoredFile({db, fileStorage}: BaseDependencies): Promise<void> {
  const [version] = await db.select().from(documentVersions).limit(1);
  if (version) {
    await fileStorage.readFile(version, {start: 0, end: 0}).toArray();
  }
}

async function assertConverterInstalled({config}: BaseDependencies): Promise<void> {
  if (config.WORKER_CONCURRENCY > 0 && !isLibreOfficeInstalled()) {
    throw new Error(
      'LibreOffice (soffice) is not on PATH, so Office files get no preview. Install it, then run the retry-previews command.',
    );
  }
}

/** Resolves with one message for each service that does not work with the current settings. */
export async function findServiceProblems(dependencies: BaseDependencies): Promise<string[]> {
  const {config} = dependencies;
  const storageSettingName = config.S3_BUCKET ? 'S3_BUCKET' : 'STORAGE_DIRECTORY';
  const results = await Promise.allSettled([
    writeProbeFile(dependencies).catch(attributeErrorTo(storageSettingName)),
    readStoredFile(dependencies).catch(attributeErrorTo(`ENCRYPTION_KEY or ${storageSettingName}`)),
    createSmtpTransport(config.SMTP_URL).verify().catch(attributeErrorTo('SMTP_URL')),
    assertConverterInstalled(dependencies),
  ]);
  return results.flatMap(result => (result.status === 'rejected' ? describeError(result.reason) : []));
}
