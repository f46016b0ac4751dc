import {listSetupWarnings} from '@chalkmark/contract';
import {range} from 'es-toolkit';
import {signInAdminClient} from '../../../dev/apiClient';
import {insertClub} from '../../../dev/fixtures/insertClub';
import {expect, signInAdmin, test} from '../../support/browser/browserTest';
import {clickButton} from '../../support/browser/buttonSteps';
import {
  expectSelectedTab,
  submitDialog,
} from '../../support/browser/competitionSteps';
import {chooseImportFile} from '../../support/browser/startListSteps';

const START_LIST = [
  'Start number,First name,Last name,Club,Category',
  ...range(1, 51).map(
    startNo =>
      `${startNo},Ada,Novak,Riverside,${startNo <= 25 ? 'U10' : 'U12'}`,
  ),
].join('\n');

/** Counts the user's clicks. The click that the app sends to its file input is not trusted. */
function startClickCounter(page) {
  return page.evaluateHandle(() => {
    const counter = {clickCount: 0};
    document.addEventListener(
      'click',
      event => {
        counter.clickCount += Number(event.isTrusted);
      },
      {capture: true},
    );
    return counter;
  });
}

test("a new administrator takes a women's competition with 50 gymnasts and all passes live in at most 15 clicks", async ({
  server,
  openPage,
}) => {
  const {admin} = await insertClub(server.database);
  const page = await openPage();
  await signInAdmin(page, admin);
  const counter = await startClickCounter(page);

  await clickButton(page, 'New competition');
  await page.getByLabel('Name', {exact: true}).fill('Winter Cup');
  await submitDialog(page, 'Create');
  await clickButton(page, 'Import');
  await chooseImportFile(page, START_LIST);
  await clickButton(page, 'Import 50 valid rows');
  await page
    .getByRole('button', {name: 'Next step Choose the apparatus'})
    .click();
  await page.getByRole('button', {name: 'Women’s apparatus'}).click();
  await page
    .getByRole('button', {name: 'Next step Give the judges passes'})
    .click();
  await clickButton(page, 'Issue all passes');
  await page.getByRole('radio', {name: '3'}).click();
  await submitDialog(page, 'Issue 13 passes');
  const download = page.waitForEvent('download');
  await page.getByRole('button', {name: /^Print/}).click();
  expect((await download).suggestedFilename()).toMatch(/\.pdf$/);
  await clickButton(page, 'Go live');
  await submitDialog(page, 'Go live');
  await expectSelectedTab(page, 'Progress');

  const {clickCount} = await counter.jsonValue();
  expect(clickCount).toBeGreaterThan(0);
  expect(clickCount).toBeLessThanOrEqual(15);
  const adminApi = await signInAdminClient(server.url, admin);
  const [competition] = await adminApi.listCompetitions();
  const params = {competitionId: competition.id};
  const program = await adminApi.getProgram({params});
  expect(competition).toMatchObject({status: 'live', gymnastCount: 50});
  expect(program.apparatus.map(({name}) => name)).toEqual([
    'Vault',
    'Uneven bars',
    'Beam',
    'Floor',
  ]);
  expect(
    listSetupWarnings(
      program,
      await adminApi.listPasses({params}),
      competition.endDate,
    ),
  ).toEqual([]);
});
