import Papa from 'papaparse';
import readXlsxFile from 'read-excel-file/node';
import {extractText} from 'unpdf';

/** Returns every row, the header included. */
export function readCsvRows({bytes}, delimiter = ',') {
  return Papa.parse(new TextDecoder().decode(bytes), {
    delimiter,
    skipEmptyLines: true,
  }).data;
}

/** Returns the rows under the header, keyed by column title. */
export function readCsvRecords(file) {
  const [titles, ...rows] = readCsvRows(file);
  return rows.map(row =>
    Object.fromEntries(titles.map((title, index) => [title, row[index]])),
  );
}

export function readXlsxSheets({bytes}) {
  return readXlsxFile(Buffer.from(bytes));
}

/** Returns each page's text in drawing order, with single spaces. */
export async function readPdfPages({bytes}) {
  const {text} = await extractText(new Uint8Array(bytes));
  return text.map(page => page.replace(/\s+/g, ' '));
}
