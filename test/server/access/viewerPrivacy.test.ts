import {afterAll, describe, expect, onTestFinished, test} from 'vitest';
import {createResultsCompetition} from '../../support/testResults';
import {startTestServer} from '../../support/testServer';
import {openTestSocket} from '../../support/testSocket';

const HIDDEN_DETAILS = {
  firstName: 'Quintessa',
  lastName: 'Zwyer',
  clubName: 'Unlisted Club',
  startNo: 98_765,
};

const server = await startTestServer();
afterAll(() => server.close());

/** Gymnasts 0 and 1 are in the first category, 2 and 3 in the second. One team spans both. */
async function createViewedCompetition() {
  const competition = await createResultsCompetition(server, {
    categoryNames: ['Under 10', 'Under 12'],
    gymnastsPerCategory: 2,
  });
  const {params} = competition;
  const teamRanking = await competition.addTeamRanking({Reds: [0, 2]});
  const viewer = await competition.createPassApi({role: 'viewer'});
  const socket = await openTestSocket(server.url, viewer.token, competition.id);
  onTestFinished(() => socket.socket.close());
  return {
    competition,
    params,
    viewer,
    categoryIds: competition.program.categories.map(({id}) => id),
    teamRankingId: teamRanking.id,
    fetchViewerRanking: rankingId =>
      viewer.getRanking({params: {...params, rankingId}}),
    /** Events arrive in order, so the event of one more change shows that all earlier ones have arrived. */
    async collectEvents() {
      const {version} = await competition.updateGymnast(3, {isGuest: true});
      await expect
        .poll(() => socket.events)
        .toContainEqual({type: 'program.changed', programVersion: version});
      return socket.events;
    },
  };
}

describe('a held-back category', () => {
  test('has no ranking and no team sums for a viewer', async () => {
    const {competition, categoryIds, teamRankingId, fetchViewerRanking} =
      await createViewedCompetition();
    await competition.enterTotal(12_000, 0);
    await competition.setHeldBack(true);
    for (const rankingId of [categoryIds[0], teamRankingId]) {
      expect(await fetchViewerRanking(rankingId)).toMatchObject({
        isWithheld: true,
        tables: [],
      });
    }
  });

  test("stays withheld after the administrator's read has cached its ranking", async () => {
    const {competition, categoryIds, fetchViewerRanking} =
      await createViewedCompetition();
    await competition.setHeldBack(true);
    await competition.enterTotal(12_000, 0);
    expect((await competition.fetchRanking()).tables[0].rows[0].total).toBe(
      12_000,
    );
    expect((await fetchViewerRanking(categoryIds[0])).tables).toEqual([]);
  });

  test('is absent from the latest scores', async () => {
    const {competition, params, viewer} = await createViewedCompetition();
    await competition.enterTotal(11_000, 2);
    await competition.enterTotal(12_000, 0);
    await competition.setHeldBack(true);
    expect(await viewer.listLatestScores({params})).toMatchObject([
      {score: {total: 11_000}},
    ]);
  });

  test("sends a viewer no score, rank or team event, while the other category's arrive", async () => {
    const {competition, categoryIds, collectEvents} =
      await createViewedCompetition();
    await competition.setHeldBack(true);
    await competition.enterTotal(12_000, 0);
    await competition.enterTotal(11_000, 2);
    const events = await collectEvents();
    expect(
      events.filter(event => event.type !== 'program.changed'),
    ).toMatchObject([
      {type: 'score.updated', score: {score: {total: 11_000}}},
      {type: 'ranking.changed', rankingId: categoryIds[1]},
    ]);
  });

  test('shows the scores entered meanwhile once it is released', async () => {
    const {competition, categoryIds, fetchViewerRanking} =
      await createViewedCompetition();
    await competition.setHeldBack(true);
    await competition.enterTotal(12_000, 0);
    await competition.setHeldBack(false);
    expect(
      (await fetchViewerRanking(categoryIds[0])).tables[0].rows[0],
    ).toMatchObject({rank: 1, total: 12_000});
  });
});

describe('a hidden gymnast', () => {
  test('has no name, number or club in any response or event for a viewer', async () => {
    const {
      competition,
      params,
      viewer,
      categoryIds,
      teamRankingId,
      fetchViewerRanking,
      collectEvents,
    } = await createViewedCompetition();
    await competition.updateGymnast(0, {...HIDDEN_DETAILS, isHidden: true});
    await competition.enterTotal(12_000, 0);
    const received = await Promise.all([
      viewer.getProgram({params}),
      viewer.listLatestScores({params}),
      fetchViewerRanking(categoryIds[0]),
      fetchViewerRanking(teamRankingId),
      collectEvents(),
    ]);
    expect(JSON.stringify(received)).not.toMatch(
      /Quintessa|Zwyer|Unlisted Club|\b98765\b/,
    );
  });

  test('is the last of the unscored rows, whatever her start number', async () => {
    const {competition, categoryIds, fetchViewerRanking} =
      await createViewedCompetition();
    const [hidden, visible] = competition.program.gymnasts;
    await competition.updateGymnast(0, {isHidden: true});
    const {tables} = await fetchViewerRanking(categoryIds[0]);
    expect(tables).toMatchObject(
      tables.map(() => ({rows: [{id: visible.id}, {id: hidden.id}]})),
    );
  });

  test('keeps her rank, so that the other ranks stay correct', async () => {
    const {competition, categoryIds, fetchViewerRanking} =
      await createViewedCompetition();
    await competition.enterTotals([13_000, 12_000]);
    await competition.updateGymnast(0, {isHidden: true});
    expect(
      (await fetchViewerRanking(categoryIds[0])).tables[0].rows,
    ).toMatchObject([
      {rank: 1, total: 13_000},
      {rank: 2, total: 12_000},
    ]);
  });

  test('counts for her team without being listed in it', async () => {
    const {competition, teamRankingId, fetchViewerRanking} =
      await createViewedCompetition();
    await competition.updateGymnast(0, {isHidden: true});
    await competition.enterTotals([13_000, 12_000, 11_000]);
    const {tables} = await fetchViewerRanking(teamRankingId);
    expect(tables[0].rows[0].teamResults[0]).toMatchObject({
      total: 24_000,
      members: [{total: 11_000}],
    });
  });

  test("is not linked to her team by the team's event", async () => {
    const {competition, teamRankingId, collectEvents} =
      await createViewedCompetition();
    await competition.updateGymnast(0, {isHidden: true});
    await competition.enterTotal(13_000, 0);
    const events = await collectEvents();
    expect(
      events.filter(event => event.rankingId === teamRankingId),
    ).toMatchObject([{tables: null}]);
  });
});

test('a viewer receives no birth years', async () => {
  const {params, viewer} = await createViewedCompetition();
  const {gymnasts} = await viewer.getProgram({params});
  expect(gymnasts.map(gymnast => gymnast.birthYear)).toEqual([
    null,
    null,
    null,
    null,
  ]);
});

test("a viewer's events hold no single marks", async () => {
  const {competition, collectEvents} = await createViewedCompetition();
  await competition.enterTotal(12_000, 0);
  const events = await collectEvents();
  expect(events.map(event => event.type)).not.toContain('mark.state');
});
