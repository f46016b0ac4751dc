import {expect, signInPass, test} from '../../support/browser/browserTest';
import {clickButton} from '../../support/browser/buttonSteps';
import {
  chooseRowAction,
  dropNextPostResponse,
  getPassRow,
  openCompetition,
  readCredentials,
  submitDialog,
} from '../../support/browser/competitionSteps';
import {
  getRoutineRow,
  openConsole,
  sendMarks,
} from '../../support/browser/judgeSteps';
import {createTestCompetition} from '../../support/testCompetition';

async function issueAllPasses(server, openPage) {
  const page = await openCompetition(
    openPage,
    await createTestCompetition(server),
    'access',
  );
  await clickButton(page, 'Issue all passes');
  await submitDialog(page, 'Issue 11 passes');
  const {password} = await readCredentials(page, 'Beam – E1');
  return {page, passwordText: page.getByText(password)};
}

test('issued passwords survive leaving the competition and go only when the administrator hides them', async ({
  server,
  openPage,
}) => {
  const {page, passwordText} = await issueAllPasses(server, openPage);
  await clickButton(page, 'Back');
  await page.getByRole('button', {name: 'Spring Cup'}).click();
  await page.getByRole('button', {name: 'Hand out the passwords'}).click();
  await expect(passwordText).toBeVisible();

  await clickButton(page, 'Done');
  await submitDialog(page, 'Hide');
  await expect(getPassRow(page, 'Beam – E1')).toContainText('Not used yet');
  await expect(passwordText).toBeHidden();
});

test('the browser prompts before it closes a page that holds passwords', async ({
  server,
  openPage,
}) => {
  const {page, passwordText} = await issueAllPasses(server, openPage);
  const prompt = page.waitForEvent('dialog');
  await page.close({runBeforeUnload: true});
  await (await prompt).dismiss();
  await expect(passwordText).toBeVisible();
});

test("a failed phone is replaced with a new password, and the judge's marks stay", async ({
  server,
  openPage,
}) => {
  const competition = await createTestCompetition(server);
  const previousPhone = await openConsole(openPage, competition, {
    label: 'Alex Moor',
    fields: ['E1'],
  });
  await sendMarks(previousPhone, 1, {E1: '0.5'});
  await expect(getRoutineRow(previousPhone, 1)).toContainText('Sent');
  await previousPhone.close();

  const adminPage = await openCompetition(openPage, competition, 'access');
  await expect(getPassRow(adminPage, 'Alex Moor')).toContainText(
    /Offline.*Last contact/,
  );
  await chooseRowAction(adminPage, 'Alex Moor', 'New password');
  await submitDialog(adminPage, 'New password');
  const sparePhone = await openPage('phone');
  await signInPass(sparePhone, await readCredentials(adminPage, 'Alex Moor'));
  await expect(getRoutineRow(sparePhone, 1)).toContainText('Sent');
});

test("an open console follows an edit of the pass's fields", async ({
  server,
  openPage,
}) => {
  const competition = await createTestCompetition(server);
  const judgePage = await openConsole(openPage, competition, {
    label: 'Alex Moor',
    fields: ['E1'],
  });
  const adminPage = await openCompetition(openPage, competition, 'access');
  await chooseRowAction(adminPage, 'Alex Moor', 'Edit');
  await adminPage.getByRole('checkbox', {name: 'E1'}).uncheck();
  await adminPage.getByRole('checkbox', {name: 'E3'}).check();
  await submitDialog(adminPage, 'Save');

  await sendMarks(judgePage, 1, {E3: '0.5'});
  await expect
    .poll(() => competition.fetchRoutine(competition.getRoutineKey()))
    .toMatchObject({fields: {E3: {value: 500}}});
});

test('issuing again after a lost response shows passwords and doubles no pass', async ({
  server,
  openPage,
}) => {
  const competition = await createTestCompetition(server, {
    apparatusNames: ['Beam'],
  });
  const page = await openCompetition(openPage, competition, 'access');
  await dropNextPostResponse(page, '**/passes');
  await clickButton(page, 'Issue all passes');
  await page.getByRole('radio', {name: '1'}).click();
  await clickButton(page, 'Issue 2 passes');
  await expect(page.getByRole('dialog').getByRole('alert')).toBeVisible();
  await submitDialog(page, 'Issue 2 passes');

  await expect(
    page.getByText('These 2 passwords are shown only once'),
  ).toBeVisible();
  const {adminApi, params} = competition;
  expect(await adminApi.listPasses({params})).toHaveLength(2);
});

test('the number of E judges can be lowered while issuing passes for a small panel', async ({
  server,
  openPage,
}) => {
  const competition = await createTestCompetition(server, {
    apparatusNames: ['Beam'],
  });
  const page = await openCompetition(openPage, competition, 'access');
  await clickButton(page, 'Issue all passes');
  await page.getByRole('radio', {name: '3'}).click();
  await clickButton(page, 'Edit all panels');
  await page
    .getByRole('radiogroup', {name: 'E judges'})
    .getByRole('radio', {name: '2'})
    .click();
  await clickButton(page, 'Save');

  await expect(page.getByText('E1, E2, Panel head (D + NS)')).toBeVisible();
});
