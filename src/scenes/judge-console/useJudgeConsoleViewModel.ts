import {
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
  type RefObject,
} from 'react';
import {selectToday} from 'data/redux/profileSlice';
import {useAppSelector} from 'data/redux/store';
import type {DiscardGuardHandle} from 'scenes/mark-entry/DiscardGuard';
import {useSceneNavigation} from 'scenes/routes';
import {searchGymnasts} from 'scenes/shared/forms/searchGymnasts';
import {
  findRotation,
  type JudgeRotation,
  type JudgeSchedule,
  type RoutineSlot,
} from 'scenes/shared/judging/judgeSchedule';
import {useJudging} from 'scenes/shared/judging/JudgingProvider';
import {
  findCurrentSlot,
  findInitialRotation,
  findNextRotation,
  findNextSlot,
} from 'scenes/shared/judging/startOrder';
import {useProgram} from 'scenes/shared/program/ProgramProvider';
import {useTheme} from 'theme';

export interface JudgeConsoleViewModel {
  /** True if the keypad is beside the list. */
  isSplit: boolean;
  rotation: JudgeRotation | undefined;
  /** The rotation to offer, once this one is done or the panel has moved on. */
  nextRotation: JudgeRotation | undefined;
  /** The rotation's start order, or the search results. */
  slots: readonly RoutineSlot[];
  /** The routine that the pass marks next. */
  currentSlot: RoutineSlot | undefined;
  /** The routine in the keypad pane. */
  selectedSlot: RoutineSlot | undefined;
  /** The count of unmarked routines once the end of the rotation is reached. */
  skippedCount: number;
  searchText: string;
  isSearching: boolean;
  guardRef: RefObject<DiscardGuardHandle | null>;
  setSearchText(text: string): void;
  openRotation(rotation: JudgeRotation): void;
  openSlot(slot: RoutineSlot): void;
  openNextSlot(): void;
}

function searchSlots({slotsById}: JudgeSchedule, query: string): RoutineSlot[] {
  const entries = [...slotsById.values()].map(slot => ({
    ...slot.gymnast,
    slot,
  }));
  return searchGymnasts(entries, query).map(({slot}) => slot);
}

export function useJudgeConsoleViewModel(): JudgeConsoleViewModel {
  const {isPhone, isShort, isWide} = useTheme();
  const navigation = useSceneNavigation();
  const program = useProgram();
  const today = useAppSelector(selectToday);
  const {schedule, getView} = useJudging();
  const canSplit = isWide || !(isPhone || isShort);
  const [isSplit, setIsSplit] = useState(canSplit);
  const guardRef = useRef<DiscardGuardHandle>(null);
  const [searchText, setSearchText] = useState('');
  // The selection is state, so that only the judge changes it and a live update never does.
  const [selection, setSelection] = useState<{
    rotationId?: string;
    slotId?: string;
  }>({});

  const selectedSlot = schedule.slotsById.get(selection.slotId ?? '');
  const rotation =
    findRotation(schedule, selection.rotationId) ??
    findInitialRotation(program, schedule, getView, today);
  const rotationId = rotation?.id;
  const currentSlot = rotation && findCurrentSlot(rotation, getView);
  if (rotationId !== selection.rotationId) {
    setSelection({rotationId, slotId: (selectedSlot ?? currentSlot)?.id});
  }

  const nextRotation =
    rotation && findNextRotation(schedule, getView, rotation);
  const isNextRotationDue =
    !currentSlot || nextRotation?.slots.some(slot => getView(slot).isStarted);

  // When the window narrows, the keypad pane stays until what is typed in it has been sent.
  useEffect(() => {
    if (canSplit || !guardRef.current?.isDirty) {
      setIsSplit(canSplit);
    }
  }, [canSplit, selection]);

  const changeSelection = useCallback((nextSelection: typeof selection) => {
    function applySelection(): void {
      setSelection(nextSelection);
      setSearchText('');
    }
    if (guardRef.current) {
      guardRef.current.requestLeave(nextSelection.slotId, applySelection);
    } else {
      applySelection();
    }
  }, []);

  const openSlot = useCallback(
    (slot: RoutineSlot) => {
      if (isSplit) {
        changeSelection({rotationId, slotId: slot.id});
        return;
      }
      const {gymnastId, attempt} = slot.key;
      setSearchText('');
      navigation.navigate('MarkEntry', {
        gymnastId,
        attempt,
        ...(slot.rotationId !== rotationId && {mode: 'single'}),
      });
    },
    [changeSelection, isSplit, navigation, rotationId],
  );

  const query = searchText.trim();
  const searchResults = useMemo(
    () => (query ? searchSlots(schedule, query) : null),
    [query, schedule],
  );

  return {
    isSplit,
    rotation,
    nextRotation: isNextRotationDue ? nextRotation : undefined,
    slots: searchResults ?? rotation?.slots ?? [],
    currentSlot,
    selectedSlot,
    skippedCount: currentSlot
      ? 0
      : (rotation?.slots.filter(slot => getView(slot).isPending).length ?? 0),
    searchText,
    isSearching: searchResults !== null,
    guardRef,
    setSearchText,
    openRotation: target =>
      changeSelection({
        rotationId: target.id,
        slotId: findCurrentSlot(target, getView)?.id,
      }),
    openSlot,
    openNextSlot: () => {
      const nextSlot =
        rotation && selectedSlot?.rotationId === rotationId
          ? findNextSlot(rotation, getView, selectedSlot)
          : undefined;
      setSelection({rotationId, slotId: nextSlot?.id});
    },
  };
}
