import {range, union} from 'es-toolkit';
import {MENS_APPARATUS, WOMENS_APPARATUS} from '../../../dev/fixtures/names';
import {expect} from '../../support/browser/browserTest';
import {clickButton} from '../../support/browser/buttonSteps';
import {
  chooseCompetitionAction,
  chooseOption,
  getCard,
  openTab,
  readCredentials,
  submitDialog,
} from '../../support/browser/competitionSteps';
import {chooseImportFile} from '../../support/browser/startListSteps';

const APPARATUS_NAMES = union(WOMENS_APPARATUS, MENS_APPARATUS);
export const TEAM_NAMES = ['Alder', 'Birch', 'Cedar', 'Elm', 'Hazel'];

/** Girls 1 to 10 form five teams of two. Boys 11 to 14 have no team. */
const START_LIST = [
  'Start number,First name,Last name,Club,Category,Team',
  ...range(10).map(index => {
    const teamName = TEAM_NAMES[Math.floor(index / 2)];
    return `${index + 1},Ada,Novak,${teamName} Gym,Girls,${teamName}`;
  }),
  ...range(11, 15).map(startNo => `${startNo},Emil,Berg,Oak Gym,Boys,`),
].join('\n');

async function clickRepeatedly(page, buttonName, clickCount) {
  for (let index = 0; index < clickCount; index++) {
    await clickButton(page, buttonName);
  }
}

export async function createCompetition(page) {
  await clickButton(page, 'New competition');
  await page.getByLabel('Name', {exact: true}).fill('Mixed Cup');
  await submitDialog(page, 'Create');
  await clickButton(page, 'Import');
  await chooseImportFile(page, START_LIST);
  await clickButton(page, 'Import 14 valid rows');
}

export async function setUpPanels(page) {
  await openTab(page, 'Apparatus & panels');
  await page.getByRole('button', {name: 'Women’s apparatus'}).click();
  await clickButton(page, 'Apparatus set');
  await page.getByRole('checkbox', {name: 'Boys'}).click();
  await submitDialog(page, 'Use this set');
  await clickButton(page, 'Edit all panels');
  await page.getByRole('radio', {name: '2', exact: true}).click();
  await submitDialog(page, 'Save');
  await clickButton(getCard(page, 'Vault'), 'Edit panel');
  await page.getByRole('radio', {name: '2 attempts'}).click();
  await chooseOption(page, 'Applies to', 'Girls');
  await submitDialog(page, 'Save');
}

export async function setUpRounds(page) {
  await chooseCompetitionAction(page, 'Rounds & squads');
  await clickButton(page, 'Add round');
  await submitDialog(page, 'Save');
  await clickButton(page, 'Fill automatically');
  await page.getByRole('checkbox', {name: 'Boys'}).click();
  await clickRepeatedly(page, 'Increase: Number of squads', 3);
  await submitDialog(page, 'Fill squads');
  await expect(page.getByRole('cell', {name: 'Rest'})).toHaveCount(5);
  await clickButton(page, 'Add round');
  await submitDialog(page, 'Save');
  await clickButton(page, 'Fill automatically');
  await submitDialog(page, 'Fill squads');
  await clickButton(page, 'Back');
}

export async function countBestTotalPerTeam(page) {
  await chooseCompetitionAction(page, 'Teams');
  await clickButton(page, 'More actions: Teams');
  await clickButton(page, 'Edit team ranking');
  await clickRepeatedly(page, 'Decrease: Totals that count', 2);
  await submitDialog(page, 'Save');
  await clickButton(page, 'Back');
}

/** Returns the viewer's credentials, and those of each apparatus's E1 judge and panel head. */
export async function issuePasses(page) {
  await openTab(page, 'Access');
  await clickButton(page, 'Issue all passes');
  await page.getByRole('radio', {name: '2'}).click();
  await submitDialog(page, 'Issue 17 passes');
  const panels = [];
  for (const name of APPARATUS_NAMES) {
    panels.push({
      name,
      judge: await readCredentials(page, `${name} – E1`),
      panelHead: await readCredentials(page, `${name} – Panel head`),
    });
  }
  return {panels, viewer: await readCredentials(page, 'Hall screen')};
}

export async function withdrawGymnast(page, startNo) {
  await openTab(page, 'Start list');
  await page
    .getByRole('button', {name: `More actions: ${startNo} Ada`})
    .click();
  await clickButton(page, 'Withdraw');
  await submitDialog(page, 'Withdraw');
  await openTab(page, 'Progress');
}
