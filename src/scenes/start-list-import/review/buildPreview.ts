import type {NewImport, Program} from '@chalkmark/contract';
import {
  listPreviewRows,
  parseStartList,
  planImport,
  type ImportOptions,
  type ImportPlan,
  type ParsedStartList,
  type PreviewRow,
  type Table,
} from '@chalkmark/start-list';
import {v4 as createUuid} from 'uuid';
import type {Translate} from 'i18n';

export interface ImportPreview extends ParsedStartList {
  previewRows: PreviewRow[];
  request: Omit<NewImport, 'id'>;
  plan: ImportPlan;
}

export function buildPreview(
  t: Translate,
  program: Program,
  table: Table,
  options: ImportOptions,
): ImportPreview {
  const parsed = parseStartList(table, options, {
    currentYear: new Date().getFullYear(),
    existingStartNumbers: program.gymnasts.map(gymnast => gymnast.startNo),
  });
  const request = {
    rows: parsed.gymnasts,
    defaultNames: {
      round: `${t('terms.columns.round')} 1`,
      squad: `${t('terms.columns.squad')} 1`,
      teamRanking: t('teams.title'),
    },
  };
  return {
    ...parsed,
    previewRows: listPreviewRows(table, options, parsed),
    request,
    plan: planImport(program, request, createUuid),
  };
}
