import {eq} from 'drizzle-orm';
import {DateTime, type DurationLike} from 'luxon';
import type {Dependencies, RequestContext} from '../../src/context.ts';
import {getFirstRow} from '../../src/db/queries.ts';
import {devices, organisations, users} from '../../src/db/schema/accounts.ts';
import {hashPassword} from '../../src/modules/auth/secrets.ts';
import {createOrganisation} from '../../src/modules/organisations/createOrganisation.ts';
import type {Workspace} from '../../src/modules/workspaces/schemas.ts';
import {createWorkspace} from '../../src/modules/workspaces/service.ts';
import {TEST_PASSWORD} from '../settings.ts';

export const BUSY_DOMAIN = 'meridian.example';
const EMPTY_DOMAIN = 'larch.example';

export interface TestLogin {
  email: string;
  description: string;
}

export const TEST_LOGINS: TestLogin[] = [
  {email: `priya@${BUSY_DOMAIN}`, description: 'administrator of a busy organisation'},
  {email: `amara@${BUSY_DOMAIN}`, description: 'manager'},
  {email: `jonas@${BUSY_DOMAIN}`, description: 'member'},
  {email: `noor@${EMPTY_DOMAIN}`, description: 'administrator of an empty organisation'},
];

const PEOPLE = {
  priya: {name: 'Priya Raman', role: 'admin', platform: 'ios', model: 'iPhone 16'},
  amara: {name: 'Amara Diallo', role: 'manager', platform: 'ios', model: 'iPhone 17 Pro'},
  tomas: {name: 'Tomás Ferreira', role: 'manager', platform: 'android', model: 'Pixel 10'},
  ingrid: {name: 'Ingrid Lindqvist', role: 'manager', platform: 'ios', model: 'iPad Air'},
  jonas: {name: 'Jonas Weber', role: 'member', platform: 'android', model: 'Galaxy S25'},
  mei: {name: 'Mei Tanaka', role: 'member', platform: 'ios', model: 'iPhone 15'},
  chloe: {name: 'Chloé Marchand', role: 'member', platform: 'android', model: 'Pixel 9a'},
  kwame: {name: 'Kwame Boateng', role: 'member', platform: 'android', model: 'Galaxy XCover 7'},
  olena: {name: 'Olena Shevchuk', role: 'member', platform: 'ios', model: 'iPhone 16e'},
  rafael: {name: 'Rafael Ortega', role: 'member', platform: 'android', model: 'Galaxy Tab S10'},
} as const;

export type DemoUsername = keyof typeof PEOPLE;

export interface DemoOrganisation {
  orgId: string;
  workspaces: Record<'operations' | 'finance' | 'company', Workspace>;
  getUserId(username: DemoUsername): string;
  /** A context for calling services as `username`, with its clock set `age` before now. */
  createContext(username: DemoUsername, age?: DurationLike): RequestContext;
}

export async function seedEmptyOrganisation(dependencies: Dependencies): Promise<void> {
  const {administrator} = await createOrganisation(dependencies, {
    name: 'Larch Studio',
    domain: EMPTY_DOMAIN,
    adminName: 'Noor Haddad',
    adminEmail: `noor@${EMPTY_DOMAIN}`,
  });
  await dependencies.db
    .update(users)
    .set({passwordHash: await hashPassword(TEST_PASSWORD)})
    .where(eq(users.id, administrator.id));
}

async function insertPeople(
  {db, clock}: Dependencies,
  orgId: string,
): Promise<Record<DemoUsername, Pick<RequestContext, 'user' | 'deviceId'>>> {
  const passwordHash = await hashPassword(TEST_PASSWORD);
  const now = DateTime.fromJSDate(clock.now());
  const entries = [];
  for (const [index, [username, {name, role, platform, model}]] of Object.entries(PEOPLE).entries()) {
    const enrolledAt = now.minus({days: 120 - index * 7}).toJSDate();
    const lastSeenAt = now.minus({hours: index * 5}).toJSDate();
    const user = getFirstRow(
      await db
        .insert(users)
        .values({orgId, name, role, email: `${username}@${BUSY_DOMAIN}`, passwordHash, createdAt: enrolledAt})
        .returning(),
    );
    const device = getFirstRow(
      await db
        .insert(devices)
        .values({userId: user.id, installationId: username, platform, model, enrolledAt, lastSeenAt})
        .returning(),
    );
    entries.push([username, {user, deviceId: device.id}]);
  }
  return Object.fromEntries(entries);
}

export async function seedBusyOrganisation(dependencies: Dependencies): Promise<DemoOrganisation> {
  const organisation = getFirstRow(
    await dependencies.db
      .insert(organisations)
      .values({name: 'Meridian Freight', domain: BUSY_DOMAIN, timeZone: 'Europe/Paris'})
      .returning(),
  );
  const identities = await insertPeople(dependencies, organisation.id);
  const getUserId = (username: DemoUsername): string => identities[username].user.id;

  const createContext = (username: DemoUsername, age: DurationLike = 0): RequestContext => ({
    ...dependencies,
    ...identities[username],
    organisation,
    sessionId: identities[username].deviceId,
    ip: '203.0.113.24',
    timeZone: organisation.timeZone,
    clock: {now: () => DateTime.fromJSDate(dependencies.clock.now()).minus(age).toJSDate()},
  });

  const addWorkspace = async (name: string, usernames: DemoUsername[]): Promise<Workspace> =>
    (await createWorkspace(createContext('priya', {days: 50}), {name, memberIds: usernames.map(getUserId)})).entity;

  const workspaces = {
    operations: await addWorkspace('Operations', ['amara', 'tomas', 'jonas', 'mei', 'chloe', 'kwame', 'rafael']),
    finance: await addWorkspace('Treasury', ['ingrid', 'amara', 'olena']),
    company: await addWorkspace('Whole company', Object.keys(PEOPLE) as DemoUsername[]),
  };
  return {orgId: organisation.id, workspaces, getUserId, createContext};
}
