import {
  expect,
  signInPass,
  test as browserTest,
  VIEWPORTS,
} from '../../support/browser/browserTest';
import {getButton} from '../../support/browser/buttonSteps';
import {getRoutineRow, sendMarks} from '../../support/browser/judgeSteps';
import {createTestCompetition} from '../../support/testCompetition';

const CRASH_TITLE = 'This screen stopped working';
const SCRIPT_PATTERN = '**/assets/*.js';

// These tests use Playwright's own page, because `openPage` fails on the errors that they cause.
const test = browserTest.extend({
  baseURL: ({server}, use) => use(server.url),
  viewport: VIEWPORTS.phone,
  competition: async ({server}, use) =>
    use(await createTestCompetition(server)),
});

/** Makes every scene throw while React renders its title. */
function injectRenderError(page) {
  return page.evaluate(() => {
    document.createElement = (tagName, options) => {
      if (tagName === 'h1') {
        throw new Error('Injected render error');
      }
      return Document.prototype.createElement.call(document, tagName, options);
    };
  });
}

function removeRenderError(page) {
  return page.evaluate(() => delete document.createElement);
}

async function openJudgeRankings(page) {
  await getButton(page, 'Menu').click();
  await getButton(page, 'Rankings').click();
}

test('a crash in one screen shows a way back and keeps the queued marks', async ({
  page,
  competition,
}) => {
  await signInPass(page, await competition.createPass({fields: ['E2']}));
  await page.route('**/marks', route => route.abort());
  await sendMarks(page, 1, {E2: '0.5'});
  await injectRenderError(page);

  await openJudgeRankings(page);
  await expect(page.getByText(CRASH_TITLE)).toBeVisible();
  await getButton(page, 'Back').click();

  await expect(getRoutineRow(page, 1)).toContainText('Queued');
  await page.unrouteAll();
  await expect(getRoutineRow(page, 1)).toContainText('Sent');
});

test('the hall screen recovers from a crash by itself', async ({
  page,
  competition,
}) => {
  await signInPass(page, await competition.createPass({role: 'viewer'}));
  await injectRenderError(page);
  await getButton(page, 'Hall screen').click();
  await expect(page.getByText(CRASH_TITLE)).toBeVisible();

  await removeRenderError(page);

  await expect(getButton(page, 'Leave the hall screen')).toBeVisible();
});

test('a screen whose code failed to load opens on Try again', async ({
  page,
  competition,
}) => {
  await signInPass(page, await competition.createPass({fields: ['E2']}));
  await page.route(SCRIPT_PATTERN, route => route.abort());
  await openJudgeRankings(page);
  await expect(page.getByText('This could not be loaded')).toBeVisible();

  await page.unrouteAll();
  await getButton(page, 'Try again').click();

  await expect(page.getByRole('heading', {name: 'Rankings'})).toBeVisible();
});

test('Try again without a connection leaves the judge in the app', async ({
  page,
  competition,
}) => {
  await signInPass(page, await competition.createPass({fields: ['E2']}));
  await page.context().setOffline(true);
  await openJudgeRankings(page);

  const failedProbe = page.waitForEvent(
    'requestfailed',
    request => request.method() === 'HEAD',
  );
  await getButton(page, 'Try again').click();
  await failedProbe;
  await getButton(page, 'Back').click();

  await expect(getRoutineRow(page, 1)).toBeVisible();
});
