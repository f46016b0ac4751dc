import {createTestCompetition} from '../testCompetition';
import {signInAdmin} from './browserTest';
import {clickButton} from './buttonSteps';

/** Opens the Start list tab of a new competition, which by default is an empty draft. */
export async function openStartList(
  server,
  page,
  options = {status: 'draft', categoryNames: []},
) {
  const competition = await createTestCompetition(server, options);
  await signInAdmin(
    page,
    competition.club.admin,
    `competitions/${competition.id}/start-list`,
  );
  return competition;
}

/** On the import screen, picks a file with `content`, which is text or bytes. */
export async function chooseImportFile(page, content, name = 'entries.csv') {
  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(page, 'Choose file');
  await (
    await fileChooser
  ).setFiles({
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  });
}

export async function fetchGymnasts({adminApi, params}) {
  return (await adminApi.getProgram({params})).gymnasts;
}
