import {randomUUID} from 'node:crypto';
import {expect, signInPass, test} from '../../support/browser/browserTest';
import {getButton} from '../../support/browser/buttonSteps';
import {
  chooseCompetitionAction,
  expectSelectedTab,
  openCompetition,
} from '../../support/browser/competitionSteps';
import {
  getMarkDisplay,
  getMarkEntry,
  getRoutineRow,
  openConsole,
  pressKeys,
  startJudging,
} from '../../support/browser/judgeSteps';
import {createTestCompetition} from '../../support/testCompetition';

async function expectHeading(page, name) {
  await expect(
    page.getByRole('heading', {name, exact: true}).first(),
  ).toBeVisible();
}

async function openNewCompetition(server, openPage, path = '') {
  const competition = await createTestCompetition(server);
  return {
    competition,
    page: await openCompetition(openPage, competition, path),
  };
}

test('a reload keeps the chosen tab', async ({server, openPage}) => {
  const {page} = await openNewCompetition(server, openPage);
  await page.getByRole('tab', {name: 'Export'}).click();
  await expect(page).toHaveURL(/\/export$/);

  await page.reload();

  await expectSelectedTab(page, 'Export');
});

test('the browser’s back and forward retrace the screens, also after a reload', async ({
  server,
  openPage,
}) => {
  const {page} = await openNewCompetition(server, openPage, 'export');
  await chooseCompetitionAction(page, 'Categories');
  await expectHeading(page, 'Categories');
  await page.reload();
  await expectHeading(page, 'Categories');

  await page.goBack();
  await expectSelectedTab(page, 'Export');

  await page.goForward();
  await expectHeading(page, 'Categories');
});

test('a dialog does not stay over the screen that the browser’s forward opens', async ({
  server,
  openPage,
}) => {
  const {page} = await openNewCompetition(server, openPage);
  await chooseCompetitionAction(page, 'Categories');
  await expectHeading(page, 'Categories');
  await page.goBack();
  await chooseCompetitionAction(page, 'Edit competition');

  await page.goForward();

  await expectHeading(page, 'Categories');
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('Back on a linked screen climbs to the competition and then to the list', async ({
  server,
  openPage,
}) => {
  const {competition, page} = await openNewCompetition(
    server,
    openPage,
    'audit-log',
  );

  await getButton(page, 'Back').click();
  await expectHeading(page, competition.program.competition.name);

  await getButton(page, 'Back').click();
  await expectHeading(page, 'Competitions');
});

test('a link that is pasted while signed out opens after the sign-in', async ({
  server,
  openPage,
}) => {
  const {id, club} = await createTestCompetition(server);
  const page = await openPage();

  await page.goto(`/app/competitions/${id}/categories`);
  await page.getByRole('tab', {name: 'Administrator'}).click();
  await page.getByLabel('E-mail').fill(club.admin.email);
  await page.getByLabel('Password', {exact: true}).fill(club.admin.password);
  await getButton(page, 'Sign in').click();

  await expectHeading(page, 'Categories');
});

test('an administrator’s link leads a judge to the console', async ({
  server,
  openPage,
}) => {
  const competition = await createTestCompetition(server);
  const page = await openConsole(openPage, competition, {fields: ['E1']});

  await page.goto(`/app/competitions/${competition.id}/access`);

  await expect(getRoutineRow(page, 1)).toBeVisible();
  await expect(page).toHaveURL('/app/console');
});

test('another competition’s link shows a viewer her own rankings', async ({
  server,
  openPage,
}) => {
  const competition = await createTestCompetition(server);
  await competition.enterMarks(competition.getRoutineKey());
  const page = await openPage();
  await signInPass(page, await competition.createPass({role: 'viewer'}));

  await page.goto(`/app/competitions/${randomUUID()}/rankings`);

  await expect(page.getByRole('table')).toContainText('13.150');
});

test('an unknown path leads home', async ({server, openPage}) => {
  const {page} = await openNewCompetition(server, openPage);

  for (const path of ['no/such/page', 'sign-in', 'console']) {
    await page.goto(`/app/${path}`);

    await expectHeading(page, 'Competitions');
    await expect(page).toHaveURL('/app/competitions');
  }
});

test('a link to an unknown or malformed competition shows an error and leads back', async ({
  server,
  openPage,
}) => {
  const {page} = await openNewCompetition(server, openPage);

  for (const competitionId of [randomUUID(), 'cut-off-li']) {
    await page.goto(`/app/competitions/${competitionId}/teams`);

    await expectHeading(page, 'Competition not found');
    await getButton(page, 'Show my competitions').click();
    await expectHeading(page, 'Competitions');
  }
});

test('malformed parameters in a link still open a working screen', async ({
  server,
  openPage,
}) => {
  const {competition, page} = await openNewCompetition(server, openPage);
  const headingsByPath = {
    'no-such-tab': competition.program.competition.name,
    'routines/x/y/z': 'Score detail',
    'rankings?rankingId=x&apparatusId=y': 'Rankings',
    'awards/x?apparatusId=y': 'Awards',
    'paper-slips?apparatusId=x': 'Paper slips',
    'audit-log?gymnastId=x': 'Audit log',
  };

  for (const [path, heading] of Object.entries(headingsByPath)) {
    await page.goto(`/app/competitions/${competition.id}/${path}`);

    await expectHeading(page, heading);
    await expect(page.getByText('Loading…'), path).toBeHidden();
    await expect(getButton(page, 'Try again'), path).toBeHidden();
  }
});

test('a reload in Mark entry returns to the same routine', async ({
  server,
  openPage,
}) => {
  const {page} = await startJudging(server, openPage);

  await page.reload();

  await expect(getMarkEntry(page, 1)).toBeVisible();
});

test('the browser’s back prompts before it discards a typed mark', async ({
  server,
  openPage,
}) => {
  const {page} = await startJudging(server, openPage);
  const entryUrl = page.url();
  await pressKeys(page, '0.5');

  await page.goBack();
  await getButton(page, 'Keep editing').click();

  await expect(getMarkDisplay(page)).toContainText('0.5');
  await expect(page).toHaveURL(entryUrl);
});

test('Back prompts before it discards a half-typed paper slip', async ({
  server,
  openPage,
}) => {
  const {page} = await openNewCompetition(server, openPage, 'paper-slips');
  await page.getByLabel('Start number').fill('1');
  await page.getByLabel('E1').fill('0.5');

  await getButton(page, 'Back').click();
  await getButton(page, 'Discard').click();

  await expectSelectedTab(page, 'Progress');
});
