import {isScopeFinal, type FileContent} from '@chalkmark/contract';
import {noop} from 'es-toolkit';
import {openDatabase} from '../database/database';
import {runSnapshot} from '../database/transaction';
import {loadProgram} from '../program/loadProgram';
import {
  createExportContext,
  type ExportContent,
  type ExportContext,
  type ExportJob,
} from './exportJob';
import {loadExportData, type ExportData} from './loadExportData';
import {buildDiplomas} from './pdf/diplomas';
import {buildPassSlips} from './pdf/passSlips';
import {buildProtocol} from './pdf/protocol';
import {buildScoreSlips} from './pdf/scoreSlips';
import {buildSignOffSheets} from './pdf/signOffSheets';
import {buildStartOrder} from './pdf/startOrder';
import {writePdf} from './pdf/writePdf';
import {buildResults} from './results';
import {buildAuditTable} from './tables/auditTable';
import {buildMarkTable} from './tables/markTable';
import {buildResultTables} from './tables/resultTables';
import {writeSpreadsheet} from './writeSpreadsheet';

async function writeFile(
  context: ExportContext,
  content: ExportContent,
  {scores, marks, auditEntries}: ExportData,
): Promise<FileContent | null> {
  const {
    program,
    scope,
    terms,
    texts: {titles},
  } = context;
  switch (content.kind) {
    case 'results': {
      const results = await buildResults(context, scores);
      const label = {title: titles.results, isFinal: results.isFinal};
      return content.format === 'pdf'
        ? writePdf(context, label, buildProtocol(context, results))
        : writeSpreadsheet(
            context,
            label,
            buildResultTables(context, results),
            content.format,
          );
    }
    case 'diplomas': {
      const results = await buildResults(context, scores);
      return writePdf(
        context,
        {title: titles.diplomas, isFinal: results.isFinal},
        buildDiplomas(context, results, content.maxRank),
      );
    }
    case 'marks':
      return writeSpreadsheet(
        context,
        {title: titles.marks, isFinal: isScopeFinal(program, scope, scores)},
        [buildMarkTable(context, marks)],
        content.format,
      );
    case 'signOffSheets':
      return writePdf(
        context,
        {
          title: titles.signOffSheet,
          isFinal: isScopeFinal(program, scope, scores),
        },
        buildSignOffSheets(context, scores, marks),
      );
    case 'auditLog': {
      const table = buildAuditTable(context, auditEntries.reverse());
      return writeSpreadsheet(
        context,
        {title: table.name},
        [table],
        content.format,
      );
    }
    case 'startOrder':
      return writePdf(
        context,
        {title: terms.columns.startOrder},
        buildStartOrder(context),
      );
    case 'scoreSlips':
      return writePdf(
        context,
        {title: titles.scoreSlips},
        buildScoreSlips(context),
      );
    case 'passSlips':
      return writePdf(
        context,
        {title: titles.passSlips},
        buildPassSlips(context, content.passes, content.serverUrl),
      );
  }
}

/**
 * Builds one file from one snapshot, in a worker. It reads on its own connection, so it uses neither the main thread nor its pool.
 * Returns null if the scope holds nothing for the file.
 */
export async function renderExport(
  job: ExportJob,
  onProgress: (percentage: number) => void,
): Promise<FileContent | null> {
  const {request} = job;
  // A connection failure also rejects the running query, and the main thread logs that.
  const pool = openDatabase(job.databaseUrl, {warn: noop, debug: noop});
  const input = await runSnapshot(pool, async database => {
    const program = await loadProgram(database, request.competitionId);
    const context = createExportContext(job, program, onProgress);
    return {
      context,
      data: await loadExportData(database, context, request.kind),
    };
  }).finally(() => pool.$client.end());
  input.context.reportProgress('loading', 1);
  return writeFile(input.context, request, input.data);
}
