import {eq} from 'drizzle-orm';
import {URI} from 'otpauth';
import {describe, expect, test} from 'vitest';
import {runCli} from '../../../test/cli.ts';
import {anonymousClient, receiveMailedCode} from '../../../test/clients.ts';
import {findAuditEntries} from '../../../test/factories.ts';
import {createPasswordAccount} from '../../../test/passwordAccount.ts';
import {db, sentMails, testClock} from '../../../test/testServer.ts';
import {authenticators} from '../../db/schema/auth.ts';

const TOTP_STEP_MS = 30_000;

async function createKey(user) {
  const {secret, otpauthUrl} = (await user.post('/me/authenticator').expect(201)).body;
  const generateCode = (stepOffset = 0) =>
    URI.parse(otpauthUrl).generate({timestamp: testClock.now().getTime() + stepOffset * TOTP_STEP_MS});
  return {secret, generateCode};
}

async function enrolAuthenticator(account) {
  const key = await createKey(account.user);
  const response = await account.user.post('/me/authenticator/confirm', {mfaCode: key.generateCode()}).expect(200);
  testClock.advance(TOTP_STEP_MS);
  return {...account, ...key, ...response.body};
}

const createEnrolledAccount = async organisationOverrides =>
  enrolAuthenticator(await createPasswordAccount(organisationOverrides));

async function signInWithCode({submitPassword}, mfaCode) {
  const {challengeId} = (await submitPassword()).body;
  return (await anonymousClient.post('/auth/mfa', {challengeId, mfaCode})).body;
}

const getMfaMethod = async ({submitPassword}) => (await submitPassword()).body.mfaMethod;

describe('enrolment', () => {
  test('leaves e-mailed codes in place until the key is confirmed', async () => {
    const account = await createPasswordAccount();

    await createKey(account.user);

    expect(await getMfaMethod(account)).toBe('email');
  });

  test.each(['12345', 'éééééé', ''])('refuses the code %j', async mfaCode => {
    const {user} = await createPasswordAccount();
    await createKey(user);

    expect((await user.post('/me/authenticator/confirm', {mfaCode})).body.code).toBe('invalid_code');
  });

  test('returns ten different recovery codes', async () => {
    expect(new Set((await createEnrolledAccount()).recoveryCodes).size).toBe(10);
  });

  test('stores neither the key nor a recovery code in plain text', async () => {
    const {user, secret, recoveryCodes} = await createEnrolledAccount();

    const [row] = await db.select().from(authenticators).where(eq(authenticators.userId, user.id));

    expect(JSON.stringify(row)).not.toMatch(new RegExp(`${secret}|${recoveryCodes[0].replace('-', '-?')}`));
  });

  test('is audited', async () => {
    const {user} = await createEnrolledAccount();

    expect(await findAuditEntries(user.id, 'mfa_enrolment')).toHaveLength(1);
  });

  test('cannot replace a confirmed key', async () => {
    const {user} = await createEnrolledAccount();

    expect((await user.post('/me/authenticator')).status).toBe(409);
  });

  test('cancels a code that was e-mailed earlier', async () => {
    const account = await createPasswordAccount();
    const {challengeId} = (await account.submitPassword()).body;
    const mfaCode = await receiveMailedCode(account.user.email);

    await enrolAuthenticator(account);

    expect((await anonymousClient.post('/auth/mfa', {challengeId, mfaCode})).body.code).toBe('challenge_expired');
  });
});

describe('signing in with an authenticator', () => {
  test.each([true, false])('asks for its code when mfaRequired is %s', async mfaRequired => {
    expect(await getMfaMethod(await createEnrolledAccount({mfaRequired}))).toBe('totp');
  });

  test('sends no e-mail', async () => {
    const {user, submitPassword} = await createEnrolledAccount();

    await submitPassword().expect(200);

    expect(sentMails.filter(mail => mail.to === user.email)).toEqual([]);
  });

  test('accepts the next code after a wrong one', async () => {
    const {submitPassword, generateCode} = await createEnrolledAccount();
    const {challengeId} = (await submitPassword()).body;
    await anonymousClient.post('/auth/mfa', {challengeId, mfaCode: '12345'}).expect(401);

    const response = await anonymousClient.post('/auth/mfa', {challengeId, mfaCode: generateCode(1)});

    expect(response.body.status).toBe('authenticated');
  });

  test('refuses a code from five minutes ahead', async () => {
    const account = await createEnrolledAccount();

    expect((await signInWithCode(account, account.generateCode(10))).code).toBe('invalid_code');
  });

  test.each([
    ['a TOTP code', account => account.generateCode()],
    ['a recovery code', account => account.recoveryCodes[3].toLowerCase()],
  ])('accepts %s once among simultaneous sign-ins', async (_title, getCode) => {
    const account = await createEnrolledAccount();
    const mfaCode = getCode(account);

    const results = await Promise.all([signInWithCode(account, mfaCode), signInWithCode(account, mfaCode)]);

    expect(results.map(result => result.status ?? result.code).sort()).toEqual(['authenticated', 'invalid_code']);
  });

  test('counts the recovery codes that are left', async () => {
    const account = await createEnrolledAccount();

    await signInWithCode(account, account.recoveryCodes[0]);

    expect((await account.user.get('/me/account')).body.recoveryCodeCount).toBe(9);
  });
});

describe('changing an authenticator', () => {
  test.each(['recovery-codes', 'remove'])('POST /me/authenticator/%s needs a valid code', async path => {
    const {user} = await createEnrolledAccount();

    expect((await user.post(`/me/authenticator/${path}`, {mfaCode: '12345'})).body.code).toBe('invalid_code');
  });

  test('new recovery codes end the old ones', async () => {
    const account = await createEnrolledAccount();

    await account.user.post('/me/authenticator/recovery-codes', {mfaCode: account.generateCode()}).expect(200);

    expect((await signInWithCode(account, account.recoveryCodes[0])).code).toBe('invalid_code');
  });

  test('removing it returns to e-mailed codes', async () => {
    const account = await createEnrolledAccount();

    await account.user.post('/me/authenticator/remove', {mfaCode: account.recoveryCodes[0]}).expect(204);

    expect(await getMfaMethod(account)).toBe('email');
  });
});

describe('reset-mfa', () => {
  const runReset = ({domain}, {email}) => runCli('reset-mfa', '--domain', domain, '--email', email);

  test('returns the user to e-mailed codes', async () => {
    const account = await createEnrolledAccount();

    await runReset(account.organisation, account.user);

    expect(await getMfaMethod(account)).toBe('email');
  });

  test('is audited without an actor', async () => {
    const {organisation, user} = await createEnrolledAccount();

    await runReset(organisation, user);

    expect(await findAuditEntries(user.id, 'mfa_reset')).toMatchObject([{actorId: null}]);
  });

  test("refuses another organisation's user", async () => {
    const {organisation} = await createPasswordAccount();
    const {user} = await createEnrolledAccount();

    await expect(runReset(organisation, user)).rejects.toThrow('was not found');
  });
});
