// Arranges data on the test server, for Jest and Playwright alike.
import {randomBytes} from 'node:crypto';
import {setTimeout as waitFor} from 'node:timers/promises';
import {BACKEND_PORT, CONTROL_PORT} from './ports';

const MAIL_TIMEOUT_MS = 20_000;

async function fetchJson(url, options) {
  const response = await fetch(url, options);
  const text = await response.text();
  if (!response.ok) {
    throw new Error(`${options.method} ${url} returned ${response.status}: ${text}`);
  }
  return text ? JSON.parse(text) : undefined;
}

function sendJson(port, method, path, body, headers = {}) {
  // A kept-alive connection may be closed by the server just as a slow test reuses it.
  return fetchJson(`http://127.0.0.1:${port}${path}`, {
    method,
    headers: {...headers, 'Content-Type': 'application/json', Connection: 'close'},
    body: JSON.stringify(body),
  });
}

export function sendControlRequest(path, body = {}) {
  return sendJson(CONTROL_PORT, 'POST', path, body);
}

/** Each method resolves with the response body, and rejects on an error status. */
function createApiClient(accessToken) {
  const headers = {Authorization: `Bearer ${accessToken}`};
  const createMethod = method => (path, body) => sendJson(BACKEND_PORT, method, path, body, headers);
  return {
    get: createMethod('GET'),
    post: createMethod('POST'),
    put: createMethod('PUT'),
    patch: createMethod('PATCH'),
    delete: createMethod('DELETE'),
    upload(path, {filename = 'notes.txt', content = 'Quarterly notes', ...fields}) {
      const formData = new FormData();
      Object.entries(fields).forEach(([name, value]) => formData.append(name, String(value)));
      formData.append('file', new Blob([content]), filename);
      return fetchJson(`http://127.0.0.1:${BACKEND_PORT}${path}`, {method: 'POST', headers, body: formData});
    },
  };
}

export function generateDomain() {
  return `acme-${randomBytes(4).toString('hex')}.example`;
}

export function createTestOrganisation(overrides = {}) {
  return sendControlRequest('/organisations', {
    name: 'Acme',
    domain: generateDomain(),
    mfaRequired: false,
    ...overrides,
  });
}

/** The user, with `password` and an API client that is signed in on a device of its own. */
export async function createTestUser(organisation, role, name) {
  const email = `${name.toLowerCase().replace(/[^a-z0-9]/g, '') || randomBytes(4).toString('hex')}@${organisation.domain}`;
  const user = await sendControlRequest('/users', {orgId: organisation.id, role, name, email});
  const {accessToken} = await sendControlRequest('/sessions', {userId: user.id});
  return {...user, ...createApiClient(accessToken)};
}

/** An organisation without MFA, whose three users share the workspace "Operations". */
export async function createTestTeam(organisationOverrides = {}) {
  const organisation = await createTestOrganisation(organisationOverrides);
  const admin = await createTestUser(organisation, 'admin', 'Priya Raman');
  const manager = await createTestUser(organisation, 'manager', 'Amara Diallo');
  const member = await createTestUser(organisation, 'member', 'Jonas Weber');
  const workspace = await manager.post('/workspaces', {name: 'Operations', memberIds: [admin.id, member.id]});
  return {organisation, admin, manager, member, workspace};
}

export async function receiveMailedCode(email) {
  const deadline = performance.now() + MAIL_TIMEOUT_MS;
  while (performance.now() < deadline) {
    const {code} = await sendControlRequest('/mailed-codes', {email});
    if (code) {
      return code;
    }
    await waitFor(50);
  }
  throw new Error(`no code was mailed to ${email} within ${MAIL_TIMEOUT_MS} ms`);
}

export async function createReportPdf(options) {
  const {base64} = await sendControlRequest('/report-pdfs', options);
  return Buffer.from(base64, 'base64');
}
