import {addDays} from '@chalkmark/contract';
import {buildRotations, listRotationConflicts} from '@chalkmark/scoring';
import {afterAll, expect, test} from 'vitest';
import {MENS_APPARATUS, WOMENS_APPARATUS} from '../../../dev/fixtures/names';
import {
  createSetupCompetition,
  listIds,
  listNames,
} from '../../support/setupSteps';
import {startTestServer} from '../../support/testServer';

const server = await startTestServer();
afterAll(() => server.close());

async function createRoundCompetition() {
  const competition = await createSetupCompetition(server, {
    apparatusNames: WOMENS_APPARATUS,
    categoryNames: ['Juniors', 'Seniors'],
    gymnastsPerCategory: 10,
  });
  const {callRoute, categoryIds, program} = competition;
  const addRound = (overrides = {}) =>
    callRoute('addRound', {
      name: 'Morning',
      date: program.competition.startDate,
      startTime: '09:00',
      isStartOrderRotated: true,
      ...overrides,
    });
  const roundId = (await addRound()).rounds[0].id;
  const fillRound = squadCount =>
    callRoute(
      'fillRound',
      {categoryIds, squadCount, squadNamePrefix: 'Squad'},
      {roundId},
    );
  return {...competition, roundId, addRound, fillRound};
}

function listMembers(program, squadId) {
  return program.gymnasts.filter(gymnast => gymnast.squadId === squadId);
}

test('rounds are listed by start time', async () => {
  const {addRound} = await createRoundCompetition();
  const {rounds} = await addRound({name: 'Early', startTime: '07:30'});
  expect(listNames(rounds)).toEqual(['Early', 'Morning']);
});

test("a round must be on one of the competition's days", async () => {
  const {addRound, program} = await createRoundCompetition();
  await expect(
    addRound({name: 'Late', date: addDays(program.competition.endDate, 1)}),
  ).rejects.toMatchObject({code: 'ROUND_DATE_OUT_OF_RANGE'});
});

test('filling four squads from four equal clubs gives each club a squad', async () => {
  const {fillRound} = await createRoundCompetition();
  const program = await fillRound(4);
  const clubCounts = program.rounds[0].squads.map(
    squad =>
      new Set(listMembers(program, squad.id).map(gymnast => gymnast.clubName))
        .size,
  );
  expect(clubCounts).toEqual([1, 1, 1, 1]);
});

test('five squads on four apparatus start on one apparatus each and a rest, and never share a slot', async () => {
  const {apparatusIds, fillRound} = await createRoundCompetition();
  const program = await fillRound(5);
  expect(program.rounds[0].squads.map(squad => squad.firstApparatusId)).toEqual(
    [...apparatusIds, null],
  );
  expect(listRotationConflicts(buildRotations(program))).toEqual([]);
});

test('filling again replaces the squads and assigns every gymnast', async () => {
  const {fillRound} = await createRoundCompetition();
  await fillRound(4);
  const program = await fillRound(2);
  expect(listNames(program.rounds[0].squads)).toEqual(['Squad 1', 'Squad 2']);
  expect(listMembers(program, null)).toEqual([]);
});

test('two apparatus sets need two squads', async () => {
  const {callRoute, categoryIds, fillRound} = await createRoundCompetition();
  await callRoute('applyApparatusSet', {
    names: MENS_APPARATUS,
    categoryIds: [categoryIds[1]],
  });
  await expect(fillRound(1)).rejects.toMatchObject({
    code: 'TOO_FEW_SQUADS',
    details: {minimum: 2},
  });
});

test('a gymnast who changes squad goes last in its start order, and the move is audited', async () => {
  const {callRoute, fetchAuditEntries, fillRound} =
    await createRoundCompetition();
  const filledProgram = await fillRound(2);
  const [sourceId, squadId] = listIds(filledProgram.rounds[0].squads);
  const gymnastId = listMembers(filledProgram, sourceId)[0].id;
  const program = await callRoute('assignSquad', {
    squadId,
    gymnastIds: [gymnastId],
  });
  expect(listMembers(program, squadId).at(-1).id).toBe(gymnastId);
  expect(await fetchAuditEntries('gymnastSquadChanged')).toMatchObject([
    {gymnastId, valueBefore: 'Squad 1', valueAfter: 'Squad 2'},
  ]);
});

test('a start order lists the named members first and ignores a gymnast of another squad', async () => {
  const {
    callRoute,
    gymnastIds: [a, b, c, outsider],
    roundId,
  } = await createRoundCompetition();
  const {rounds} = await callRoute(
    'addSquad',
    {name: 'A', firstApparatusId: null},
    {roundId},
  );
  const squadId = rounds[0].squads[0].id;
  await callRoute('assignSquad', {squadId, gymnastIds: [a, b, c]});
  const program = await callRoute('setStartOrder', {
    squadId,
    gymnastIds: [c, outsider, b],
  });
  expect(listIds(listMembers(program, squadId))).toEqual([c, b, a]);
});

test("another competition's apparatus cannot be a squad's first", async () => {
  const {callRoute, roundId} = await createRoundCompetition();
  const {apparatusIds} = await createSetupCompetition(server);
  await expect(
    callRoute(
      'addSquad',
      {name: 'A', firstApparatusId: apparatusIds[0]},
      {roundId},
    ),
  ).rejects.toMatchObject({code: 'NOT_FOUND', field: 'firstApparatusId'});
});

test("another competition's gymnast cannot be moved", async () => {
  const {callRoute} = await createRoundCompetition();
  const {gymnastIds} = await createSetupCompetition(server);
  await expect(
    callRoute('assignSquad', {squadId: null, gymnastIds}),
  ).rejects.toMatchObject({code: 'NOT_FOUND', field: 'gymnastIds'});
});

test('deleting a round keeps its gymnasts and their marks', async () => {
  const {
    callRoute,
    enterMarks,
    fetchRoutine,
    fillRound,
    getRoutineKey,
    roundId,
  } = await createRoundCompetition();
  await fillRound(4);
  await enterMarks(getRoutineKey());
  const program = await callRoute('deleteRound', {}, {roundId});
  expect(listMembers(program, null)).toHaveLength(20);
  expect((await fetchRoutine(getRoutineKey())).status).toBe('complete');
});
