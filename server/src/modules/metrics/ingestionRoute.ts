import {parseInput} from '../../http/parseInput.ts';
import {defineRoute, getBearerToken, type Route} from '../../http/route.ts';
import {authenticateApiKey, isApiKeySecret} from './apiKeys.ts';
import {ingestPointsAsUser, ingestPointsWithApiKey} from './ingestPoints.ts';
import {pointBatchSchema} from './schemas.ts';

const accessTokenRoute = defineRoute({
  method: 'post',
  path: '/metrics/points',
  operationId: 'ingestMetricPoints',
  summary: "Add or replace points. The bearer token is an API key or an administrator's access token",
  minimumRole: 'admin',
  body: pointBatchSchema,
  handle: (context, {body}) => ingestPointsAsUser(context, body.points),
});

/** The only route that accepts an API key. */
export const ingestionRoute: Route = {
  ...accessTokenRoute,
  async respond(publicContext, request, response) {
    const bearerToken = getBearerToken(request);
    if (!isApiKeySecret(bearerToken)) {
      return accessTokenRoute.respond(publicContext, request, response);
    }
    const context = await authenticateApiKey(publicContext, bearerToken);
    await ingestPointsWithApiKey(context, parseInput(pointBatchSchema, request.body ?? {}).points);
    response.status(accessTokenRoute.status).end();
  },
};
