import {toNameKey} from '@chalkmark/contract';
import fc from 'fast-check';
import {expect, it} from 'vitest';

import {planImport} from '../src';

fc.configureGlobal({seed: 6, numRuns: 200});

const EMPTY_PROGRAM = {
  categories: [],
  gymnasts: [],
  rounds: [],
  teamRankings: [],
};
const defaultNames = {round: 'Round 1', squad: 'Squad 1', teamRanking: 'Teams'};
const groupName = fc.constantFrom('A', 'a', 'B', 'constructor');
const importRows = fc.array(
  fc.record({
    category: groupName,
    round: fc.option(groupName),
    squad: fc.option(groupName),
    team: fc.option(groupName),
  }),
  {maxLength: 20},
);

function createPlan(rows) {
  let idCount = 0;
  return planImport(
    EMPTY_PROGRAM,
    {rows, defaultNames},
    () => `id${++idCount}`,
  );
}

const findById = (records, id) => records.find(record => record.id === id);

it('puts two rows in one squad exactly if their rounds and squads have the same names', () => {
  fc.assert(
    fc.property(importRows, rows => {
      const keys = rows.map(({round, squad}) => toNameKey(`${round}/${squad}`));
      const squadIds = createPlan(rows).gymnasts.map(
        gymnast => gymnast.squadId,
      );
      expect(squadIds.map(id => squadIds.indexOf(id))).toEqual(
        keys.map(key => keys.indexOf(key)),
      );
    }),
  );
});

it('puts every gymnast in the category that her row names', () => {
  fc.assert(
    fc.property(importRows, rows => {
      const {gymnasts, categories} = createPlan(rows);
      expect(
        gymnasts.map(({categoryId}) =>
          toNameKey(findById(categories, categoryId).name),
        ),
      ).toEqual(rows.map(row => toNameKey(row.category)));
    }),
  );
});

it('ranks teams in exactly the categories of their members', () => {
  fc.assert(
    fc.property(importRows, rows => {
      const {gymnasts, teamRanking} = createPlan(rows);
      const members = gymnasts.filter(gymnast => gymnast.teamId);
      expect(new Set(teamRanking?.categoryIds)).toEqual(
        new Set(members.map(member => member.categoryId)),
      );
    }),
  );
});
