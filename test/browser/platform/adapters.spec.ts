// Runs the browser adapters on an empty page, as the globals `client` and `device`.
import {expect, test, type BrowserContext, type Page} from '@playwright/test';
import {build} from 'esbuild';
import express from 'express';
import {startStaticServer} from './staticServer';

const PAGE_SCRIPT = `
  import {createClientAdapters, createDeviceAdapters} from './adapters';
  globalThis.client = createClientAdapters();
  globalThis.device = createDeviceAdapters();
`;

let server;

test.beforeAll(async () => {
  const {outputFiles} = await build({
    stdin: {contents: PAGE_SCRIPT, resolveDir: 'web'},
    bundle: true,
    write: false,
  });
  const app = express();
  app.get('/page.js', (_request, response) =>
    response.type('js').send(outputFiles[0].text),
  );
  app.use((_request, response) =>
    response.send('<body><script src="/page.js"></script></body>'),
  );
  server = await startStaticServer(app);
});

test.afterAll(() => server.close());

async function openTab(context: BrowserContext, path = '') {
  const page = await context.newPage();
  await page.goto(server.appUrl + path);
  return page;
}

function selectProfile(page: Page, profileKey: string) {
  return page.evaluate(
    key => client.profileSelection.setActiveKey(key),
    profileKey,
  );
}

function getActiveProfile(page: Page) {
  return page.evaluate(() => client.profileSelection.getActiveKey());
}

function acquireJudgeLock(page: Page) {
  return page.evaluate(async () => {
    globalThis.releaseLock = await client.profileSelection.acquireLock('judge');
    return globalThis.releaseLock !== null;
  });
}

test('a write to full storage rejects', async ({context}) => {
  const page = await openTab(context);

  const write = page.evaluate(() =>
    client.storage.setItem('queue', 'x'.repeat(20_000_000)),
  );

  await expect(write).rejects.toThrow(/quota/i);
});

test('a new tab starts with the profile that was selected last', async ({
  context,
}) => {
  const closedTab = await openTab(context);
  await selectProfile(closedTab, 'judge');
  await closedTab.close();

  expect(await getActiveProfile(await openTab(context))).toBe('judge');
});

test('a tab keeps its profile when another tab signs in', async ({context}) => {
  const adminTab = await openTab(context);
  await selectProfile(adminTab, 'admin');

  await selectProfile(await openTab(context), 'viewer');
  await adminTab.reload();

  expect(await getActiveProfile(adminTab)).toBe('admin');
});

test("a judge's pass is locked to one tab at a time", async ({context}) => {
  const firstTab = await openTab(context);
  const secondTab = await openTab(context);

  expect(await acquireJudgeLock(firstTab)).toBe(true);
  expect(await acquireJudgeLock(secondTab)).toBe(false);

  await firstTab.evaluate(() => globalThis.releaseLock());
  expect(await acquireJudgeLock(secondTab)).toBe(true);
});

test('a reloaded tab acquires its lock again', async ({context}) => {
  const page = await openTab(context);
  await acquireJudgeLock(page);

  await page.reload();

  expect(await acquireJudgeLock(page)).toBe(true);
});

test('the password of a sign-in link is removed from the address bar', async ({
  context,
}) => {
  const page = await openTab(context, 'sign-in#code=ABC234&password=secret');

  await expect(page).toHaveURL(`${server.appUrl}sign-in`);
  expect(await page.evaluate(() => device.takeInitialSignInLink())).toBe(
    `${server.appUrl}sign-in#code=ABC234&password=secret`,
  );
});

test('a link pasted on the sign-in page reaches the running app', async ({
  context,
}) => {
  const page = await openTab(context, 'sign-in');

  const url = await page.evaluate(
    () =>
      new Promise(resolve => {
        device.subscribeToSignInLinks(resolve);
        location.hash = 'code=ABC234&password=secret';
      }),
  );

  expect(url).toBe(`${server.appUrl}sign-in#code=ABC234&password=secret`);
  await expect(page).toHaveURL(`${server.appUrl}sign-in`);
});
