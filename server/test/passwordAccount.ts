import {TEST_PASSWORD} from '../dev/settings.ts';
import {anonymousClient} from './clients.ts';
import {createDeviceDetails, createTestOrganisation, createTestUser} from './factories.ts';

/** A signed-in member of a new organisation. `submitPassword` starts another sign-in on a new device. */
export async function createPasswordAccount(organisationOverrides) {
  const organisation = await createTestOrganisation(organisationOverrides);
  const user = await createTestUser(organisation);
  const submitPassword = overrides =>
    anonymousClient.post('/auth/password', {
      domain: organisation.domain,
      email: user.email,
      password: TEST_PASSWORD,
      device: createDeviceDetails(),
      ...overrides,
    });
  return {organisation, user, submitPassword};
}
