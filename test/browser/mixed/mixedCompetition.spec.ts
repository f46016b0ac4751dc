import {buildRotations} from '@chalkmark/scoring';
import {signInAdminClient} from '../../../dev/apiClient';
import {insertClub} from '../../../dev/fixtures/insertClub';
import {
  expect,
  signInAdmin,
  signInPass,
  test,
} from '../../support/browser/browserTest';
import {clickButton} from '../../support/browser/buttonSteps';
import {
  chooseOption,
  getCard,
  openTab,
  submitDialog,
} from '../../support/browser/competitionSteps';
import {getOpenItems} from '../../support/browser/progressSteps';
import {
  expectRowOrder,
  getRankingRows,
} from '../../support/browser/rankingSteps';
import {
  countBestTotalPerTeam,
  createCompetition,
  issuePasses,
  setUpPanels,
  setUpRounds,
  TEAM_NAMES,
  withdrawGymnast,
} from './adminSteps';
import {judgeRotation, signInPanels} from './panelSteps';

const WITHDRAWN_START_NO = 2;

function expectRanking(page, expectedRows) {
  return expectRowOrder(
    getRankingRows(page),
    expectedRows.map(
      ([startNo, total], index) =>
        new RegExp(`^${index + 1} ${startNo} .* ${total}`),
    ),
  );
}

test('a mixed competition with rest slots, two vaults, teams and a withdrawal runs to final rankings', async ({
  server,
  openPage,
}) => {
  test.slow();
  const {admin} = await insertClub(server.database);
  const adminApi = await signInAdminClient(server.url, admin);
  const page = await openPage();
  await signInAdmin(page, admin);

  const credentials = await test.step('set up and go live', async () => {
    await createCompetition(page);
    await setUpPanels(page);
    await setUpRounds(page);
    await countBestTotalPerTeam(page);
    const issuedCredentials = await issuePasses(page);
    await clickButton(page, 'Go live');
    await expect(page.getByText('Everything is ready')).toBeVisible();
    await submitDialog(page, 'Go live');
    return issuedCredentials;
  });
  const viewerPage = await openPage('tablet');
  await signInPass(viewerPage, credentials.viewer);

  await test.step('judge every rotation', async () => {
    const [{id: competitionId}] = await adminApi.listCompetitions();
    const judges = await signInPanels(server, openPage, credentials.panels);
    async function judgeRotations(roundIndex, rotationNumbers) {
      const program = await adminApi.getProgram({params: {competitionId}});
      const round = program.rounds[roundIndex];
      const rotations = buildRotations(program).filter(
        ({roundId, apparatusId}) => roundId === round.id && apparatusId,
      );
      for (const rotationNumber of rotationNumbers) {
        await Promise.all(
          rotations
            .filter(({number}) => number === rotationNumber)
            .map(rotation => judgeRotation(program, round, rotation, judges)),
        );
      }
    }
    await judgeRotations(0, [1, 2]);
    await withdrawGymnast(page, WITHDRAWN_START_NO);
    await judgeRotations(0, [3, 4, 5]);
    await judgeRotations(1, [1, 2, 3, 4, 5, 6]);
  });

  await test.step('make both categories final', async () => {
    await expect(getOpenItems(page)).toBeHidden();
    await openTab(page, 'Results');
    for (const name of ['Girls', 'Boys']) {
      await clickButton(getCard(page, name), 'Make final');
      await submitDialog(page, 'Make final');
      await expect(getCard(page, name)).toContainText('Reopen result');
    }
  });

  await test.step("read the viewer's rankings", async () => {
    const finalStatus = viewerPage.getByText('Final', {exact: true});
    await expectRanking(viewerPage, [
      [10, '51.350'],
      [9, '50.950'],
      [8, '50.550'],
      [7, '50.150'],
      [6, '49.750'],
      [5, '49.350'],
      [4, '48.950'],
      [3, '48.550'],
      [1, '47.750'],
      [WITHDRAWN_START_NO, '23.950'],
    ]);
    await expect(finalStatus).toBeVisible();

    await chooseOption(viewerPage, 'Category', 'Boys');
    await expectRanking(viewerPage, [
      [14, '79.800'],
      [13, '79.200'],
      [12, '78.600'],
      [11, '78.000'],
    ]);
    await expect(finalStatus).toBeVisible();

    // Alder counts no. 2 on vault and bars, and no. 1 on beam and floor.
    await chooseOption(viewerPage, 'Category', 'Teams');
    await expectRowOrder(
      viewerPage.getByRole('group', {name: new RegExp(TEAM_NAMES.join('|'))}),
      [
        /^1 Hazel 51\.350/,
        /^2 Elm 50\.550/,
        /^3 Cedar 49\.750/,
        /^4 Birch 48\.950/,
        /^5 Alder 47\.950/,
      ],
    );
    await expect(finalStatus).toBeVisible();
  });
});
