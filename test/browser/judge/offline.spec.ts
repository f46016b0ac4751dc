import {
  expect,
  signInPass,
  test,
  waitForServiceWorker,
} from '../../support/browser/browserTest';
import {getButton} from '../../support/browser/buttonSteps';
import {
  getMarkEntry,
  getRoutineRow,
  openRoutine,
  sendMarks,
  sendOpenMarks,
  showStartOrder,
  startJudging,
} from '../../support/browser/judgeSteps';
import {createTestCompetition} from '../../support/testCompetition';

const START_NUMBERS = [1, 2, 3, 4];

/** Gives gymnast N the deduction 0.N, with a reload before the last one. */
async function sendMarksAcrossReload(page, field) {
  await openRoutine(page, 1);
  for (const startNo of [1, 2, 3]) {
    await page.keyboard.type(`0.${startNo}\n\n`);
    await expect(getMarkEntry(page, startNo + 1)).toBeVisible();
  }
  await page.reload();
  await sendMarks(page, 4, {[field]: '0.4'});
}

async function expectRowStatuses(page, status) {
  for (const startNo of START_NUMBERS) {
    await expect(getRoutineRow(page, startNo)).toHaveText(
      new RegExp(`0\\.${startNo}0.*${status}`),
    );
  }
}

/** Returns a list that receives the value of each mark that the server accepts. */
function recordAcceptedValues(page) {
  const values = [];
  page.on('response', response => {
    if (response.url().endsWith('/marks') && response.ok()) {
      values.push(response.request().postDataJSON().value);
    }
  });
  return values;
}

async function revokePassWithQueuedMark(server, openPage) {
  const judging = await startJudging(server, openPage);
  const {competition, page} = judging;
  await page.context().setOffline(true);
  await sendOpenMarks(page, {E2: '0.5'});
  const [pass] = await competition.adminApi.listPasses({
    params: competition.params,
  });
  await competition.adminApi.revokePass({
    params: {...competition.params, passId: pass.id},
  });
  await page.context().setOffline(false);
  await expect(page.getByText('This password was revoked')).toBeVisible();
  return judging;
}

test('marks sent offline survive a reload and turn green in order', async ({
  server,
  openPage,
}) => {
  const competition = await createTestCompetition(server);
  const page = await openPage('phone', {serviceWorkers: 'allow'});
  await signInPass(page, await competition.createPass({fields: ['E2']}));
  await waitForServiceWorker(page);
  const acceptedValues = recordAcceptedValues(page);

  await page.context().setOffline(true);
  await sendMarksAcrossReload(page, 'E2');
  await expectRowStatuses(page, 'Queued');
  await expect(getButton(page, '4 waiting marks')).toBeVisible();

  await page.context().setOffline(false);
  await expectRowStatuses(page, 'Sent');
  expect(acceptedValues).toEqual(['0.10', '0.20', '0.30', '0.40']);
});

test('two judges in two tabs of one offline browser lose no mark', async ({
  server,
  openPage,
}) => {
  const competition = await createTestCompetition(server);
  const firstPage = await openPage('phone', {serviceWorkers: 'allow'});
  const context = firstPage.context();
  const secondPage = await context.newPage();
  // Both tabs load before either signs in, because a new tab continues the browser's last sign-in.
  await Promise.all(
    [firstPage, secondPage].map(async page => {
      await page.goto('/app/sign-in');
      await expect(getButton(page, 'Sign in')).toBeVisible();
      await waitForServiceWorker(page);
    }),
  );
  for (const [page, field] of [
    [firstPage, 'E1'],
    [secondPage, 'E2'],
  ]) {
    const {code, password} = await competition.createPass({fields: [field]});
    await page.getByLabel('Competition code', {exact: true}).fill(code);
    await page.getByLabel('Access password', {exact: true}).fill(password);
    await getButton(page, 'Sign in').click();
    await expect(getRoutineRow(page, 1)).toBeVisible();
  }

  await context.setOffline(true);
  await Promise.all([
    sendMarksAcrossReload(firstPage, 'E1'),
    sendMarksAcrossReload(secondPage, 'E2'),
  ]);
  await context.setOffline(false);

  await expectRowStatuses(firstPage, 'Sent');
  await expectRowStatuses(secondPage, 'Sent');
  for (const startNo of START_NUMBERS) {
    const {fields} = await competition.fetchRoutine(
      competition.getRoutineKey(startNo - 1),
    );
    expect([fields.E1.value, fields.E2.value]).toEqual([
      startNo * 100,
      startNo * 100,
    ]);
  }
});

test('revoking a pass signs the judge out and keeps her queued marks readable, without names', async ({
  server,
  openPage,
}) => {
  const {page} = await revokePassWithQueuedMark(server, openPage);
  await getButton(page, 'Show marks').click();

  await expect(page.getByRole('group', {name: 'E2 for number 1'})).toHaveText(
    /Beam.*0\.50/,
  );
  await expect(page.getByText('Albrecht')).toHaveCount(0);
});

test("another pass's marks are sent only once the judge confirms", async ({
  server,
  openPage,
}) => {
  const {competition, page, fetchFields} = await revokePassWithQueuedMark(
    server,
    openPage,
  );
  await signInPass(page, await competition.createPass({fields: ['E2']}));
  await getButton(page, 'Review').click();
  await getButton(page, 'Send with my pass').click();
  expect(await fetchFields()).toEqual({});

  await getButton(page.getByRole('dialog'), 'Send with my pass').click();
  await expect.poll(fetchFields).toMatchObject({E2: {value: 500}});
  await expect(page.getByText('No marks are waiting')).toBeVisible();
});

test('a queued mark can be edited only until its first attempt', async ({
  server,
  openPage,
}) => {
  const {page} = await startJudging(server, openPage);
  await page.context().setOffline(true);
  await sendOpenMarks(page, {E2: '0.5'});
  await sendOpenMarks(page, {E2: '0.6'});
  await getButton(page, '2 waiting marks').click();

  await expect(getButton(page, 'Edit')).toHaveCount(1);
  await getButton(
    page.getByRole('group', {name: 'E2 for number 2'}),
    'Edit',
  ).click();
  await sendOpenMarks(page, {E2: '0.9'});
  await getButton(page, 'Back').click();
  await showStartOrder(page);
  await page.context().setOffline(false);
  await expect(getRoutineRow(page, 2)).toHaveText(/0\.90.*Sent/);
});

test('a mark is announced to screen readers as queued and then as sent', async ({
  server,
  openPage,
}) => {
  const {page} = await startJudging(server, openPage);
  const announcer = page.locator('body > [aria-live]');
  await page.context().setOffline(true);
  await sendOpenMarks(page, {E2: '0.5'});
  await expect(announcer).toContainText('Queued: E2 0.50 for number 1');

  await page.context().setOffline(false);
  await expect(announcer).toContainText('Sent: E2 0.50 for number 1');
});
