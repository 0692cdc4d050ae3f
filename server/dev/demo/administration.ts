import {randomUUID} from 'node:crypto';
import type {DurationLike} from 'luxon';
import {recordAuditEntry} from '../../src/modules/audit/recordAuditEntry.ts';
import {createSession} from '../../src/modules/auth/sessions.ts';
import {revokeDevice} from '../../src/modules/devices/revocation.ts';
import {createUser} from '../../src/modules/users/createUser.ts';
import {requestDataDeletion} from '../../src/modules/users/deletionRequests.ts';
import type {User} from '../../src/modules/users/schemas.ts';
import {updateUser} from '../../src/modules/users/updateUser.ts';
import {BUSY_DOMAIN, type DemoOrganisation, type DemoUsername} from './organisations.ts';

const HOURS_SINCE_SIGN_IN: [DemoUsername, number][] = [
  ['amara', 6.2],
  ['tomas', 22.6],
  ['ingrid', 26.1],
  ['jonas', 47.4],
  ['mei', 70.8],
  ['chloe', 95.3],
  ['kwame', 98.9],
  ['olena', 167.5],
];

function addMember(demo: DemoOrganisation, username: string, name: string, age: DurationLike): Promise<User> {
  return createUser(demo.createContext('priya', age), {name, email: `${username}@${BUSY_DOMAIN}`, role: 'member'});
}

async function enrolDevice(demo: DemoOrganisation, userId: string, model: string, age: DurationLike): Promise<string> {
  const device = {installationId: randomUUID(), platform: model.startsWith('iP') ? 'ios' : 'android', model};
  const {deviceId} = await createSession(demo.createContext('priya', age), userId, device);
  return deviceId;
}

async function seedDevices(demo: DemoOrganisation): Promise<void> {
  await enrolDevice(demo, demo.getUserId('amara'), 'iPad Pro', {days: 3, hours: 2});
  const lostDeviceId = await enrolDevice(demo, demo.getUserId('kwame'), 'Galaxy A55', {days: 12, hours: 5});
  await revokeDevice(demo.createContext('priya', {days: 4, hours: 4}), lostDeviceId);
}

async function seedStaffChanges(demo: DemoOrganisation): Promise<void> {
  await addMember(demo, 'sana', 'Sana Qureshi', {hours: 20.4});

  const formerEmployee = await addMember(demo, 'henrik', 'Henrik Dahl', {days: 48});
  await enrolDevice(demo, formerEmployee.id, 'Pixel 8', {days: 47, hours: 21});
  await updateUser(demo.createContext('priya', {days: 30, hours: 1}), formerEmployee.id, {role: 'manager'});
  await updateUser(demo.createContext('priya', {days: 8, hours: 15}), formerEmployee.id, {active: false});
}

async function seedDeletionRequest(demo: DemoOrganisation): Promise<void> {
  const user = await addMember(demo, 'lucia', 'Lucia Bianchi', {days: 45});
  const deviceId = await enrolDevice(demo, user.id, 'iPhone 14', {days: 1, hours: 17});
  await requestDataDeletion({...demo.createContext('priya', {days: 1, hours: 16.8}), user, deviceId});
}

async function seedSignIns(demo: DemoOrganisation): Promise<void> {
  for (const [username, hours] of HOURS_SINCE_SIGN_IN) {
    const target = {targetType: 'user', targetId: demo.getUserId(username)} as const;
    await recordAuditEntry(demo.createContext(username, {hours}), {...target, action: 'sign_in'});
    if (username === 'tomas' || username === 'kwame') {
      const context = demo.createContext(username, {hours, minutes: 1});
      await recordAuditEntry(context, {...target, action: 'sign_in_failure', details: {factor: 'password'}});
    }
  }
}

export async function seedAdministration(demo: DemoOrganisation): Promise<void> {
  await seedDevices(demo);
  await seedStaffChanges(demo);
  await seedDeletionRequest(demo);
  await seedSignIns(demo);
}
