import {
  isScopeFinal,
  type AuditEntry,
  type ExportFormat,
  type FileContent,
  type RoutineScore,
  type SpreadsheetFormat,
} from '@chalkmark/contract';
import {createExportContext, type ExportJob} from './exportJob';
import type {MarkRow} from './loadBatches';
import type {PrintedPass} from './loadIssuedPasses';
import {buildDiplomas} from './pdf/diplomas';
import {buildPassSlips} from './pdf/passSlips';
import {buildProtocol} from './pdf/protocol';
import {buildScoreSlips} from './pdf/scoreSlips';
import {buildSignOffSheets} from './pdf/signOffSheets';
import {buildStartOrder} from './pdf/startOrder';
import {writePdf} from './pdf/writePdf';
import {buildResults} from './results';
import {deserializeRows, type SerializedRows} from './serializedRows';
import {buildAuditTable} from './tables/auditTable';
import {buildMarkTable} from './tables/markTable';
import {buildResultTables} from './tables/resultTables';
import {writeSpreadsheet} from './writeSpreadsheet';

/** Null if the scope holds nothing for the file. */
type RenderedFile = Promise<FileContent | null>;

type ScoreJob = ExportJob & {scores: SerializedRows<RoutineScore>[]};
type MarkJob = ScoreJob & {marks: SerializedRows<MarkRow>[]};

export function renderResults(
  job: ScoreJob & {format: ExportFormat},
): RenderedFile {
  const context = createExportContext(job);
  const results = buildResults(job, deserializeRows(job.scores));
  const label = {title: context.texts.titles.results, isFinal: results.isFinal};
  return job.format === 'pdf'
    ? writePdf(context, label, buildProtocol(context, results))
    : writeSpreadsheet(
        context,
        label,
        job.format,
        buildResultTables(context, results),
      );
}

export function renderDiplomas(
  job: ScoreJob & {maxRank: number | undefined},
): RenderedFile {
  const context = createExportContext(job);
  const results = buildResults(job, deserializeRows(job.scores));
  const label = {
    title: context.texts.titles.diplomas,
    isFinal: results.isFinal,
  };
  return writePdf(context, label, buildDiplomas(context, results, job.maxRank));
}

export function renderMarks(
  job: MarkJob & {format: SpreadsheetFormat},
): RenderedFile {
  const context = createExportContext(job);
  const table = buildMarkTable(context, deserializeRows(job.marks));
  const isFinal = isScopeFinal(
    job.program,
    job.scope,
    deserializeRows(job.scores),
  );
  return writeSpreadsheet(context, {title: table.name, isFinal}, job.format, [
    table,
  ]);
}

export function renderSignOffSheets(job: MarkJob): RenderedFile {
  const context = createExportContext(job);
  const scores = deserializeRows(job.scores);
  const label = {
    title: context.texts.titles.signOffSheet,
    isFinal: isScopeFinal(job.program, job.scope, scores),
  };
  return writePdf(
    context,
    label,
    buildSignOffSheets(context, scores, deserializeRows(job.marks)),
  );
}

export function renderAuditLog(
  job: ExportJob & {
    entries: SerializedRows<AuditEntry>[];
    format: SpreadsheetFormat;
  },
): RenderedFile {
  const context = createExportContext(job);
  const table = buildAuditTable(
    context,
    deserializeRows(job.entries).reverse(),
  );
  return writeSpreadsheet(context, {title: table.name}, job.format, [table]);
}

export function renderStartOrder(job: ExportJob): RenderedFile {
  const context = createExportContext(job);
  return writePdf(
    context,
    {title: context.terms.columns.startOrder},
    buildStartOrder(context),
  );
}

export function renderScoreSlips(job: ExportJob): RenderedFile {
  const context = createExportContext(job);
  return writePdf(
    context,
    {title: context.texts.titles.scoreSlips},
    buildScoreSlips(context),
  );
}

export function renderPassSlips(
  job: ExportJob & {passes: PrintedPass[]; serverUrl: string},
): RenderedFile {
  const context = createExportContext(job);
  return writePdf(
    context,
    {title: context.texts.titles.passSlips},
    buildPassSlips(context, job.passes, job.serverUrl),
  );
}
