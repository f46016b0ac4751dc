import {createTestCompetition} from '../testCompetition';
import {expect, signInPass} from './browserTest';
import {getButton} from './buttonSteps';

/** Creates a pass and opens its console in a browser context of its own. */
export async function openConsole(
  openPage,
  competition,
  passOptions,
  size = 'phone',
  contextOptions = {},
) {
  const pass = await competition.createPass(passOptions);
  const page = await openPage(size, contextOptions);
  await signInPass(page, pass);
  return page;
}

export function getRoutineRow(page, startNo, attempt = 1) {
  return page.getByTestId(`routine-${startNo}-${attempt}`);
}

/** Without `startNo`, it matches any gymnast's. */
export function getMarkEntry(page, startNo: number | string = '\\d+') {
  return page.getByRole('region', {
    name: new RegExp(`^Mark entry: ${startNo} `),
  });
}

export function getMarkDisplay(page) {
  return getMarkEntry(page).getByTestId('mark-display');
}

export function getFieldButton(page, field) {
  return page
    .getByRole('group', {name: 'Panel'})
    .getByRole('button', {name: new RegExp(`^${field} `)});
}

export function getConfirmation(page) {
  return page.getByRole('dialog', {name: 'Check and confirm'});
}

/** Returns to the console from a phone's Mark entry. Does nothing on the console. */
export async function showStartOrder(page) {
  const backButton = getButton(page, 'Back');
  const menuButton = getButton(page, 'Menu');
  await expect(backButton.or(menuButton)).toBeVisible();
  if (await backButton.isVisible()) {
    await backButton.click();
  }
  await expect(menuButton).toBeVisible();
}

/** Opens a routine's Mark entry. It searches for a gymnast whose row is not on the screen. */
export async function openRoutine(page, startNo, attempt = 1) {
  await showStartOrder(page);
  const row = getRoutineRow(page, startNo, attempt);
  if (!(await row.isVisible())) {
    await page.getByLabel('Number or name').fill(String(startNo));
  }
  await row.click();
  await expect(getMarkEntry(page, startNo)).toBeVisible();
}

/** Presses the keypad's keys for `text`, such as "0.5". */
export async function pressKeys(page, text) {
  const keypad = page.getByRole('group', {name: 'Keypad'});
  for (const character of text) {
    await getButton(
      keypad,
      character === '.' ? 'Decimal point' : character,
    ).click();
  }
}

/** Presses Send and Confirm, and waits until the marks are in the device's queue. */
export async function sendAndConfirm(page) {
  await getButton(page, 'Send').click();
  await getButton(page, 'Confirm').click();
  await expect(getConfirmation(page)).toBeHidden();
}

/** Sends `values`, such as {D: '4.0', NS: '0.1'}, for the routine that is open. */
export async function sendOpenMarks(page, values) {
  for (const [field, text] of Object.entries(values)) {
    await getFieldButton(page, field).click();
    await pressKeys(page, text);
  }
  await sendAndConfirm(page);
}

/** Opens a routine, sends `values` and returns to the start order. */
export async function sendMarks(page, startNo, values, attempt = 1) {
  await openRoutine(page, startNo, attempt);
  await sendOpenMarks(page, values);
  await showStartOrder(page);
}

/** Creates a competition and opens its first routine with a new pass. `fetchFields` reads that routine from the server. */
export async function startJudging(
  server,
  openPage,
  passOptions: object = {fields: ['E2']},
  size = 'phone',
) {
  const competition = await createTestCompetition(server);
  const page = await openConsole(openPage, competition, passOptions, size);
  await openRoutine(page, 1);
  const routineKey = competition.getRoutineKey();
  return {
    competition,
    page,
    routineKey,
    routineParams: {...competition.params, ...routineKey},
    fetchFields: async () =>
      (await competition.fetchRoutine(routineKey))?.fields ?? {},
  };
}
