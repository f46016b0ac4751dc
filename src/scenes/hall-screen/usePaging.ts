import {useEffect, useEffectEvent, useState} from 'react';
import {
  findNextPage,
  findPage,
  type Page,
  type PageCursor,
  type PagedRanking,
} from './paging';

const PAGE_DURATION_MS = 10_000;

/** Cycles through the pages of `rankings`. A change to the rows does not restart the timer of the current page. */
export function usePaging(
  rankings: readonly PagedRanking[],
  pageSize: number,
): Page | null {
  const [cursor, setCursor] = useState<PageCursor | null>(null);
  const page = findPage(rankings, cursor, pageSize);
  // Without this, an earlier ranking that gets its first score would replace the page before its time.
  if (page && page.rankingId !== cursor?.rankingId) {
    setCursor(page);
  }
  const advancePage = useEffectEvent(() =>
    setCursor(page && findNextPage(rankings, page, pageSize)),
  );
  useEffect(() => {
    const timer = setInterval(() => advancePage(), PAGE_DURATION_MS);
    return () => clearInterval(timer);
  }, [page?.rankingId, page?.rowIndex, pageSize]);
  return page;
}
