import type {Identity, RoutineDetail} from '@chalkmark/contract';
import {FIELDS, type RoutineKey} from '@chalkmark/scoring';
import {getActor, loadActors} from '../audit/actors';
import {loadAuditEntries} from '../audit/loadAuditEntries';
import {matchCurrentMarks, toMark} from '../marks/markRows';
import {marks} from '../marks/tables';
import type {CompetitionSnapshot} from '../program/readCompetition';
import {requireRoutineSetup} from '../routines/routineAccess';

export async function loadRoutineDetail(
  snapshot: CompetitionSnapshot,
  identity: Identity,
  key: RoutineKey,
): Promise<RoutineDetail> {
  requireRoutineSetup(snapshot.program, identity, key);
  const actors = await loadActors(snapshot);
  const markRows = await snapshot.database
    .select()
    .from(marks)
    .where(matchCurrentMarks(key, FIELDS));
  return {
    marks: markRows.map(row => ({
      ...toMark(row),
      actor: getActor(actors, row.accessPassId ?? row.adminId),
    })),
    history: await loadAuditEntries(snapshot, {routine: key}),
  };
}
