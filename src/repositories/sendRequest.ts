import {
  errorBodySchema,
  FILE_NAME_HEADER,
  fileResponseSchema,
  type FileContent,
  type RouteDefinition,
} from '@chalkmark/contract';
import type {AxiosInstance, AxiosRequestConfig, AxiosResponse} from 'axios';
import {attempt} from 'es-toolkit';
import {strFromU8} from 'fflate';
import * as z from 'zod';
import {AppError, isUnauthorizedError} from './AppError';
import {sendHttpRequest} from './sendHttpRequest';

const DEFAULT_TIMEOUT_MS = 15_000;

export interface Endpoint {
  serverUrl: string;
  token: string | null;
}

export interface Transport {
  http: AxiosInstance;
  getEndpoint(): Endpoint;
  /** Receives the token that the request used, which may no longer be the current one. */
  onUnauthorized?(token: string, error: AppError): void;
}

export type RequestOptions = Pick<
  AxiosRequestConfig,
  'signal' | 'onUploadProgress' | 'onDownloadProgress'
>;
export type UntypedRequest = RequestOptions & {
  params?: unknown;
  query?: unknown;
  body?: unknown;
};

function encodeInput(
  schema: z.ZodType | undefined,
  value: unknown,
): Record<string, string> | undefined {
  const result = schema && z.safeEncode(schema, value);
  if (result?.error) {
    const [issue] = result.error.issues;
    const field = issue?.path.join('.');
    throw new AppError({
      code: 'INVALID_INPUT',
      message: `${field}: ${issue?.message}`,
      field,
    });
  }
  return result?.data as Record<string, string> | undefined;
}

function readFile(
  response: AxiosResponse<ArrayBuffer>,
): FileContent | undefined {
  const encodedName: unknown = response.headers[FILE_NAME_HEADER];
  return typeof encodedName === 'string'
    ? {
        name: decodeURIComponent(encodedName),
        mimeType: String(response.headers['content-type']).replace(/;.*/, ''),
        bytes: new Uint8Array(response.data),
      }
    : undefined;
}

function readError(response: AxiosResponse, isBinary: boolean): AppError {
  const [, body] = attempt(() =>
    errorBodySchema.parse(
      isBinary
        ? JSON.parse(strFromU8(new Uint8Array(response.data)))
        : response.data,
    ),
  );
  return new AppError(
    body ?? {
      code: 'OFFLINE',
      message: `the response with status ${response.status} does not match the contract`,
    },
  );
}

/** Sends one request. Only a response that matches the contract counts, because a captive portal also returns 200. */
export async function sendRequest(
  transport: Transport,
  route: RouteDefinition,
  {params, query, body, ...options}: UntypedRequest = {},
): Promise<unknown> {
  const {serverUrl, token} = transport.getEndpoint();
  const isBinary = route.response === fileResponseSchema;
  const pathParams = encodeInput(route.params, params);
  const response = await sendHttpRequest(transport.http, {
    ...options,
    method: route.method,
    url:
      serverUrl +
      route.path.replace(/:(\w+)/g, (_match, name: string) =>
        encodeURIComponent(pathParams?.[name] ?? ''),
      ),
    params: encodeInput(route.query, query),
    data: encodeInput(route.body, body),
    headers:
      token && route.roles !== 'public'
        ? {authorization: `Bearer ${token}`}
        : {},
    timeout:
      route.timeoutMs ??
      (transport.http.defaults.timeout || DEFAULT_TIMEOUT_MS),
    responseType: isBinary ? 'arraybuffer' : undefined,
    validateStatus: null,
  }).catch((error: Error) => {
    throw new AppError({code: 'OFFLINE', message: error.message});
  });

  const result =
    response.status === 200 &&
    (isBinary
      ? readFile(response)
      : route.response.safeParse(response.data).data);
  if (result) {
    return result;
  }
  const error = readError(response, isBinary);
  if (token && route.roles !== 'public' && isUnauthorizedError(error)) {
    transport.onUnauthorized?.(token, error);
  }
  throw error;
}
