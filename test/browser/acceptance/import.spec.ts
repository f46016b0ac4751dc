import {range} from 'es-toolkit';
import {expect, test} from '../../support/browser/browserTest';
import {clickButton} from '../../support/browser/buttonSteps';
import {
  chooseImportFile,
  fetchGymnasts,
  openStartList,
} from '../../support/browser/startListSteps';

test('acceptance 2: a CSV with 50 valid rows and 2 duplicate start numbers adds 50 gymnasts and lists 2 errors', async ({
  server,
  openPage,
}) => {
  const page = await openPage();
  const competition = await openStartList(server, page);
  const rows = [...range(1, 51), 7, 30].map(
    startNo => `${startNo},Ada,Novak,Riverside,U10,2017`,
  );

  await clickButton(page, 'Import');
  await chooseImportFile(
    page,
    [
      'Start number,First name,Last name,Club,Category,Birth year',
      ...rows,
    ].join('\n'),
  );
  await clickButton(page, 'Import 50 valid rows');

  await expect(
    page.getByRole('heading', {name: '2 rows were not imported'}),
  ).toBeVisible();
  await expect(page.getByText(/^Duplicate start number/)).toHaveText([
    'Duplicate start number 7: row 8 already has it.',
    'Duplicate start number 30: row 31 already has it.',
  ]);
  await expect(
    page.getByText('Row 53 · Column A · Start number'),
  ).toBeVisible();
  expect(await fetchGymnasts(competition)).toHaveLength(50);
});
