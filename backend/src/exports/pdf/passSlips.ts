import {buildSignInLink} from '@chalkmark/contract';
import {formatDay, joinDetails} from '@chalkmark/terms';
import type {Column, Content} from 'pdfmake/interfaces';
import type {ExportContext} from '../exportJob';
import {getApparatusName} from '../labels';
import type {PrintedPass} from '../loadIssuedPasses';
import {PRODUCT_NAME} from './artwork';
import {createDocument} from './pageLayout';
import {SLIP_LAYOUT, SLIP_PADDING} from './pdfTable';
import {CONTENT_WIDTHS, STYLES} from './theme';
import type {PdfDocument} from './writePdf';

const SLIP_WIDTH = CONTENT_WIDTHS.portrait - 2 * SLIP_PADDING - 1;
const QR_SIZE = 124;
const QR_GAP = 16;

function renderCredential(label: string, value: string, width: number): Column {
  return {
    width,
    stack: [
      {text: label, ...STYLES.caption},
      {text: value, ...STYLES.heading, characterSpacing: 0.5},
    ],
  };
}

function renderSlip(
  context: ExportContext,
  pass: PrintedPass,
  serverUrl: string,
): Content {
  const {program, language, terms} = context;
  const texts = context.texts.passSlip;
  const {name, code} = program.competition;
  const {password} = pass;
  const categoryNames = pass.categoryIds?.flatMap(
    id => program.categoriesById.get(id)?.name ?? [],
  );
  const days = pass.validDays.map(day => formatDay(day, language));
  return {
    columnGap: QR_GAP,
    columns: [
      {
        width: SLIP_WIDTH - QR_SIZE - QR_GAP,
        stack: [
          {text: joinDetails(PRODUCT_NAME, name), ...STYLES.caption},
          {text: pass.label, ...STYLES.heading},
          joinDetails(
            terms.roles[pass.role],
            getApparatusName(context, pass.apparatusId),
            pass.fields.join(' '),
            categoryNames?.join(', '),
          ),
          `${texts.validDays} ${days.join(', ')}`,
          {
            columns: [
              renderCredential(texts.code, code, 110),
              renderCredential(texts.password, password, 240),
            ],
            margin: [0, 8, 0, 6],
          },
          {text: texts.formatInstructions(serverUrl), fontSize: 8},
        ],
      },
      {
        width: QR_SIZE,
        stack: [
          {
            qr: buildSignInLink(serverUrl, {code, password}),
            fit: QR_SIZE,
            eccLevel: 'M',
            alignment: 'right',
          },
        ],
      },
    ],
  };
}

export function buildPassSlips(
  context: ExportContext,
  passes: PrintedPass[],
  serverUrl: string,
): PdfDocument {
  const body = passes.map(pass => [renderSlip(context, pass, serverUrl)]);
  return createDocument(context, context.texts.titles.passSlips, 'portrait', [
    [
      {
        layout: SLIP_LAYOUT,
        table: {widths: [SLIP_WIDTH], dontBreakRows: true, body},
      },
    ],
  ]);
}
