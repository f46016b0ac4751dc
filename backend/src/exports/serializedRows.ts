import {deserialize, serialize} from 'node:v8';

/** Rows in shared memory. Posting them to a worker copies nothing, whereas cloning 72,000 objects would block the event loop. */
export interface SerializedRows<Row> {
  bytes: Uint8Array;
  /** Never set. It carries `Row` to `deserializeRows`. */
  rowType?: Row;
}

export function serializeRows<Row>(rows: Row[]): SerializedRows<Row> {
  const buffer = serialize(rows);
  const bytes = new Uint8Array(new SharedArrayBuffer(buffer.length));
  bytes.set(buffer);
  return {bytes};
}

export function deserializeRows<Row>(batches: SerializedRows<Row>[]): Row[] {
  return batches.flatMap(({bytes}) => deserialize(bytes) as Row[]);
}
