import {
  errorBodySchema,
  fileResponseSchema,
  liveMessageSchema,
  routes,
  subscribeMessageSchema,
  type RouteDefinition,
} from '@chalkmark/contract';
import {once} from 'es-toolkit';
import * as z from 'zod';

type JsonSchema = z.core.JSONSchema.BaseSchema;

/** A codec's input is its wire form, in requests and in responses. */
function toWireSchema(schema: z.ZodType): JsonSchema {
  return z.toJSONSchema(schema, {io: 'input', unrepresentable: 'any'});
}

function describeParameters(
  schema: z.ZodType | undefined,
  location: 'path' | 'query',
): object[] {
  const {properties = {}, required = []} = schema ? toWireSchema(schema) : {};
  return Object.entries(properties).map(([name, property]) => ({
    name,
    in: location,
    required: required.includes(name),
    schema: property,
  }));
}

function describeOperation(
  operationId: string,
  route: RouteDefinition,
): object {
  const {roles, body, response} = route;
  return {
    operationId,
    summary: route.summary,
    description:
      roles === 'public' ? 'Needs no sign-in.' : `Roles: ${roles.join(', ')}.`,
    security: roles === 'public' ? [] : [{sessionToken: []}],
    parameters: [
      ...describeParameters(route.params, 'path'),
      ...describeParameters(route.query, 'query'),
    ],
    requestBody: body && {
      required: true,
      content: {'application/json': {schema: toWireSchema(body)}},
    },
    responses: {
      200: {
        description: 'Success',
        content:
          response === fileResponseSchema
            ? {'*/*': {}}
            : {'application/json': {schema: toWireSchema(response)}},
      },
      default: {
        description: 'Failure',
        content: {
          'application/json': {schema: {$ref: '#/components/schemas/Error'}},
        },
      },
    },
  };
}

export const getOpenApiDocument = once((): Record<string, unknown> => {
  const paths: Record<string, object> = {};
  for (const [name, route] of Object.entries<RouteDefinition>(routes)) {
    const template = route.path.replace(/:(\w+)/g, '{$1}');
    paths[template] = {
      ...paths[template],
      [route.method.toLowerCase()]: describeOperation(name, route),
    };
  }
  return {
    openapi: '3.1.0',
    info: {title: 'Chalkmark API', version: '1'},
    paths,
    components: {
      securitySchemes: {sessionToken: {type: 'http', scheme: 'bearer'}},
      schemas: {
        Error: toWireSchema(errorBodySchema),
        SubscribeMessage: toWireSchema(subscribeMessageSchema),
        LiveMessage: toWireSchema(liveMessageSchema),
      },
    },
  };
});
