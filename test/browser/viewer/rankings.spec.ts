import {createApiClient} from '../../../dev/apiClient';
import {expect, test} from '../../support/browser/browserTest';
import {
  expectRowOrder,
  getRankingRows,
  openViewerPage,
} from '../../support/browser/rankingSteps';
import {createResultsCompetition} from '../../support/testResults';
import {startTestServer} from '../../support/testServer';

test('a phone shows the tie-break, the apparatus count and each status', async ({
  server,
  openPage,
}) => {
  const competition = await createResultsCompetition(server);
  await competition.enterTotals([12_000, 11_000, 14_000, 13_000]);
  await competition.enterMarks(competition.getRoutineKey(1), {
    E1: 500,
    D: 2500,
  });
  await competition.updateGymnast(2, {isGuest: true});
  await competition.adminApi.openDispute({
    params: {...competition.params, ...competition.getRoutineKey(3)},
    body: {reason: 'Protest'},
  });
  const page = await openViewerPage(openPage, competition, 'phone');
  await expectRowOrder(getRankingRows(page), [
    /^1 Bára .* Tie broken by E score 12\.000 1\/2 D 2\.500 E 9\.500 NS 0\.000$/,
    /^2 Ada .* Tie broken by E score 12\.000/,
    /^– Clara .* Guest 14\.000/,
    /^– Daria .* Under review –$/,
  ]);
});

test('the chosen category and apparatus survive a reload and show both vaults', async ({
  server,
  openPage,
}) => {
  const competition = await createResultsCompetition(server, {
    apparatusNames: ['Vault'],
    attemptCount: 2,
    categoryNames: ['Under 10', 'Under 12'],
    gymnastsPerCategory: 1,
  });
  await competition.enterTotal(12_000, 1, 0, 1);
  await competition.enterTotal(13_010, 1, 0, 2);
  const page = await openViewerPage(openPage, competition);
  await page.getByRole('button', {name: 'Category'}).click();
  await page.getByRole('radio', {name: 'Under 12'}).click();
  await page.getByRole('radio', {name: 'Vault'}).click();
  await page.waitForURL(/apparatusId=/);
  await page.reload();
  await expectRowOrder(getRankingRows(page), [
    /Bára .* 12\.000 \/ 13\.010 .* 12\.505$/,
  ]);
});

test('a team shows which totals count and its penalty', async ({
  server,
  openPage,
}) => {
  const competition = await createResultsCompetition(server);
  const {teams} = await competition.addTeamRanking({Reds: [0, 1, 2]});
  await competition.adminApi.setTeamPenalty({
    params: {...competition.params, teamId: teams[0].id},
    body: {penalty: 300},
  });
  await competition.enterTotals([12_000, 11_000, 13_000]);
  const page = await openViewerPage(openPage, competition);
  await page.getByRole('button', {name: 'Category'}).click();
  await page.getByRole('radio', {name: 'Club teams'}).click();
  const team = page.getByRole('group', {name: 'Reds'});
  await expect(team).toContainText(/Team penalty −0\.300.*24\.700/);
  await expect(team.getByRole('cell', {name: 'does not count'})).toHaveText(
    '11.000',
  );
});

test('a category of 500 draws only the rows near the screen', async ({
  server,
  openPage,
}) => {
  const competition = await createResultsCompetition(server, {
    gymnastsPerCategory: 500,
  });
  const page = await openViewerPage(openPage, competition);
  await expect(getRankingRows(page).nth(12)).toBeVisible();
  expect(await getRankingRows(page).count()).toBeLessThan(50);
});

test('rankings are marked stale during an outage and then show what changed', async ({
  server,
  openPage,
}) => {
  const competition = await createResultsCompetition(server, {
    gymnastsPerCategory: 2,
  });
  await competition.enterTotals([13_000, 12_000]);
  const page = await openViewerPage(openPage, competition);
  await expectRowOrder(getRankingRows(page), [/Ada/, /Bára/]);
  const staleBanner = page.getByText(/may be stale/);

  await server.restart(async () => {
    await expect(staleBanner).toBeVisible();
    const otherServer = await startTestServer({
      databaseUrl: server.databaseUrl,
    });
    await createApiClient(otherServer.url, competition.adminApi.token)
      .setOutcome({
        params: {...competition.params, ...competition.getRoutineKey()},
        body: {outcome: 'zero'},
      })
      .finally(() => otherServer.close());
    await expectRowOrder(getRankingRows(page), [/Ada/, /Bára/]);
  });

  await expectRowOrder(getRankingRows(page), [/Bára/, /Ada/]);
  await expect(staleBanner).toBeHidden();
});
