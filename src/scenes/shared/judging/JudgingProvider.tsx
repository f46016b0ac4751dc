import type {PassIdentity, Routine} from '@chalkmark/contract';
import {FIELDS, formatRoutineKey} from '@chalkmark/scoring';
import {useQuery} from '@tanstack/react-query';
import {groupBy} from 'es-toolkit';
import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {Screen} from 'components/Screen';
import {findRoutine, type RoutineIndex} from 'data/queries/routineIndex';
import {selectStoredMarks} from 'data/redux/profileSlice';
import {useAppSelector} from 'data/redux/store';
import {useTranslation} from 'i18n';
import {useDevice} from 'platform/DeviceContext';
import {usePassIdentity} from 'scenes/shared/account/useIdentity';
import {LiveHeader} from 'scenes/shared/navigation/LiveHeader';
import {SettingsButton} from 'scenes/shared/navigation/SettingsButton';
import {
  useLiveQueries,
  useProgram,
} from 'scenes/shared/program/ProgramProvider';
import {QueryFallback} from 'scenes/shared/queries/QueryFallback';
import {
  buildJudgeSchedule,
  type JudgeSchedule,
  type RoutineSlot,
} from './judgeSchedule';
import {
  buildRoutineView,
  type FieldView,
  type RoutineView,
} from './routineView';
import type {GetRoutineView} from './startOrder';

export interface SlotField extends FieldView {
  slot: RoutineSlot;
}

interface Judging {
  pass: PassIdentity;
  apparatusName: string;
  schedule: JudgeSchedule;
  /** A view keeps its identity while its routine is unchanged and has no mark in the queue. */
  getView: GetRoutineView;
  /** The fields that are unlocked or have an unlock request. */
  unlockFields: SlotField[];
}

const JudgingContext = createContext<Judging | null>(null);

function listUnlockSlots(
  schedule: JudgeSchedule,
  routines: RoutineIndex<Routine> | undefined,
): RoutineSlot[] {
  return [...(routines?.values() ?? [])]
    .flat()
    .filter(
      ({fields, isUnderReview}) =>
        isUnderReview || FIELDS.some(field => fields[field]?.unlockRequest),
    )
    .flatMap(
      routine => schedule.slotsById.get(formatRoutineKey(routine)) ?? [],
    );
}

/** Combines the pass's start order, its live routines and the mark queue, and keeps the screen awake. */
export function JudgingProvider({children}: PropsWithChildren): ReactElement {
  const {t} = useTranslation();
  const device = useDevice();
  const pass = usePassIdentity();
  const program = useProgram();
  const apparatusId = pass.apparatusId ?? '';
  const apparatusName =
    program.apparatusById.get(apparatusId)?.name ??
    t('terms.columns.apparatus');
  const query = useQuery(useLiveQueries().getRoutines(apparatusId));
  const routines = query.data;
  const storedMarks = useAppSelector(selectStoredMarks);
  useEffect(() => device.keepScreenAwake(), [device]);

  const {schedule, viewCache} = useMemo(
    () => ({
      schedule: buildJudgeSchedule(program, pass),
      viewCache: new Map<RoutineSlot, RoutineView>(),
    }),
    [program, pass],
  );
  const unlockSlots = useMemo(
    () => listUnlockSlots(schedule, routines),
    [schedule, routines],
  );
  const judging = useMemo((): Judging => {
    const marksBySlotId = new Map(
      Object.entries(groupBy(storedMarks, formatRoutineKey)),
    );
    function getView(slot: RoutineSlot): RoutineView {
      const routine = findRoutine(routines, slot.key);
      const marks = marksBySlotId.get(slot.id);
      if (marks) {
        return buildRoutineView(pass, slot, routine, marks);
      }
      let view = viewCache.get(slot);
      if (!view || view.routine !== routine) {
        view = buildRoutineView(pass, slot, routine);
        viewCache.set(slot, view);
      }
      return view;
    }
    const unlockFields = unlockSlots.flatMap(slot =>
      getView(slot)
        .fields.filter(
          ({state, unlockRequest}) => state === 'unlocked' || unlockRequest,
        )
        .map(field => ({...field, slot})),
    );
    return {pass, apparatusName, schedule, getView, unlockFields};
  }, [
    apparatusName,
    pass,
    routines,
    schedule,
    storedMarks,
    unlockSlots,
    viewCache,
  ]);

  if (!routines) {
    return (
      <Screen
        header={
          <LiveHeader title={apparatusName} actions={<SettingsButton />} />
        }>
        <QueryFallback query={query} />
      </Screen>
    );
  }
  return <JudgingContext value={judging}>{children}</JudgingContext>;
}

export function useJudging(): Judging {
  const judging = useContext(JudgingContext);
  if (!judging) {
    throw new Error('useJudging requires a JudgingProvider ancestor');
  }
  return judging;
}

/** Returns the open unlock requests that the pass may answer. */
export function useUnlockRequests(): SlotField[] {
  const {pass, unlockFields} = useJudging();
  return unlockFields.filter(
    ({unlockRequest}) => pass.role === 'panelHead' && unlockRequest === 'open',
  );
}
