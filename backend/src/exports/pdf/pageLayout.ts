import {formatDateTime, joinDetails} from '@chalkmark/terms';
import {chunk} from 'es-toolkit';
import type {Content, ContentStack, PageOrientation} from 'pdfmake/interfaces';
import type {ExportContext} from '../exportJob';
import {formatFinality, formatVenueAndDates} from '../labels';
import {createTimeFormatter} from '../tables/table';
import {createLogo} from './artwork';
import {PAGE_MARGIN, STYLES} from './theme';
import type {PdfDocument} from './writePdf';

const SIGNATURE_WIDTH = 160;
const SIGNATURES_PER_ROW = 3;

/** Starts each of `sections` on a new page, between the competition's header and a footer with the page number. */
export function createDocument(
  context: ExportContext,
  title: string,
  pageOrientation: PageOrientation,
  sections: Content[][],
): PdfDocument {
  const {program, language, texts, createdAt} = context;
  const {name, timeZone} = program.competition;
  const localTime = formatDateTime(
    createTimeFormatter(timeZone)(createdAt),
    language,
  );
  const venueAndDates = formatVenueAndDates(context);
  return {
    pageOrientation,
    pageMargins: [PAGE_MARGIN, 62, PAGE_MARGIN, 50],
    header: () => ({
      columns: [
        {text: joinDetails(name, title), bold: true, marginTop: 3},
        {...createLogo(), width: 80},
      ],
      columnGap: 16,
      margin: [PAGE_MARGIN, 22, PAGE_MARGIN, 0],
    }),
    footer: (page, pageCount) => ({
      columns: [
        venueAndDates,
        {
          text: joinDetails(
            `${texts.snapshotTime} ${localTime}`,
            texts.formatPageNumber(page, pageCount),
          ),
          width: 170,
          alignment: 'right',
        },
      ],
      ...STYLES.caption,
      margin: [PAGE_MARGIN, 12, PAGE_MARGIN, 0],
    }),
    content: sections.map(section => ({section})),
  };
}

/** A heading with "provisional" or "final" at its right. */
export function createResultHeading(
  context: ExportContext,
  heading: string,
  isFinal: boolean,
  width: number,
): Content {
  const finalityWidth = 90;
  return {
    columns: [
      {text: heading, ...STYLES.heading, width: width - finalityWidth},
      {
        text: formatFinality(context, isFinal).toUpperCase(),
        bold: true,
        alignment: 'right',
        marginTop: 6,
      },
    ],
  };
}

/** An empty line to write on, with `label` under it. */
export function createBlankLine(
  label: string,
  width: number,
): ContentStack & {width: number} {
  return {
    width,
    stack: [
      {
        canvas: [
          {type: 'line', x1: 0, y1: 0, x2: width, y2: 0, lineWidth: 0.5},
        ],
      },
      {text: label, ...STYLES.caption, marginTop: 2},
    ],
  };
}

/** Repeats `heading`, so that the signatures keep their context after a page break. */
export function createSignatureBlock(
  heading: string,
  notes: string[],
  signers: string[],
): Content {
  return {
    unbreakable: true,
    marginTop: 8,
    stack: [
      {
        text: [{text: `${heading}: `, bold: true}, notes.join(' ')],
        fontSize: 8,
      },
      ...chunk(signers, SIGNATURES_PER_ROW).map(labels => ({
        columns: labels.map(label => createBlankLine(label, SIGNATURE_WIDTH)),
        columnGap: 24,
        marginTop: 28,
      })),
    ],
  };
}
