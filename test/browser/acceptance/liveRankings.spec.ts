import {test} from '../../support/browser/browserTest';
import {
  expectRowOrder,
  getRankingRows,
  openViewerPage,
} from '../../support/browser/rankingSteps';
import {createSubmission} from '../../support/testCompetition';
import {createResultsCompetition} from '../../support/testResults';

test('acceptance 8: two tablets showing Rankings both reorder when a score completes', async ({
  server,
  openPage,
}) => {
  const competition = await createResultsCompetition(server, {
    gymnastsPerCategory: 2,
  });
  await competition.enterTotal(12_000, 0);
  const judge = await competition.createPassApi();
  const routineKey = competition.getRoutineKey(1);
  await judge.submitMark({body: createSubmission(routineKey, 'E1', 850)});
  const tablets = [
    await openViewerPage(openPage, competition),
    await openViewerPage(openPage, competition),
  ];
  for (const tablet of tablets) {
    await expectRowOrder(getRankingRows(tablet), [
      /^1 1 Ada Albrecht .* 12\.000/,
      /^– 2 Bára Benešová/,
    ]);
  }

  await judge.submitMark({body: createSubmission(routineKey, 'D', 4000)});

  for (const tablet of tablets) {
    await expectRowOrder(getRankingRows(tablet), [
      /^1 2 Bára Benešová TV Lindenau 4\.000 9\.150 0\.000 13\.150/,
      /^2 1 Ada Albrecht/,
    ]);
  }
});
