import {eq} from 'drizzle-orm';
import type {Dependencies} from '../../context.ts';
import {organisations} from '../../db/schema/accounts.ts';
import {ssoConfigurations, type SsoConfigurationRow} from '../../db/schema/sso.ts';

export async function findSsoConfiguration(
  {db}: Pick<Dependencies, 'db'>,
  orgId: string,
): Promise<SsoConfigurationRow | undefined> {
  const [configuration] = await db.select().from(ssoConfigurations).where(eq(ssoConfigurations.orgId, orgId));
  return configuration;
}

export async function saveSsoConfiguration(
  {db}: Pick<Dependencies, 'db'>,
  configuration: SsoConfigurationRow,
): Promise<void> {
  const {orgId, provider} = configuration;
  await db.update(organisations).set({ssoType: provider.ssoType}).where(eq(organisations.id, orgId));
  await db
    .insert(ssoConfigurations)
    .values(configuration)
    .onConflictDoUpdate({target: ssoConfigurations.orgId, set: configuration});
}

export async function removeSsoConfiguration({db}: Pick<Dependencies, 'db'>, orgId: string): Promise<void> {
  await db.update(organisations).set({ssoType: 'password'}).where(eq(organisations.id, orgId));
  await db.delete(ssoConfigurations).where(eq(ssoConfigurations.orgId, orgId));
}
