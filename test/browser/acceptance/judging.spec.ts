import {expect, test} from '../../support/browser/browserTest';
import {getButton} from '../../support/browser/buttonSteps';
import {
  getFieldButton,
  getMarkDisplay,
  getRoutineRow,
  openConsole,
  openRoutine,
  pressKeys,
  sendMarks,
} from '../../support/browser/judgeSteps';
import {
  expectProgress,
  openProgress,
} from '../../support/browser/progressSteps';
import {createTestCompetition} from '../../support/testCompetition';

const GREEN_TEXT = 'rgb(86, 223, 166)';

test('acceptance 4: six sent marks give an E deduction of 0.750, an E score of 9.250 and a total of 13.150', async ({
  server,
  openPage,
}) => {
  const competition = await createTestCompetition(server);
  for (const [field, text] of Object.entries({
    E1: '0.5',
    E2: '0.7',
    E3: '0.8',
    E4: '1.2',
  })) {
    const judgePage = await openConsole(openPage, competition, {
      fields: [field],
    });
    await sendMarks(judgePage, 1, {[field]: text});
  }
  const page = await openConsole(openPage, competition, {
    role: 'panelHead',
    fields: ['D', 'NS'],
  });
  await sendMarks(page, 1, {D: '4.0', NS: '0.1'});
  await expect(getRoutineRow(page, 1)).toContainText('13.150');

  await openRoutine(page, 1);
  await expect(page.getByRole('group', {name: 'Calculated score'})).toHaveText(
    /E deduction\s*0\.750\s*E score\s*9\.250\s*Total\s*13\.150/,
  );
  expect(
    await competition.fetchRoutine(competition.getRoutineKey()),
  ).toMatchObject({
    status: 'complete',
    score: {eDeduction: 750, eScore: 9250, total: 13_150},
  });
});

test('acceptance 5: a judge assigned to E2 can edit only E2', async ({
  server,
  openPage,
}) => {
  const page = await openConsole(
    openPage,
    await createTestCompetition(server),
    {fields: ['E2']},
  );
  await openRoutine(page, 1);
  await pressKeys(page, '0.7');

  await expect(getFieldButton(page, 'E2')).toContainText('0.70');
  await expect(page.getByRole('textbox')).toHaveAccessibleName(
    /^E2 · Deduction/,
  );
  for (const field of ['E1', 'E3', 'E4', 'D', 'NS']) {
    await expect(getFieldButton(page, field)).toBeDisabled();
  }
});

test('acceptance 6: sending E2 again is rejected with "Already submitted"', async ({
  server,
  openPage,
}) => {
  const competition = await createTestCompetition(server);
  const page = await openConsole(openPage, competition, {fields: ['E2']});
  await sendMarks(page, 1, {E2: '0.7'});
  await expect(getRoutineRow(page, 1)).toContainText('Sent');

  await openRoutine(page, 1);
  await page.keyboard.type('0.9\n\n');

  await expect(
    page.getByText('Already submitted – ask the administrator.'),
  ).toBeVisible();
  await expect(getButton(page, 'Send')).toBeHidden();
  await expect(getMarkDisplay(page)).toHaveText('0.70');
  await expect(getMarkDisplay(page)).toHaveCSS('color', GREEN_TEXT);
  const routine = await competition.fetchRoutine(competition.getRoutineKey());
  expect(routine.fields.E2.value).toBe(700);
});

test('acceptance 7: a mark sent offline is queued, then turns green and reaches the Progress grid', async ({
  server,
  openPage,
}) => {
  const competition = await createTestCompetition(server);
  const adminPage = await openProgress(openPage, competition);
  await expectProgress(adminPage, 1, 'Not started');
  const page = await openConsole(openPage, competition, {fields: ['D']});

  await page.context().setOffline(true);
  await sendMarks(page, 1, {D: '4.0'});
  await expect(getRoutineRow(page, 1)).toContainText('Queued');
  await expectProgress(adminPage, 1, 'Not started');

  await page.context().setOffline(false);
  await expect(getRoutineRow(page, 1).getByText('Sent')).toHaveCSS(
    'color',
    GREEN_TEXT,
  );
  await expectProgress(adminPage, 1, 'Partial');
});
