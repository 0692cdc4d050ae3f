import {expect, test} from 'vitest';
import {AUDIT_ACTIONS, AUDIT_TARGET_TYPES} from '../actions.ts';
import {describeAuditEntry} from './describeAuditEntry.ts';

const ENTRY = {
  actorId: 'actor',
  actorName: 'Ada',
  targetId: 'target',
  targetName: 'Q4',
  relatedName: 'Li',
  details: {},
};

test.each([
  ['sign_in_failure', 'user', {factor: 'mfa'}, 'Ada failed to sign in: wrong verification code'],
  ['upload', 'document', {versionNumber: 1}, 'Ada uploaded “Q4”'],
  ['upload', 'document', {versionNumber: 3}, 'Ada uploaded version 3 of “Q4”'],
  ['view', 'document', {versionNumber: 2}, 'Ada viewed version 2 of “Q4”'],
  ['view', 'document', {versionNumber: 2, viewedAt: '2027-03-15'}, 'Ada viewed a saved copy of version 2 of “Q4”'],
  ['download', 'document', {versionNumber: 1}, 'Ada downloaded version 1 of “Q4”'],
  ['share', 'document', {principalType: 'user'}, 'Ada shared “Q4” with Li'],
  ['share', 'document', {isCopy: true}, 'Ada sent a copy of “Q4” outside Portico'],
  [
    'permission_change',
    'document',
    {principalType: 'role', principalId: 'admin', level: 'edit'},
    'Ada let every administrator edit “Q4”',
  ],
  ['permission_change', 'document', {principalType: 'user', isRemoval: true}, 'Ada removed the access of Li to “Q4”'],
  ['approval', 'purchase_order', {status: 'rejected'}, 'Ada rejected the order “Q4”'],
  ['member_removal', 'channel', {userId: 'actor'}, 'Ada left the channel “Q4”'],
  ['deletion', 'event', {startDate: '2027-03-15'}, 'Ada cancelled the event “Q4” on 15 Mar 2027'],
  ['update', 'organisation', {mfaRequired: false}, 'Ada turned off verification codes at sign-in'],
  ['revocation', 'device', {userId: 'actor'}, 'Ada revoked their own device “Q4”'],
  ['revocation', 'device', {userId: 'other'}, 'Ada revoked the device “Q4” of Li'],
  ['import', 'organisation', {userCount: 1500}, 'Ada imported 1,500 users from a file'],
  ['sso_change', 'organisation', {ssoType: 'oauth'}, 'Ada set up single sign-on with OpenID Connect'],
])('%s of a %s with %j reads "%s"', (action, targetType, details, expected) => {
  expect(describeAuditEntry({...ENTRY, action, targetType, details})).toBe(expected);
});

test.each([
  ['purge', 'document', 'Portico permanently deleted a document'],
  ['ip_allow_list_change', 'organisation', 'The server operator cleared the IP allow list'],
  ['sign_in_failure', 'organisation', 'Someone failed to sign in'],
])('%s of a %s without an actor reads "%s"', (action, targetType, expected) => {
  expect(describeAuditEntry({...ENTRY, actorId: null, actorName: null, targetName: null, action, targetType})).toBe(
    expected,
  );
});

test.each([
  ['target', 'Ada changed the role of Li from administrator to member'],
  ['actor', 'Ada changed their own role from administrator to member'],
])('a role_change of the %s reads "%s"', (targetId, expected) => {
  const entry = {...ENTRY, action: 'role_change', targetType: 'user', targetId, targetName: 'Li'};

  expect(describeAuditEntry({...entry, details: {previousRole: 'admin', role: 'member'}})).toBe(expected);
});

test('no sentence about a removed target shows a technical value', () => {
  const entry = {...ENTRY, targetName: null, details: {sourceVersionNumber: 1}};

  const sentences = AUDIT_ACTIONS.flatMap(action =>
    AUDIT_TARGET_TYPES.map(targetType => describeAuditEntry({...entry, action, targetType})),
  );

  expect(sentences.filter(sentence => /undefined|null|NaN|_/.test(sentence))).toEqual([]);
});
