import {readFile} from 'node:fs/promises';
import {signInAdmin} from './browserTest';

export function openExportTab(page, competition) {
  return signInAdmin(
    page,
    competition.club.admin,
    `competitions/${competition.id}/export`,
  );
}

/** Presses the button `name` and returns the file that it downloads. */
export async function downloadFile(page, name) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', {name, exact: true}).click(),
  ]);
  return {
    name: download.suggestedFilename(),
    bytes: await readFile(await download.path()),
  };
}
