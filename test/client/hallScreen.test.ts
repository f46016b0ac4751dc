import {indexProgram} from '@chalkmark/contract';
import {range, sumBy} from 'es-toolkit';
import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {
  listRunningCategories,
  listRunningRounds,
  listScoreTiles,
} from 'scenes/hall-screen/hallContent';
import {computeRowLayout, computeTileGrid} from 'scenes/hall-screen/layout';
import {findNextPage, findPage} from 'scenes/hall-screen/paging';

fc.configureGlobal({seed: 5, numRuns: 300});

const pageSizes = fc.integer({min: 1, max: 20});
const rankingLists = fc
  .array(fc.nat(45), {minLength: 1, maxLength: 6})
  .filter(rowCounts => rowCounts.some(rowCount => rowCount > 0))
  .map(rowCounts =>
    rowCounts.map((rowCount, index) => ({id: `ranking${index}`, rowCount})),
  );

function listAllRows(rankings) {
  return rankings.flatMap(({id, rowCount}) =>
    range(rowCount).map(index => `${id}/${index}`),
  );
}

function listPageRows(rankings, page, pageSize) {
  return listAllRows(rankings.filter(({id}) => id === page.rankingId)).slice(
    page.rowIndex,
    page.rowIndex + pageSize,
  );
}

describe('paging', () => {
  test('one cycle shows every row once, in order, and then starts again', () => {
    fc.assert(
      fc.property(rankingLists, pageSizes, (rankings, pageSize) => {
        const pageCount = sumBy(rankings, ({rowCount}) =>
          Math.ceil(rowCount / pageSize),
        );
        const firstPage = findPage(rankings, null, pageSize);
        const shownRows = [];
        let page = firstPage;
        for (let index = 0; index < pageCount; index++) {
          shownRows.push(...listPageRows(rankings, page, pageSize));
          page = findNextPage(rankings, page, pageSize);
        }
        expect(shownRows).toEqual(listAllRows(rankings));
        expect(page).toEqual(firstPage);
      }),
    );
  });

  test("a resize keeps the page's first row on screen", () => {
    fc.assert(
      fc.property(
        fc.nat(99),
        pageSizes,
        pageSizes,
        (rowIndex, sizeBefore, sizeAfter) => {
          const rankings = [{id: 'a', rowCount: 100}];
          const page = findPage(
            rankings,
            {rankingId: 'a', rowIndex},
            sizeBefore,
          );
          expect(
            listPageRows(
              rankings,
              findPage(rankings, page, sizeAfter),
              sizeAfter,
            ),
          ).toContain(`a/${page.rowIndex}`);
        },
      ),
    );
  });

  test('a page is never empty after its ranking changes', () => {
    fc.assert(
      fc.property(
        rankingLists,
        fc.nat(8),
        fc.nat(60),
        pageSizes,
        (rankings, rankingIndex, rowIndex, pageSize) => {
          const page = findPage(
            rankings,
            {rankingId: `ranking${rankingIndex}`, rowIndex},
            pageSize,
          );
          expect(listPageRows(rankings, page, pageSize)).not.toEqual([]);
        },
      ),
    );
  });

  test('a ranking that loses its rows is followed by the next one, not the first', () => {
    const rankings = [
      {id: 'a', rowCount: 3},
      {id: 'b', rowCount: 0},
      {id: 'c', rowCount: 3},
    ];
    expect(findPage(rankings, {rankingId: 'b', rowIndex: 0}, 8).rankingId).toBe(
      'c',
    );
  });

  test('there is no page before the first score', () => {
    expect(findPage([{id: 'a', rowCount: 0}], null, 8)).toBeNull();
  });
});

describe('layout', () => {
  const lengths = fc.integer({min: 100, max: 4000});
  const scales = fc.double({min: 0.4, max: 4, noNaN: true});

  test('a page holds only whole rows', () => {
    fc.assert(
      fc.property(lengths, scales, (areaHeight, scale) => {
        const {pageSize, rowHeight} = computeRowLayout(areaHeight, scale);
        expect(pageSize * rowHeight).toBeLessThanOrEqual(areaHeight);
        expect(pageSize * (rowHeight + 1)).toBeGreaterThan(areaHeight);
      }),
    );
  });

  test('every tile fits its area', () => {
    const gap = 12;
    fc.assert(
      fc.property(
        lengths,
        lengths,
        fc.integer({min: 1, max: 8}),
        scales,
        (width, height, tileCount, scale) => {
          const tile = computeTileGrid({width, height}, tileCount, gap, scale);
          const columnCount = Math.floor((width + gap) / (tile.width + gap));
          const rowCount = Math.floor((height + gap) / (tile.height + gap));
          expect(columnCount * rowCount).toBeGreaterThanOrEqual(tileCount);
        },
      ),
    );
  });
});

describe('content', () => {
  const TODAY = '2030-05-04';
  const names = ['girls', 'boys', 'unscheduled'];
  // Each name is the id of a category and of its only gymnast, apparatus, round and squad.
  const program = indexProgram({
    apparatus: names.map(id => ({id})),
    categories: names.map(id => ({
      id,
      panels: [{apparatusId: id}],
      isHeldBack: id === 'boys',
    })),
    gymnasts: names.map(id => ({
      id,
      categoryId: id,
      squadId: id === 'unscheduled' ? null : id,
    })),
    rounds: ['girls', 'boys'].map(id => ({id, date: TODAY, squads: [{id}]})),
    teamRankings: [],
  });

  function createScore(id, time) {
    return {
      gymnastId: id,
      apparatusId: id,
      updatedAt: `${TODAY}T${time}:00.000Z`,
    };
  }

  function listCategoryIds(scores) {
    return listRunningCategories(
      program,
      listRunningRounds(program, scores, TODAY),
    ).map(({id}) => id);
  }

  test("the day starts with its first round's categories and those in no round", () => {
    expect(listCategoryIds([])).toEqual(['girls', 'unscheduled']);
  });

  test('the first score of a later round replaces the earlier round', () => {
    expect(
      listCategoryIds([
        createScore('girls', '10:00'),
        createScore('boys', '13:00'),
      ]),
    ).toEqual(['boys', 'unscheduled']);
  });

  test('rounds that run side by side are both shown', () => {
    expect(
      listCategoryIds([
        createScore('girls', '10:00'),
        createScore('boys', '10:02'),
      ]),
    ).toEqual(names);
  });

  test("a held-back category's score is not shown on a shared apparatus", () => {
    const score = {...createScore('boys', '10:00'), apparatusId: 'girls'};
    expect(listScoreTiles(program, program.categories, [score])[0]).toEqual({
      apparatus: {id: 'girls'},
      routine: undefined,
    });
  });
});
