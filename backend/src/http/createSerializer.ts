import {chunk} from 'es-toolkit';
import {setImmediate} from 'node:timers/promises';
import * as z from 'zod';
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
    const buffers: Buffer[] = [];
    for (const items of chunk(value, ITEMS_PER_CHUNK)) {
      const prefix = buffers.length === 0 ? '[' : ',';
      buffers.push(
        Buffer.from(prefix + JSON.stringify(encode(items)).slice(1, -1)),
      );
      await setImmediate();
    }
    return Buffer.concat([...buffers, Buffer.from(']')]);
  };
}
