import {addDays} from '@chalkmark/contract';
import {formatDay} from '@chalkmark/terms';
import {
  expect,
  submitPassSignIn,
  test,
} from '../../support/browser/browserTest';
import {clickButton} from '../../support/browser/buttonSteps';
import {
  chooseRowAction,
  getPassRow,
  openCompetition,
  readCredentials,
  submitDialog,
} from '../../support/browser/competitionSteps';
import {openConsole} from '../../support/browser/judgeSteps';
import {createTestCompetition} from '../../support/testCompetition';

test('acceptance 3: a pass that is valid only tomorrow gets "Password not valid today"', async ({
  server,
  openPage,
}) => {
  const competition = await createTestCompetition(server);
  const details = competition.program.competition;
  await competition.adminApi.updateCompetition({
    params: competition.params,
    body: {...details, endDate: addDays(details.startDate, 1)},
  });
  const adminPage = await openCompetition(openPage, competition, 'access');
  await clickButton(adminPage, 'New pass');
  await adminPage.getByLabel('Label').fill('Alex Moor');
  await adminPage.getByRole('radio', {name: 'Beam'}).click();
  await adminPage.getByRole('checkbox', {name: 'E2'}).check();
  await adminPage
    .getByRole('checkbox', {name: formatDay(details.startDate, 'en')})
    .uncheck();
  await submitDialog(adminPage, 'Issue pass');

  const judgePage = await openPage('phone');
  await submitPassSignIn(
    judgePage,
    await readCredentials(adminPage, 'Alex Moor'),
  );
  await expect(
    judgePage
      .getByRole('main')
      .getByText('Password not valid today', {exact: true}),
  ).toBeVisible();
});

test('acceptance 10: revoking a pass signs its judge out', async ({
  server,
  openPage,
}) => {
  const competition = await createTestCompetition(server);
  const judgePage = await openConsole(openPage, competition, {
    label: 'Alex Moor',
  });
  const adminPage = await openCompetition(openPage, competition, 'access');
  await chooseRowAction(adminPage, 'Alex Moor', 'Revoke');
  await expect(adminPage.getByText('It is connected now')).toBeVisible();
  await submitDialog(adminPage, 'Revoke');

  await expect(judgePage).toHaveURL(/\/app\/sign-in$/);
  await expect(
    judgePage.getByRole('main').getByText('This password was revoked'),
  ).toBeVisible();
  await expect(getPassRow(adminPage, 'Alex Moor')).toContainText('Revoked');
});
