import {buildSignInLink} from '@chalkmark/contract';
import {
  expect,
  signInAdmin,
  signInPass,
  submitPassSignIn,
  test,
  waitUntilConnected,
} from '../../support/browser/browserTest';
import {getButton} from '../../support/browser/buttonSteps';
import {openConsole, sendMarks} from '../../support/browser/judgeSteps';
import {createTestCompetition} from '../../support/testCompetition';

function getAccessPassword(page) {
  return page.getByLabel('Access password', {exact: true});
}

async function openJudgeSettings(page) {
  await getButton(page, 'Menu').click();
  await page.getByRole('dialog').getByText('Settings').click();
}

test('an offline sign-in shows a connection error', async ({openPage}) => {
  const page = await openPage('phone');
  await page.goto('/app/');
  await page.getByLabel('Competition code').fill('ACDEFH');
  await getAccessPassword(page).fill('JKMNP-RTVWX-Y3479');
  await page.context().setOffline(true);
  await page.keyboard.press('Enter');
  await expect(
    page.getByText('Offline – sign-in needs a connection'),
  ).toBeVisible();
});

test('the chosen language outlasts a reload', async ({openPage}) => {
  const page = await openPage('phone');
  await page.goto('/app/');
  await getButton(page, 'Language: English').click();
  await page.getByRole('radio', {name: 'Čeština'}).click();
  await expect(getButton(page, 'Přihlásit se')).toBeVisible();
  await page.reload();
  await expect(getButton(page, 'Přihlásit se')).toBeVisible();
});

test('a pass moves to a second device after a question, and the first is told', async ({
  server,
  openPage,
}) => {
  const pass = await (await createTestCompetition(server)).createPass();
  const [firstPage, secondPage] = [
    await openPage('phone'),
    await openPage('phone'),
  ];
  await signInPass(firstPage, pass);
  await submitPassSignIn(secondPage, pass);
  await getButton(secondPage, 'Use this device').click();
  await waitUntilConnected(secondPage);
  await expect(firstPage.getByText('Your sign-in has ended')).toBeVisible();
});

test('a QR link fills the form once and leaves the address bar', async ({
  server,
  openPage,
}) => {
  const pass = await (await createTestCompetition(server)).createPass();
  const page = await openPage('phone', {hasTouch: true, isMobile: true});
  await page.goto(buildSignInLink(server.url, pass));
  await expect(getButton(page, 'Open in the Chalkmark app')).toBeVisible();
  await expect(page).toHaveURL('/app/sign-in');
  await getButton(page, 'Sign in').click();
  await openJudgeSettings(page);
  await getButton(page, 'Sign out').click();
  await expect(getAccessPassword(page)).toHaveValue('');
});

test('a QR link prompts before it replaces a sign-in', async ({
  server,
  openPage,
}) => {
  const competition = await createTestCompetition(server);
  const page = await openConsole(openPage, competition, {label: 'Ida Berg'});
  const pass = await competition.createPass();
  await page.goto(buildSignInLink(server.url, pass));
  await expect(page.getByRole('dialog')).toContainText('signed in as Ida Berg');
  await getButton(page, 'Switch pass').click();
  await expect(getAccessPassword(page)).toHaveValue(pass.password);
});

test('a new tab on the sign-in page holds a second sign-in', async ({
  server,
  openPage,
}) => {
  const competition = await createTestCompetition(server);
  const adminTab = await openPage();
  await signInAdmin(adminTab, competition.club.admin);
  const viewerTab = await adminTab.context().newPage();
  await signInPass(viewerTab, await competition.createPass({role: 'viewer'}));
  await adminTab.goto('/app/settings');
  await viewerTab.goto('/app/settings');
  await expect(adminTab.getByText('Robin Hale')).toBeVisible();
  await expect(viewerTab.getByText('Hall screen')).toBeVisible();
});

test("switching user in one tab leaves the other tab's session valid", async ({
  server,
  openPage,
}) => {
  const competition = await createTestCompetition(server);
  const firstTab = await openPage();
  await signInAdmin(firstTab, competition.club.admin);
  const secondTab = await firstTab.context().newPage();
  await secondTab.goto('/app/settings');
  await secondTab.getByText('Sign in as someone else in this tab').click();
  await expect(getButton(secondTab, 'Sign in')).toBeVisible();
  await signInPass(secondTab, await competition.createPass());
  await firstTab.reload();
  await expect(firstTab.getByText('Spring Cup')).toBeVisible();
});

test('a judge who closed her tab continues from a new one without her password', async ({
  server,
  openPage,
}) => {
  const competition = await createTestCompetition(server);
  const firstTab = await openConsole(openPage, competition, {
    label: 'Ida Berg',
  });
  const secondTab = await firstTab.context().newPage();
  await firstTab.close();
  await secondTab.goto('/app/sign-in');
  await secondTab.getByText('Continue as Ida Berg').click();
  await waitUntilConnected(secondTab);
});

test('signing out warns about queued marks, and the sign-in scene links to them', async ({
  server,
  openPage,
}) => {
  const competition = await createTestCompetition(server);
  const page = await openConsole(openPage, competition, {fields: ['D']});
  await page.route('**/marks', route => route.abort());
  await sendMarks(page, 1, {D: '4.1'});
  await openJudgeSettings(page);
  await getButton(page, 'Sign out').click();
  await getButton(page, 'Sign out anyway').click();
  await expect(
    page.getByText('1 mark is waiting on this device.'),
  ).toBeVisible();
  await getButton(page, 'Show marks').click();
  await expect(page.getByText('4.10', {exact: true})).toBeVisible();
});
