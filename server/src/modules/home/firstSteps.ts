import {eq, sql} from 'drizzle-orm';
import type {RequestContext} from '../../context.ts';
import {definePreparedQuery} from '../../db/database.ts';
import {getFirstRow} from '../../db/queries.ts';
import {organisations} from '../../db/schema/accounts.ts';
import type {FirstSteps} from './schemas.ts';

const ORG_ID = sql.placeholder('orgId');
const USER_ID = sql.placeholder('userId');

const getFirstStepsQuery = definePreparedQuery(db =>
  db
    .select({
      hasWorkspace: sql<boolean>`exists (select from workspaces where org_id = ${ORG_ID})`,
      hasColleague: sql<boolean>`exists (select from users where org_id = ${ORG_ID} and id <> ${USER_ID})`,
      // The lateral subquery reads one entry of documents_workspace_index per workspace, where a join may scan the table.
      hasDocument: sql<boolean>`exists (
        select from workspaces,
          lateral (select from documents where workspace_id = workspaces.id order by updated_at limit 1) as document
        where org_id = ${ORG_ID})`,
      hasChannel: sql<boolean>`exists (select from channels where org_id = ${ORG_ID} and kind = 'channel')`,
      hasDashboard: sql<boolean>`exists (select from dashboards where org_id = ${ORG_ID})`,
    })
    .from(organisations)
    .where(eq(organisations.id, ORG_ID))
    .prepare('get_first_steps'),
);

/** A step is done once anyone in the caller's organisation has done it. */
export async function getFirstSteps({db, user}: RequestContext): Promise<FirstSteps> {
  return getFirstRow(await getFirstStepsQuery(db).execute({orgId: user.orgId, userId: user.id}));
}
