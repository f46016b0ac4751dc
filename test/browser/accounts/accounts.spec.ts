import {signInAdminClient} from '../../../dev/apiClient';
import {insertClub} from '../../../dev/fixtures/insertClub';
import {expect, signInAdmin, test} from '../../support/browser/browserTest';
import {getButton} from '../../support/browser/buttonSteps';
import {openConsole} from '../../support/browser/judgeSteps';
import {
  createColleague,
  createEmail,
  findMailedCode,
} from '../../support/testAccounts';
import {createTestCompetition} from '../../support/testCompetition';

function getTextbox(page, name) {
  return page.getByRole('textbox', {name, exact: true});
}

async function redeemMailedCode(page, server, email) {
  await expect.poll(() => findMailedCode(server, email)).toBeDefined();
  await getTextbox(page, 'Code').fill(findMailedCode(server, email));
  await getButton(page, 'Get my password').click();
}

async function expectShownPasswordToWork(page, server, {id, email}) {
  const password = await page.getByText(/^(\w{5}-){3}\w{5}$/).innerText();
  const api = await signInAdminClient(server.url, {email, password});
  expect(await api.getIdentity()).toMatchObject({id});
}

test("an invited colleague redeems her code and sees the club's competitions", async ({
  server,
  openPage,
}) => {
  const {club} = await createTestCompetition(server);
  const email = createEmail();
  const adminPage = await openPage();
  await signInAdmin(adminPage, club.admin, 'settings');
  await getButton(adminPage, 'Invite a colleague').click();
  await getTextbox(adminPage, 'Name').fill('Sam Ortega');
  await getTextbox(adminPage, 'E-mail').fill(email);
  await getButton(adminPage, 'Send invitation').click();
  await expect(adminPage.getByText('Invited · code expires')).toBeVisible();

  const page = await openPage('phone');
  await page.goto('/app/account-code');
  await getTextbox(page, 'E-mail').fill(email);
  await redeemMailedCode(page, server, email);
  await getButton(page, 'Sign in').click();
  await expect(page.getByText('Spring Cup')).toBeVisible();
});

test('a forgotten password is replaced through a mailed code', async ({
  server,
  openPage,
}) => {
  const {admin} = await insertClub(server.database);
  const page = await openPage('phone');
  await page.goto('/app/');
  await page.getByRole('tab', {name: 'Administrator'}).click();
  await getButton(page, 'Forgot password').click();
  await expect(getButton(page, 'Send code')).toBeVisible();
  await getTextbox(page, 'E-mail').fill(admin.email);
  await getButton(page, 'Send code').click();
  await redeemMailedCode(page, server, admin.email);
  await expectShownPasswordToWork(page, server, admin);
});

test('Settings shows a new password', async ({server, openPage}) => {
  const {admin} = await insertClub(server.database);
  const page = await openPage();
  await signInAdmin(page, admin, 'settings');
  await page.getByText('Get a new password').click();
  await getButton(page, 'Replace password').click();
  await expectShownPasswordToWork(page, server, admin);
});

test('an administrator hands a competition over and deletes her account', async ({
  server,
  openPage,
}) => {
  const {id, club} = await createTestCompetition(server);
  const colleague = await createColleague(server, club.id);
  const page = await openPage();
  await signInAdmin(page, club.admin, 'settings/deletion');
  await expect(
    page.getByText('Will be anonymised when it closes'),
  ).toBeVisible();
  await page.getByRole('button', {name: 'Hand over to'}).click();
  await page.getByRole('radio', {name: 'Sam Ortega'}).click();
  await getButton(page, 'Delete my account').click();
  await getButton(page, 'Delete for good').click();
  await expect(page.getByText('Your account has been deleted.')).toBeVisible();
  expect(await colleague.api.previewAccountDeletion()).toMatchObject([{id}]);
});

test("a judge deletes her pass's label", async ({server, openPage}) => {
  const competition = await createTestCompetition(server);
  const page = await openConsole(openPage, competition, {label: 'Ida Berg'});
  await page.goto('/app/settings/deletion');
  await getButton(page, 'Delete my data').click();
  await getButton(page, 'Delete for good').click();
  await expect(page.getByText('Your data has been deleted.')).toBeVisible();
  expect(
    await competition.adminApi.listPasses({params: competition.params}),
  ).toMatchObject([{label: ''}]);
});
