import {errorBodySchema} from '@chalkmark/contract';
import type {ErrorRequestHandler} from 'express';
import type {Logger} from 'pino';
import * as z from 'zod';
import {describeError} from '../utilities/describeError';
import {ApiError} from './ApiError';
import {REQUEST_ID_HEADER} from './requestLogger';

/** Express and its body parser report a malformed request as an error with a 4xx `status`. */
const clientErrorSchema = z.object({
  status: z.int().min(400).max(499),
  limit: z.number().optional(),
});

function toApiError(error: unknown): ApiError | null {
  if (error instanceof ApiError) {
    return error;
  }
  const {data: clientError} = clientErrorSchema.safeParse(error);
  if (!clientError) {
    return null;
  }
  return clientError.status === 413
    ? new ApiError(
        'BODY_TOO_LARGE',
        `body exceeds ${clientError.limit} bytes`,
        {field: 'body'},
      )
    : new ApiError(
        'INVALID_INPUT',
        'the path must be URL-encoded and the body must be a UTF-8 JSON object',
        {field: 'body'},
      );
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, next) => {
    if (response.headersSent) {
      next(error);
      return;
    }
    let apiError = toApiError(error);
    if (!apiError) {
      logger.error(
        {requestId: response.get(REQUEST_ID_HEADER), ...describeError(error)},
        'request failed',
      );
      apiError = new ApiError(
        'INTERNAL_ERROR',
        'the server could not complete the request',
      );
    }
    response
      .status(apiError.status)
      .json(z.encode(errorBodySchema, apiError.body));
  };
}
