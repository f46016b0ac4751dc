import {expect, test} from '../../support/browser/browserTest';
import {downloadFile, openExportTab} from '../../support/browser/exportSteps';
import {createExportCompetition} from '../../support/exportCompetition';
import {readPdfPages} from '../../support/exportFiles';

test('diplomas go to the top three on the chosen apparatus', async ({
  server,
  openPage,
}) => {
  const competition = await createExportCompetition(server);
  await competition.enterTotals([[13_000], [12_000], [11_000], [10_000]]);
  const page = await openPage('phone');
  await openExportTab(page, competition);

  await page.getByText('All apparatus').click();
  await page.getByRole('dialog').getByText('Beam').click();
  await page.getByRole('button', {name: 'Diplomas (PDF)'}).click();
  const file = await downloadFile(page, 'Share diplomas');

  expect(file.name).toBe('Spring-Cup_diplomas_Beam_provisional.pdf');
  expect(await readPdfPages(file)).toHaveLength(3);
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a failed export shows an error and can be repeated', async ({
  server,
  openPage,
}) => {
  const competition = await createExportCompetition(server);
  const page = await openPage('desktop', {serviceWorkers: 'block'});
  await openExportTab(page, competition);
  await page.route('**/exports/results*', route => route.abort(), {times: 1});

  await page.getByRole('button', {name: 'Share results (CSV)'}).click();
  await expect(page.getByRole('alert')).toBeVisible();

  await downloadFile(page, 'Share results (CSV)');
  await expect(page.getByRole('alert')).toBeHidden();
});

test('a running export shows the progress that the server reports', async ({
  server,
  openPage,
}) => {
  const competition = await createExportCompetition(server);
  const page = await openPage('phone', {serviceWorkers: 'block'});
  await openExportTab(page, competition);
  await expect(page.getByLabel('Connected')).toBeVisible();
  await page.route('**/exports/sign-off-sheets*', async route => {
    // The response is withheld, so that the export is still pending.
    const response = await route.fetch();
    await expect(
      page.getByRole('progressbar', {name: 'Preparing the file'}),
    ).toContainText(/[1-9]\d%/);
    await route.fulfill({response});
  });

  await downloadFile(page, 'Sign-off sheets (PDF)');

  await expect(page.getByText('Preparing the file')).toBeHidden();
});
