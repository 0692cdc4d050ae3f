import {lt} from 'drizzle-orm';
import {z} from 'zod';
import {mfaChallenges, passwordResets} from '../../db/schema/auth.ts';
import {throttleCounters} from '../../db/schema/infrastructure.ts';
import {samlAssertions, ssoAuthorizationCodes, ssoRequests} from '../../db/schema/sso.ts';
import {defineJob} from '../../jobs/job.ts';

// Ended sessions stay, so that a revoked device's old token is still answered with device_revoked.
export const deleteExpiredAuthRowsJob = defineJob({
  name: 'delete_expired_auth_rows',
  schedule: '17 * * * *',
  payloadSchema: z.object({}),
  async run({db, clock}) {
    for (const table of [mfaChallenges, passwordResets, ssoRequests, ssoAuthorizationCodes, samlAssertions]) {
      await db.delete(table).where(lt(table.expiresAt, clock.now()));
    }
    await db.delete(throttleCounters).where(lt(throttleCounters.expire, clock.now().getTime()));
  },
});
