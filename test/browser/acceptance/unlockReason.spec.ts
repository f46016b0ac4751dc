import {expect, test} from '../../support/browser/browserTest';
import {getButton} from '../../support/browser/buttonSteps';
import {
  getAuditEntries,
  getProgressCell,
  openProgress,
} from '../../support/browser/progressSteps';
import {
  createSubmission,
  createTestCompetition,
} from '../../support/testCompetition';

test('acceptance 9: unlocking a sent mark needs a reason and creates an audit entry', async ({
  server,
  openPage,
}) => {
  const competition = await createTestCompetition(server);
  const judge = await competition.createPassApi({fields: ['E2']});
  await judge.submitMark({
    body: createSubmission(competition.getRoutineKey(), 'E2', 700),
  });
  const page = await openProgress(openPage, competition);

  await getProgressCell(page, 1).click();
  await getButton(page, 'Unlock E2').click();
  await expect(getButton(page, 'Save')).toBeDisabled();
  await page.getByLabel('Reason', {exact: true}).fill('   ');
  await expect(getButton(page, 'Save')).toBeDisabled();
  await page.getByLabel('Reason', {exact: true}).fill('Missed a fall');
  await getButton(page, 'Save').click();

  await expect(getAuditEntries(page, 'Mark unlocked · E2')).toContainText(
    'Missed a fall',
  );
  const {entries} = await competition.adminApi.listAuditEntries({
    params: competition.params,
    query: {action: 'markUnlocked'},
  });
  expect(entries).toMatchObject([
    {
      field: 'E2',
      valueBefore: '0.70',
      reason: 'Missed a fall',
      actor: {role: 'admin'},
    },
  ]);
});
