import * as z from 'zod';
import {emptyResponseSchema} from './primitives';
import type {RouteTable} from './route';

export const healthRoutes = {
  checkHealth: {
    method: 'GET',
    path: '/health',
    summary: 'Check that the process is running',
    roles: 'public',
    response: emptyResponseSchema,
  },
  checkReadiness: {
    method: 'GET',
    path: '/ready',
    summary:
      'Check that the process can reach the database and receives events',
    roles: 'public',
    response: emptyResponseSchema,
  },
  getApiDescription: {
    method: 'GET',
    path: '/openapi.json',
    summary: 'Get the OpenAPI description',
    roles: 'public',
    response: z.record(z.string(), z.unknown()),
  },
} as const satisfies RouteTable;
