import {expect, signInPass} from './browserTest';

export async function openViewerPage(openPage, competition, size = 'tablet') {
  const page = await openPage(size);
  await signInPass(page, await competition.createPass({role: 'viewer'}));
  return page;
}

export function getRankingRows(page) {
  return page.locator('[role=rowgroup] [aria-rowindex]');
}

/** Rows are recycled or animated, so their order on screen is not their order in the document. */
export function readRowsTopDown(rows) {
  return rows.evaluateAll(elements =>
    elements
      .sort(
        (a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top,
      )
      .map(element => element.innerText.replace(/\s+/g, ' ').trim()),
  );
}

export function expectRowOrder(rows, expectedPatterns) {
  return expect
    .poll(() => readRowsTopDown(rows))
    .toEqual(expectedPatterns.map(pattern => expect.stringMatching(pattern)));
}
