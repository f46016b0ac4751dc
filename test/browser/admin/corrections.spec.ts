import {
  expect,
  signInPass,
  submitPassSignIn,
  test,
} from '../../support/browser/browserTest';
import {getButton} from '../../support/browser/buttonSteps';
import {
  getRoutineRow,
  openConsole,
  openRoutine,
  sendMarks,
  sendOpenMarks,
} from '../../support/browser/judgeSteps';
import {
  expectProgress,
  getAuditEntries,
  getOpenItems,
  getProgressCell,
  getScoreSummary,
  openProgress,
  saveWithReason,
} from '../../support/browser/progressSteps';
import {
  createSubmission,
  createTestCompetition,
} from '../../support/testCompetition';

const SMALL_PANEL = {panelFields: ['E1', 'D']};

async function transferMarks(page, actionLabel, selectLabel, targetStartNo) {
  await getButton(page, actionLabel).click();
  await page.getByLabel(selectLabel).last().click();
  await page
    .getByRole('radio', {name: new RegExp(`^${targetStartNo} `)})
    .click();
  await saveWithReason(page, 'Wrong gymnast');
  await getButton(page, 'Back').click();
}

test('a wrong value is sent again after the administrator grants the unlock request', async ({
  server,
  openPage,
}) => {
  const competition = await createTestCompetition(server, SMALL_PANEL);
  const judge = await openConsole(openPage, competition, {fields: ['E1', 'D']});
  const admin = await openProgress(openPage, competition);
  await sendMarks(judge, 1, {E1: '2.5', D: '4.0'});
  await expectProgress(admin, 1, 'Complete · 11.500');

  await openRoutine(judge, 1);
  await getButton(judge, 'Request unlock').click();
  await getButton(getOpenItems(admin), 'Grant').click();
  await expectProgress(admin, 1, 'Under review');
  await sendOpenMarks(judge, {E1: '1.5'});

  await expectProgress(admin, 1, 'Complete · 12.500');
  await expect(getOpenItems(admin)).toBeHidden();
});

test('marks for the wrong gymnast are moved to the right one', async ({
  server,
  openPage,
}) => {
  const competition = await createTestCompetition(server, SMALL_PANEL);
  const judge = await openConsole(openPage, competition, {fields: ['E1', 'D']});
  await sendMarks(judge, 1, {E1: '1.5', D: '4.0'});
  const admin = await openProgress(openPage, competition);
  await expectProgress(admin, 1, 'Complete · 12.500');

  await getProgressCell(admin, 1).click();
  await transferMarks(admin, 'Move to another gymnast', 'Right gymnast', 2);

  await expectProgress(admin, 1, 'Not started');
  await expectProgress(admin, 2, 'Complete · 12.500');
  await expect(getRoutineRow(judge, 1)).toContainText('Not started');
});

test('two swapped gymnasts get their own marks back', async ({
  server,
  openPage,
}) => {
  const competition = await createTestCompetition(server, SMALL_PANEL);
  await competition.enterMarks(competition.getRoutineKey(0), {
    E1: 1000,
    D: 4000,
  });
  await competition.enterMarks(competition.getRoutineKey(1), {
    E1: 2000,
    D: 3000,
  });
  const admin = await openProgress(openPage, competition, 'phone');

  await getProgressCell(admin, 1).click();
  await transferMarks(admin, 'Swap with another gymnast', 'Other gymnast', 2);

  await expectProgress(admin, 1, 'Complete · 11.000');
  await expectProgress(admin, 2, 'Complete · 13.000');
});

