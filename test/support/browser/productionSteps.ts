import {expect} from './browserTest';
import {clickButton} from './buttonSteps';
import {readCredentials, submitDialog} from './competitionSteps';
import {chooseImportFile} from './startListSteps';

/** Runs the operator's command, expects it to succeed and returns its output. */
export async function runOperator(deployment, ...args) {
  const result = await deployment.runEntry('operator.js', args);
  expect(result).toMatchObject({exitCode: 0, stderr: ''});
  return result.stdout.trim();
}

/** Returns the club's id. */
export async function registerClub(deployment, lastDay = '2099-12-31') {
  const output = await runOperator(
    deployment,
    'register-club',
    '--name=Harbour Gymnastics',
    `--until=${lastDay}`,
    '--time-zone=Europe/Prague',
  );
  return output.split(' ')[0];
}

export async function redeemCodeAndSignIn(page, email, code) {
  await page.goto('/app/account-code');
  await page.getByRole('textbox', {name: 'E-mail', exact: true}).fill(email);
  await page.getByRole('textbox', {name: 'Code', exact: true}).fill(code);
  await clickButton(page, 'Get my password');
  await clickButton(page, 'Sign in');
}

/** Takes a women's competition live with one pass per apparatus, and returns the credentials of the pass `passLabel`. */
export async function setUpLiveCompetition(page, startListCsv, passLabel) {
  await clickButton(page, 'New competition');
  await page.getByLabel('Name', {exact: true}).fill('Winter Cup');
  await submitDialog(page, 'Create');
  await clickButton(page, 'Import');
  await chooseImportFile(page, startListCsv);
  await page.getByRole('button', {name: /^Import \d+ valid rows$/}).click();
  await page.getByRole('button', {name: 'Choose the apparatus'}).click();
  await page.getByRole('button', {name: 'Women’s apparatus'}).click();
  await page.getByRole('button', {name: 'Give the judges passes'}).click();
  await clickButton(page, 'Issue all passes');
  await page.getByRole('radio', {name: '1'}).click();
  await submitDialog(page, 'Issue 5 passes');
  const credentials = await readCredentials(page, passLabel);
  await clickButton(page, 'Go live');
  await submitDialog(page, 'Go live');
  return credentials;
}

export async function deleteAccount(page) {
  await page.goto('/app/settings/deletion');
  await expect(page.getByText('Will be anonymised')).toBeVisible();
  await clickButton(page, 'Delete my account');
  await clickButton(page, 'Delete for good');
  await expect(page.getByText('Your account has been deleted.')).toBeVisible();
}
