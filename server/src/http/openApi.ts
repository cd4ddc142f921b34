import { OpenApiGeneratorV31, type RouteConfig } from '@asteasolutions/zod-to-openapi';
import { errorResponseSchema } from '@kvist/contract/errors';
import { z } from 'zod';

import type { RouteDefinition } from './router';
import { scopeHeadersSchema } from '../access/authenticate';

type RequestBody = NonNullable<RouteConfig['request']>['body'];

function describeRequestBody({ body, multipartFields }: RouteDefinition['schemas']): RequestBody {
  if (multipartFields) {
    const schema = multipartFields.extend({ file: z.string().meta({ format: 'binary' }) });
    return { content: { 'multipart/form-data': { schema } } };
  }
  return body && { content: { 'application/json': { schema: body } } };
}

function describeRoute({ method, path, permission, schemas }: RouteDefinition): RouteConfig {
  const hasRoles = typeof permission !== 'string';
  return {
    method,
    path: path.replace(/:(\w+)/g, '{$1}'),
    description: hasRoles ? `Roles: ${permission.join(', ')}` : undefined,
    security: permission === 'public' ? [] : [{ bearerToken: [] }],
    request: {
      params: schemas.params,
      query: schemas.query,
      headers: hasRoles ? scopeHeadersSchema : undefined,
      body: describeRequestBody(schemas),
    },
    responses: {
      '2XX': {
        description: 'Success',
        content: schemas.response && { 'application/json': { schema: schemas.response } },
      },
      default: {
        description: 'Error',
        content: { 'application/json': { schema: errorResponseSchema } },
      },
    },
  };
}

export function generateOpenApiDocument(routes: RouteDefinition[], publicUrl: string): object {
  const generator = new OpenApiGeneratorV31([
    {
      type: 'component',
      componentType: 'securitySchemes',
      name: 'bearerToken',
      component: { type: 'http', scheme: 'bearer' },
    },
    ...routes.map(route => ({ type: 'route' as const, route: describeRoute(route) })),
  ]);
  return generator.generateDocument({
    openapi: '3.1.0',
    info: { title: 'Kvist API', version: '1' },
    servers: [{ url: publicUrl }],
  });
}
