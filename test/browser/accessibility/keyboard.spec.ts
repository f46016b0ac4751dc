import {setTextScale} from '../../../dev/screens/browserSteps';
import {expect, test} from '../../support/browser/browserTest';
import {getButton} from '../../support/browser/buttonSteps';
import {
  expectSelectedTab,
  openCompetition,
} from '../../support/browser/competitionSteps';
import {createTestCompetition} from '../../support/testCompetition';

async function openSignIn(openPage) {
  const page = await openPage();
  await page.goto('/app/sign-in');
  return page;
}

async function openLanguageDialog(openPage) {
  const page = await openSignIn(openPage);
  await getButton(page, 'Language: English').press('Enter');
  return page;
}

async function openEditDialog(server, openPage) {
  const page = await openCompetition(
    openPage,
    await createTestCompetition(server),
  );
  await getButton(page, 'Competition menu').press('Enter');
  await getButton(page, 'Edit competition').press('Enter');
  return page;
}

test('an arrow key selects the next tab', async ({openPage}) => {
  const page = await openSignIn(openPage);

  await page.getByRole('tab', {name: 'Judge / viewer'}).press('ArrowRight');

  await expectSelectedTab(page, 'Administrator');
  await expect(page.getByRole('tab', {name: 'Administrator'})).toBeFocused();
});

test('a tab list is one tab stop', async ({openPage}) => {
  const page = await openSignIn(openPage);

  await page.getByRole('tab', {name: 'Judge / viewer'}).press('Tab');

  await expect(page.getByLabel('Competition code')).toBeFocused();
});

test('arrow keys move through a radio group, and Space chooses', async ({
  openPage,
}) => {
  const page = await openLanguageDialog(openPage);

  await page.getByRole('radio', {name: 'English'}).press('ArrowDown');
  await page.keyboard.press('ArrowDown');
  await page.keyboard.press('Space');

  await expect(getButton(page, 'Sprache: Deutsch')).toBeFocused();
});

test('a dialog keeps the focus in both directions', async ({openPage}) => {
  const page = await openLanguageDialog(openPage);

  for (const key of ['Tab', 'Shift+Tab']) {
    await expect(getButton(page, 'Close')).toBeFocused();
    await page.keyboard.press(key);
    await expect(page.getByRole('radio', {name: 'English'})).toBeFocused();
    await page.keyboard.press(key);
  }
});

test('Escape closes one dialog at a time and returns the focus to what opened it', async ({
  server,
  openPage,
}) => {
  const page = await openEditDialog(server, openPage);
  const dateButton = page.getByRole('button', {name: 'First day'});
  await dateButton.press('Enter');
  await expect(page.getByRole('dialog', {name: 'First day'})).toBeVisible();

  await page.keyboard.press('Escape');
  await expect(dateButton).toBeFocused();

  await page.keyboard.press('Escape');
  await expect(getButton(page, 'Competition menu')).toBeFocused();
});

test('in the calendar, the down arrow moves a week', async ({
  server,
  openPage,
}) => {
  const page = await openEditDialog(server, openPage);
  await page.getByRole('button', {name: 'First day'}).press('Enter');
  await getButton(page, 'Next month').press('Enter');

  await page.getByRole('radio', {name: /^1 /}).press('ArrowDown');

  await expect(page.getByRole('radio', {name: /^8 /})).toBeFocused();
});

test('a field in a dialog stays in view and focused when an on-screen keyboard leaves little height', async ({
  server,
  openPage,
}) => {
  const page = await openEditDialog(server, openPage);
  const venueField = page.getByLabel('Venue');
  await venueField.focus();

  await page.setViewportSize({width: 640, height: 160});

  await expect(venueField).toBeInViewport({ratio: 1});
  await expect(venueField).toBeFocused();
});

test('a covered screen offers none of its controls', async ({openPage}) => {
  const page = await openSignIn(openPage);
  await page.getByRole('tab', {name: 'Administrator'}).press('Enter');

  await getButton(page, 'I have a code').press('Enter');

  await expect(page).toHaveTitle('Enter your code · Chalkmark');
  await expect(page.getByRole('main')).toHaveCount(1);
  await expect(page.getByRole('tab')).toHaveCount(0);
});

test('text follows the font size that the browser is set to', async ({
  openPage,
}) => {
  const page = await openPage();
  await setTextScale(page, 2);

  await page.goto('/app/sign-in');

  await expect(getButton(page, 'Sign in').getByText('Sign in')).toHaveCSS(
    'font-size',
    '32px',
  );
});
