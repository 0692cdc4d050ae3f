import type {RequestContext} from '../../context.ts';
import {publishEntityChange} from '../../realtime/eventPublisher.ts';

/** Makes every app of the caller's organisation refetch. The type is `user` because `GET /me` embeds the organisation. */
export function publishOrganisationChange(context: RequestContext): void {
  const {id: userId, orgId} = context.user;
  publishEntityChange(context, {orgId}, {entityType: 'user', entityId: userId});
}
