import {expect, signInAdmin, waitUntilConnected} from './browserTest';
import {clickButton} from './buttonSteps';

/** Opens `path` of a competition as its administrator, in a browser context of its own. */
export async function openAdminPage(
  openPage,
  competition,
  path,
  size = 'desktop',
) {
  const page = await openPage(size);
  await signInAdmin(
    page,
    competition.club.admin,
    `competitions/${competition.id}/${path}`,
  );
  return page;
}

/** Like `openAdminPage`, and also waits for the live connection. */
export async function openCompetition(
  openPage,
  competition,
  tab = '',
  size = 'desktop',
) {
  const page = await openAdminPage(openPage, competition, tab, size);
  await waitUntilConnected(page);
  return page;
}

/** Presses a button that closes the open dialog. */
export async function submitDialog(page, buttonName) {
  await clickButton(page.getByRole('dialog'), buttonName);
  await expect(page.getByRole('dialog')).toBeHidden();
}

export async function chooseCompetitionAction(page, actionName) {
  await clickButton(page, 'Competition menu');
  await clickButton(page.getByRole('dialog'), actionName);
}

export async function chooseRowAction(page, rowLabel, actionName) {
  await clickButton(page, `More actions: ${rowLabel}`);
  await page
    .getByRole('dialog')
    .getByRole('button', {name: actionName})
    .click();
}

export function getPassRow(page, passLabel) {
  return page.getByTestId('pass-row').filter({hasText: passLabel});
}

/** Reads the code and the password that the Access tab shows once. */
export async function readCredentials(page, passLabel) {
  const card = getCard(page, passLabel);
  // The list is virtualised, so scrolling to this card renders the next ones.
  await card.scrollIntoViewIfNeeded();
  return {
    code: await card.getByText(/^[A-Z\d]{6}$/).innerText(),
    password: await card.getByText(/^\w{5}-\w{5}-\w{5}$/).innerText(),
  };
}

export async function expectSelectedTab(page, name) {
  await expect(page.getByRole('tab', {name, selected: true})).toBeVisible();
}

/** Lets the next POST to `urlPattern` reach the server, and drops its response. */
export async function dropNextPostResponse(page, urlPattern) {
  let isDropped = false;
  await page.route(urlPattern, async route => {
    if (isDropped || route.request().method() !== 'POST') {
      return route.fallback();
    }
    isDropped = true;
    await route.fetch();
    return route.abort();
  });
}

export function openTab(page, name) {
  return page.getByRole('tab', {name}).click();
}

export function getCard(page, name) {
  return page.getByRole('group', {name, exact: true});
}

export async function chooseOption(page, selectName, optionName) {
  await page.getByRole('button', {name: `${selectName}:`}).click();
  await page.getByRole('dialog').getByRole('radio', {name: optionName}).click();
}
