import {expect, test} from '../../support/browser/browserTest';
import {getButton} from '../../support/browser/buttonSteps';
import {
  expectProgress,
  openPaperEntry,
  openProgress,
  typePaperSlip,
} from '../../support/browser/progressSteps';
import {
  createSubmission,
  createTestCompetition,
} from '../../support/testCompetition';

const ENTER_MARKS_URL = '**/routines/**/marks';

async function startPaperEntry(server, openPage, options = {}) {
  const competition = await createTestCompetition(server, {
    panelFields: ['E1', 'D'],
    ...options,
  });
  const page = await openProgress(openPage, competition);
  await openPaperEntry(page);
  return {competition, page};
}

async function submitJudgeMark(competition, field, value) {
  const judge = await competition.createPassApi();
  await judge.submitMark({
    body: createSubmission(competition.getRoutineKey(), field, value),
  });
}

function getSlipStatuses(page, status) {
  return page
    .getByRole('region', {name: 'Typed slips'})
    .getByText(status, {exact: true});
}

test('a whole rotation is typed from paper by keyboard alone', async ({
  server,
  openPage,
}) => {
  const {page} = await startPaperEntry(server, openPage);
  await typePaperSlip(page, ['3', '1.3', '4']);
  await typePaperSlip(page, ['', '1,4', '4']);
  await typePaperSlip(page, ['', '1.1', '4']);
  await typePaperSlip(page, ['', '1.2', '4']);

  await getButton(page, 'Back').click();
  await expectProgress(page, 1, 'Complete · 12.900');
  await expectProgress(page, 2, 'Complete · 12.800');
  await expectProgress(page, 3, 'Complete · 12.700');
  await expectProgress(page, 4, 'Complete · 12.600');
});

test('a second slip with the same number is the second attempt', async ({
  server,
  openPage,
}) => {
  const {page} = await startPaperEntry(server, openPage, {
    apparatusNames: ['Vault'],
    attemptCount: 2,
  });
  await typePaperSlip(page, ['2', '1', '4']);
  await typePaperSlip(page, ['2', '2', '4']);

  await getButton(page, 'Back').click();
  await expectProgress(page, 2, 'Complete · 13.000', 'Vault 1');
  await expectProgress(page, 2, 'Complete · 12.000', 'Vault 2');
});

test('a value off the step keeps the cursor in its field', async ({
  server,
  openPage,
}) => {
  const {page} = await startPaperEntry(server, openPage);
  await typePaperSlip(page, ['1', '1.23']);

  await expect(page.getByText('E1 goes in steps of 0.05.')).toBeVisible();
  await expect(page.getByRole('textbox', {name: 'E1'})).toBeFocused();
});

test('slips that cannot be sent survive a reload and are saved later', async ({
  server,
  openPage,
}) => {
  const {competition, page} = await startPaperEntry(server, openPage);
  await page.route(ENTER_MARKS_URL, route => route.abort());
  await typePaperSlip(page, ['1', '1', '4']);
  await typePaperSlip(page, ['2', '2', '4']);
  await expect(getSlipStatuses(page, 'Queued')).toHaveCount(2);
  await page.reload();
  await expect(getSlipStatuses(page, 'Queued')).toHaveCount(2);

  await page.unroute(ENTER_MARKS_URL);

  await expect(getSlipStatuses(page, 'Queued')).toHaveCount(0);
  expect(
    await competition.fetchRoutine(competition.getRoutineKey(1)),
  ).toMatchObject({score: {total: 12_000}});
});

test("a slip replaces a judge's mark that arrived first only after a confirmation", async ({
  server,
  openPage,
}) => {
  const {competition, page} = await startPaperEntry(server, openPage);
  await page.route(ENTER_MARKS_URL, route => route.abort());
  await typePaperSlip(page, ['1', '1', '4']);
  await submitJudgeMark(competition, 'E1', 1500);
  await page.unroute(ENTER_MARKS_URL);

  await getButton(page, 'Review').click();
  await expect(page.getByText('Now 1.50')).toBeVisible();
  await typePaperSlip(page, ['', '', '']);
  await expect(page.getByRole('dialog')).toContainText(
    'E1: 1.00 replaces the sent mark 1.50.',
  );
  await getButton(page, 'Save anyway').press('Enter');

  await expect(getSlipStatuses(page, 'Saved')).toHaveCount(1);
  await expect(getSlipStatuses(page, 'Not saved')).toHaveCount(0);
  await expect(page.getByLabel('Start number')).toBeFocused();
});
