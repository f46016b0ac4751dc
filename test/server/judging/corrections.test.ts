import {afterAll, describe, expect, test} from 'vitest';
import {createScoredRoutine, REASON} from '../../support/scoredRoutine';
import {createSubmission, EXAMPLE_MARKS} from '../../support/testCompetition';
import {startTestServer} from '../../support/testServer';

const server = await startTestServer();
afterAll(() => server.close());

const E2_CORRECTION = {field: 'E2', revision: 0, reason: REASON};

describe('a field', () => {
  test('an unlocked routine has no score until the judge sends the field again', async () => {
    const {judge, key, correct} = await createScoredRoutine(server);
    expect(await correct('unlockField', E2_CORRECTION)).toMatchObject({
      isUnderReview: true,
      score: null,
    });
    const {routine} = await judge.submitMark({
      body: createSubmission(key, 'E2', 600, {revision: 1}),
    });
    expect(routine).toMatchObject({
      isUnderReview: false,
      score: {total: 13_200},
    });
  });

  test('a repeated unlock does not unlock the mark that was sent since', async () => {
    const {judge, key, correct} = await createScoredRoutine(server);
    await correct('unlockField', E2_CORRECTION);
    await judge.submitMark({
      body: createSubmission(key, 'E2', 600, {revision: 1}),
    });
    await expect(correct('unlockField', E2_CORRECTION)).rejects.toMatchObject({
      code: 'REVISION_OUTDATED',
    });
  });

  test.each(['unlockField', 'voidMark'])(
    '%s rejects an empty field',
    async routeName => {
      const {correct} = await createScoredRoutine(server, {D: 4000});
      await expect(correct(routeName, E2_CORRECTION)).rejects.toMatchObject({
        code: 'FIELD_NOT_SENT',
      });
    },
  );

  test('a voided mark leaves its field empty and its value in the history', async () => {
    const {correct, fetchDetail} = await createScoredRoutine(server);
    expect(await correct('voidMark', E2_CORRECTION)).toMatchObject({
      status: 'partial',
      fields: {E2: {state: 'empty', value: null}},
    });
    expect((await fetchDetail()).history[0]).toMatchObject({
      action: 'markVoided',
      valueBefore: '0.70',
      valueAfter: null,
      reason: REASON,
    });
  });

  test('a corrected mark rescores the routine and keeps the old value in the history', async () => {
    const {competition, key, fetchDetail} = await createScoredRoutine(server);
    expect(await competition.enterMarks(key, {D: 4300})).toMatchObject({
      score: {total: 13_450},
    });
    expect((await fetchDetail()).history[0]).toMatchObject({
      action: 'markEntered',
      valueBefore: '4.00',
      valueAfter: '4.30',
    });
  });

  test("marks entered for empty fields are all rejected if a judge's mark arrived first", async () => {
    const {competition, key, correct} = await createScoredRoutine(server, {
      D: 4000,
    });
    const marks = [
      {field: 'E1', value: 500, revision: 0},
      {field: 'D', value: 3000, revision: 0},
    ];
    await expect(correct('enterMarks', {marks})).rejects.toMatchObject({
      code: 'ALREADY_SUBMITTED',
    });
    expect((await competition.fetchRoutine(key)).fields).toEqual({
      D: {revision: 0, state: 'sent', value: 4000},
    });
  });

  test('entering the same marks twice records them once', async () => {
    const {correct, fetchDetail} = await createScoredRoutine(server, {});
    const marks = [{field: 'D', value: 3000, revision: 0}];
    await correct('enterMarks', {marks});
    await correct('enterMarks', {marks});
    expect((await fetchDetail()).history).toHaveLength(1);
  });
});

describe('a transfer', () => {
  test('moved marks keep their judge and leave the routine empty', async () => {
    const {transfer, correct, fetchDetail} = await createScoredRoutine(server);
    const {marks} = await fetchDetail();
    expect(await correct('moveMarks', transfer)).toMatchObject({
      status: 'notStarted',
    });
    expect(marks).toHaveLength(6);
    expect((await fetchDetail(transfer.target)).marks).toEqual(
      expect.arrayContaining(marks),
    );
  });

  test('marks are not moved onto other marks', async () => {
    const {competition, transfer, correct} = await createScoredRoutine(server);
    await competition.enterMarks(transfer.target, {D: 3000});
    await expect(correct('moveMarks', transfer)).rejects.toMatchObject({
      code: 'TARGET_HAS_MARKS',
    });
  });

  test('marks are not moved to another apparatus', async () => {
    const {competition, transfer, correct} = await createScoredRoutine(server);
    const target = competition.getRoutineKey(1, 1);
    await expect(
      correct('moveMarks', {...transfer, target}),
    ).rejects.toMatchObject({code: 'INVALID_INPUT'});
  });

  test('a swap exchanges the totals in the ranking', async () => {
    const {competition, key, transfer, correct} =
      await createScoredRoutine(server);
    await competition.enterMarks(transfer.target, {...EXAMPLE_MARKS, D: 3000});
    await correct('swapMarks', transfer);
    expect(
      (await competition.fetchRanking()).tables[0].rows.slice(0, 2),
    ).toMatchObject([
      {id: transfer.target.gymnastId, total: 13_150},
      {id: key.gymnastId, total: 12_150},
    ]);
  });

  test('a repeated swap does not swap back', async () => {
    const {competition, transfer, correct} = await createScoredRoutine(server);
    await competition.enterMarks(transfer.target, {D: 3000});
    await correct('swapMarks', transfer);
    await expect(correct('swapMarks', transfer)).rejects.toMatchObject({
      code: 'REVISION_OUTDATED',
    });
  });

  test('of two opposite swaps at once, exactly one succeeds', async () => {
    const {competition, key, transfer, correct} =
      await createScoredRoutine(server);
    const {version} = await competition.enterMarks(transfer.target, {D: 3000});
    const results = await Promise.allSettled([
      correct('swapMarks', transfer),
      correct(
        'swapMarks',
        {version, target: key},
        {routineKey: transfer.target},
      ),
    ]);
    expect(results.filter(({status}) => status === 'rejected')).toMatchObject([
      {reason: {code: 'REVISION_OUTDATED'}},
    ]);
  });
});

