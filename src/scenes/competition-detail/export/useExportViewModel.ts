import {isScopeFinal} from '@chalkmark/contract';
import {useQuery} from '@tanstack/react-query';
import {useMemo, useState} from 'react';
import type {Option} from 'components/types';
import {listRoutines} from 'data/queries/routineIndex';
import {useTranslation} from 'i18n';
import {useFileExport} from 'scenes/shared/exports/useFileExport';
import {toOptions} from 'scenes/shared/forms/toOptions';
import {
  useLiveQueries,
  useProgram,
} from 'scenes/shared/program/ProgramProvider';
import {listRankingScopes} from 'scenes/shared/rankings/rankingScopes';
import {createFileRequest, type ExportSelection} from './exportItems';

interface ScopeSelect {
  options: Option<string | null>[];
  value: string | null;
  onChange(value: string | null): void;
}

export interface ExportViewModel {
  hasGymnasts: boolean;
  rankingSelect: ScopeSelect;
  apparatusSelect: ScopeSelect;
  /** `underReview` is provisional only because of a review. Undefined while that is unknown. */
  finality: 'provisional' | 'underReview' | 'final' | undefined;
  /** The latest export, which `isPending`, `percentage` and `errorMessage` describe. */
  selection: ExportSelection | null;
  isPending: boolean;
  percentage: number | undefined;
  errorMessage: string | undefined;
  isDiplomaDialogOpen: boolean;
  setIsDiplomaDialogOpen(isOpen: boolean): void;
  shareExport(selection: ExportSelection): void;
}

export function useExportViewModel(): ExportViewModel {
  const {t} = useTranslation();
  const program = useProgram();
  const {data: scores} = useQuery(useLiveQueries().scores);
  const {shareFile, isPending, percentage, errorMessage} = useFileExport();
  const [selectedRankingId, setRankingId] = useState<string | null>(null);
  const [selectedApparatusId, setApparatusId] = useState<string | null>(null);
  const [selection, setSelection] = useState<ExportSelection | null>(null);
  const [isDiplomaDialogOpen, setIsDiplomaDialogOpen] = useState(false);

  const rankings = listRankingScopes(program);
  const ranking = rankings.find(({id}) => id === selectedRankingId);
  const apparatus = program.apparatus.filter(
    ({id}) => !ranking || ranking.apparatusIds.includes(id),
  );
  const rankingId = ranking?.id;
  const apparatusId = apparatus.find(({id}) => id === selectedApparatusId)?.id;

  const finality = useMemo(() => {
    const scope = {rankingId, apparatusId};
    if (!isScopeFinal(program, scope, [])) {
      return 'provisional';
    }
    if (!scores) {
      return undefined;
    }
    return isScopeFinal(program, scope, listRoutines(scores))
      ? 'final'
      : 'underReview';
  }, [program, rankingId, apparatusId, scores]);

  /** An error belongs to the scope that it was raised for. */
  function clearError(): void {
    if (!isPending) {
      setSelection(null);
    }
  }

  return {
    hasGymnasts: program.gymnasts.length > 0,
    rankingSelect: {
      options: [
        {value: null, label: t('exports.wholeCompetition')},
        ...rankings.map(({id, name, teamRanking}) => ({
          value: id,
          label: name,
          hint: teamRanking ? t('exports.teams') : undefined,
        })),
      ],
      value: rankingId ?? null,
      onChange: id => {
        setRankingId(id);
        clearError();
      },
    },
    apparatusSelect: {
      options: [
        {value: null, label: t('exports.allApparatus')},
        ...toOptions(apparatus),
      ],
      value: apparatusId ?? null,
      onChange: id => {
        setApparatusId(id);
        clearError();
      },
    },
    finality,
    selection,
    isPending,
    percentage,
    errorMessage,
    isDiplomaDialogOpen,
    setIsDiplomaDialogOpen,
    shareExport: nextSelection => {
      setSelection(nextSelection);
      shareFile(
        createFileRequest(
          program.competition.id,
          {rankingId, apparatusId},
          nextSelection,
        ),
        () => setIsDiplomaDialogOpen(false),
      );
    },
  };
}
