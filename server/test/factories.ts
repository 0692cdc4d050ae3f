import {randomUUID} from 'node:crypto';
import {and, eq} from 'drizzle-orm';
import {TEST_PASSWORD} from '../dev/settings.ts';
import {organisations, users} from '../src/db/schema/accounts.ts';
import {auditEntries} from '../src/db/schema/audit.ts';
import {hashPassword} from '../src/modules/auth/secrets.ts';
import {createSession} from '../src/modules/auth/sessions.ts';
import {createClient} from './clients.ts';
import {db, testServer} from './testServer.ts';

const passwordHash = await hashPassword(TEST_PASSWORD);

export function createDeviceDetails() {
  return {installationId: randomUUID(), platform: 'ios', model: 'iPhone 16'};
}

export async function createTestOrganisation(overrides = {}) {
  const [organisation] = await db
    .insert(organisations)
    .values({name: 'Acme', domain: `${randomUUID()}.example`, ...overrides})
    .returning();
  return organisation;
}

/** Signs `user` in on a new device. The result is the user, their tokens and an HTTP client in one object. */
export async function signInTestUser(user) {
  const context = {...testServer.dependencies, ip: '127.0.0.1', timeZone: 'UTC'};
  const {accessToken, refreshToken, deviceId} = await createSession(context, user.id, createDeviceDetails());
  return {...user, accessToken, refreshToken, deviceId, ...createClient(accessToken)};
}

export async function createTestUser(organisation, role = 'member', overrides = {}) {
  const email = `${randomUUID()}@${organisation.domain}`;
  const [user] = await db
    .insert(users)
    .values({orgId: organisation.id, name: `Test ${role}`, email, role, passwordHash, ...overrides})
    .returning();
  return signInTestUser(user);
}

export async function createTestAdmin(organisationOverrides = {}) {
  return createTestUser(await createTestOrganisation(organisationOverrides), 'admin');
}

export function updateTestUser(user, changes) {
  return db.update(users).set(changes).where(eq(users.id, user.id));
}

export async function createTestWorkspace(manager, members = [], name = 'Operations') {
  const response = await manager.post('/workspaces', {name, memberIds: members.map(member => member.id)}).expect(201);
  return response.body;
}

/** An organisation whose `workspace` holds `manager` and `member`. `admin` and `nonMember` are outside it. */
export async function createTestTeam() {
  const organisation = await createTestOrganisation();
  const [admin, manager, member, nonMember] = await Promise.all(
    ['admin', 'manager', 'member', 'member'].map(role => createTestUser(organisation, role)),
  );
  const workspace = await createTestWorkspace(manager, [member]);
  return {organisation, admin, manager, member, nonMember, workspace};
}

export async function createTestDocument(user, workspace, fields = {}) {
  const response = await user.upload('/documents', {folderId: workspace.rootFolderId, ...fields}).expect(201);
  return response.body;
}

export function updateTestOrganisation(organisation, changes) {
  return db.update(organisations).set(changes).where(eq(organisations.id, organisation.id));
}

export function findAuditEntries(targetId, action) {
  return db
    .select()
    .from(auditEntries)
    .where(and(eq(auditEntries.targetId, targetId), eq(auditEntries.action, action)))
    .orderBy(auditEntries.sequence);
}
