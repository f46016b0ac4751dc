import {omit} from 'es-toolkit';
import {WOMENS_APPARATUS} from '../../../dev/fixtures/names';
import {expect, test} from '../../support/browser/browserTest';
import {clickButton} from '../../support/browser/buttonSteps';
import {
  chooseRowAction,
  getCard,
  openAdminPage,
} from '../../support/browser/competitionSteps';
import {createSetupCompetition} from '../../support/setupSteps';
import {EXAMPLE_MARKS} from '../../support/testCompetition';

test("one tap gives everyone the women's apparatus, and the boys then get the men's", async ({
  server,
  openPage,
}) => {
  const competition = await createSetupCompetition(server, {
    status: 'draft',
    apparatusNames: [],
    categoryNames: ['Girls', 'Boys'],
  });
  const page = await openAdminPage(openPage, competition, 'panels', 'phone');
  await clickButton(page, /Women’s apparatus/);
  await clickButton(page, 'Apparatus set');
  await page.getByRole('checkbox', {name: 'Boys'}).click();
  await clickButton(page, 'Use this set');
  await expect(getCard(page, 'Rings')).toContainText('4 E judges (Boys)');
  await expect(getCard(page, 'Beam')).toContainText('4 E judges (Girls)');
  await expect(getCard(page, 'Floor')).toHaveCount(1);
});

test('a field with no judge is given to a pass of its apparatus', async ({
  server,
  openPage,
}) => {
  const competition = await createSetupCompetition(server);
  await competition.createPass({label: 'Jana', fields: ['D']});
  const page = await openAdminPage(openPage, competition, 'panels');
  await clickButton(getCard(page, 'Beam'), 'NS, No judge');
  await page.getByRole('switch', {name: 'Jana'}).click();
  await clickButton(page, 'Done');
  await expect(page.getByRole('button', {name: 'NS, Jana'})).toBeVisible();
});

test('a judge leaves, and the routine that waited for her mark is complete', async ({
  server,
  openPage,
}) => {
  const competition = await createSetupCompetition(server);
  await competition.enterMarks(
    competition.getRoutineKey(),
    omit(EXAMPLE_MARKS, ['E2']),
  );
  const page = await openAdminPage(openPage, competition, 'panels');
  await chooseRowAction(page, 'Beam', 'A judge leaves');
  await page.getByRole('radio', {name: 'E2'}).click();
  await clickButton(page, 'Remove field');
  await expect(getCard(page, 'Beam')).toContainText('3 E judges');
  expect(
    (await competition.fetchRoutine(competition.getRoutineKey())).status,
  ).toBe('complete');
});

test('new rules after marks show the scores that move and ask for a reason', async ({
  server,
  openPage,
}) => {
  const competition = await createSetupCompetition(server, {
    panelFields: ['E1', 'E2', 'E3', 'D'],
  });
  await competition.enterMarks(competition.getRoutineKey(), {
    E1: 1000,
    E2: 1000,
    E3: 2500,
    D: 4000,
  });
  const page = await openAdminPage(openPage, competition, 'categories');
  await clickButton(page, 'Rules');
  await page.getByRole('radio', {name: 'Club'}).click();
  await clickButton(page, 'Save');
  await expect(page.getByText('13.000 → 12.500')).toBeVisible();
  await page.getByText('Jury decision').click();
  await clickButton(page, 'Apply change');
  await expect(getCard(page, 'Under 12')).toContainText(
    'the mean of three marks',
  );
});

test('a split suggests names for the chosen birth year and keeps a typed one', async ({
  server,
  openPage,
}) => {
  const page = await openAdminPage(
    openPage,
    await createSetupCompetition(server),
    'categories',
  );
  await chooseRowAction(page, 'Under 12', 'Split by birth year');
  await page.getByLabel('Older category').fill('Juniors');
  await page.getByRole('radio', {name: '2016'}).click();
  await clickButton(page, 'Split');
  await expect(getCard(page, 'Juniors')).toContainText('3 gymnasts');
  await expect(getCard(page, 'Under 12 (2016)')).toContainText('1 gymnast');
});

test('the rotation plan shows the rests of five squads, and flags two on one apparatus', async ({
  server,
  openPage,
}) => {
  const competition = await createSetupCompetition(server, {
    apparatusNames: WOMENS_APPARATUS,
    gymnastsPerCategory: 20,
  });
  const page = await openAdminPage(openPage, competition, 'rounds');
  await clickButton(page, 'Add round');
  await page.getByLabel('Start time').fill('930');
  await clickButton(page, 'Save');
  await expect(getCard(page, 'Round 1')).toContainText('09:30');
  await clickButton(page, 'Fill automatically');
  await clickButton(page, 'Increase: Number of squads');
  await clickButton(page, 'Fill squads');
  await expect(page.getByRole('cell', {name: 'Rest'})).toHaveCount(5);

  await chooseRowAction(page, 'Squad 2', 'Edit squad');
  await page.getByRole('radio', {name: 'Vault'}).click();
  await clickButton(page, 'Save');
  await expect(page.getByRole('cell', {name: 'Vault Clash'})).toHaveCount(2);
});

test('teams are made from clubs, and a penalty can be undone', async ({
  server,
  openPage,
}) => {
  const page = await openAdminPage(
    openPage,
    await createSetupCompetition(server),
    'teams',
  );
  await clickButton(page, 'Add team ranking');
  await clickButton(page, 'Save');
  await clickButton(page, 'Make teams from clubs');
  await clickButton(page, 'Make teams');
  await chooseRowAction(page, 'Sokol Březinka', 'Team penalty');
  await page.getByLabel('Penalty', {exact: true}).fill('0,3');
  await page.getByText('Attire not uniform').click();
  await clickButton(page, 'Save');
  await expect(getCard(page, 'Sokol Březinka')).toContainText('Penalty 0.300');

  await chooseRowAction(page, 'Sokol Březinka', 'Undo penalty');
  await clickButton(page, 'Undo penalty');
  await expect(getCard(page, 'Sokol Březinka')).not.toContainText('Penalty');
});

test('the E judges that are chosen before any category exists apply to the first one', async ({
  server,
  openPage,
}) => {
  const competition = await createSetupCompetition(server, {
    status: 'draft',
    categoryNames: [],
  });
  const page = await openAdminPage(openPage, competition, 'panels');
  await clickButton(page, 'Edit all panels');
  await page.getByRole('radio', {name: '3'}).click();
  await clickButton(page, 'Save');
  await expect(getCard(page, 'Beam')).toContainText('3 E judges');

  const {categories} = await competition.callRoute('addCategory', {
    name: 'U10',
  });

  const fields = ['E1', 'E2', 'E3', 'D', 'NS'];
  expect(categories[0].panels).toMatchObject([{fields}, {fields}]);
});
