import {expect} from './browserTest';
import {getButton} from './buttonSteps';
import {openCompetition} from './competitionSteps';

/** Opens the Progress tab as the administrator, in a browser context of its own. */
export function openProgress(openPage, competition, size = 'desktop') {
  return openCompetition(openPage, competition, 'progress', size);
}

/** With two attempts, `apparatusName` ends with the attempt: "Vault 2". */
export function getProgressCell(page, startNo, apparatusName = 'Beam') {
  return page.getByLabel(new RegExp(`^${startNo} .* · ${apparatusName} · `));
}

/** `expected` is the status and any total, such as "Partial" or "Complete · 13.150". */
export async function expectProgress(
  page,
  startNo,
  expected,
  apparatusName = 'Beam',
) {
  await expect(
    getProgressCell(page, startNo, apparatusName),
  ).toHaveAccessibleName(new RegExp(` · ${expected}$`));
}

export function getOpenItems(page) {
  return page.getByRole('region', {name: 'Needs action'});
}

export function getScoreSummary(page) {
  return page.getByRole('region', {name: 'Score', exact: true});
}

/** Matches entries of the audit log and of a routine's history. */
export function getAuditEntries(page, text) {
  return page.getByRole('article').filter({hasText: text});
}

/** Chooses one of the open dialog's common reasons and confirms it. */
export async function saveWithReason(page, reason, confirmLabel = 'Save') {
  await page.getByRole('radio', {name: reason}).click();
  await getButton(page.getByRole('dialog'), confirmLabel).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

export async function openPaperEntry(page) {
  await getButton(page, 'Paper slips').click();
  await expect(page.getByLabel('Start number')).toBeFocused();
}

/** Types each of `texts`, followed by Enter. The first is the start number. */
export async function typePaperSlip(page, texts) {
  await page.keyboard.type(texts.map(text => `${text}\n`).join(''));
}
