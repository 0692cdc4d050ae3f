const {fork} = require('node:child_process');
const path = require('node:path');
const {BACKEND_PORT, CONTROL_PORT} = require('./ports');

/** Jest's global set-up: the app's tests talk to the real server. */
module.exports = async function startBackend() {
  const backendProcess = fork('test/backend/main.ts', [BACKEND_PORT, CONTROL_PORT], {
    cwd: path.join(__dirname, '../server'),
    execArgv: ['--import', 'tsx'],
  });
  globalThis.backendProcess = backendProcess;
  await new Promise((resolve, reject) => {
    backendProcess.once('message', resolve);
    backendProcess.once('exit', exitCode => reject(new Error(`test backend exited with code ${exitCode}`)));
  });
};
