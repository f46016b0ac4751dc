import {MAX_APPARATUS_COUNT} from '@chalkmark/contract';
import {range} from 'es-toolkit';
import {afterAll, describe, expect, test} from 'vitest';
import {MENS_APPARATUS, WOMENS_APPARATUS} from '../../../dev/fixtures/names';
import {createSetupCompetition, listNames} from '../../support/setupSteps';
import {startTestServer} from '../../support/testServer';
import {openTestSocket} from '../../support/testSocket';

const server = await startTestServer();
afterAll(() => server.close());

function createMixedCompetition(options = {}) {
  return createSetupCompetition(server, {
    categoryNames: ['Girls', 'Boys'],
    ...options,
  });
}

function listCategoryApparatus(program, categoryIndex) {
  return program.categories[categoryIndex].panels.map(
    panel => program.apparatus.find(({id}) => id === panel.apparatusId).name,
  );
}

function listPanelFields(program) {
  return program.categories.map(category =>
    category.panels.map(panel => panel.fields.join(' ')),
  );
}

describe('apparatus sets', () => {
  test('girls have four apparatus and boys six, each in their own order, with floor and vault shared', async () => {
    const {callRoute, categoryIds} = await createMixedCompetition({
      apparatusNames: [],
    });
    await callRoute('applyApparatusSet', {names: WOMENS_APPARATUS});
    const program = await callRoute('applyApparatusSet', {
      names: MENS_APPARATUS,
      categoryIds: [categoryIds[1]],
    });
    expect(program.apparatus).toHaveLength(8);
    expect(listCategoryApparatus(program, 0)).toEqual(WOMENS_APPARATUS);
    expect(listCategoryApparatus(program, 1)).toEqual(MENS_APPARATUS);
  });

  test('a set that is chosen before any category exists goes to the categories added later', async () => {
    const {callRoute} = await createSetupCompetition(server, {
      apparatusNames: [],
      categoryNames: [],
    });
    await callRoute('applyApparatusSet', {names: WOMENS_APPARATUS});
    expect(
      listCategoryApparatus(await callRoute('addCategory', {name: 'Girls'}), 0),
    ).toEqual(WOMENS_APPARATUS);
  });

  test('a set for all categories replaces one that was chosen by mistake', async () => {
    const {callRoute} = await createMixedCompetition({
      apparatusNames: WOMENS_APPARATUS,
    });
    const program = await callRoute('applyApparatusSet', {
      names: MENS_APPARATUS,
    });
    expect(listNames(program.apparatus)).toEqual(MENS_APPARATUS);
  });

  test('a set does not delete an apparatus that has a pass', async () => {
    const {callRoute, createPass} = await createMixedCompetition();
    await createPass({});
    const program = await callRoute('applyApparatusSet', {names: ['Rings']});
    expect(listNames(program.apparatus)).toEqual(['Rings', 'Beam']);
  });

  test('names that differ only in case or spacing mean one apparatus', async () => {
    const {callRoute, apparatusIds} = await createMixedCompetition();
    const program = await callRoute('applyApparatusSet', {
      names: [' FLOOR', 'floor'],
    });
    expect(program.apparatus).toMatchObject([
      {id: apparatusIds[1], name: 'Floor'},
    ]);
  });

  test("another competition's category is not found", async () => {
    const {callRoute} = await createMixedCompetition();
    const {categoryIds} = await createMixedCompetition();
    await expect(
      callRoute('applyApparatusSet', {names: ['Rings'], categoryIds}),
    ).rejects.toMatchObject({code: 'NOT_FOUND', field: 'categoryIds'});
  });
});

