import {
  getFieldEntry,
  type FieldEntry,
  type Routine,
  type RoutineDetail,
  type RoutineSetup,
} from '@chalkmark/contract';
import {
  FIELDS,
  getSentValues,
  selectEMarks,
  type Field,
  type RoutineKey,
} from '@chalkmark/scoring';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useState} from 'react';
import {createRoutineDetailQuery} from 'data/queries/dashboardQueries';
import {findRoutine, type RoutineIndex} from 'data/queries/routineIndex';
import {useIdentity} from 'scenes/shared/account/useIdentity';
import type {CorrectionDraft} from 'scenes/shared/corrections/corrections';
import {isCorrectable} from 'scenes/shared/corrections/isCorrectable';
import {
  useLiveQueries,
  useProgram,
} from 'scenes/shared/program/ProgramProvider';
import {useClient} from 'services/ClientProvider';

export interface FieldDetail {
  field: Field;
  entry: FieldEntry;
  isInPanel: boolean;
  isDroppedHigh: boolean;
  isDroppedLow: boolean;
  /** Undefined for an empty field, and while the detail is loading. */
  mark: RoutineDetail['marks'][number] | undefined;
  unlockReason: string | null;
}

export interface ScoreDetailViewModel {
  routinesQuery: UseQueryResult<RoutineIndex<Routine>>;
  detailQuery: UseQueryResult<RoutineDetail>;
  /** Undefined if the routine was never touched. */
  routine: Routine | undefined;
  fields: FieldDetail[];
  disputeReason: string | null;
  isAdmin: boolean;
  canCorrect: boolean;
  draft: CorrectionDraft | null;
  setDraft(draft: CorrectionDraft | null): void;
}

export function useScoreDetailViewModel(
  routineKey: RoutineKey,
  {category, panel}: RoutineSetup,
): ScoreDetailViewModel {
  const {repositories} = useClient();
  const {role} = useIdentity();
  const program = useProgram();
  const [draft, setDraft] = useState<CorrectionDraft | null>(null);
  const routinesQuery = useQuery(
    useLiveQueries().getRoutines(routineKey.apparatusId),
  );
  const routine = findRoutine(routinesQuery.data, routineKey);
  const detailQuery = useQuery({
    ...createRoutineDetailQuery(
      repositories,
      {...routineKey, competitionId: program.competition.id},
      routine?.version ?? 0,
    ),
    enabled: routinesQuery.data !== undefined,
  });
  const {marks = [], history = []} = detailQuery.data ?? {};
  const panelFields = routine?.panelFields ?? panel.fields;
  const selection = selectEMarks(
    getSentValues(routine?.fields ?? {}),
    panelFields,
    category.ruleSet,
  );

  function getFieldDetail(field: Field): FieldDetail {
    const entry = getFieldEntry(routine, field);
    const request = history.find(
      item => item.action === 'unlockRequested' && item.field === field,
    );
    return {
      field,
      entry,
      isInPanel: panelFields.includes(field),
      isDroppedHigh: selection?.droppedHigh === field,
      isDroppedLow: selection?.droppedLow === field,
      // The detail may be one version behind, and must not attribute a new value to the previous judge.
      mark: marks.find(
        mark => mark.field === field && mark.value === entry.value,
      ),
      unlockReason: request?.reason ?? null,
    };
  }

  return {
    routinesQuery,
    detailQuery,
    routine,
    fields: FIELDS.map(getFieldDetail),
    disputeReason:
      history.find(({action}) => action === 'disputeOpened')?.reason ?? null,
    isAdmin: role === 'admin',
    canCorrect: isCorrectable(program, routineKey.gymnastId),
    draft,
    setDraft,
  };
}
