import type {IssuedPass} from '@chalkmark/contract';
import {eq} from 'drizzle-orm';
import {keyBy, pick} from 'es-toolkit';
import {getPassSelector} from '../auth/secrets';
import {ApiError, requireFound} from '../http/ApiError';
import {accessPasses} from '../passes/tables';
import type {CompetitionSnapshot} from '../program/readCompetition';

const PRINTED_KEYS = [
  'label',
  'role',
  'apparatusId',
  'fields',
  'categoryIds',
  'validDays',
] as const;

export type PrintedPass = Pick<
  IssuedPass,
  (typeof PRINTED_KEYS)[number] | 'password'
>;

/** Joins each password with its pass. Comparing selectors detects a password that has been replaced, without hashing. */
export async function loadIssuedPasses(
  {database, program}: CompetitionSnapshot,
  credentials: Pick<IssuedPass, 'id' | 'password'>[],
): Promise<PrintedPass[]> {
  const rows = await database
    .select()
    .from(accessPasses)
    .where(eq(accessPasses.competitionId, program.competition.id));
  const rowsById = keyBy(rows, row => row.id);
  return credentials.map(({id, password}, index) => {
    const row = requireFound(rowsById[id], `passes.${index}.id`);
    if (row.revoked || row.selector !== getPassSelector(password)) {
      throw new ApiError(
        'PASSWORD_OUTDATED',
        `pass ${id} is revoked or has another password`,
        {
          field: `passes.${index}.password`,
        },
      );
    }
    return {...pick(row, PRINTED_KEYS), password};
  });
}
