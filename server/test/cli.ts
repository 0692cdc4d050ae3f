import {runCommandLine} from '../src/commandLine.ts';
import {testServer} from './testServer.ts';

/** Runs a command in this process, on the test file's database. Resolves with its output. */
export function runCli(...args) {
  return runCommandLine(args, testServer.environment);
}
