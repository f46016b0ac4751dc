import {buildRotations} from '@chalkmark/scoring';
import {expect, test} from '../../support/browser/browserTest';
import {getButton} from '../../support/browser/buttonSteps';
import {
  getMarkEntry,
  getRoutineRow,
  openConsole,
  sendOpenMarks,
} from '../../support/browser/judgeSteps';
import {createTestCompetition} from '../../support/testCompetition';

/** Opens the console for two squads of two. `rotations` lists the gymnasts of each on the judge's apparatus. */
async function openScheduledConsole(server, openPage, size) {
  const competition = await createTestCompetition(server);
  const {adminApi, params, program} = competition;
  const {rounds} = await adminApi.addRound({
    params,
    body: {
      name: 'Morning',
      date: program.competition.startDate,
      startTime: null,
      isStartOrderRotated: true,
    },
  });
  const scheduledProgram = await adminApi.fillRound({
    params: {...params, roundId: rounds[0].id},
    body: {
      categoryIds: [program.categories[0].id],
      squadCount: 2,
      squadNamePrefix: 'Squad',
    },
  });
  const rotations = buildRotations(scheduledProgram)
    .filter(({apparatusId}) => apparatusId === program.apparatus[0].id)
    .map(({gymnastIds}) => gymnastIds.map(id => program.gymnastsById.get(id)));
  return {
    rotations,
    page: await openConsole(openPage, competition, {fields: ['E2']}, size),
  };
}

test('the console offers the next rotation when one is done, and waits for the judge', async ({
  server,
  openPage,
}) => {
  const {page, rotations} = await openScheduledConsole(
    server,
    openPage,
    'tablet',
  );
  for (const {startNo} of rotations[0]) {
    await sendOpenMarks(page, {E2: '0.5'});
    await expect(getRoutineRow(page, startNo)).toContainText('Sent');
  }

  await expect(page.getByText('Rotation 1 · Squad 1')).toBeVisible();
  await getButton(page, 'Next: Rotation 2 · Squad 2').click();
  await expect(getMarkEntry(page, rotations[1][0].startNo)).toBeVisible();
});

test('offline, a judge opens any rotation', async ({server, openPage}) => {
  const {page, rotations} = await openScheduledConsole(
    server,
    openPage,
    'phone',
  );
  await page.context().setOffline(true);
  await getButton(page, 'Choose a rotation').click();
  await page.getByRole('radio', {name: /Rotation 2/}).click();

  await expect(getRoutineRow(page, rotations[1][0].startNo)).toBeVisible();
});

test("offline, a judge marks another squad's gymnast by name and returns to her own rotation", async ({
  server,
  openPage,
}) => {
  const {page, rotations} = await openScheduledConsole(
    server,
    openPage,
    'phone',
  );
  const [gymnast] = rotations[1];
  await page.context().setOffline(true);
  await page.getByLabel('Number or name').fill(gymnast.lastName);
  await getRoutineRow(page, gymnast.startNo).click();
  await sendOpenMarks(page, {E2: '0.5'});

  await expect(
    getButton(page, `Mark no. ${rotations[0][0].startNo}`),
  ).toBeVisible();
  await expect(getButton(page, '1 waiting mark')).toBeVisible();
});
