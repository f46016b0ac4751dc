import type {Gymnast} from '@chalkmark/contract';
import {FIELDS} from '@chalkmark/scoring';
import {formatActor} from '@chalkmark/terms';
import {groupBy, sortBy} from 'es-toolkit';
import type {ExportContext} from '../exportJob';
import {getApparatusName} from '../labels';
import type {MarkRow} from '../loadExportData';
import {createGymnastColumns} from './commonColumns';
import {
  createColumn,
  createTable,
  createTimeFormatter,
  type Column,
  type Table,
} from './table';

/** Lists `marks` by start number, apparatus, attempt and field, with each field's history in order. */
export function buildMarkTable(
  context: ExportContext,
  marks: MarkRow[],
): Table {
  const {program, language, terms, texts} = context;
  const formatTime = createTimeFormatter(program.competition.timeZone);
  const apparatusIds = program.apparatus.map(({id}) => id);
  const marksByGymnastId = groupBy(marks, mark => mark.gymnastId);
  const items = sortBy(program.gymnasts, ['startNo']).flatMap(gymnast =>
    sortBy(marksByGymnastId[gymnast.id] ?? [], [
      mark => apparatusIds.indexOf(mark.apparatusId),
      'attempt',
      mark => FIELDS.indexOf(mark.field),
      'revision',
    ]).map(mark => ({gymnast, mark})),
  );
  const columns: Column<{gymnast: Gymnast; mark: MarkRow}>[] = [
    ...Object.values(createGymnastColumns(context)),
    createColumn(terms.columns.apparatus, 'text', ({mark}) =>
      getApparatusName(context, mark.apparatusId),
    ),
    createColumn(terms.columns.attempt, 'integer', ({mark}) => mark.attempt),
    createColumn(terms.columns.field, 'text', ({mark}) => mark.field),
    createColumn(terms.columns.mark, 'score', ({mark}) => mark.value),
    createColumn(terms.columns.status, 'text', ({mark}) =>
      mark.supersedeCause
        ? texts.supersedeCauses[mark.supersedeCause]
        : terms.statuses[mark.state],
    ),
    createColumn(texts.columns.enteredBy, 'text', ({mark}) =>
      formatActor(mark.actor, language),
    ),
    createColumn(terms.columns.time, 'time', ({mark}) =>
      formatTime(mark.serverReceivedAt),
    ),
    createColumn(texts.columns.deviceTime, 'time', ({mark}) =>
      formatTime(mark.clientCreatedAt),
    ),
  ];
  return createTable(texts.titles.marks, items, columns);
}
