import type {AuditEntry} from '@chalkmark/contract';
import {
  formatActor,
  formatAuditAction,
  formatAuditValues,
} from '@chalkmark/terms';
import type {ExportContext} from '../exportJob';
import {getApparatusName} from '../labels';
import {
  createColumn,
  createTable,
  createTimeFormatter,
  type Column,
  type Table,
} from './table';

export function buildAuditTable(
  context: ExportContext,
  entries: AuditEntry[],
): Table {
  const {program, language, terms, texts} = context;
  const formatTime = createTimeFormatter(program.competition.timeZone);
  const columns: Column<AuditEntry>[] = [
    createColumn(terms.columns.time, 'time', ({at}) => formatTime(at)),
    createColumn(texts.columns.action, 'text', ({action}) =>
      formatAuditAction(action, language),
    ),
    createColumn(texts.columns.actor, 'text', ({actor}) =>
      formatActor(actor, language),
    ),
    createColumn(texts.columns.target, 'text', ({targetName}) => targetName),
    createColumn(terms.columns.apparatus, 'text', ({apparatusId}) =>
      getApparatusName(context, apparatusId),
    ),
    createColumn(terms.columns.attempt, 'integer', ({attempt}) => attempt),
    createColumn(terms.columns.field, 'text', ({field}) => field),
    createColumn(
      texts.columns.valueBefore,
      'text',
      entry => formatAuditValues(entry, language).before,
    ),
    createColumn(
      texts.columns.valueAfter,
      'text',
      entry => formatAuditValues(entry, language).after,
    ),
    createColumn(terms.columns.reason, 'text', ({reason}) => reason),
    createColumn(
      texts.columns.deviceTime,
      'time',
      ({deviceTime}) => deviceTime && formatTime(deviceTime),
    ),
  ];
  return createTable(texts.titles.auditLog, entries, columns);
}
