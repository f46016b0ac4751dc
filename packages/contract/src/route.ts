import * as z from 'zod';

export const PASS_ROLES = ['judge', 'panelHead', 'viewer'] as const;
export const ALL_ROLES = ['admin', ...PASS_ROLES] as const;

export type PassRole = (typeof PASS_ROLES)[number];
export type Role = (typeof ALL_ROLES)[number];

export const DEFAULT_MAX_BODY_BYTES = 128 * 1024;

export interface FileContent {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

/** The response schema of a route that responds with a file instead of JSON. */
export const fileResponseSchema = z.custom<FileContent>();
/** Carries the URL-encoded name of a file response. */
export const FILE_NAME_HEADER = 'x-file-name';

/** One side encodes each schema and the other decodes it, so use codecs, not one-way transforms. */
export interface RouteDefinition {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** A `:competitionId` parameter restricts the route to that competition's club and passes. */
  path: string;
  summary: string;
  roles: 'public' | readonly Role[];
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  response: z.ZodType;
  maxBodyBytes?: number;
  /** Overrides the client's request timeout. */
  timeoutMs?: number;
}

export type RouteTable = Record<string, RouteDefinition>;

/** The decoded `params`, `query` and `body` that `Route` declares. */
export type RouteRequest<Route extends RouteDefinition> = {
  [Part in keyof Route & ('params' | 'query' | 'body')]: z.output<Route[Part]>;
};

export type RouteResponse<Route extends RouteDefinition> = z.output<
  Route['response']
>;
