import {fork, type ChildProcess} from 'node:child_process';
import {once} from 'node:events';
import {writeFile} from 'node:fs/promises';
import path from 'node:path';
import type {FileReference, FileStorage} from '../../../storage/fileStorage.ts';
import {acquireProfileDirectory, createWorkDirectory, releaseProfileDirectory, removeDirectory} from './directories.ts';
import type {ConverterRequest, ConverterResult, ConverterTask} from './protocol.ts';

// The extension is this module's own: .ts from source and .js from a build.
const ENTRY_PATH = path.join(import.meta.dirname, `main${path.extname(import.meta.filename)}`);

/** The file cannot be converted, so a retry would not help. */
export class ConversionError extends Error {}

export class ConversionTimeoutError extends ConversionError {}

export interface Conversion {
  task: ConverterTask;
  file: FileReference;
  timeoutMs: number;
  shutdownSignal?: AbortSignal;
}

/** A service manager sends SIGTERM to every process of a stopping server, which says nothing about the file. */
function createExitError(exitReason: NodeJS.Signals | number): Error {
  const message = `converter ended with ${exitReason}`;
  return exitReason === 'SIGTERM' ? new Error(message) : new ConversionError(message);
}

function killProcessGroup({pid}: ChildProcess): void {
  try {
    if (pid) {
      process.kill(-pid, 'SIGKILL');
    }
  } catch {
    // Every process in the group has already ended.
  }
}

/** The process leads a group of its own, so that one signal also ends LibreOffice. It sees none of our settings. */
async function runConverterProcess(
  request: ConverterRequest,
  {timeoutMs, shutdownSignal}: Conversion,
): Promise<ConverterResult> {
  const child = fork(ENTRY_PATH, [JSON.stringify(request)], {
    detached: true,
    env: {PATH: process.env.PATH},
    stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
  });
  let timer: NodeJS.Timeout | undefined;
  try {
    return await new Promise<ConverterResult>((resolve, reject) => {
      timer = setTimeout(() => reject(new ConversionTimeoutError(`converter exceeded ${timeoutMs} ms`)), timeoutMs);
      child.once('message', resolve);
      once(child, 'close', {signal: shutdownSignal}).then(
        ([exitCode, signalName]) => reject(createExitError(signalName ?? exitCode)),
        reject,
      );
    });
  } finally {
    clearTimeout(timer);
    killProcessGroup(child);
  }
}

/**
 * Runs `conversion` in a child process, where a decoder can crash, block or be killed without harm to the server.
 * The plaintext input and output exist until `consumeOutput` ends.
 */
export async function convertFile<Result>(
  fileStorage: FileStorage,
  conversion: Conversion,
  consumeOutput: (outputPath: string) => Promise<Result>,
): Promise<Result> {
  const {task, file} = conversion;
  const workDirectory = await createWorkDirectory();
  try {
    const inputPath = path.join(workDirectory, 'input');
    const outputPath = path.join(workDirectory, 'output');
    await writeFile(inputPath, fileStorage.readFile(file));
    const profileDirectory = await acquireProfileDirectory();
    const request = {task, workDirectory, inputPath, outputPath, profileDirectory};
    const {errorMessage} = await runConverterProcess(request, conversion).catch(async error => {
      // A killed LibreOffice leaves its profile locked.
      await removeDirectory(profileDirectory);
      throw error;
    });
    releaseProfileDirectory(profileDirectory);
    if (errorMessage !== undefined) {
      throw new ConversionError(errorMessage);
    }
    return await consumeOutput(outputPath);
  } finally {
    await removeDirectory(workDirectory);
  }
}
