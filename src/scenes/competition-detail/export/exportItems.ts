import {
  SPREADSHEET_FORMATS,
  type ExportFormat,
  type ExportScope,
} from '@chalkmark/contract';
import Award from 'lucide-react-native/icons/award';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Signature from 'lucide-react-native/icons/signature';
import Table from 'lucide-react-native/icons/table';
import ZapOff from 'lucide-react-native/icons/zap-off';
import type {IconComponent} from 'components/types';
import type {FileRequest} from 'scenes/shared/exports/useFileExport';

export const EXPORT_GROUPS = [
  {
    name: 'results',
    kinds: ['results', 'protocol', 'diplomas', 'signOffSheets'],
  },
  {name: 'preparation', kinds: ['startOrder', 'scoreSlips']},
  {name: 'records', kinds: ['marks', 'auditLog']},
] as const;

export type ExportKind = (typeof EXPORT_GROUPS)[number]['kinds'][number];

/** The results CSV is absent, because it is the tab's main action. */
export const EXPORT_ITEMS: Record<
  ExportKind,
  {icon: IconComponent; formats: readonly ExportFormat[]}
> = {
  results: {icon: FileSpreadsheet, formats: ['xlsx']},
  protocol: {icon: FileText, formats: ['pdf']},
  diplomas: {icon: Award, formats: ['pdf']},
  signOffSheets: {icon: Signature, formats: ['pdf']},
  startOrder: {icon: ListOrdered, formats: ['pdf']},
  scoreSlips: {icon: ZapOff, formats: ['pdf']},
  marks: {icon: Table, formats: SPREADSHEET_FORMATS},
  auditLog: {icon: ScrollText, formats: SPREADSHEET_FORMATS},
};

export interface ExportSelection {
  kind: ExportKind;
  format: ExportFormat;
  /** For diplomas. Absent means all gymnasts. */
  maxRank?: number;
}

export function createFileRequest(
  competitionId: string,
  scope: ExportScope,
  {kind, format, maxRank}: ExportSelection,
): FileRequest {
  return ({repositories: {exports: repository}, language, exportId}) => {
    const params = {competitionId};
    const query = {...scope, language, exportId};
    const spreadsheetFormat = format === 'xlsx' ? format : 'csv';
    switch (kind) {
      case 'results':
      case 'protocol':
        return repository.exportResults({params, query: {...query, format}});
      case 'diplomas':
        return repository.exportDiplomas({params, query: {...query, maxRank}});
      case 'signOffSheets':
        return repository.exportSignOffSheets({params, query});
      case 'startOrder':
        return repository.exportStartOrder({params, query});
      case 'scoreSlips':
        return repository.exportScoreSlips({params, query});
      case 'marks':
        return repository.exportMarks({
          params,
          query: {...query, format: spreadsheetFormat},
        });
      case 'auditLog':
        return repository.exportAuditLog({
          params,
          query: {language, exportId, format: spreadsheetFormat},
        });
    }
  };
}