test('a judge whose phone has failed continues on another, and the administrator is told', async ({
  server,
  openPage,
}) => {
  const competition = await createTestCompetition(server, SMALL_PANEL);
  const pass = await competition.createPass({label: 'Eva', fields: ['E1']});
  const admin = await openProgress(openPage, competition);
  const firstPhone = await openPage('phone');
  await signInPass(firstPhone, pass);
  await expect(admin.getByText('1/1 judges online')).toBeVisible();

  await firstPhone.close();
  await admin.getByText('0/1 judges online').click();
  await expect(admin.getByRole('dialog')).toContainText('Last contact');
  await getButton(admin.getByRole('dialog'), 'Close').click();
  const secondPhone = await openPage('phone');
  await submitPassSignIn(secondPhone, pass);
  await getButton(secondPhone, 'Use this device').click();
  await sendMarks(secondPhone, 1, {E1: '1.5'});

  await expect(admin.getByText('Eva moved to another device')).toBeVisible();
  await expectProgress(admin, 1, 'Partial');
});

test('a dispute after Final is upheld once the result is reopened', async ({
  server,
  openPage,
}) => {
  const competition = await createTestCompetition(server, {
    apparatusNames: ['Beam'],
    gymnastsPerCategory: 1,
  });
  await competition.enterMarks(competition.getRoutineKey());
  await competition.adminApi.finaliseCategory({
    params: {
      ...competition.params,
      categoryId: competition.program.categories[0].id,
    },
  });
  const admin = await openProgress(openPage, competition);
  await getProgressCell(admin, 1).click();
  await expect(
    admin.getByText('The result of Under 12 is final'),
  ).toBeVisible();
  await expect(getButton(admin, 'Correct D')).toBeHidden();

  await getButton(admin, 'Reopen result').click();
  await admin.getByLabel('Reason', {exact: true}).fill('Protest');
  await admin.keyboard.press('Enter');
  await getButton(admin, 'Mark as disputed').click();
  await saveWithReason(admin, 'Inquiry into the D score');
  await expect(getScoreSummary(admin)).toContainText('Disputed');
  await getButton(admin, 'Correct D').click();
  await admin.getByRole('textbox', {name: 'D score'}).fill('4,3');
  await saveWithReason(admin, 'Jury decision');
  await getButton(admin, 'Uphold the dispute').click();
  await saveWithReason(admin, 'Score corrected');

  await expect(getScoreSummary(admin)).toContainText(/Complete.*13\.450/);
  await expect(getAuditEntries(admin, '4.00 → 4.30')).toContainText(
    'Jury decision',
  );
});

test('a rejected mark is entered from the dashboard', async ({
  server,
  openPage,
}) => {
  const competition = await createTestCompetition(server, SMALL_PANEL);
  const key = competition.getRoutineKey();
  const judge = await competition.createPassApi();
  await competition.enterMarks(key, {E1: 1000, D: 4000});
  const admin = await openProgress(openPage, competition);
  await expect(
    judge.submitMark({body: createSubmission(key, 'E1', 1500)}),
  ).rejects.toThrow();

  await expect(getOpenItems(admin)).toContainText(
    'E1 1.50 was not accepted: the field holds 1.00',
  );
  await getButton(admin, 'Enter this value').click();
  await saveWithReason(admin, 'Judge’s request');

  await expectProgress(admin, 1, 'Complete · 12.500');
  await expect(getOpenItems(admin)).toBeHidden();
});

test('a panel head sees the dropped marks and may unlock, but not correct or move', async ({
  server,
  openPage,
}) => {
  const competition = await createTestCompetition(server);
  await competition.enterMarks(competition.getRoutineKey());
  const page = await openConsole(
    openPage,
    competition,
    {role: 'panelHead', fields: ['D']},
    'tablet',
  );
  await openRoutine(page, 1);
  await getButton(page, 'Score detail').click();

  await expect(page.getByRole('group', {name: 'E1'})).toContainText(
    'Dropped: lowest',
  );
  await expect(page.getByRole('group', {name: 'E4'})).toContainText(
    'Dropped: highest',
  );
  await expect(getButton(page, 'Unlock E1')).toBeVisible();
  await expect(
    page.getByRole('button', {name: /^(Correct|Void|Move|Swap)/}),
  ).toHaveCount(0);
});
