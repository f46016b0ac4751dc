import {routes} from '@chalkmark/contract';
import {FIELDS} from '@chalkmark/scoring';
import {sql} from 'drizzle-orm';
import {range} from 'es-toolkit';
import fc from 'fast-check';
import {afterAll, expect, test} from 'vitest';
import * as z from 'zod';
import {collectRows} from '../../../backend/src/database/forEachRow';
import {runSnapshot} from '../../../backend/src/database/transaction';
import {createSerializer} from '../../../backend/src/http/createSerializer';
import {marks} from '../../../backend/src/marks/tables';
import {routines} from '../../../backend/src/routines/tables';
import {createTestCompetition} from '../../support/testCompetition';
import {startTestServer} from '../../support/testServer';

const server = await startTestServer();
afterAll(() => server.close());

const competition = await createTestCompetition(server);
const routineKey = competition.getRoutineKey(0);
await competition.enterMarks(routineKey, {E1: 1250, D: 4100});
const routine = await competition.fetchRoutine(routineKey);
const listSchema = routes.listRoutines.response;
const serializeList = createSerializer(listSchema);

test.each([0, 199, 200, 201, 1000])(
  'a cursor reads each of %i rows once, in order',
  async rowCount => {
    const indexes = await runSnapshot(server.database, database =>
      collectRows(
        database,
        database
          .select({index: sql`index`})
          .from(sql`generate_series(0, ${rowCount - 1}::int) as index`),
        row => row.index,
      ),
    );
    expect(indexes).toEqual(range(rowCount));
  },
);

test.each(Object.entries({marks, routines}))(
  'a cursor decodes %s as Drizzle does',
  (_name, table) =>
    runSnapshot(server.database, async database => {
      const query = database.select().from(table);
      expect(await collectRows(database, query, row => row)).toEqual(
        await query,
      );
    }),
);

test('a list of any length is serialised as zod encodes it', async () => {
  const entryArbitrary = fc.record(
    {
      revision: fc.nat(9),
      state: fc.constant('sent'),
      value: fc.option(fc.nat(20_000)),
      unlockRequest: fc.constant('open'),
      undeclaredKey: fc.string(),
    },
    {requiredKeys: ['revision', 'state', 'value']},
  );
  await fc.assert(
    fc.asyncProperty(
      fc.nat(600),
      fc.dictionary(fc.constantFrom(...FIELDS), entryArbitrary),
      async (itemCount, fields) => {
        const list = range(itemCount).map(version => ({
          ...routine,
          version,
          fields,
        }));
        expect(String(await serializeList(list))).toBe(
          JSON.stringify(z.encode(listSchema, list)),
        );
      },
    ),
    {seed: 1, numRuns: 20},
  );
});

test('a response that violates the contract is not serialised', async () => {
  const fields = {D: {revision: 0, state: 'sent', value: Number.NaN}};
  await expect(serializeList([{...routine, fields}])).rejects.toThrow(
    z.ZodError,
  );
});
