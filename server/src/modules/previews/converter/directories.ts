import {lstat, mkdtemp, readdir, rm, utimes} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';

const WORK_DIRECTORY_PREFIX = 'portico-conversion-';
const PROFILE_DIRECTORY_PREFIX = 'portico-libreoffice-';
// Longer than a conversion and the storing of its output.
const MAX_WORK_DIRECTORY_AGE_MS = 5 * 60_000;
const MAX_PROFILE_IDLE_DURATION_MS = 24 * 60 * 60_000;

const idleProfileDirectories: string[] = [];

export function createWorkDirectory(): Promise<string> {
  return mkdtemp(path.join(tmpdir(), WORK_DIRECTORY_PREFIX));
}

/** Retries, because a process that has just been killed may still be writing. */
export function removeDirectory(directory: string): Promise<void> {
  return rm(directory, {recursive: true, force: true, maxRetries: 3});
}

/** Resolves with false when `directory` no longer exists. */
function touchDirectory(directory: string): Promise<boolean> {
  return utimes(directory, new Date(), new Date()).then(
    () => true,
    () => false,
  );
}

/** Parallel runs of LibreOffice need separate profiles. They are reused, because it starts slowly on a new one. */
export async function acquireProfileDirectory(): Promise<string> {
  const directory = idleProfileDirectories.pop();
  return directory && (await touchDirectory(directory))
    ? directory
    : mkdtemp(path.join(tmpdir(), PROFILE_DIRECTORY_PREFIX));
}

export function releaseProfileDirectory(directory: string): void {
  idleProfileDirectories.push(directory);
}

async function removeDirectoriesOlderThan(prefix: string, maxAgeMs: number): Promise<void> {
  const names = await readdir(tmpdir());
  for (const name of names.filter(candidate => candidate.startsWith(prefix))) {
    const directory = path.join(tmpdir(), name);
    // Its conversion may end between the listing and this call.
    const stats = await lstat(directory).catch(() => undefined);
    if (stats && stats.uid === process.getuid?.() && Date.now() - stats.mtimeMs > maxAgeMs) {
      await removeDirectory(directory);
    }
  }
}

/** Removes what is left when a server is killed together with its converter processes. */
export async function removeStaleDirectories(): Promise<void> {
  await removeDirectoriesOlderThan(WORK_DIRECTORY_PREFIX, MAX_WORK_DIRECTORY_AGE_MS);
  await removeDirectoriesOlderThan(PROFILE_DIRECTORY_PREFIX, MAX_PROFILE_IDLE_DURATION_MS);
}
