import {
  MAX_CATEGORY_COUNT,
  MAX_GYMNAST_COUNT,
  MAX_ROUND_COUNT,
  MAX_SQUADS_PER_ROUND,
  MAX_TEAM_COUNT,
  type Program,
  type StartListSheet,
} from '@chalkmark/contract';
import {
  guessImportOptions,
  listColumns,
  type ColumnMapping,
  type ImportOptions,
  type TableColumn,
} from '@chalkmark/start-list';
import {useDeferredValue, useMemo, useState} from 'react';
import {useTranslation} from 'i18n';
import {getErrorCode, isRetryableError} from 'repositories/AppError';
import {useProgram} from 'scenes/shared/program/ProgramProvider';
import {useProgramMutation} from 'scenes/shared/program/useProgramMutation';
import type {FinishedImport, LoadedList} from '../types';
import {buildPreview, type ImportPreview} from './buildPreview';

const LIMITS = {
  gymnastCount: MAX_GYMNAST_COUNT,
  categoryCount: MAX_CATEGORY_COUNT,
  roundCount: MAX_ROUND_COUNT,
  squadCount: MAX_SQUADS_PER_ROUND,
  teamCount: MAX_TEAM_COUNT,
};

interface Selection {
  sheet: StartListSheet;
  options: ImportOptions;
  guessedColumns: ColumnMapping;
}

export interface ReviewViewModel extends Selection {
  columns: TableColumn[];
  preview: ImportPreview;
  canImport: boolean;
  isImporting: boolean;
  errorMessage: string | undefined;
  selectSheet(index: number): void;
  changeOptions(changes: Partial<ImportOptions>): void;
  importRows(): void;
}

export function useReviewViewModel(
  {importId, sheets}: LoadedList,
  onImported: (result: FinishedImport) => void,
): ReviewViewModel {
  const {t} = useTranslation();
  const liveProgram = useProgram();
  const mutation = useProgramMutation();

  function createSelection(sheet: StartListSheet = sheets[0]): Selection {
    const options = guessImportOptions(
      sheet.table,
      t('startListImport.mapping.fallbackCategory'),
    );
    return {sheet, options, guessedColumns: options.columns};
  }

  const [selection, setSelection] = useState(() => createSelection());
  const deferredSelection = useDeferredValue(selection);
  const {sheet, options} = deferredSelection;

  // Unless the server rejected the rows, the live program may already hold them, and they would conflict with themselves.
  const [programAtSubmit, setProgramAtSubmit] = useState<Program | null>(null);
  const isRejected =
    mutation.error !== null && !isRetryableError(mutation.error);
  const program =
    programAtSubmit && !isRejected ? programAtSubmit : liveProgram;

  const columns = useMemo(
    () => listColumns(sheet.table, options.headerRowNumber),
    [sheet, options.headerRowNumber],
  );
  const preview = useMemo(
    () => buildPreview(t, program, sheet.table, options),
    [t, program, sheet, options],
  );

  function importRows(): void {
    const {request, errors, invalidRowCount} = preview;
    setProgramAtSubmit(program);
    mutation.submit(
      ({repositories, competitionId}) =>
        repositories.imports.importStartList({
          params: {competitionId},
          body: {...request, id: importId},
        }),
      () =>
        onImported({
          importId,
          gymnastCount: request.rows.length,
          invalidRowCount,
          errors,
          columns,
        }),
    );
  }

  return {
    ...selection,
    columns,
    preview,
    canImport: selection === deferredSelection && preview.gymnasts.length > 0,
    isImporting: mutation.isPending,
    errorMessage:
      getErrorCode(mutation.error) === 'LIMIT_REACHED'
        ? t('startListImport.limitReached', LIMITS)
        : mutation.errorMessage,
    selectSheet: index => setSelection(createSelection(sheets[index])),
    changeOptions: changes =>
      setSelection(current => ({
        ...current,
        options: {...current.options, ...changes},
      })),
    importRows,
  };
}