describe('an outcome', () => {
  test.each([
    ['zero', {total: 0}],
    ['didNotStart', null],
  ])('%s replaces the score until it is undone', async (outcome, score) => {
    const {correct} = await createScoredRoutine(server);
    expect(await correct('setOutcome', {outcome})).toMatchObject({
      status: 'complete',
      score,
    });
    expect(await correct('setOutcome', {outcome: 'judged'})).toMatchObject({
      score: {total: 13_150},
    });
  });
});

describe('a dispute', () => {
  test.each([
    ['upheld', 'disputeUpheld'],
    ['rejected', 'disputeRejected'],
  ])(
    'keeps the routine under review until it is %s',
    async (resolution, action) => {
      const {correct, fetchDetail} = await createScoredRoutine(server);
      expect(await correct('openDispute')).toMatchObject({
        status: 'disputed',
        isUnderReview: true,
      });
      expect(await correct('resolveDispute', {resolution})).toMatchObject({
        status: 'complete',
        isUnderReview: false,
      });
      expect((await fetchDetail()).history[0].action).toBe(action);
    },
  );

  test('cannot be opened twice', async () => {
    const {correct} = await createScoredRoutine(server);
    await correct('openDispute');
    await expect(correct('openDispute')).rejects.toMatchObject({
      code: 'ALREADY_DISPUTED',
    });
  });

  test('cannot be resolved before it is opened', async () => {
    const {correct} = await createScoredRoutine(server);
    await expect(
      correct('resolveDispute', {resolution: 'upheld'}),
    ).rejects.toMatchObject({code: 'NOT_DISPUTED'});
  });
});

describe('an unlock request', () => {
  test('leaves the mark sent if it is denied', async () => {
    const {judge, correct} = await createScoredRoutine(server);
    await correct('requestUnlock', E2_CORRECTION, {api: judge});
    expect(await correct('denyUnlockRequest', E2_CORRECTION)).toMatchObject({
      fields: {E2: {state: 'sent', unlockRequest: 'denied'}},
    });
  });

  test('cannot be denied unless it is open', async () => {
    const {correct} = await createScoredRoutine(server);
    await expect(
      correct('denyUnlockRequest', E2_CORRECTION),
    ).rejects.toMatchObject({code: 'NO_OPEN_UNLOCK_REQUEST'});
  });
});

describe('a mark that was queued before a correction', () => {
  test.each([
    ['an unlock', ({correct}) => correct('unlockField', E2_CORRECTION)],
    ['a void', ({correct}) => correct('voidMark', E2_CORRECTION)],
    [
      'an entered value',
      ({competition, key}) => competition.enterMarks(key, {E2: 300}),
    ],
    ['a move', ({correct, transfer}) => correct('moveMarks', transfer)],
    ['a swap', ({correct, transfer}) => correct('swapMarks', transfer)],
    [
      'did not start',
      ({correct}) => correct('setOutcome', {outcome: 'didNotStart'}),
    ],
  ])('does not undo %s', async (_name, applyCorrection) => {
    const fixture = await createScoredRoutine(server);
    const {competition, judge, key} = fixture;
    const corrected = await applyCorrection(fixture);
    await expect(
      judge.submitMark({body: createSubmission(key, 'E2', 900)}),
    ).rejects.toThrow(/REVISION_OUTDATED|ALREADY_SUBMITTED/);
    expect(await competition.fetchRoutine(key)).toEqual(corrected);
  });

  test('does not fill a field that was still empty when the routine was moved', async () => {
    const {judge, key, transfer, correct} = await createScoredRoutine(server, {
      D: 4000,
    });
    await correct('moveMarks', transfer);
    await expect(
      judge.submitMark({body: createSubmission(key, 'E2', 900)}),
    ).rejects.toMatchObject({code: 'REVISION_OUTDATED'});
  });
});
