import {expect, test} from '../../support/browser/browserTest';
import {downloadFile, openExportTab} from '../../support/browser/exportSteps';
import {createExportCompetition} from '../../support/exportCompetition';
import {readCsvRows} from '../../support/exportFiles';

test('acceptance 11: a closed competition exports a CSV with rank, start number, name, club, category and each apparatus total', async ({
  server,
  openPage,
}) => {
  const competition = await createExportCompetition(server, {
    gymnastsPerCategory: 2,
  });
  await competition.updateGymnast(0, {
    firstName: 'Ada',
    lastName: 'Marsh',
    clubName: 'Riverside',
  });
  await competition.updateGymnast(1, {
    firstName: 'Bára',
    lastName: 'Říhová',
    clubName: 'Sokol',
  });
  await competition.enterTotals([
    [12_000, 11_500],
    [13_150, 12_300],
  ]);
  await competition.adminApi.closeCompetition({params: competition.params});
  const page = await openPage();
  await openExportTab(page, competition);

  const file = await downloadFile(page, 'Share results (CSV)');

  expect(file.name).toBe('Spring-Cup_results_final.csv');
  expect(readCsvRows(file).map(row => row.join('|'))).toEqual([
    'Rank|Start number|Name|Club|Category|Beam|Floor|Total|Note|Status',
    '1|2|Bára Říhová|Sokol|Under 12|13.150|12.300|25.450||Final',
    '2|1|Ada Marsh|Riverside|Under 12|12.000|11.500|23.500||Final',
  ]);
});
