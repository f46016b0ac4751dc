import type {IssuedPass} from '@chalkmark/contract';
import {and, eq, inArray} from 'drizzle-orm';
import {uniq} from 'es-toolkit';
import pLimit from 'p-limit';
import {
  generatePassPassword,
  getPassSelector,
  hashPassword,
} from '../auth/secrets';
import type {ServerContext} from '../context';
import {assertNotClosed} from '../program/changeProgram';
import {
  runCompetitionTransaction,
  type CompetitionScope,
  type CompetitionTransaction,
} from '../program/competitionTransaction';
import {loadPass} from './passRows';
import {accessPasses} from './tables';

/** Leaves CPU for marks while a batch is hashed. */
const HASH_CONCURRENCY = 2;

export interface StoredPassword {
  selector: string;
  passwordHash: string;
}

async function hasSelectorCollision(
  {database, program}: CompetitionTransaction,
  selectors: string[],
): Promise<boolean> {
  const existingCount = await database.$count(
    accessPasses,
    and(
      eq(accessPasses.competitionId, program.competition.id),
      inArray(accessPasses.selector, selectors),
    ),
  );
  return existingCount > 0 || uniq(selectors).length < selectors.length;
}

/**
 * Generates a password for each of `inputs` and stores them all in one transaction. `storePassword` returns the pass id.
 * Hashing happens first, because the transaction blocks marks. A selector collision restarts with new passwords.
 */
export async function issuePasswords<Input>(
  context: ServerContext,
  scope: CompetitionScope,
  inputs: Input[],
  storePassword: (
    transaction: CompetitionTransaction,
    input: Input,
    storedPassword: StoredPassword,
  ) => Promise<string>,
): Promise<IssuedPass[]> {
  const entries = await pLimit(HASH_CONCURRENCY).map(inputs, async input => {
    const password = generatePassPassword();
    return {
      input,
      password,
      selector: getPassSelector(password),
      passwordHash: await hashPassword(password),
    };
  });
  const result = await runCompetitionTransaction(
    context,
    scope,
    'exclusive',
    async transaction => {
      assertNotClosed(transaction.program);
      const selectors = entries.map(entry => entry.selector);
      if (await hasSelectorCollision(transaction, selectors)) {
        return null;
      }
      const issuedPasses: IssuedPass[] = [];
      for (const {input, password, ...storedPassword} of entries) {
        const passId = await storePassword(transaction, input, storedPassword);
        issuedPasses.push({...(await loadPass(transaction, passId)), password});
      }
      transaction.publishEvent({type: 'dashboard.changed'});
      return issuedPasses;
    },
  );
  return result ?? issuePasswords(context, scope, inputs, storePassword);
}
