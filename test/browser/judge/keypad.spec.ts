import {expect, test} from '../../support/browser/browserTest';
import {getButton} from '../../support/browser/buttonSteps';
import {
  getConfirmation,
  getFieldButton,
  getMarkDisplay,
  getMarkEntry,
  getRoutineRow,
  openConsole,
  openRoutine,
  pressKeys,
  sendOpenMarks,
  startJudging,
} from '../../support/browser/judgeSteps';
import {createTestCompetition} from '../../support/testCompetition';

for (const [keys, value] of [
  ['125', 1250],
  ['0.8', 800],
] as const) {
  test(`the E mark typed as ${keys} takes at most five touches to the next gymnast's keypad`, async ({
    server,
    openPage,
  }) => {
    const {page, fetchFields} = await startJudging(server, openPage);
    const touches = await page.evaluateHandle(() => {
      const counter = {count: 0};
      document.addEventListener('pointerdown', () => counter.count++, true);
      return counter;
    });

    await pressKeys(page, keys);
    await getButton(page, 'Send').click();
    await getButton(page, 'Confirm').click();

    await expect(
      getMarkEntry(page, 2).getByRole('group', {name: 'Keypad'}),
    ).toBeVisible();
    expect(await touches.jsonValue()).toEqual({count: 5});
    await expect(page.getByText('No. 1: Sent')).toBeVisible();
    expect((await fetchFields()).E2.value).toBe(value);
  });
}

test('every key is at least 64 points and visible at 360 by 640 without scrolling', async ({
  server,
  openPage,
}) => {
  const {page} = await startJudging(server, openPage, {role: 'panelHead'});
  await getFieldButton(page, 'NS').click();
  const keys = await page
    .getByRole('group', {name: 'Keypad'})
    .getByRole('button')
    .all();

  expect(keys).toHaveLength(15);
  for (const key of keys) {
    await expect(key).toBeInViewport({ratio: 0.99});
    const {width, height} = await key.boundingBox();
    expect(Math.min(width, height)).toBeGreaterThanOrEqual(64);
  }
});

test('a hardware keyboard alone marks one gymnast after another', async ({
  server,
  openPage,
}) => {
  const {page} = await startJudging(
    server,
    openPage,
    {fields: ['E2']},
    'tablet',
  );
  const entries = [
    ['0.5', '0.50'],
    ['4.1', '4.10'],
    ['1,25', '1.25'],
    ['10.', '10.00'],
  ];
  for (const [index, [text, expectedValue]] of entries.entries()) {
    await expect(getMarkEntry(page, index + 1)).toBeVisible();
    await page.keyboard.type(`${text}\n\n`);
    await expect(getRoutineRow(page, index + 1)).toHaveText(
      new RegExp(`${expectedValue}.*Sent`),
    );
  }
});

test('a value off the step or out of range cannot be sent, and the keypad shows the cause', async ({
  server,
  openPage,
}) => {
  const {page} = await startJudging(server, openPage);
  for (const [text, message] of [
    ['0.33', 'E2 goes in steps of 0.05.'],
    ['10.5', 'E2 must be between 0.00 and 10.00.'],
  ]) {
    await page.getByRole('textbox').fill(text);
    await page.keyboard.press('Enter');
    await expect(page.getByText(message)).toBeVisible();
    await expect(getButton(page, 'Send')).toBeDisabled();
  }
});

test('the confirmation questions a deduction of 8.50 and allows it', async ({
  server,
  openPage,
}) => {
  const {page, fetchFields} = await startJudging(server, openPage);
  await pressKeys(page, '8.5');
  await getButton(page, 'Send').click();

  await expect(getConfirmation(page)).toHaveText(
    /1Ada AlbrechtRiverside Gymnastics.*E2 · Deduction8\.50/,
  );
  await expect(getConfirmation(page)).toContainText('the deduction is 1.50');
  await getButton(page, 'Confirm').click();
  await expect.poll(fetchFields).toMatchObject({E2: {value: 8500}});
});

test('the second tap of a double tap neither confirms nor types for the next gymnast', async ({
  server,
  openPage,
}) => {
  const {page} = await startJudging(server, openPage);
  await pressKeys(page, '0.5');
  const sendKey = await getButton(page, 'Send').boundingBox();
  const zeroKey = await getButton(page, '0').boundingBox();
  const y = zeroKey.y + zeroKey.height / 2;
  await page.clock.install({time: 0});
  await page.clock.pauseAt(1000);

  await page.mouse.dblclick(sendKey.x + 20, y);
  await page.clock.runFor(400);
  await expect(getConfirmation(page)).toBeVisible();

  await page.mouse.click(zeroKey.x + zeroKey.width - 10, y);
  await page.clock.runFor(50);
  await expect(getMarkEntry(page, 2)).toBeVisible();
  await page.mouse.click(zeroKey.x + zeroKey.width - 10, y);
  await page.clock.resume();
  await expect(page.getByText('No. 1: Sent')).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveValue('');
});

