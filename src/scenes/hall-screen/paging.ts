/** A ranking with a `rowCount` of 0 has no pages, but keeps its position in the cycle. */
export interface PagedRanking {
  id: string;
  rowCount: number;
}

/** Names a row instead of a page, so that it stays valid when the page size changes. */
export interface PageCursor {
  rankingId: string;
  rowIndex: number;
}

export interface Page extends PageCursor {
  pageIndex: number;
  pageCount: number;
}

function createPage(
  ranking: PagedRanking,
  rowIndex: number,
  pageSize: number,
): Page {
  const pageIndex = Math.floor(rowIndex / pageSize);
  return {
    rankingId: ranking.id,
    rowIndex: pageIndex * pageSize,
    pageIndex,
    pageCount: Math.ceil(ranking.rowCount / pageSize),
  };
}

/**
 * Returns the page that holds the row at `cursor`. If there is no such row, returns the first page of the next
 * ranking that has rows, or null if none has.
 */
export function findPage(
  rankings: readonly PagedRanking[],
  cursor: PageCursor | null,
  pageSize: number,
): Page | null {
  const index = rankings.findIndex(({id}) => id === cursor?.rankingId);
  const ranking = rankings[index];
  if (cursor && ranking && cursor.rowIndex < ranking.rowCount) {
    return createPage(ranking, cursor.rowIndex, pageSize);
  }
  const nextRanking = [
    ...rankings.slice(index + 1),
    ...rankings.slice(0, index + 1),
  ].find(({rowCount}) => rowCount > 0);
  return nextRanking ? createPage(nextRanking, 0, pageSize) : null;
}

export function findNextPage(
  rankings: readonly PagedRanking[],
  page: Page,
  pageSize: number,
): Page | null {
  return findPage(
    rankings,
    {rankingId: page.rankingId, rowIndex: page.rowIndex + pageSize},
    pageSize,
  );
}
