import {expect, test} from '../../support/browser/browserTest';
import {openAdminPage} from '../../support/browser/competitionSteps';
import {openViewerPage} from '../../support/browser/rankingSteps';
import {createResultsCompetition} from '../../support/testResults';
import {openTestSocket} from '../../support/testSocket';

async function openAwards(server, openPage) {
  const competition = await createResultsCompetition(server, {
    gymnastsPerCategory: 5,
  });
  await competition.enterTotals([14_000, 13_000, 13_000, 12_000, 11_000]);
  return openAdminPage(
    openPage,
    competition,
    `awards/${competition.categoryParams.categoryId}`,
  );
}

test('a category becomes final after the rest is marked as did not start, and names offline judges first', async ({
  server,
  openPage,
}) => {
  const competition = await createResultsCompetition(server, {
    apparatusNames: ['Beam'],
  });
  await competition.enterTotals([12_000, 13_000, 11_000]);
  const judge = await competition.createPassApi({label: 'Petra at beam'});
  const {socket} = await openTestSocket(
    server.url,
    judge.token,
    competition.id,
  );
  const page = await openAdminPage(openPage, competition, 'results');
  socket.close();
  const card = page.getByRole('group', {name: 'Under 12'});

  await card.getByRole('button', {name: 'Make final'}).click();
  await expect(page.getByRole('dialog')).toContainText('4 Daria Dvořáková');
  await page
    .getByRole('button', {name: 'Mark the rest as did not start'})
    .click();
  await page.getByRole('button', {name: 'Mark as did not start'}).click();
  const dialog = page.getByRole('dialog', {name: 'Make the result final?'});
  await expect(dialog).toContainText('Petra at beam');
  await dialog.getByRole('button', {name: 'Make final'}).click();

  await expect(card.getByText('Final', {exact: true})).toBeVisible();
});

test('a routine that blocks a category links to its score detail', async ({
  server,
  openPage,
}) => {
  const competition = await createResultsCompetition(server);
  const routineKey = competition.getRoutineKey(2, 1);
  await competition.enterMarks(routineKey, {D: 3000});
  const page = await openAdminPage(openPage, competition, 'results');
  await page
    .getByRole('button', {name: /Clara Carver.*Floor.*Partial/})
    .click();
  await expect(page).toHaveURL(
    new RegExp(`routines/${routineKey.gymnastId}/${routineKey.apparatusId}/1`),
  );
});

test("reopening with a reason makes a viewer's final ranking provisional", async ({
  server,
  openPage,
}) => {
  const competition = await createResultsCompetition(server, {
    apparatusNames: ['Beam'],
    gymnastsPerCategory: 1,
  });
  await competition.enterTotal(12_000, 0);
  await competition.adminApi.finaliseCategory({
    params: competition.categoryParams,
  });
  const viewerPage = await openViewerPage(openPage, competition);
  await expect(viewerPage.getByText('Final', {exact: true})).toBeVisible();
  const page = await openAdminPage(openPage, competition, 'results');

  await page.getByRole('button', {name: 'Reopen result'}).click();
  const confirmButton = page
    .getByRole('dialog')
    .getByRole('button', {name: 'Reopen result'});
  await expect(confirmButton).toBeDisabled();
  await page.getByRole('dialog').getByText('Dispute', {exact: true}).click();
  await confirmButton.click();

  await expect(viewerPage.getByText('Provisional')).toBeVisible();
});

test("holding back and releasing reach a viewer's open rankings", async ({
  server,
  openPage,
}) => {
  const competition = await createResultsCompetition(server);
  await competition.enterTotal(12_000, 0);
  const viewerPage = await openViewerPage(openPage, competition);
  const total = viewerPage.getByText('12.000');
  await expect(total).toBeVisible();
  const page = await openAdminPage(openPage, competition, 'results');
  const holdBackSwitch = page.getByRole('switch', {
    name: 'Hold back until the awards',
  });

  await holdBackSwitch.click();
  await expect(
    viewerPage.getByText('Results are held back until the awards'),
  ).toBeVisible();
  await expect(total).toBeHidden();

  await expect(holdBackSwitch).toBeChecked();
  await holdBackSwitch.click();
  await expect(total).toBeVisible();
});

test('awards go from last to first, with a shared rank in one step', async ({
  server,
  openPage,
}) => {
  const page = await openAwards(server, openPage);
  const screen = page.getByRole('main');
  await expect(screen).toContainText(/Place 5Eliška/);
  await page.getByRole('button', {name: 'Next: place 4'}).click();
  await page.getByRole('button', {name: 'Next: place 2'}).click();
  await expect(screen).toContainText(/Place 2Shared by 2Bára.*Clara/);
  await page.getByRole('button', {name: 'Next: place 1'}).click();
  await expect(screen).toContainText(/Place 1Ada Albrecht.*14\.000/);
});

test('awards start from a chosen rank and follow the arrow keys', async ({
  server,
  openPage,
}) => {
  const page = await openAwards(server, openPage);
  const heading = page.getByRole('heading', {level: 2});
  await page.getByRole('button', {name: 'Start from'}).click();
  await page.getByRole('radio', {name: 'Start from place 2'}).click();
  await expect(heading).toHaveText('Place 2');
  await expect(
    page.getByRole('button', {name: 'Previous place'}),
  ).toBeDisabled();
  await page.keyboard.press('ArrowRight');
  await expect(heading).toHaveText('Place 1');
  await page.keyboard.press('ArrowLeft');
  await expect(heading).toHaveText('Place 2');
});

test("the tab's badge counts a category from its last score until it is final", async ({
  server,
  openPage,
}) => {
  const competition = await createResultsCompetition(server, {
    apparatusNames: ['Beam'],
    gymnastsPerCategory: 1,
  });
  const page = await openAdminPage(openPage, competition, 'progress');
  const tab = page.getByRole('tab', {name: 'Results'});
  await competition.enterTotal(12_000, 0);
  await expect(tab).toContainText('1');

  await competition.adminApi.finaliseCategory({
    params: competition.categoryParams,
  });

  await expect(tab).not.toContainText('1');
});
