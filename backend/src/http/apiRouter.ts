import {
  DEFAULT_MAX_BODY_BYTES,
  idSchema,
  routes,
  type RouteDefinition,
  type RouteName,
} from '@chalkmark/contract';
import express, {type Request, type RequestHandler, type Router} from 'express';
import {promisify} from 'node:util';
import * as z from 'zod';
import {authenticateClient} from '../auth/authenticate';
import {assertCompetitionAccess, assertRole} from '../auth/authorize';
import type {Principal} from '../auth/principal';
import {hashToken} from '../auth/secrets';
import type {ServerContext} from '../context';
import {ApiError} from './ApiError';
import {handlers} from './handlers';
import {createResultSender} from './sendResult';

type UntypedHandler = (
  request: object,
  context: ServerContext,
) => Promise<object>;

function parseInput<Output>(
  schema: z.ZodType<Output>,
  value: unknown,
  partName: string,
): Output {
  const result = schema.safeParse(value);
  if (result.success) {
    return result.data;
  }
  const [issue] = result.error.issues;
  const field = issue?.path.join('.') || partName;
  throw new ApiError('INVALID_INPUT', `${field}: ${issue?.message}`, {field});
}

async function authorizeRequest(
  context: ServerContext,
  route: RouteDefinition,
  request: Request,
): Promise<Principal | null> {
  if (route.roles === 'public') {
    return null;
  }
  const token = request.get('authorization')?.replace(/^Bearer /i, '') ?? '';
  const principal = await authenticateClient(context, hashToken(token));
  assertRole(principal, route.roles);
  if (request.params.competitionId !== undefined) {
    await assertCompetitionAccess(
      context.database,
      principal,
      parseInput(idSchema, request.params.competitionId, 'competitionId'),
    );
  }
  return principal;
}

function createRouteHandler(
  context: ServerContext,
  route: RouteDefinition,
  handler: UntypedHandler,
): RequestHandler {
  const readJsonBody = promisify(
    express.json({limit: route.maxBodyBytes ?? DEFAULT_MAX_BODY_BYTES}),
  );
  const bodySchema = route.body && z.compile(route.body);
  const sendResult = createResultSender(route);
  const isRead = route.method === 'GET';

  return async (request, response) => {
    if (isRead) {
      await context.waitForTurn();
    }
    // The body is read after authorisation, so only a signed-in user can make the server parse a large one.
    const principal = await authorizeRequest(context, route, request);
    if (route.body) {
      await readJsonBody(request, response);
    }
    const result = await handler(
      {
        principal,
        ipAddress: request.ip ?? '',
        params:
          route.params && parseInput(route.params, request.params, 'params'),
        query: route.query && parseInput(route.query, request.query, 'query'),
        body: bodySchema && parseInput(bodySchema, request.body ?? {}, 'body'),
      },
      context,
    );
    if (isRead) {
      await context.waitForTurn();
    }
    await sendResult(response.set('cache-control', 'no-store'), result);
  };
}

/** Mounts every route in the contract. */
export function createApiRouter(context: ServerContext): Router {
  const router = express.Router();
  for (const [name, route] of Object.entries<RouteDefinition>(routes)) {
    const method = route.method.toLowerCase() as Lowercase<
      RouteDefinition['method']
    >;
    router[method](
      route.path,
      createRouteHandler(
        context,
        route,
        handlers[name as RouteName] as UntypedHandler,
      ),
    );
  }
  return router;
}
