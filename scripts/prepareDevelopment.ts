// Runs before `npm run dev`, so that a missing prerequisite is the only thing that it prints.
import {spawnSync} from 'node:child_process';
import {existsSync} from 'node:fs';
import {runScript} from './runScript';

runScript(() => {
  if (!existsSync('server/node_modules')) {
    throw new Error('The server\'s packages are not installed. Run "npm ci --prefix server" first.');
  }
  const {status} = spawnSync(process.execPath, ['--import', 'tsx', 'dev/prepareDatabase.ts'], {
    cwd: 'server',
    stdio: 'inherit',
  });
  process.exitCode = status ?? 1;
});
