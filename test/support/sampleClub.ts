import {addDays} from '@chalkmark/contract';
import {noop} from 'es-toolkit';
import {randomUUID} from 'node:crypto';
import {updateClubAccess} from '../../backend/src/clubs/clubs';
import {insertCompetition} from '../../dev/fixtures/insertCompetition';
import {createSetupCompetition} from './setupSteps';
import {createColleague, createEmail, findMailedCode} from './testAccounts';
import {createSubmission} from './testCompetition';

/** The competition's only day. The licence lasts one day longer. */
export const SAMPLE_DATE = '2030-05-04';

/** Sets the server's clock to the first instant of the day `dayOffset` days after the competition's. */
export function setSampleDay(server, dayOffset) {
  server.clock.setNow(addDays(SAMPLE_DATE, dayOffset));
}

export function createImportBody(startNo) {
  return {
    id: randomUUID(),
    rows: [
      {
        startNo,
        firstName: 'Ada',
        lastName: 'Novak',
        clubName: 'Riverside',
        birthYear: 2019,
        category: 'Under 14',
        round: 'Morning',
        squad: 'Squad 1',
        team: null,
      },
    ],
    defaultNames: {round: 'Round', squad: 'Squad', teamRanking: 'Teams'},
  };
}

async function addSetupRecords(competition) {
  const {callRoute, categoryIds, gymnastIds} = competition;
  const {rounds} = await callRoute('addRound', {
    name: 'Morning',
    date: SAMPLE_DATE,
    startTime: null,
    isStartOrderRotated: true,
  });
  const roundId = rounds[0].id;
  const program = await callRoute(
    'addSquad',
    {name: 'Squad 1', firstApparatusId: null},
    {roundId},
  );
  const teamIds = await competition.createTeam({
    categoryIds: [categoryIds[0]],
    gymnastIds: [gymnastIds[0]],
  });
  const importBody = createImportBody(50);
  await callRoute('importStartList', importBody);
  // The only gymnast on the younger side of a split at 2028.
  await callRoute(
    'updateGymnast',
    {birthYear: 2028},
    {gymnastId: gymnastIds[1]},
  );
  return {
    ...teamIds,
    roundId,
    squadId: program.rounds[0].squads[0].id,
    importId: importBody.id,
  };
}

/** Gives the first gymnast an E1 mark, a rejected mark and an unlock request, the third a dispute and the fourth a score. */
async function addJudgingRecords(competition, judgeApi) {
  const {callRoute, getRoutineKey, params} = competition;
  const mark = createSubmission(getRoutineKey(), 'E1', 500);
  const rejectedMark = createSubmission(getRoutineKey(), 'E1', 900);
  await judgeApi.submitMark({body: mark});
  await judgeApi.submitMark({body: rejectedMark}).catch(noop);
  await judgeApi.requestUnlock({
    params: {...params, ...getRoutineKey()},
    body: {field: 'E1', revision: 0},
  });
  await competition.enterMarks(getRoutineKey(2));
  await competition.enterMarks(getRoutineKey(3));
  await callRoute('openDispute', {reason: 'Inquiry'}, getRoutineKey(2));
  return {sentMarkId: mark.id, markId: rejectedMark.id};
}

/** Creates a club with a draft, a live and a closed competition, and one record of every kind that a route can name. */
export async function createSampleClub(server) {
  setSampleDay(server, 0);
  const competition = await createSetupCompetition(server, {
    date: SAMPLE_DATE,
    categoryNames: ['Under 12', 'Under 14', 'Seniors'],
    gymnastsPerCategory: [4, 1, 0],
  });
  const {adminApi, apparatusIds, categoryIds, club, gymnastIds} = competition;
  await updateClubAccess(server.database, club.id, {
    licenceValidUntil: addDays(SAMPLE_DATE, 1),
  });
  const insertWithStatus = async status =>
    (await insertCompetition(server.database, club, {status})).competition.id;
  const judgeApi = await competition.createPassApi({fields: ['E1', 'E2']});
  const invitedEmail = createEmail();
  await adminApi.inviteColleague({
    body: {email: invitedEmail, displayName: 'Kim Lund'},
  });
  return {
    competition,
    judgeApi,
    invitation: {
      email: invitedEmail,
      code: findMailedCode(server, invitedEmail),
    },
    /** A route's path parameter has the name of its entry here. */
    ids: {
      competitionId: competition.id,
      draftCompetitionId: await insertWithStatus('draft'),
      closedCompetitionId: await insertWithStatus('closed'),
      apparatusId: apparatusIds[0],
      unmarkedApparatusId: apparatusIds[1],
      categoryId: categoryIds[0],
      secondCategoryId: categoryIds[1],
      emptyCategoryId: categoryIds[2],
      gymnastId: gymnastIds[0],
      unmarkedGymnastId: gymnastIds[1],
      disputedGymnastId: gymnastIds[2],
      passId: judgeApi.pass.id,
      colleagueId: (await createColleague(server, club.id)).id,
      invitationId: (await adminApi.listColleagues()).invitations[0].id,
      ...(await addSetupRecords(competition)),
      ...(await addJudgingRecords(competition, judgeApi)),
    },
  };
}
