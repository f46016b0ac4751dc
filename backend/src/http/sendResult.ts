import {
  FILE_NAME_HEADER,
  fileResponseSchema,
  type FileContent,
  type RouteDefinition,
} from '@chalkmark/contract';
import type {Response} from 'express';
import {promisify} from 'node:util';
import {gzip} from 'node:zlib';
import {memoizeByIdentity} from '../utilities/memoizeByIdentity';
import {createSerializer} from './createSerializer';

const MIN_COMPRESSED_BYTES = 4096;

type ResultSender = (response: Response, result: object) => Promise<void>;

const compressBody = memoizeByIdentity((body: Buffer) =>
  promisify(gzip)(body, {level: 1}),
);

async function sendFile(response: Response, result: object): Promise<void> {
  const file = result as FileContent;
  response
    .attachment(file.name)
    .set(FILE_NAME_HEADER, encodeURIComponent(file.name))
    .type(file.mimeType)
    .send(file.bytes);
}

export function createResultSender(route: RouteDefinition): ResultSender {
  if (route.response === fileResponseSchema) {
    return sendFile;
  }
  // A handler that returns a cached object, such as a program or a ranking, has it serialised and compressed once.
  const serializeResult = memoizeByIdentity(createSerializer(route.response));
  return async (response, result) => {
    const body = await serializeResult(result);
    response.type('json');
    if (
      body.length >= MIN_COMPRESSED_BYTES &&
      response.req.acceptsEncodings('gzip')
    ) {
      const compressedBody = await compressBody(body);
      response.set('content-encoding', 'gzip').send(compressedBody);
    } else {
      response.send(body);
    }
  };
}
