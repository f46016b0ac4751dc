import {expect, test} from '../../support/browser/browserTest';
import {getButton} from '../../support/browser/buttonSteps';
import {
  getConfirmation,
  getRoutineRow,
  openConsole,
  pressKeys,
  sendOpenMarks,
  startJudging,
} from '../../support/browser/judgeSteps';
import {getScoreSummary} from '../../support/browser/progressSteps';

const PANEL_HEAD = {role: 'panelHead', fields: ['D', 'NS']};

async function requestUnlock(server, openPage) {
  const judging = await startJudging(server, openPage);
  const headPage = await openConsole(
    openPage,
    judging.competition,
    PANEL_HEAD,
    'tablet',
  );
  await judging.competition.enterMarks(judging.routineKey, {E2: 700});
  await getButton(judging.page, 'Request unlock').click();
  return {
    ...judging,
    request: headPage.getByRole('group', {name: 'E2 asks for an unlock'}),
  };
}

test('a panel head sends all her fields with one confirmation, which previews the total', async ({
  server,
  openPage,
}) => {
  const {competition, page, routineKey, fetchFields} = await startJudging(
    server,
    openPage,
    PANEL_HEAD,
  );
  await competition.enterMarks(routineKey, {
    E1: 500,
    E2: 700,
    E3: 800,
    E4: 1200,
  });
  await pressKeys(page, '4');
  await getButton(page, 'Next: NS').click();
  await pressKeys(page, '01');
  await getButton(page, 'Send').click();

  await expect(getConfirmation(page)).toHaveText(/0\.750.*13\.150/);
  await getButton(page, 'Confirm').click();
  await expect
    .poll(fetchFields)
    .toMatchObject({D: {value: 4000}, NS: {value: 100}});
});

test('a panel head sees who has not sent', async ({server, openPage}) => {
  const {competition, page, routineKey} = await startJudging(
    server,
    openPage,
    PANEL_HEAD,
    'tablet',
  );
  await competition.enterMarks(routineKey, {E1: 500, E3: 800, D: 4000, NS: 0});

  await expect(getRoutineRow(page, 1)).toContainText('Waiting for E2, E4');
});

test('a panel head sees a flag only when the counting E marks differ by more than 0.50', async ({
  server,
  openPage,
}) => {
  const {competition, page} = await startJudging(
    server,
    openPage,
    PANEL_HEAD,
    'tablet',
  );
  await competition.enterMarks(competition.getRoutineKey(0), {
    E1: 0,
    E2: 500,
    E3: 1000,
    E4: 3000,
  });
  await competition.enterMarks(competition.getRoutineKey(1), {
    E1: 0,
    E2: 500,
    E3: 1050,
    E4: 3000,
  });

  await expect(getRoutineRow(page, 2)).toContainText('E marks 0.55 apart');
  await expect(getRoutineRow(page, 1)).not.toContainText('apart');
});

test('a granted unlock request reopens the keypad', async ({
  server,
  openPage,
}) => {
  const {page, request, fetchFields} = await requestUnlock(server, openPage);
  await getButton(request, 'Unlock').click();

  await expect(
    page.getByText('Type the right value and send it again.'),
  ).toBeVisible();
  await sendOpenMarks(page, {E2: '0.9'});
  await expect
    .poll(fetchFields)
    .toMatchObject({E2: {state: 'sent', value: 900}});
});

test('a denied unlock request leaves the field locked and notifies the judge', async ({
  server,
  openPage,
}) => {
  const {page, request} = await requestUnlock(server, openPage);
  await getButton(request, 'Deny').click();

  await expect(page.getByText('Unlock denied. The mark stands.')).toBeVisible();
  await expect(page.getByRole('group', {name: 'Keypad'})).toBeHidden();
  await expect(request).toBeHidden();
});

test('a panel head opens Score detail and returns to what she typed', async ({
  server,
  openPage,
}) => {
  const {page} = await startJudging(server, openPage, PANEL_HEAD);
  await page.keyboard.type('4.');
  await getButton(page, 'Score detail').click();
  await expect(getScoreSummary(page)).toBeVisible();
  await getButton(page, 'Back').click();

  await expect(page.getByRole('textbox')).toBeFocused();
  await expect(page.getByRole('textbox')).toHaveValue('4.');
});
