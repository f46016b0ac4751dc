import {expect, signInAdmin, test} from '../../support/browser/browserTest';
import {getButton} from '../../support/browser/buttonSteps';
import {openCompetition} from '../../support/browser/competitionSteps';
import {
  expectProgress,
  getAuditEntries,
  getOpenItems,
  getProgressCell,
  openProgress,
  saveWithReason,
} from '../../support/browser/progressSteps';
import {importRows} from '../../support/startListSteps';
import {
  createSubmission,
  createTestCompetition,
} from '../../support/testCompetition';

async function changeFilter(page, currentText, optionName) {
  await page.getByText(currentText).click();
  await page.getByRole('radio', {name: optionName}).click();
}

test('the status filter follows live scores', async ({server, openPage}) => {
  const competition = await createTestCompetition(server);
  const page = await openProgress(openPage, competition);
  await changeFilter(page, 'All statuses', 'Partial');
  await expect(page.getByText('No gymnast matches')).toBeVisible();

  await competition.enterMarks(competition.getRoutineKey(2), {D: 4000});

  await expectProgress(page, 3, 'Partial');
  await expect(getProgressCell(page, 1)).toBeHidden();
});

for (const [filterText, optionName, expectedStartNo] of [
  ['All rounds', 'Afternoon', 102],
  ['All categories', 'U12', 103],
]) {
  test(`choosing ${optionName} lists only its gymnasts`, async ({
    server,
    openPage,
  }) => {
    const competition = await createTestCompetition(server, {
      categoryNames: [],
    });
    await importRows(competition, [
      {category: 'U10', round: 'Morning'},
      {category: 'U10', round: 'Afternoon'},
      {category: 'U12', round: 'Morning'},
    ]);
    const page = await openProgress(openPage, competition);
    const cells = getProgressCell(page, '\\d+');
    await expect(cells).toHaveCount(3);

    await changeFilter(page, filterText, optionName);

    await expect(cells).toHaveCount(1);
    await expect(getProgressCell(page, expectedStartNo)).toBeVisible();
  });
}

test('the first rows appear before all scores, and no later row appears without its scores', async ({
  server,
  openPage,
}) => {
  const competition = await createTestCompetition(server, {
    gymnastsPerCategory: 40,
  });
  await competition.enterMarks(competition.getRoutineKey(0));
  await competition.enterMarks(competition.getRoutineKey(39));
  const page = await openPage();
  await page.route('**/scores', route => route.abort());
  await signInAdmin(
    page,
    competition.club.admin,
    `competitions/${competition.id}/progress`,
  );
  await expectProgress(page, 1, 'Complete · 13.150');
  await page.getByLabel('Number, name or club').fill('40');
  await expect(getProgressCell(page, 1)).toBeHidden();
  await expect(getProgressCell(page, 40)).toBeHidden();

  await page.unroute('**/scores');

  await expectProgress(page, 40, 'Complete · 13.150');
});

test('a skipped routine needs action until it is set to did not start', async ({
  server,
  openPage,
}) => {
  const competition = await createTestCompetition(server);
  await competition.enterMarks(competition.getRoutineKey(1));
  const page = await openProgress(openPage, competition);

  await getOpenItems(page).getByText('Skipped in the rotation').click();
  await getButton(page, 'Set to did not start').click();
  await saveWithReason(page, 'Injury');
  await getButton(page, 'Back').click();

  await expectProgress(page, 1, 'Did not start');
  await expect(getOpenItems(page)).toBeHidden();
});

test("the tab's badge counts a skipped routine while another tab is open", async ({
  server,
  openPage,
}) => {
  const competition = await createTestCompetition(server);
  const page = await openCompetition(openPage, competition, 'start-list');

  await competition.enterMarks(competition.getRoutineKey(2));

  await expect(page.getByRole('tab', {name: 'Progress'})).toContainText('2');
});

async function createMarkedCompetition(server) {
  const competition = await createTestCompetition(server);
  const key = competition.getRoutineKey();
  const judge = await competition.createPassApi({label: 'Eva', fields: ['E4']});
  await judge.submitMark({body: createSubmission(key, 'E4', 1200)});
  await competition.enterMarks(key);
  return competition;
}

test('the audit log is filtered by judge', async ({server, openPage}) => {
  const page = await openProgress(
    openPage,
    await createMarkedCompetition(server),
  );
  await getButton(page, 'Audit log').click();
  await expect(getAuditEntries(page, 'Mark')).toHaveCount(6);

  await changeFilter(page, 'All judges', 'Eva');

  await expect(getAuditEntries(page, 'Mark')).toHaveText([
    /Mark sent · E4.*1\.20.*Eva/,
  ]);
});

test("the judges' report shows a judge's distance from her panel", async ({
  server,
  openPage,
}) => {
  const page = await openProgress(
    openPage,
    await createMarkedCompetition(server),
  );
  await getButton(page, 'Judges’ report').click();

  await expect(
    page.getByRole('row', {name: 'Eva'}).getByRole('cell'),
  ).toHaveText(['Eva', 'E4', '+0.450', '0.450', '1', '1', '0', '0']);
});
