import {createTranslator} from 'i18n/createTranslator';
import {seedSampleData} from '../../../dev/sample/seedSampleData';
import {
  openScreen,
  setTextScale,
  signInAs,
} from '../../../dev/screens/browserSteps';
import {SCREEN_ROLES, SCREENS} from '../../../dev/screens/catalogue';
import {fetchSampleIds} from '../../../dev/screens/sampleIds';
import {test as browserTest, expect} from '../../support/browser/browserTest';
import {listAxeFaults, listClippedTexts, listControlFaults} from './pageChecks';

const test = browserTest.extend({
  sampleIds: [
    async ({server}, use) => {
      const competition = await seedSampleData(server.database, server.url);
      await use(await fetchSampleIds(server.url, competition));
    },
    {scope: 'worker', timeout: 180_000},
  ],
});

// One worker runs the whole file, so that the sample is seeded once.
test.describe.configure({mode: 'default', timeout: 900_000});

/** Opens each screen of `role` and returns what `checks` find, prefixed with the screen's name. */
async function collectFaults(samplePage, role, checks) {
  const faults = [];
  await signInAs(samplePage, role);
  for (const screen of SCREENS.filter(candidate => candidate.role === role)) {
    await test.step(screen.name, async () => {
      await openScreen(samplePage, screen);
      for (const listFaults of checks) {
        const screenFaults = await listFaults(samplePage.page);
        faults.push(...screenFaults.map(fault => `${screen.name}: ${fault}`));
      }
    });
  }
  return faults;
}

test('the checks report planted faults', async ({page}) => {
  await page.setContent(`
    <div style="cursor: pointer">A</div>
    <button style="cursor: pointer; outline: none">B</button>
    <button style="cursor: pointer; position: fixed; top: 200vh">C</button>
    <div style="height: 5px; overflow: hidden"><div dir="auto">D</div></div>
    <input>`);

  expect(await listControlFaults(page)).toEqual([
    '"A" has no role',
    '"B" has no focus ring',
    '"C" is covered or out of reach',
  ]);
  expect(await listClippedTexts(page)).toEqual(['"D" is clipped']);
  expect(await listAxeFaults(page)).toContainEqual(
    expect.stringMatching(/^label:/),
  );
});

for (const role of SCREEN_ROLES) {
  test(`${role}: every screen passes axe and works by keyboard`, async ({
    openPage,
    sampleIds,
  }) => {
    const page = await openPage(role === 'judge' ? 'phone' : 'desktop');
    const samplePage = {page, sampleIds, t: createTranslator('en').t};

    const faults = await collectFaults(samplePage, role, [
      listAxeFaults,
      listControlFaults,
    ]);

    expect(faults).toEqual([]);
  });

  test(`${role}: nothing is cut or out of reach on a phone with German text at 200%`, async ({
    openPage,
    sampleIds,
  }) => {
    const page = await openPage('phone', {locale: 'de'});
    await setTextScale(page, 2);
    const samplePage = {page, sampleIds, t: createTranslator('de').t};

    const faults = await collectFaults(samplePage, role, [
      listClippedTexts,
      listControlFaults,
    ]);

    expect(faults).toEqual([]);
  });
}
