import {describeRules, joinDetails} from '@chalkmark/terms';
import type {Content} from 'pdfmake/interfaces';
import type {ExportContext} from '../exportJob';
import {getEventName} from '../labels';
import type {Results} from '../results';
import {listCategoryColumns} from './categoryProtocol';
import {
  createDocument,
  createResultHeading,
  createSignatureBlock,
} from './pageLayout';
import {createPdfTable, type PdfColumn} from './pdfTable';
import {listTeamColumns, listTeamLines} from './teamProtocol';
import {CONTENT_WIDTHS} from './theme';
import type {PdfDocument} from './writePdf';

interface ProtocolSection<Item> {
  heading: string;
  isFinal: boolean;
  columnsByTable: PdfColumn<Item>[][];
  items: Item[];
  notes: string[];
}

function renderSection<Item>(
  context: ExportContext,
  {heading, isFinal, columnsByTable, items, notes}: ProtocolSection<Item>,
): Content[] {
  const width = CONTENT_WIDTHS.landscape;
  return [
    ...columnsByTable.map(columns =>
      createPdfTable(context, {
        heading: createResultHeading(context, heading, isFinal, width),
        width,
        columns,
        items,
      }),
    ),
    createSignatureBlock(
      heading,
      notes,
      Object.values(context.texts.signatures),
    ),
  ];
}

export function buildProtocol(
  context: ExportContext,
  results: Results,
): PdfDocument {
  const {titles, protocol} = context.texts;
  const categorySections = results.categories.map(section =>
    renderSection(context, {
      heading: joinDetails(section.category.name, getEventName(context)),
      isFinal: section.isFinal,
      columnsByTable: listCategoryColumns(context, section),
      items: section.entries,
      notes: [
        describeRules(section.category, context.language),
        ...(context.scope.apparatusId ? [] : [protocol.allAroundLegend]),
        protocol.scoreLegend,
      ],
    }),
  );
  const teamSections = results.teamRankings.map(
    ({teamRanking, isFinal, entries}) =>
      renderSection(context, {
        heading: joinDetails(teamRanking.name, titles.teams),
        isFinal,
        columnsByTable: listTeamColumns(context, entries),
        items: listTeamLines(entries),
        notes: [protocol.formatTeamRule(teamRanking.countingScoreCount)],
      }),
  );
  return createDocument(context, titles.results, 'landscape', [
    ...categorySections,
    ...teamSections,
  ]);
}
