// Arranges identity providers and authenticators on the test server, for Jest and Playwright alike.
import {createTestTeam, sendControlRequest} from './backend';

const TOTP_STEP_MS = 30_000;

/** The body of `PUT /admin/sso` for the local provider of `ssoType`. */
export function getProviderSettings(ssoType) {
  return sendControlRequest('/identity-providers', {ssoType});
}

export async function createSsoTeam(ssoType, organisationOverrides) {
  const team = await createTestTeam(organisationOverrides);
  await team.admin.put('/admin/sso', await getProviderSettings(ssoType));
  return team;
}

export async function generateTotpCode(secret, offsetMs = 0) {
  return (await sendControlRequest('/totp-codes', {secret, offsetMs})).code;
}

export async function enrolAuthenticator(user) {
  const {secret} = await user.post('/me/authenticator');
  const {recoveryCodes} = await user.post('/me/authenticator/confirm', {mfaCode: await generateTotpCode(secret)});
  return {recoveryCodes, generateNextCode: () => generateTotpCode(secret, TOTP_STEP_MS)};
}
