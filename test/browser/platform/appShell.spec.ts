import {randomUUID} from 'node:crypto';
import {appendFile, cp, mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {expect, test, type Page} from '@playwright/test';
import {createStaticWebHandler} from '../../../backend/src/http/staticWebHandler';
import {waitForServiceWorker} from '../../support/browser/browserTest';
import {startTestServer, TEST_WEB_DIRECTORY} from '../../support/testServer';

let webDirectory;
let server;
let appUrl;

test.beforeAll(async () => {
  // `deployUpdate` edits the build, so these tests serve a copy.
  webDirectory = await mkdtemp(path.join(tmpdir(), 'chalkmark-web-'));
  await cp(TEST_WEB_DIRECTORY, webDirectory, {recursive: true});
  server = await startTestServer({
    webHandler: createStaticWebHandler(webDirectory),
  });
  appUrl = `${server.url}/app/`;
});

test.afterAll(async () => {
  await server.close();
  await rm(webDirectory, {recursive: true});
});

test.use({serviceWorkers: 'allow'});

async function waitForApp(page: Page) {
  await expect(page.locator('#root > :not(.notice)').first()).toBeVisible();
}

async function openApp(page: Page) {
  await page.goto(appUrl);
  await waitForApp(page);
  await waitForServiceWorker(page);
}

function hasPendingUpdate(page: Page) {
  return page.evaluate(
    async () => (await navigator.serviceWorker.ready).waiting !== null,
  );
}

async function deployUpdate(page: Page) {
  await appendFile(path.join(webDirectory, 'sw.js'), `\n// ${randomUUID()}`);
  await page.evaluate(async () => {
    await (await navigator.serviceWorker.ready).update();
  });
  await expect.poll(() => hasPendingUpdate(page)).toBe(true);
}

test('after one visit, any path opens offline with every font', async ({
  page,
  context,
}) => {
  await openApp(page);
  await context.setOffline(true);

  await page.goto(`${appUrl}a/path/never/visited`);

  await waitForApp(page);
  const fontStatuses = await page.evaluate(() =>
    Promise.all(
      [...document.fonts].map(async font => (await font.load()).status),
    ),
  );
  expect(fontStatuses).toEqual(['loaded', 'loaded', 'loaded', 'loaded']);
});

test("a first visit downloads none of the administrator's scenes", async ({
  page,
  context,
}) => {
  const urls = [];
  context.on('request', request => urls.push(request.url()));

  await openApp(page);

  expect(urls).toContainEqual(expect.stringContaining('secondaryScenes'));
  expect(urls).not.toContainEqual(expect.stringContaining('adminScenes'));
});

test("the precache waits for the app's code", async ({page}) => {
  const appRoute = new Promise(resolve => page.route('**/App-*.js', resolve));

  await page.goto(appUrl);
  await appRoute;

  expect(
    await page.evaluate(() => navigator.serviceWorker.getRegistrations()),
  ).toEqual([]);
});

test('a chunk that a deployment removed activates the update', async ({
  page,
}) => {
  await openApp(page);
  await deployUpdate(page);

  const reload = page.waitForEvent('load');
  await page.evaluate(() => dispatchEvent(new Event('vite:preloadError')));
  await reload;

  expect(await hasPendingUpdate(page)).toBe(false);
});

test('a reload of the only tab activates an update', async ({page}) => {
  await openApp(page);
  await deployUpdate(page);

  await page.reload({waitUntil: 'commit'});
  await waitForApp(page);

  expect(await hasPendingUpdate(page)).toBe(false);
});

test("an update stays pending while a judge's tab is open", async ({
  page,
  context,
}) => {
  const judgeTab = await context.newPage();
  await openApp(judgeTab);
  const loadedAt = await judgeTab.evaluate(() => performance.timeOrigin);
  await deployUpdate(judgeTab);

  await openApp(page);

  expect(await hasPendingUpdate(page)).toBe(true);
  expect(await judgeTab.evaluate(() => performance.timeOrigin)).toBe(loadedAt);
});

test('plain HTTP from another device asks for the https address', async ({
  page,
}) => {
  // Playwright answers for the host from the loopback server, so the origin is insecure.
  await page.route('http://hall.test/**', async route => {
    const {pathname} = new URL(route.request().url());
    await route.fulfill({
      response: await page.request.get(new URL(pathname, appUrl).href),
    });
  });

  await page.goto('http://hall.test/app/');

  await expect(
    page.getByRole('heading', {name: 'A secure connection is needed'}),
  ).toBeVisible();
  await page.unrouteAll({behavior: 'wait'});
});
