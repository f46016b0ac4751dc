import {RULE_PRESETS} from '@chalkmark/scoring';
import {expect, test} from '../../support/browser/browserTest';
import {clickButton} from '../../support/browser/buttonSteps';
import {
  fetchGymnasts,
  openStartList,
} from '../../support/browser/startListSteps';

const getFirstRow = page => page.getByRole('button', {name: /^1 /});

async function chooseFirstRowAction(page, name) {
  await page.getByRole('button', {name: /^More actions: 1 /}).click();
  await clickButton(page, name);
}

test('the first gymnast gets number 1 and a typed category', async ({
  server,
  openPage,
}) => {
  const page = await openPage('phone');
  await openStartList(server, page);
  await clickButton(page, 'Add gymnast');
  await page.getByLabel('Last name').fill('Černá');
  await page.getByLabel('Category', {exact: true}).fill('U10');
  await clickButton(page, 'Add');
  await expect(page.getByRole('heading', {name: 'U10'})).toBeVisible();
  await expect(getFirstRow(page)).toContainText('Černá');
});

test('a start number that is in use is reported at its field', async ({
  server,
  openPage,
}) => {
  const page = await openPage();
  await openStartList(server, page, {});
  await getFirstRow(page).click();
  await page.getByLabel('Start number').fill('2');
  await clickButton(page, 'Save');
  await expect(page.getByLabel('Start number')).toHaveAccessibleDescription(
    'Another gymnast has this number.',
  );
});

test('a move to a category with other rules asks for a reason', async ({
  server,
  openPage,
}) => {
  const page = await openPage();
  const competition = await openStartList(server, page, {
    categoryNames: ['U10', 'U12'],
  });
  const {adminApi, params, program} = competition;
  const categoryId = program.categories[1].id;
  await adminApi.setRules({
    params,
    body: {categoryIds: [categoryId], ruleSet: RULE_PRESETS.club},
  });
  await competition.enterMarks(competition.getRoutineKey());

  await getFirstRow(page).click();
  await clickButton(page, 'Category: U10');
  await page.getByRole('radio', {name: 'U12'}).click();
  await clickButton(page, 'Save');
  await page.getByRole('textbox', {name: 'Reason'}).fill('Wrong year');
  await clickButton(page, 'Apply change');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  expect((await fetchGymnasts(competition))[0]).toMatchObject({categoryId});
});

test('deleting a gymnast with marks withdraws her, which can be undone', async ({
  server,
  openPage,
}) => {
  const page = await openPage();
  const competition = await openStartList(server, page, {});
  await competition.enterMarks(competition.getRoutineKey());

  await chooseFirstRowAction(page, 'Delete');
  await clickButton(page, 'Delete');
  await expect(
    page.getByText('was withdrawn instead of deleted').first(),
  ).toBeVisible();
  await expect(getFirstRow(page)).toContainText('Withdrawn');

  await chooseFirstRowAction(page, 'Undo withdrawal');
  await expect(getFirstRow(page)).not.toContainText('Withdrawn');
});

test('the search finds a name that is typed without its accents', async ({
  server,
  openPage,
}) => {
  const page = await openPage();
  await openStartList(server, page, {});
  await page.getByLabel('Search gymnasts').fill('dvorak');
  await expect(page.getByRole('button', {name: /^\d+ /})).toHaveText([
    /Daria Dvořáková/,
  ]);
});

test('a search with no match shows a hint', async ({server, openPage}) => {
  const page = await openPage();
  await openStartList(server, page, {});
  await page.getByLabel('Search gymnasts').fill('999');
  await expect(page.getByText('Try a start number')).toBeVisible();
});
