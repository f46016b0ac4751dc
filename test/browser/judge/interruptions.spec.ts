import {EventEmitter, once} from 'node:events';
import {expect, test} from '../../support/browser/browserTest';
import {getButton} from '../../support/browser/buttonSteps';
import {
  getConfirmation,
  getFieldButton,
  getMarkDisplay,
  getMarkEntry,
  getRoutineRow,
  pressKeys,
  sendAndConfirm,
  sendOpenMarks,
  startJudging,
} from '../../support/browser/judgeSteps';

/** Lets marks reach the server, and holds every response until the returned function is called. */
async function holdMarkResponses(page) {
  const emitter = new EventEmitter();
  const release = once(emitter, 'release');
  await page.route('**/marks', async route => {
    const response = await route.fetch();
    await release;
    await route.fulfill({response});
  });
  return () => emitter.emit('release');
}

test("a late response neither fills nor closes the next gymnast's form", async ({
  server,
  openPage,
}) => {
  const {page} = await startJudging(server, openPage);
  const releaseResponses = await holdMarkResponses(page);
  await sendOpenMarks(page, {E2: '0.5'});
  await pressKeys(page, '1.2');
  await expect(page.getByText('No. 1: Queued')).toBeVisible();

  releaseResponses();
  await expect(page.getByText('No. 1: Sent')).toBeVisible();
  await expect(getMarkEntry(page, 2).getByRole('textbox')).toHaveValue('1.2');
});

test('with 5 s of delay on the link, the judge enters the next marks before any response', async ({
  server,
  openPage,
}) => {
  const {page} = await startJudging(server, openPage);
  await page.clock.install();
  const releaseResponses = await holdMarkResponses(page);
  await sendOpenMarks(page, {E2: '0.5'});
  await sendOpenMarks(page, {E2: '0.6'});
  await page.clock.fastForward(5000);

  await expect(getMarkEntry(page, 3)).toBeVisible();
  await expect(getButton(page, '2 waiting marks')).toBeVisible();
  releaseResponses();
  await expect(page.getByText('No. 2: Sent')).toBeVisible();
});

test('a live update keeps the keypad, the typed value and the position of every row', async ({
  server,
  openPage,
}) => {
  const {competition, page, routineKey} = await startJudging(
    server,
    openPage,
    {role: 'panelHead', fields: ['D']},
    'tablet',
  );
  await pressKeys(page, '4.');
  const rowBox = await getRoutineRow(page, 4).boundingBox();

  await competition.enterMarks(competition.getRoutineKey(1));
  await competition.enterMarks(routineKey, {E1: 500});
  await expect(getFieldButton(page, 'E1')).toContainText('0.50');
  await page.keyboard.type('1');

  await expect(getMarkDisplay(page)).toHaveText('4.10');
  expect(await getRoutineRow(page, 4).boundingBox()).toEqual(rowBox);
});

test('when storage fails a write, the judge is told and the value stays', async ({
  server,
  openPage,
}) => {
  const {page, fetchFields} = await startJudging(server, openPage);
  const restoreStorage = await page.evaluateHandle(() => {
    const {setItem} = Storage.prototype;
    Storage.prototype.setItem = () => {
      throw new DOMException('quota exceeded', 'QuotaExceededError');
    };
    return () => {
      Storage.prototype.setItem = setItem;
    };
  });
  await page.keyboard.type('0.5\n\n');

  await expect(page.getByRole('alert')).toContainText(
    'storage is full or unavailable',
  );
  await expect(getConfirmation(page)).toContainText('0.50');
  expect(await fetchFields()).toEqual({});

  await restoreStorage.evaluate(restore => restore());
  await getButton(page, 'Confirm').click();
  await expect.poll(fetchFields).toMatchObject({E2: {value: 500}});
});

test('a mark typed before a correction needs attention, and counts once it is sent again', async ({
  server,
  openPage,
}) => {
  const {competition, page, routineKey, routineParams, fetchFields} =
    await startJudging(server, openPage);
  await pressKeys(page, '0.5');
  const {fields} = await competition.enterMarks(routineKey, {E2: 900});
  await competition.adminApi.voidMark({
    params: routineParams,
    body: {field: 'E2', revision: fields.E2.revision, reason: 'Wrong gymnast'},
  });
  await expect(
    page.getByText('This routine was changed in the meantime.'),
  ).toBeVisible();
  await sendAndConfirm(page);
  await expect(page.getByText('No. 1: Needs attention')).toBeVisible();
  expect((await fetchFields()).E2.state).toBe('empty');

  await getButton(page, '1 waiting mark').click();
  await getButton(page, 'Send again').click();
  await expect
    .poll(fetchFields)
    .toMatchObject({E2: {state: 'sent', value: 500}});
});

test('a rejected mark shows its value and reason until it is discarded', async ({
  server,
  openPage,
}) => {
  const {competition, page, routineKey} = await startJudging(server, openPage);
  await pressKeys(page, '0.5');
  await competition.enterMarks(routineKey, {E2: 900});
  await sendAndConfirm(page);
  await getButton(page, '1 waiting mark').click();

  await expect(page.getByRole('group', {name: 'E2 for number 1'})).toHaveText(
    /Needs attention.*0\.50.*Already submitted/,
  );
  await getButton(page, 'Discard').click();
  await getButton(page.getByRole('dialog'), 'Discard').click();
  await expect(page.getByText('No marks are waiting')).toBeVisible();
});
