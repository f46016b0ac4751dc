import {expect, type Page} from '@playwright/test';
import type {Translate} from 'i18n/createTranslator';
import type {CatalogueScreen, ScreenRole} from './catalogue';
import {resolvePath} from './resolvePath';
import type {SampleIds} from './sampleIds';
import {listSignInSteps, pressControl, type Step} from './steps';

const DEFAULT_FONT_SIZE = 16;
const LOAD_TIMEOUT_MS = 30_000;
const IDLE_FRAME_COUNT = 5;
const SPINNER_SELECTOR = '[role=progressbar][aria-hidden=true]:visible';

export const VIEWPORTS = {
  phone: {width: 360, height: 640},
  tablet: {width: 820, height: 1180},
  desktop: {width: 1280, height: 800},
  tv: {width: 1920, height: 1080},
  landscape: {width: 640, height: 360},
};

/** A page on a server with the sample competition. `t` translates into the page's language. */
export interface SamplePage {
  page: Page;
  sampleIds: SampleIds;
  t: Translate;
}

/** Changes the browser's font size setting. The app reads it when it starts. */
export async function setTextScale(page: Page, scale: number): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Page.setFontSizes', {
    fontSizes: {standard: Math.round(DEFAULT_FONT_SIZE * scale)},
  });
}

/** Waits until nothing is loading, and nothing has changed or scrolled for a few frames. */
export async function waitUntilIdle({page, t}: SamplePage): Promise<void> {
  await page.getByRole('main').first().waitFor();
  const indicators = page
    .locator(SPINNER_SELECTOR)
    .or(page.getByRole('img', {name: t('common.connection.connecting')}));
  await expect(async () => {
    await page.evaluate(async idleFrameCount => {
      let remainingCount = idleFrameCount;
      const observer = new MutationObserver(() => {
        remainingCount = idleFrameCount;
      });
      observer.observe(document, {
        attributes: true,
        childList: true,
        subtree: true,
      });
      const listening = new AbortController();
      document.addEventListener(
        'scroll',
        () => {
          remainingCount = idleFrameCount;
        },
        {capture: true, signal: listening.signal},
      );
      await document.fonts.ready;
      for (; remainingCount > 0; remainingCount--) {
        await new Promise(requestAnimationFrame);
      }
      observer.disconnect();
      listening.abort();
    }, IDLE_FRAME_COUNT);
    expect(await indicators.count(), 'loading indicators').toBe(0);
  }).toPass({timeout: LOAD_TIMEOUT_MS, intervals: [50]});
}

async function runSteps(samplePage: SamplePage, steps: Step[]): Promise<void> {
  const {page, t} = samplePage;
  await waitUntilIdle(samplePage);
  for (const {role, getName, text} of steps) {
    const dialog = page.getByRole('dialog');
    const scope = (await dialog.count()) > 0 ? dialog.last() : page;
    const control = scope.getByRole(role, {name: getName(t)}).first();
    await (text === undefined ? control.click() : control.fill(text));
    await waitUntilIdle(samplePage);
  }
}

export async function signInAs(
  samplePage: SamplePage,
  role: ScreenRole,
): Promise<void> {
  if (role === 'signedOut') {
    return;
  }
  await samplePage.page.goto('/app/sign-in');
  await runSteps(samplePage, listSignInSteps(role, samplePage.sampleIds.code));
  if (await samplePage.page.getByRole('dialog').isVisible()) {
    await runSteps(samplePage, [pressControl('signIn.passInUse.confirm')]);
  }
  await samplePage.page.waitForURL(url => !url.pathname.endsWith('sign-in'));
}

/** The page must be signed in with the screen's role. */
export async function openScreen(
  samplePage: SamplePage,
  {path, steps}: CatalogueScreen,
): Promise<void> {
  await samplePage.page.goto(`/app/${resolvePath(path, samplePage.sampleIds)}`);
  await runSteps(samplePage, steps);
}