describe('single apparatus', () => {
  test('a new apparatus gets the panel that the category already uses', async () => {
    const {callRoute, categoryIds} = await createMixedCompetition({
      apparatusNames: ['Beam'],
      panelFields: ['E1', 'E2', 'D'],
    });
    const program = await callRoute('addApparatus', {
      name: 'Bench',
      categoryIds: [categoryIds[0]],
    });
    expect(listPanelFields(program)).toEqual([
      ['E1 E2 D', 'E1 E2 D'],
      ['E1 E2 D'],
    ]);
  });

  test('the number of apparatus is limited', async () => {
    const {callRoute} = await createMixedCompetition({
      apparatusNames: range(MAX_APPARATUS_COUNT).map(String),
    });
    await expect(
      callRoute('addApparatus', {name: 'Bench'}),
    ).rejects.toMatchObject({code: 'LIMIT_REACHED'});
  });

  test('two apparatus cannot have one name', async () => {
    const {callRoute, apparatusIds} = await createMixedCompetition();
    await expect(
      callRoute(
        'renameApparatus',
        {name: 'floor'},
        {apparatusId: apparatusIds[0]},
      ),
    ).rejects.toMatchObject({code: 'NAME_TAKEN'});
  });

  test('a category with an order of its own keeps it when the apparatus are reordered', async () => {
    const {
      callRoute,
      apparatusIds: [a, b, c],
      categoryIds,
    } = await createMixedCompetition({apparatusNames: ['A', 'B', 'C']});
    await callRoute(
      'setCategoryApparatus',
      {apparatusIds: [b, a, c]},
      {categoryId: categoryIds[1]},
    );
    const program = await callRoute('reorderApparatus', {
      apparatusIds: [c, a, b],
    });
    expect(listCategoryApparatus(program, 0)).toEqual(['C', 'A', 'B']);
    expect(listCategoryApparatus(program, 1)).toEqual(['B', 'A', 'C']);
  });

  test('an apparatus with a mark cannot be deleted, even if the mark was voided', async () => {
    const {callRoute, enterMarks, getRoutineKey} =
      await createMixedCompetition();
    const routineKey = getRoutineKey();
    const routine = await enterMarks(routineKey, {D: 4000});
    await callRoute(
      'voidMark',
      {field: 'D', revision: routine.fields.D.revision, reason: 'Test mark'},
      routineKey,
    );
    await expect(
      callRoute('deleteApparatus', {reason: 'Unused'}, routineKey),
    ).rejects.toMatchObject({code: 'APPARATUS_HAS_MARKS'});
  });

  test('deleting an apparatus revokes its passes and closes their sockets', async () => {
    const competition = await createMixedCompetition();
    const judge = await competition.createPassApi({});
    const {closed} = await openTestSocket(
      server.url,
      judge.token,
      competition.id,
    );
    await competition.callRoute(
      'deleteApparatus',
      {},
      {apparatusId: competition.apparatusIds[0]},
    );
    await closed;
    expect(await competition.fetchPass(judge.pass.id)).toMatchObject({
      revoked: true,
    });
  });
});

describe('panels', () => {
  test("one category's panel changes alone, and the change is audited", async () => {
    const {callRoute, apparatusIds, categoryIds, fetchAuditEntries} =
      await createMixedCompetition({apparatusNames: ['Vault']});
    const program = await callRoute('updatePanels', {
      apparatusIds,
      categoryIds: [categoryIds[1]],
      fields: ['D', 'E1'],
      attemptCount: 2,
    });
    expect(listPanelFields(program)).toEqual([['E1 E2 E3 E4 D NS'], ['E1 D']]);
    expect(await fetchAuditEntries('panelsChanged')).toMatchObject([
      {valueBefore: 'E1 E2 E3 E4 D NS', valueAfter: 'E1 D ×2'},
    ]);
  });

  test('a judge who leaves takes only her own field on her own apparatus', async () => {
    const {callRoute, apparatusIds} = await createSetupCompetition(server);
    const program = await callRoute(
      'removePanelField',
      {field: 'E2'},
      {apparatusId: apparatusIds[0]},
    );
    expect(listPanelFields(program)).toEqual([
      ['E1 E3 E4 D NS', 'E1 E2 E3 E4 D NS'],
    ]);
  });

  test('the only E judge cannot leave', async () => {
    const {callRoute, apparatusIds} = await createMixedCompetition({
      panelFields: ['E1', 'D'],
    });
    await expect(
      callRoute(
        'removePanelField',
        {field: 'E1'},
        {apparatusId: apparatusIds[0]},
      ),
    ).rejects.toMatchObject({code: 'LAST_E_FIELD'});
  });

  test("a closed competition's panels cannot change", async () => {
    const {callRoute, apparatusIds} = await createMixedCompetition({
      status: 'closed',
    });
    await expect(
      callRoute('updatePanels', {apparatusIds, attemptCount: 2}),
    ).rejects.toMatchObject({code: 'COMPETITION_READ_ONLY'});
  });
});
