import express, {type Express, type Request, type RequestHandler} from 'express';
import helmet from 'helmet';
import type {Logger} from 'pino';
import type {Dependencies, PublicContext} from './context.ts';
import {ApiError} from './http/ApiError.ts';
import {resolveClientIp} from './http/clientIp.ts';
import {createErrorHandler} from './http/errorHandler.ts';
import {parseInput} from './http/parseInput.ts';
import {timeZoneSchema} from './http/schemas.ts';
import {MAX_JSON_SIZE_BYTES} from './limits.ts';
import {routes} from './modules/index.ts';

/** Logs no query string, header or body: they hold tokens, codes and search text. */
function logRequests(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startTime = performance.now();
    response.on('close', () => {
      const durationMs = Math.round(performance.now() - startTime);
      logger.info({method: request.method, path: request.path, status: response.statusCode, durationMs}, 'request');
    });
    next();
  };
}

const disableCaching: RequestHandler = (_request, response, next) => {
  response.setHeader('Cache-Control', 'no-store');
  next();
};

function createPublicContext(dependencies: Dependencies, request: Request): PublicContext {
  return {
    ...dependencies,
    ip: resolveClientIp(request, dependencies.config.TRUSTED_PROXIES),
    timeZone: parseInput(timeZoneSchema, request.get('X-Time-Zone') ?? 'UTC', 'X-Time-Zone'),
  };
}

export function createApp(dependencies: Dependencies): Express {
  const app = express();
  app.set('etag', false);
  app.use(logRequests(dependencies.logger));
  app.use(helmet());
  app.use(disableCaching);
  app.use(express.json({limit: MAX_JSON_SIZE_BYTES}));
  app.use('/auth/saml', express.urlencoded({limit: MAX_JSON_SIZE_BYTES}));

  for (const route of routes) {
    app[route.method](route.path, (request, response) =>
      route.respond(createPublicContext(dependencies, request), request, response),
    );
  }

  app.use(request => {
    throw new ApiError('not_found', `no route matches ${request.method} ${request.path}`);
  });
  app.use(createErrorHandler(dependencies.logger));
  return app;
}