test('"No penalty" sends an NS of 0.00 with one key and the confirmation', async ({
  server,
  openPage,
}) => {
  const {page, fetchFields} = await startJudging(server, openPage, {
    fields: ['NS'],
  });
  await getButton(page, 'No penalty').click();
  await getButton(page, 'Confirm').click();

  await expect.poll(fetchFields).toMatchObject({NS: {state: 'sent', value: 0}});
});

test('going back prompts before a typed value is lost', async ({
  server,
  openPage,
}) => {
  const {page} = await startJudging(server, openPage);
  await pressKeys(page, '0.5');

  await page.evaluate(() => history.back());
  await getButton(page, 'Keep editing').click();
  await expect(getMarkDisplay(page)).toHaveText('0.50');

  await getButton(page, 'Back').click();
  await getButton(page, 'Discard').click();
  await expect(getRoutineRow(page, 1)).toContainText('Not started');
});

test('a reload prompts before a typed value is lost', async ({
  server,
  openPage,
}) => {
  const {page} = await startJudging(server, openPage);
  await pressKeys(page, '0.5');

  const [dialogType] = await Promise.all([
    page.waitForEvent('dialog').then(async dialog => {
      await dialog.dismiss();
      return dialog.type();
    }),
    page.evaluate('location.reload()'),
  ]);

  expect(dialogType).toBe('beforeunload');
  await expect(getMarkDisplay(page)).toHaveText('0.50');
});

test('a deduction of two digits without a point cannot be sent', async ({
  server,
  openPage,
}) => {
  const {page} = await startJudging(server, openPage);
  await pressKeys(page, '45');

  await expect(getMarkEntry(page)).toContainText(
    'E2 needs a third digit: 450 is 4.50.',
  );
  await expect(getButton(page, 'Send')).toBeDisabled();
});

test('on a phone in landscape, the confirmation shows every value without scrolling', async ({
  server,
  openPage,
}) => {
  const values = {
    E1: '1.10',
    E2: '1.20',
    E3: '1.30',
    E4: '8.50',
    D: '4.10',
    NS: '0.30',
  };
  const {page} = await startJudging(server, openPage, {
    role: 'panelHead',
    fields: Object.keys(values),
  });
  await page.setViewportSize({width: 640, height: 360});
  for (const text of Object.values(values)) {
    await page.keyboard.type(text);
    await page.keyboard.press('Enter');
  }

  for (const text of Object.values(values)) {
    await expect(
      getConfirmation(page).getByText(text, {exact: true}),
    ).toBeInViewport({ratio: 0.9});
  }
});

test('on a tablet, choosing another gymnast prompts before a typed value is lost', async ({
  server,
  openPage,
}) => {
  const {page} = await startJudging(
    server,
    openPage,
    {fields: ['E2']},
    'tablet',
  );
  await pressKeys(page, '0.5');
  await getRoutineRow(page, 3).click();
  await getButton(page, 'Discard').click();

  await expect(getMarkEntry(page, 3).getByRole('textbox')).toHaveValue('');
  await expect(getMarkEntry(page, 3).getByRole('textbox')).toBeFocused();
});

test('the second vault opens after the first', async ({server, openPage}) => {
  const competition = await createTestCompetition(server, {attemptCount: 2});
  const page = await openConsole(
    openPage,
    competition,
    {fields: ['E2']},
    'tablet',
  );
  await sendOpenMarks(page, {E2: '0.5'});
  await expect(getMarkEntry(page, 1)).toContainText('Attempt 2');
  await sendOpenMarks(page, {E2: '0.9'});

  await expect(getRoutineRow(page, 1, 1)).toHaveText(/0\.50.*Sent/);
  await expect(getRoutineRow(page, 1, 2)).toHaveText(/0\.90.*Sent/);
});

test("a field outside the routine's panel has no keypad", async ({
  server,
  openPage,
}) => {
  const competition = await createTestCompetition(server, {
    panelFields: ['E1', 'E2', 'D'],
  });
  const page = await openConsole(openPage, competition, {fields: ['E4']});
  await openRoutine(page, 1);

  await expect(
    page.getByText('This field is not part of the routine’s panel.'),
  ).toBeVisible();
  await expect(page.getByRole('group', {name: 'Keypad'})).toBeHidden();
});
