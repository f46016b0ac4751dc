import {test as baseTest, expect} from '@playwright/test';
import {VIEWPORTS} from '../../../dev/screens/browserSteps';
import {startTestServer} from '../testServer';
import {clickButton} from './buttonSteps';

export {expect, VIEWPORTS};

/** Chromium itself logs these for a rejected request or a lost connection, which tests cause on purpose. */
const NETWORK_LOG_PATTERN = /^Failed to load resource|^WebSocket connection to/;

export const test = baseTest.extend({
  /** One server per worker. Tests stay independent by creating their own club. */
  server: [
    async ({playwright: _playwright}, use) => {
      const server = await startTestServer();
      await use(server);
      await server.close();
    },
    {scope: 'worker', timeout: 60_000},
  ],

  /** Opens a page in a browser context of its own. The test fails if the page logs an error. */
  openPage: async ({browser, server}, use) => {
    const contexts = [];
    const errors = [];
    await use(async (size = 'desktop', contextOptions = {}) => {
      const context = await browser.newContext({
        baseURL: server.url,
        viewport: VIEWPORTS[size],
        ...contextOptions,
      });
      contexts.push(context);
      context.on('weberror', webError => errors.push(webError.error().stack));
      context.on('console', message => {
        if (
          message.type() === 'error' &&
          !NETWORK_LOG_PATTERN.test(message.text())
        ) {
          errors.push(message.text());
        }
      });
      return context.newPage();
    });
    await Promise.all(contexts.map(context => context.close()));
    expect(errors, 'browser console errors').toEqual([]);
  },
});

/** Fills and submits the form without waiting for the result. */
async function submitAdminSignIn(page, {email, password}) {
  await page.goto('/app/sign-in');
  await page.getByRole('tab', {name: 'Administrator'}).click();
  await page.getByLabel('E-mail', {exact: true}).fill(email);
  await page.getByLabel('Password', {exact: true}).fill(password);
  await clickButton(page, 'Sign in');
}

/** Fills and submits the form without waiting for the result. */
export async function submitPassSignIn(page, {code, password}) {
  await page.goto('/app/sign-in');
  await page.getByRole('tab', {name: 'Judge / viewer'}).click();
  await page.getByLabel('Competition code', {exact: true}).fill(code);
  await page.getByLabel('Access password', {exact: true}).fill(password);
  await clickButton(page, 'Sign in');
}

/** Signs in and opens `path`, which is relative to /app/. */
export async function signInAdmin(page, admin, path = '') {
  await submitAdminSignIn(page, admin);
  await page.waitForURL('**/app/competitions');
  if (path) {
    await page.goto(`/app/${path}`);
  }
}

export async function signInPass(page, pass) {
  await submitPassSignIn(page, pass);
  await waitUntilConnected(page);
}

export async function waitUntilConnected(page) {
  await expect(page.getByRole('img', {name: 'Connected'})).toBeVisible();
}

export async function waitForServiceWorker(page) {
  await expect
    .poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state))
    .toBe('activated');
}
