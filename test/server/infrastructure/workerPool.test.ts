import path from 'node:path';
import {pino} from 'pino';
import {afterAll, expect, test} from 'vitest';
import {createWorkerPool} from '../../../backend/src/workers/workerPool';

const MAX_HEAP_SIZE_MB = 64;

const pool = createWorkerPool(
  path.join(import.meta.dirname, '../../support/failingWorker.js'),
  pino({level: 'silent'}),
  MAX_HEAP_SIZE_MB,
);
afterAll(() => pool.close());

test.each(['exit', 'exhaustHeap'])(
  'a worker failure (%s) rejects only its own task',
  async failure => {
    const inputs = ['succeed', failure, failure, failure, 'succeed', 'succeed'];
    const results = await Promise.allSettled(
      inputs.map(input => pool.runTask('renderExport', input)),
    );
    expect(results.map(({status}) => status === 'fulfilled')).toEqual(
      inputs.map(input => input === 'succeed'),
    );
  },
);
