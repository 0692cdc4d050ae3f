import type {Request, Response} from 'express';
import {z} from 'zod';
import type {PublicContext, RequestContext} from '../context.ts';
import type {Role} from '../db/schema/accounts.ts';
import {authenticateAccessToken} from '../modules/auth/authenticate.ts';
import {assertMinimumRole} from '../modules/users/policy.ts';
import {parseInput} from './parseInput.ts';

export interface RouteContract<Params = unknown, Query = unknown, Body = unknown, Result = unknown> {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  path: string;
  /** Becomes the name of the app's generated call. */
  operationId: string;
  summary: string;
  minimumRole?: Role;
  params?: z.ZodType<Params>;
  query?: z.ZodType<Query>;
  body?: z.ZodType<Body>;
  /** Documents the fields that the handler reads with `receiveMultipart`. */
  multipartFields?: z.ZodObject;
  /** Undeclared properties are stripped from the result. */
  response?: z.ZodType<unknown, Result>;
  /** Set by a handler that writes the response itself. */
  responseContentType?: string;
  /** Defaults to 200, or to 204 without a response body. */
  status?: number;
}

interface RouteInput<Params, Query, Body> {
  params: Params;
  query: Query;
  body: Body;
  request: Request;
  response: Response;
}

interface RouteDefinition<Context, Params, Query, Body, Result> extends RouteContract<Params, Query, Body, Result> {
  handle: (context: Context, input: RouteInput<Params, Query, Body>) => Promise<NoInfer<Result>>;
}

export interface Route extends RouteContract {
  isPublic: boolean;
  status: number;
  respond: (context: PublicContext, request: Request, response: Response) => Promise<void>;
}

/** The outcome of a write that takes a `clientId`. */
export interface CreateResult<Entity> {
  entity: Entity;
  isReplay: boolean;
}

export function getBearerToken(request: Request): string {
  return /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
}

function parseDeclaredInput<Input>(schema: z.ZodType<Input> | undefined, input: unknown): Input {
  return (schema && parseInput(schema, input)) as Input;
}

function createRoute<Context, Params, Query, Body, Result>(
  {handle, ...contract}: RouteDefinition<Context, Params, Query, Body, Result>,
  createContext: (context: PublicContext, request: Request) => Promise<Context>,
): Omit<Route, 'isPublic'> {
  const status = contract.status ?? (contract.response || contract.responseContentType ? 200 : 204);
  const responseSchema = contract.response && z.compile(contract.response);
  return {
    ...contract,
    status,
    async respond(publicContext, request, response) {
      const context = await createContext(publicContext, request);
      const result = await handle(context, {
        params: parseDeclaredInput(contract.params, request.params),
        query: parseDeclaredInput(contract.query, request.query),
        body: parseDeclaredInput(contract.body, request.body ?? {}),
        request,
        response: response.status(status),
      });
      if (responseSchema) {
        response.json(responseSchema.parse(result));
      } else if (!contract.responseContentType) {
        response.end();
      }
    },
  };
}

/** Defines a route for signed-in users. */
export function defineRoute<Params, Query, Body, Result = void>(
  definition: RouteDefinition<RequestContext, Params, Query, Body, Result>,
): Route {
  const route = createRoute(definition, async (publicContext, request) => {
    const context = await authenticateAccessToken(publicContext, getBearerToken(request));
    assertMinimumRole(context.user, definition.minimumRole ?? 'member');
    return context;
  });
  return {...route, isPublic: false};
}

/** Defines a route that needs no access token. Its handler applies the allow list once it knows the organisation. */
export function definePublicRoute<Params, Query, Body, Result = void>(
  definition: RouteDefinition<PublicContext, Params, Query, Body, Result>,
): Route {
  return {...createRoute(definition, async context => context), isPublic: true};
}

/** Returns the entity, and sets the status to 200 when the write was a repeat. */
export function unwrapCreateResult<Entity>(response: Response, {entity, isReplay}: CreateResult<Entity>): Entity {
  response.status(isReplay ? 200 : 201);
  return entity;
}
