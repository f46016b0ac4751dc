import {MAX_FILE_BYTES} from '@chalkmark/contract';
import writeXlsxFile from 'write-excel-file/node';
import {expect, test} from '../../support/browser/browserTest';
import {clickButton} from '../../support/browser/buttonSteps';
import {
  chooseImportFile,
  fetchGymnasts,
  openStartList,
} from '../../support/browser/startListSteps';

const CSV =
  'Bib,Name,Club,Level,Coach\n1,Ida Moss,Oak,U10,Hill\n2,Bea Lind,Elm,U12,Dale';

async function openImport({server, openPage}, size = 'desktop') {
  const page = await openPage(size);
  const competition = await openStartList(server, page);
  await clickButton(page, 'Import');
  return {page, competition};
}

function getFirstPreviewCells(page) {
  return page
    .getByRole('table', {name: 'Preview'})
    .getByRole('row')
    .nth(1)
    .getByRole('cell');
}

test('the preview and the import follow a changed mapping', async ({
  server,
  openPage,
}) => {
  const {page, competition} = await openImport({server, openPage});
  await chooseImportFile(page, CSV);
  await clickButton(page, 'Club: C · Club');
  await page.getByRole('radio', {name: 'E · Coach'}).click();
  await page.getByRole('switch', {name: 'Last name comes first'}).click();
  await expect(getFirstPreviewCells(page)).toHaveText([
    '2',
    '1',
    'Moss',
    'Ida',
    'Hill',
    'U10',
  ]);

  await clickButton(page, 'Import 2 valid rows');
  await page.waitForURL('**/start-list');
  expect((await fetchGymnasts(competition))[0]).toMatchObject({
    lastName: 'Ida',
    clubName: 'Hill',
  });
});

test('a file that is not UTF-8 is rejected with advice', async ({
  server,
  openPage,
}) => {
  const {page} = await openImport({server, openPage});
  await chooseImportFile(
    page,
    Buffer.from('Name;Verein\nJörg Müller;TSV', 'latin1'),
  );
  await expect(page.getByRole('alert')).toContainText(
    'Save it as “CSV UTF-8”, or import the workbook',
  );
});

test('a file over 5 MB is rejected without a connection', async ({
  server,
  openPage,
}) => {
  const {page} = await openImport({server, openPage});
  await page.route('**/start-list-sheets', route => route.abort());
  await chooseImportFile(page, Buffer.alloc(MAX_FILE_BYTES + 1));
  await expect(page.getByRole('alert')).toContainText('larger than 5 MB');
});

test('pasted rows without start numbers are numbered and imported on a phone', async ({
  server,
  openPage,
}) => {
  const {page} = await openImport({server, openPage}, 'phone');
  await page
    .getByRole('textbox', {name: 'Pasted rows'})
    .fill('Jméno\tOddíl\tKategorie\nŽofie Černá\tSokol Brno\tŽákyně');
  await clickButton(page, 'Preview pasted rows');
  await expect(page.getByText('New category: Žákyně')).toBeVisible();
  await clickButton(page, 'Import 1 valid row');
  await expect(
    page.getByRole('button', {name: /^1 Žofie Černá/}),
  ).toBeVisible();
});

test('another sheet of a workbook can be chosen', async ({
  server,
  openPage,
}) => {
  const {page} = await openImport({server, openPage});
  const workbook = await writeXlsxFile([
    {
      sheet: 'Girls',
      data: [
        ['Bib', 'Name'],
        [1, 'Ida Moss'],
      ],
    },
    {
      sheet: 'Boys',
      data: [
        ['Name', 'Bib'],
        ['Tom Reed', 9],
      ],
    },
  ]).toBuffer();
  await chooseImportFile(page, workbook, 'entries.xlsx');
  await clickButton(page, 'Sheet: Girls');
  await page.getByRole('radio', {name: 'Boys'}).click();
  await expect(getFirstPreviewCells(page)).toHaveText([
    '2',
    '9',
    'Tom',
    'Reed',
    'Open',
  ]);
});

test('a retry after a lost response imports no gymnast twice', async ({
  server,
  openPage,
}) => {
  const {page, competition} = await openImport({server, openPage});
  await chooseImportFile(page, CSV);
  await page.route(
    '**/imports',
    async route => {
      await route.fetch();
      await route.abort();
    },
    {times: 1},
  );
  await clickButton(page, 'Import 2 valid rows');
  await expect(page.getByRole('alert')).toContainText('No connection');

  await clickButton(page, 'Import 2 valid rows');
  await page.waitForURL('**/start-list');
  expect(await fetchGymnasts(competition)).toHaveLength(2);
});

test('an import can be undone later from the start list', async ({
  server,
  openPage,
}) => {
  const {page} = await openImport({server, openPage});
  await chooseImportFile(page, CSV);
  await clickButton(page, 'Import 2 valid rows');
  await clickButton(page, 'Import, categories, squads and teams');
  await clickButton(page, 'Undo an import');
  await clickButton(page, 'Undo import');
  await expect(
    page.getByRole('heading', {name: 'No gymnasts yet'}),
  ).toBeVisible();
});
