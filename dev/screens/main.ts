import {LANGUAGES} from '@chalkmark/contract';
import type {Language} from '@chalkmark/terms';
import {chromium, type Browser} from '@playwright/test';
import {Option, program} from 'commander';
import {uniq} from 'es-toolkit';
import path from 'node:path';
import {createTranslator} from 'i18n/createTranslator';
import {findChromium} from '../findChromium';
import {createIntegerParser} from '../parseInteger';
import {seedSampleData} from '../sample/seedSampleData';
import {createScratchDeployment} from '../scratchDeployment';
import {PROJECT_DIRECTORY} from '../sourcePaths';
import {
  openScreen,
  setTextScale,
  signInAs,
  VIEWPORTS,
  waitUntilIdle,
  type SamplePage,
} from './browserSteps';
import {SCREENS, type CatalogueScreen} from './catalogue';
import {fetchSampleIds, type SampleIds} from './sampleIds';

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'screenshots');

const options = program
  .name('npm run screens --')
  .description(
    'Saves every screen, tab and main dialog of the sample competition into screenshots/.',
  )
  .addOption(
    new Option('--language <code>', "the app's language")
      .choices(LANGUAGES)
      .default('en'),
  )
  .option(
    '--only <prefixes...>',
    'only screens whose name starts with a prefix',
  )
  .addOption(
    new Option('--sizes <names...>', 'the window sizes')
      .choices(Object.keys(VIEWPORTS))
      .default(['phone', 'tablet', 'tv']),
  )
  .option('--text <percent>', 'the text size', createIntegerParser(100), 100)
  .parse()
  .opts<{
    language: Language;
    only?: string[];
    text: number;
    sizes: (keyof typeof VIEWPORTS)[];
  }>();

function selectScreens(prefix: string): CatalogueScreen[] {
  const screens = SCREENS.filter(({name}) => name.startsWith(prefix));
  if (screens.length === 0) {
    program.error(
      `No screen's name starts with "${prefix}". The names are: ${SCREENS.map(({name}) => name).join(', ')}`,
    );
  }
  return screens;
}

async function saveScreenshots(
  samplePage: SamplePage,
  screen: CatalogueScreen,
): Promise<void> {
  const {page} = samplePage;
  await page.setViewportSize(VIEWPORTS.phone);
  await openScreen(samplePage, screen);
  await page.mouse.move(0, 0);
  for (const size of options.sizes) {
    await page.setViewportSize(VIEWPORTS[size]);
    await waitUntilIdle(samplePage);
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, `${screen.name}-${size}.png`),
    });
  }
  console.log(screen.name);
}

async function captureScreens(
  browser: Browser,
  serverUrl: string,
  sampleIds: SampleIds,
  screens: CatalogueScreen[],
): Promise<void> {
  const {t} = createTranslator(options.language);
  for (const role of uniq(screens.map(screen => screen.role))) {
    const page = await browser.newPage({
      baseURL: serverUrl,
      locale: options.language,
      serviceWorkers: 'block',
    });
    await setTextScale(page, options.text / 100);
    const samplePage = {page, sampleIds, t};
    await signInAs(samplePage, role);
    for (const screen of screens.filter(candidate => candidate.role === role)) {
      await saveScreenshots(samplePage, screen).catch((error: Error) => {
        console.error(`${screen.name} failed: ${error.message}`);
        process.exitCode = 1;
      });
    }
    await page.close();
  }
}

const selectedScreens = uniq(options.only?.flatMap(selectScreens) ?? SCREENS);
const executablePath = findChromium();
const deployment = await createScratchDeployment({shouldBuildWeb: true});
try {
  const {url} = await deployment.startServer();
  const competition = await seedSampleData(deployment.database, url);
  const sampleIds = await fetchSampleIds(url, competition);
  const browser = await chromium.launch({
    executablePath,
    args: ['--disable-gpu'],
  });
  await captureScreens(browser, url, sampleIds, selectedScreens).finally(() =>
    browser.close(),
  );
} finally {
  await deployment.close();
}
