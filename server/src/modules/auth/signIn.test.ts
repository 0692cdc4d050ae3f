import {eq} from 'drizzle-orm';
import {describe, expect, test} from 'vitest';
import {anonymousClient, createClient, receiveMailedCode} from '../../../test/clients.ts';
import {createTestOrganisation, findAuditEntries} from '../../../test/factories.ts';
import {createPasswordAccount} from '../../../test/passwordAccount.ts';
import {db, testClock} from '../../../test/testServer.ts';
import {mfaChallenges} from '../../db/schema/auth.ts';

async function createChallenge({user, submitPassword}) {
  const {challengeId} = (await submitPassword()).body;
  const correctCode = await receiveMailedCode(user.email);
  const wrongCode = correctCode === '000000' ? '000001' : '000000';
  return {
    challengeId,
    correctCode,
    wrongCode,
    submitCode: mfaCode => anonymousClient.post('/auth/mfa', {challengeId, mfaCode}),
  };
}

async function sendRepeatedly(requestCount, sendRequest) {
  await Promise.all(Array.from({length: requestCount}, sendRequest));
}

describe('POST /auth/start', () => {
  test.each([
    ['the domain', domain => domain],
    ['upper case with spaces', domain => ` ${domain.toUpperCase()} `],
    ['an e-mail address', domain => `someone@${domain}`],
  ])('finds the organisation from %s', async (_title, formatDomain) => {
    const {domain} = await createTestOrganisation();

    const response = await anonymousClient.post('/auth/start', {domain: formatDomain(domain)});

    expect(response.body).toEqual({organisationName: 'Acme', domain, ssoType: 'password'});
  });

  test('returns 404 for an unknown domain', async () => {
    const response = await anonymousClient.post('/auth/start', {domain: 'unknown.example'});

    expect(response.status).toBe(404);
  });
});

describe('POST /auth/password', () => {
  test('returns a challenge without tokens when MFA is required', async () => {
    const {submitPassword} = await createPasswordAccount();

    const response = await submitPassword();

    expect(response.body).toEqual({status: 'mfa_required', challengeId: expect.any(String), mfaMethod: 'email'});
  });

  test('authenticates at once when MFA is not required', async () => {
    const {submitPassword} = await createPasswordAccount({mfaRequired: false});

    const response = await submitPassword();

    expect(response.body.status).toBe('authenticated');
  });

  test.each([{password: 'not the password'}, {email: 'nobody@acme.example'}, {domain: 'unknown.example'}])(
    'returns the same error for %o',
    async overrides => {
      const {submitPassword} = await createPasswordAccount();

      const response = await submitPassword(overrides);

      expect(response.status).toBe(401);
      expect(response.body).toEqual({code: 'invalid_credentials', message: 'email or password is incorrect'});
    },
  );

  test('creates no challenge for a wrong password', async () => {
    const {user, submitPassword} = await createPasswordAccount();

    await submitPassword({password: 'not the password'});

    expect(await db.$count(mfaChallenges, eq(mfaChallenges.userId, user.id))).toBe(0);
  });

  test('audits a wrong password on the account', async () => {
    const {user, submitPassword} = await createPasswordAccount();

    await submitPassword({password: 'not the password'});

    expect(await findAuditEntries(user.id, 'sign_in_failure')).toMatchObject([{details: {factor: 'password'}}]);
  });

  test('audits an unknown address on the organisation', async () => {
    const {organisation, submitPassword} = await createPasswordAccount();

    await submitPassword({email: 'nobody@acme.example'});

    expect(await findAuditEntries(organisation.id, 'sign_in_failure')).toMatchObject([{actorId: null}]);
  });

  test('throttles an account after ten wrong passwords', async () => {
    const {submitPassword} = await createPasswordAccount();
    await sendRepeatedly(10, () => submitPassword({password: 'not the password'}));

    const response = await submitPassword();

    expect(response.status).toBe(429);
    expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
  });

  test('refuses a password under SSO', async () => {
    const {submitPassword} = await createPasswordAccount({ssoType: 'saml'});

    const response = await submitPassword();

    expect(response.body.code).toBe('invalid_credentials');
  });
});

describe('POST /auth/mfa', () => {
  test('issues a working access token for the e-mailed code', async () => {
    const account = await createPasswordAccount();
    const {correctCode, submitCode} = await createChallenge(account);

    const {body} = await submitCode(correctCode);

    expect((await createClient(body.accessToken).get('/me')).body.id).toBe(account.user.id);
  });

  test('audits the sign-in with its device', async () => {
    const account = await createPasswordAccount();
    const {correctCode, submitCode} = await createChallenge(account);

    const {body} = await submitCode(correctCode);

    expect((await findAuditEntries(account.user.id, 'sign_in')).at(-1).deviceId).toBe(body.deviceId);
  });

  test('stores the code hashed', async () => {
    const {challengeId} = await createChallenge(await createPasswordAccount());

    const [challenge] = await db.select().from(mfaChallenges).where(eq(mfaChallenges.id, challengeId));

    expect(challenge.codeHash).toMatch(/^[0-9a-f]{64}$/);
  });

  test('refuses a wrong code', async () => {
    const {wrongCode, submitCode} = await createChallenge(await createPasswordAccount());

    expect((await submitCode(wrongCode)).body.code).toBe('invalid_code');
  });

  test('refuses a code after five minutes', async () => {
    const {correctCode, submitCode} = await createChallenge(await createPasswordAccount());
    testClock.advance(5 * 60_000);

    expect((await submitCode(correctCode)).body.code).toBe('challenge_expired');
  });

  test('accepts a code once among simultaneous requests', async () => {
    const {correctCode, submitCode} = await createChallenge(await createPasswordAccount());

    const responses = await Promise.all([submitCode(correctCode), submitCode(correctCode)]);

    expect(responses.map(response => response.status).sort()).toEqual([200, 401]);
  });

  test('ends a challenge after five wrong codes', async () => {
    const {correctCode, wrongCode, submitCode} = await createChallenge(await createPasswordAccount());
    await sendRepeatedly(5, () => submitCode(wrongCode));

    expect((await submitCode(correctCode)).body.code).toBe('challenge_expired');
  });

  test('reports the end of the challenge with the fifth wrong code', async () => {
    const {wrongCode, submitCode} = await createChallenge(await createPasswordAccount());
    await sendRepeatedly(4, () => submitCode(wrongCode));

    expect((await submitCode(wrongCode)).body.code).toBe('challenge_expired');
  });

  test('counts wrong codes per account across challenges', async () => {
    const account = await createPasswordAccount();
    for (const challenge of [await createChallenge(account), await createChallenge(account)]) {
      await sendRepeatedly(5, () => challenge.submitCode(challenge.wrongCode));
    }
    const {correctCode, submitCode} = await createChallenge(account);

    expect((await submitCode(correctCode)).body.code).toBe('rate_limited');
  });
});
