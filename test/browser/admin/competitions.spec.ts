import {addDays} from '@chalkmark/contract';
import {eq} from 'drizzle-orm';
import {competitions} from '../../../backend/src/competitions/tables';
import {signInAdminClient} from '../../../dev/apiClient';
import {insertClub} from '../../../dev/fixtures/insertClub';
import {expect, signInAdmin, test} from '../../support/browser/browserTest';
import {clickButton} from '../../support/browser/buttonSteps';
import {
  chooseCompetitionAction,
  dropNextPostResponse,
  expectSelectedTab,
  openCompetition,
  submitDialog,
} from '../../support/browser/competitionSteps';
import {createTestCompetition} from '../../support/testCompetition';
import {openTestSocket} from '../../support/testSocket';

// Each instant is 10 March on the device and another day in UTC.
for (const [timezoneId, instant] of [
  ['America/Vancouver', '2090-03-11T06:30:00Z'],
  ['Pacific/Auckland', '2090-03-09T11:30:00Z'],
]) {
  test(`dates do not shift a day with the device in ${timezoneId}`, async ({
    server,
    openPage,
  }) => {
    const {admin} = await insertClub(server.database);
    const page = await openPage('tablet', {timezoneId});
    await page.clock.setSystemTime(instant);
    await signInAdmin(page, admin);
    await clickButton(page, 'New competition');
    await page.getByLabel('Name', {exact: true}).fill('Harbour Cup');
    await page.getByRole('button', {name: 'Last day'}).click();
    await page.getByRole('radio', {name: '12 Mar 2090'}).click();
    await submitDialog(page, 'Create');
    await expect(page.getByText('10–12 Mar 2090')).toBeVisible();
    await clickButton(page, 'Back');

    await expect(page.getByRole('button', {name: 'Harbour Cup'})).toContainText(
      '10–12 Mar 2090',
    );
    const adminApi = await signInAdminClient(server.url, admin);
    expect(await adminApi.listCompetitions()).toMatchObject([
      {startDate: '2090-03-10', endDate: '2090-03-12', timeZone: timezoneId},
    ]);
  });
}

test('the form warns about a competition that ends after the licence', async ({
  server,
  openPage,
}) => {
  const licenceValidUntil = '2090-03-10';
  const {admin} = await insertClub(server.database, {licenceValidUntil});
  const page = await openPage();
  await page.clock.setSystemTime(addDays(licenceValidUntil, 1));
  await signInAdmin(page, admin);
  await clickButton(page, 'New competition');
  await expect(
    page.getByText('The club’s licence ends on 10 Mar 2090'),
  ).toBeVisible();
});

test('an edit is saved and shown at once', async ({server, openPage}) => {
  const competition = await createTestCompetition(server);
  const page = await openCompetition(openPage, competition);
  await chooseCompetitionAction(page, 'Edit competition');
  await page.getByLabel('Name', {exact: true}).fill('Summer Cup');
  await page.getByLabel('Flag E marks').fill('0,3');
  await submitDialog(page, 'Save');
  await expect(page.getByRole('heading', {name: 'Summer Cup'})).toBeVisible();
  expect(await competition.adminApi.listCompetitions()).toMatchObject([
    {name: 'Summer Cup', spreadThreshold: 300},
  ]);
});

test('deleting a draft returns to the list', async ({server, openPage}) => {
  const competition = await createTestCompetition(server, {status: 'draft'});
  const page = await openCompetition(openPage, competition);
  await chooseCompetitionAction(page, 'Delete competition');
  await submitDialog(page, 'Delete');
  await expect(page.getByText('No competitions yet')).toBeVisible();
});

test('on a phone, Go live is blocked without apparatus and links to the fix', async ({
  server,
  openPage,
}) => {
  const competition = await createTestCompetition(server, {
    status: 'draft',
    apparatusNames: [],
  });
  const page = await openCompetition(openPage, competition, '', 'phone');
  await clickButton(page, 'Go live');
  const dialog = page.getByRole('dialog');
  await expect(dialog.getByText('No apparatus yet')).toBeVisible();
  await expect(dialog.getByRole('button', {name: 'Go live'})).toBeDisabled();
  await dialog.getByRole('button', {name: 'No apparatus yet'}).click();
  await expectSelectedTab(page, 'Apparatus & panels');
});

