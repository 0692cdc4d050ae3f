import {io} from 'socket.io-client';
import supertest from 'supertest';
import {expect, onTestFinished} from 'vitest';
import {findMailedCode} from '../dev/mailbox.ts';
import {sentMails, testServer} from './testServer.ts';

/** Resolves with a connected socket whose `getEvents(name)` returns the payloads received so far. */
function connectSocket(url, token, extraHeaders) {
  const socket = io(url, {transports: ['websocket'], auth: {token}, extraHeaders, reconnection: false, forceNew: true});
  onTestFinished(() => void socket.close());
  const events = [];
  socket.onAny((name, payload) => events.push({name, payload}));
  socket.getEvents = name => events.filter(event => event.name === name).map(event => event.payload);
  return new Promise((resolve, reject) => socket.on('connect', () => resolve(socket)).on('connect_error', reject));
}

/** Each HTTP method returns a Supertest request, so `.set(header, value)` can follow it. */
export function createClient(accessToken, url = testServer.url) {
  const agent = supertest(url);
  const headers = accessToken ? {Authorization: `Bearer ${accessToken}`} : {};
  const createRequest = (method, path) => agent[method](path).set(headers);
  return {
    get: (path, query = {}) => createRequest('get', path).query(query),
    post: (path, body) => createRequest('post', path).send(body),
    put: (path, body) => createRequest('put', path).send(body),
    patch: (path, body) => createRequest('patch', path).send(body),
    delete: path => createRequest('delete', path),
    download: path => createRequest('get', path).responseType('blob'),
    upload: (path, {filename = 'notes.txt', content = 'Quarterly notes', ...fields} = {}) =>
      createRequest('post', path).field(fields).attach('file', Buffer.from(content), filename),
    connectSocket: extraHeaders => connectSocket(url, accessToken, extraHeaders),
  };
}

export const anonymousClient = createClient();

export async function listItems(client, path, query) {
  return (await client.get(path, query).expect(200)).body.items;
}

export async function listNames(client, path, query) {
  return (await listItems(client, path, query)).map(item => item.name);
}

/** Waits for an e-mail with a code to `email`, removes it from `sentMails` and returns the code. */
export async function receiveMailedCode(email) {
  const findMailIndex = () => sentMails.findIndex(mail => mail.to === email && findMailedCode(mail));
  await expect.poll(findMailIndex).not.toBe(-1);
  return findMailedCode(sentMails.splice(findMailIndex(), 1)[0]);
}
