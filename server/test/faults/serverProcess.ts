import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {createInterface} from 'node:readline';
import {afterAll, expect, onTestFailed, onTestFinished, vi} from 'vitest';
import {createChatTeam, sendTestMessage} from '../chatFactories.ts';
import {createClient} from '../clients.ts';
import {testServer} from '../testServer.ts';
import {startSmtpProxy} from './tcpProxy.ts';

export const RECOVERY_POLL_OPTIONS = {timeout: 90_000, interval: 200};

vi.setConfig({testTimeout: 150_000, hookTimeout: 150_000});

/** Every server process sends its e-mail through this proxy. */
export const smtp = await startSmtpProxy();

const children = [];

afterAll(smtp.stop);
afterAll(() => children.forEach(child => child.kill('SIGKILL')));

/** Runs src/main.ts on the test file's database and storage directory, at the latest until the file ends. */
export async function startServerProcess(settings = {}) {
  const defaultSettings = {HOST: '127.0.0.1', PORT: '0', LOG_LEVEL: 'info', SMTP_URL: smtp.url};
  const env = {...process.env, ...testServer.environment, ...defaultSettings, ...settings};
  const child = spawn(process.execPath, ['--import', 'tsx', 'src/main.ts'], {env, stdio: ['ignore', 'pipe', 'pipe']});
  children.push(child);
  const exit = once(child, 'close').then(([exitCode]) => exitCode);
  const logLines = [];
  const getLog = () => logLines.join('\n');

  const port = await new Promise((resolve, reject) => {
    for (const input of [child.stdout, child.stderr]) {
      createInterface({input}).on('line', line => {
        logLines.push(line);
        if (line.includes('"msg":"listening"')) {
          resolve(JSON.parse(line).port);
        }
      });
    }
    exit.then(exitCode => reject(new Error(`server exited with code ${exitCode}: ${getLog()}`)), reject);
  });
  const url = `http://127.0.0.1:${port}`;

  return {
    url,
    getLog,
    createClient: user => createClient(user?.accessToken, url),
    /** Resolves with the exit code. */
    kill(signal = 'SIGKILL') {
      child.kill(signal);
      return exit;
    },
  };
}

export function printLogOnFailure(server) {
  onTestFailed(() => console.error(server.getLog().slice(-4000)));
}

/** Starts a server process that ends with the current test. */
export async function startTemporaryServerProcess(settings) {
  const server = await startServerProcess(settings);
  printLogOnFailure(server);
  onTestFinished(() => server.kill());
  return server;
}

/** Resolves with a message that was sent through `sender` and delivered by `receiver`. It reconnects as the app does. */
export async function waitForDelivery(sender, receiver) {
  const {manager, member, channel} = await createChatTeam();
  return vi.waitFor(async () => {
    const socket = await createClient(member.accessToken, receiver.url).connectSocket();
    const message = await sendTestMessage(createClient(manager.accessToken, sender.url), channel);
    await vi.waitFor(() => expect(socket.getEvents('message:new')).toContainEqual(message), 2000);
    return message;
  }, RECOVERY_POLL_OPTIONS);
}
