import {findRoutineSetup, type IndexedProgram} from '@chalkmark/contract';
import {
  buildRotations,
  type Field,
  type RoutineKey,
  type Rotation,
} from '@chalkmark/scoring';
import {requireFound} from '../../backend/src/http/ApiError';
import type {ApiClient} from '../apiClient';
import {drawMarkValue} from '../fixtures/drawMarkValue';
import type {JudgeClients} from '../judgeClients';
import {SeededRandom} from '../SeededRandom';

const RUNNING_ROTATION_NUMBER = 3;
const FINISHED_COUNT_IN_RUNNING_ROTATION = 2;

function listRotationKeys(
  program: IndexedProgram,
  {apparatusId, gymnastIds}: Rotation,
): RoutineKey[] {
  return gymnastIds
    .flatMap(gymnastId =>
      [1, 2].map(attempt => ({
        gymnastId,
        apparatusId: apparatusId ?? '',
        attempt,
      })),
    )
    .filter(key => findRoutineSetup(program, key));
}

/** Adds a zero, a routine that did not start, a dispute, a guest and a withdrawal to routines that are complete. */
async function addIncidents(
  api: ApiClient,
  competitionId: string,
  completeKeys: RoutineKey[],
): Promise<void> {
  const getParams = (index: number): RoutineKey & {competitionId: string} => ({
    competitionId,
    ...requireFound(completeKeys[index], 'index'),
  });
  await api.setOutcome({
    params: getParams(5),
    body: {outcome: 'zero', reason: 'Spotted by the coach'},
  });
  await api.setOutcome({params: getParams(11), body: {outcome: 'didNotStart'}});
  await api.openDispute({
    params: getParams(17),
    body: {reason: 'The coach questions the D score'},
  });
  await api.updateGymnast({params: getParams(23), body: {isGuest: true}});
  await api.updateGymnast({
    params: getParams(14),
    body: {isWithdrawn: true, reason: 'Sore ankle'},
  });
}

/** Scores the first round, and the second up to the start of its third rotation. */
export async function scoreSampleCompetition(
  api: ApiClient,
  judges: JudgeClients,
  program: IndexedProgram,
): Promise<void> {
  const random = new SeededRandom(1);
  const sendMarks = (
    key: RoutineKey,
    fields: Field[] = findRoutineSetup(program, key)?.panel.fields ?? [],
  ): Promise<void> =>
    judges.sendMarks(
      key,
      Object.fromEntries(
        fields.map(field => [field, drawMarkValue(random, field)]),
      ),
    );

  const [finishedRound, runningRound] = program.rounds;
  const rotations = buildRotations(program);
  for (const rotation of rotations.filter(
    ({roundId}) => roundId === finishedRound?.id,
  )) {
    await Promise.all(
      listRotationKeys(program, rotation).map(key => sendMarks(key)),
    );
  }

  const completeKeys: RoutineKey[] = [];
  for (const rotation of rotations.filter(
    ({number, roundId}) =>
      roundId === runningRound?.id && number <= RUNNING_ROTATION_NUMBER,
  )) {
    const keys = listRotationKeys(program, rotation);
    const finishedCount =
      rotation.number === RUNNING_ROTATION_NUMBER
        ? FINISHED_COUNT_IN_RUNNING_ROTATION
        : keys.length;
    for (const key of keys.slice(0, finishedCount)) {
      await sendMarks(key);
      completeKeys.push(key);
    }
    const runningKey = keys[finishedCount];
    if (runningKey) {
      await sendMarks(runningKey, ['E1', 'E3']);
    }
  }
  await addIncidents(api, program.competition.id, completeKeys);
}
