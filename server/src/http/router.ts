import type { Role } from '@kvist/contract/roles';
import { Router, type Request, type Response } from 'express';
import type { z } from 'zod';

import { authenticatePrincipal, authenticateSession } from '../access/authenticate';
import type { Dependencies, RequestContext, SessionContext } from '../context';
import { parseInput } from './input';
import { recordRefusal } from '../modules/audit/refusals';

/** `signedIn` needs a token but no school. A role list also needs one of those roles. */
export type Permission = 'public' | 'signedIn' | readonly Role[];

interface RouteSchemas {
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** Documents the text fields of a multipart body, which the handler parses itself. */
  multipartFields?: z.ZodObject;
  /** Without it the route answers 204, unless the handler sends the response itself. */
  response?: z.ZodType;
}

export interface RouteDefinition<
  RoutePermission extends Permission = Permission,
  Schemas extends RouteSchemas = RouteSchemas,
> {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  path: string;
  permission: RoutePermission;
  schemas: Schemas;
}

export interface ApiRouter {
  dependencies: Dependencies;
  expressRouter: Router;
  routes: RouteDefinition[];
}

type HandlerContext<RoutePermission> = RoutePermission extends 'public'
  ? Dependencies
  : RoutePermission extends 'signedIn'
    ? SessionContext
    : RequestContext;

interface HandlerInput<Schemas extends RouteSchemas> {
  params: z.output<Schemas['params']>;
  query: z.output<Schemas['query']>;
  body: z.output<Schemas['body']>;
  request: Request;
  response: Response;
}

type HandlerResult<Schemas> = Schemas extends { response: z.ZodType<infer Body> } ? Body : void;

export interface CreateResult<CreatedRecord> {
  record: CreatedRecord;
  /** False when the request repeated an earlier one. */
  isNew: boolean;
}

export function createApiRouter(dependencies: Dependencies): ApiRouter {
  return { dependencies, expressRouter: Router(), routes: [] };
}

async function createHandlerContext(
  dependencies: Dependencies,
  permission: Permission,
  request: Request
): Promise<Dependencies> {
  if (permission === 'public') return dependencies;
  if (permission === 'signedIn') return authenticateSession(dependencies, request.headers);
  return authenticatePrincipal(dependencies, request.headers, permission);
}

/** Checks the permission, parses the input, and passes the result through the response schema. */
export function registerRoute<RoutePermission extends Permission, Schemas extends RouteSchemas>(
  router: ApiRouter,
  route: RouteDefinition<RoutePermission, Schemas>,
  handler: (
    context: HandlerContext<RoutePermission>,
    input: HandlerInput<Schemas>
  ) => Promise<HandlerResult<Schemas>>
): void {
  const { method, path, permission, schemas } = route;
  router.routes.push(route);
  router.expressRouter[method](path, async (request, response) => {
    response.set('Cache-Control', 'no-store');
    const context = await createHandlerContext(router.dependencies, permission, request);
    const input = {
      params: schemas.params && parseInput(schemas.params, request.params),
      query: schemas.query && parseInput(schemas.query, request.query),
      body: schemas.body && parseInput(schemas.body, request.body ?? {}),
      request,
      response,
    };
    try {
      const result = await handler(
        context as HandlerContext<RoutePermission>,
        input as HandlerInput<Schemas>
      );
      if (schemas.response) response.json(schemas.response.parse(result));
      else if (!response.headersSent) response.status(204).end();
    } catch (error) {
      // Recorded here, because the handler's own transaction has been rolled back.
      await recordRefusal(context, error, path);
      throw error;
    }
  });
}

/** Sets 201 for a new record and 200 for a repeated request, and returns the record. */
export function applyCreateStatus<CreatedRecord>(
  response: Response,
  { record, isNew }: CreateResult<CreatedRecord>
): CreatedRecord {
  response.status(isNew ? 201 : 200);
  return record;
}
