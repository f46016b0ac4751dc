import type {Pass} from '@chalkmark/contract';
import {FIELDS} from '@chalkmark/scoring';
import {and, eq, type SQL} from 'drizzle-orm';
import {pick, sortBy} from 'es-toolkit';
import {getLocalDate} from '../clock';
import {ApiError, requireFound} from '../http/ApiError';
import {isPassOnline} from '../live/PresenceTracker';
import {passPresence} from '../live/tables';
import type {CompetitionSnapshot} from '../program/readCompetition';
import {accessPasses} from './tables';

/** A competition transaction, or a snapshot with the current time. */
type PassSource = CompetitionSnapshot & {now: Date};

function getValidity(validDays: string[], localDate: string): Pass['validity'] {
  if (validDays.includes(localDate)) {
    return 'today';
  }
  return validDays.some(day => day > localDate) ? 'upcoming' : 'expired';
}

async function selectPasses(
  {database, program: {competition}, now}: PassSource,
  condition?: SQL,
): Promise<Pass[]> {
  const rows = await database
    .select({pass: accessPasses, presence: passPresence})
    .from(accessPasses)
    .leftJoin(passPresence, eq(passPresence.accessPassId, accessPasses.id))
    .where(and(eq(accessPasses.competitionId, competition.id), condition));
  const localDate = getLocalDate(now, competition.timeZone);
  return rows.map(({pass, presence}) => ({
    ...pick(pass, [
      'id',
      'label',
      'role',
      'apparatusId',
      'fields',
      'categoryIds',
      'validDays',
      'revoked',
    ]),
    validity: getValidity(pass.validDays, localDate),
    isOnline: !pass.revoked && isPassOnline(presence, now),
    deviceReplacedAt: pass.deviceReplacedAt?.toISOString() ?? null,
    lastContactAt: presence?.lastContactAt.toISOString() ?? null,
  }));
}

/** Sorts by apparatus and then by field, with each panel's head first and the viewers last. */
export async function listPasses(source: PassSource): Promise<Pass[]> {
  const apparatusIds = source.program.apparatus.map(({id}) => id);
  return sortBy(await selectPasses(source), [
    ({apparatusId}) =>
      apparatusId ? apparatusIds.indexOf(apparatusId) : apparatusIds.length,
    ({role}) => Number(role !== 'panelHead'),
    ({fields}) => FIELDS.findIndex(field => fields.includes(field)),
    'label',
    'id',
  ]);
}

export async function loadPass(
  source: PassSource,
  passId: string,
): Promise<Pass> {
  const [pass] = await selectPasses(source, eq(accessPasses.id, passId));
  return requireFound(pass, 'passId');
}

export async function loadActivePass(
  source: PassSource,
  passId: string,
): Promise<Pass> {
  const pass = await loadPass(source, passId);
  if (pass.revoked) {
    throw new ApiError('PASS_ALREADY_REVOKED', `pass ${passId} is revoked`);
  }
  return pass;
}