test('Close lists unfinished routines, offline judges and connected screens', async ({
  server,
  openPage,
}) => {
  const competition = await createTestCompetition(server);
  await competition.enterMarks(competition.getRoutineKey());
  const viewer = await competition.createPassApi({role: 'viewer'});
  const judge = await competition.createPassApi({label: 'Alex Moor'});
  await openTestSocket(server.url, viewer.token, competition.id);
  const {socket} = await openTestSocket(
    server.url,
    judge.token,
    competition.id,
  );
  socket.close();

  const page = await openCompetition(openPage, competition);
  await clickButton(page, 'Close competition');
  await expect(page.getByRole('dialog').getByRole('button')).toContainText([
    /7 routines are unfinished/,
    /1 judge is offline.*Alex Moor/,
    /1 pass is connected.*Hall screen/,
  ]);
  await submitDialog(page, 'Close competition');
  await expectSelectedTab(page, 'Export');
});

test('Reopen needs a reason', async ({server, openPage}) => {
  const competition = await createTestCompetition(server, {status: 'closed'});
  const page = await openCompetition(openPage, competition, 'export');
  await clickButton(page, 'Reopen');
  await expect(
    page.getByRole('dialog').getByRole('button', {name: 'Reopen'}),
  ).toBeDisabled();
  await page.getByRole('radio', {name: 'Closed too early'}).click();
  await submitDialog(page, 'Reopen');
  await expectSelectedTab(page, 'Progress');
});

test('an anonymised competition offers no Reopen', async ({
  server,
  openPage,
}) => {
  const competition = await createTestCompetition(server, {status: 'closed'});
  const page = await openCompetition(openPage, competition, 'export');
  await chooseCompetitionAction(page, 'Anonymise');
  await submitDialog(page, 'Anonymise');
  await expect(page.getByText('Anonymised', {exact: true})).toBeVisible();
  await expect(page.getByRole('button', {name: 'Reopen'})).toBeHidden();
});

test('Close offers the export before it anonymises', async ({
  server,
  openPage,
}) => {
  const competition = await createTestCompetition(server);
  await server.database
    .update(competitions)
    .set({isAnonymisationPending: true})
    .where(eq(competitions.id, competition.id));
  const page = await openCompetition(openPage, competition);
  await clickButton(page, 'Close competition');
  const download = page.waitForEvent('download');
  await page.getByRole('dialog').getByRole('button', {name: 'Export'}).click();
  expect((await download).suggestedFilename()).toMatch(/\.xlsx$/);
  await submitDialog(page, 'Close and anonymise');
  await expect(page.getByText('Anonymised', {exact: true})).toBeVisible();
});

test("a new competition can copy an earlier one's set-up", async ({
  server,
  openPage,
}) => {
  const {club} = await createTestCompetition(server);
  const page = await openPage();
  await signInAdmin(page, club.admin);
  await clickButton(page, 'New competition');
  await page.getByLabel('Name', {exact: true}).fill('Summer Cup');
  await page.getByRole('button', {name: 'Copy the set-up from'}).click();
  await page.getByRole('radio', {name: 'Spring Cup'}).click();
  await submitDialog(page, 'Create');
  await page.getByRole('tab', {name: 'Apparatus & panels'}).click();
  await expect(page.getByRole('tabpanel')).toContainText(/Beam.*Floor/);
});

test('pressing Create again after a lost response makes one draft', async ({
  server,
  openPage,
}) => {
  const {admin} = await insertClub(server.database);
  const page = await openPage();
  await signInAdmin(page, admin);
  await dropNextPostResponse(page, '**/competitions');
  await clickButton(page, 'New competition');
  await page.getByLabel('Name', {exact: true}).fill('Summer Cup');
  await clickButton(page, 'Create');
  await expect(page.getByRole('dialog').getByRole('alert')).toBeVisible();
  await submitDialog(page, 'Create');

  const adminApi = await signInAdminClient(server.url, admin);
  expect(await adminApi.listCompetitions()).toHaveLength(1);
});
