import * as z from 'zod';
import {flatMapChunks} from '../eventLoop';
import {compileEncoder} from './compileEncoder';

const ITEMS_PER_CHUNK = 250;

/** Returns a function that encodes a value of `schema` as JSON. It yields to the event loop within a long array. */
export function createSerializer(
  schema: z.ZodType,
): (value: object) => Promise<Buffer> {
  const encode = compileEncoder(schema);
  return async value => {
    const isLongArray =
      schema instanceof z.ZodArray &&
      Array.isArray(value) &&
      value.length > ITEMS_PER_CHUNK;
    if (!isLongArray) {
      return Buffer.from(JSON.stringify(encode(value)));
    }
    const buffers = await flatMapChunks(
      value,
      ITEMS_PER_CHUNK,
      (items, chunkIndex) => [
        Buffer.from(chunkIndex === 0 ? '[' : ','),
        Buffer.from(JSON.stringify(encode(items)).slice(1, -1)),
      ],
    );
    return Buffer.concat([...buffers, Buffer.from(']')]);
  };
}
