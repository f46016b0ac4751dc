import {formatRoutineKey} from '@chalkmark/scoring';
import {useState} from 'react';
import type {SceneProps} from 'scenes/routes';
import {
  findRotation,
  type JudgeRotation,
} from 'scenes/shared/judging/judgeSchedule';
import {useJudging} from 'scenes/shared/judging/JudgingProvider';
import type {RoutineView} from 'scenes/shared/judging/routineView';
import {findNextSlot} from 'scenes/shared/judging/startOrder';
import {useGoBack} from 'scenes/shared/navigation/useGoBack';

interface MarkEntrySceneViewModel {
  rotation: JudgeRotation | undefined;
  /** Undefined if the route names no routine of this pass. */
  view: RoutineView | undefined;
  previousView: RoutineView | undefined;
  goBack: (() => void) | undefined;
  openNextSlot(): void;
}

/** Selects the routine that the scene shows. `useMarkEntryViewModel` holds the marks typed for it. */
export function useMarkEntrySceneViewModel({
  navigation,
  route,
}: SceneProps<'MarkEntry'>): MarkEntrySceneViewModel {
  const goBack = useGoBack();
  const {pass, schedule, getView} = useJudging();
  const [previousSlotId, setPreviousSlotId] = useState('');
  const previousSlot = schedule.slotsById.get(previousSlotId);
  const slot = schedule.slotsById.get(
    formatRoutineKey({...route.params, apparatusId: pass.apparatusId ?? ''}),
  );
  const rotation = findRotation(schedule, slot?.rotationId);

  function openNextSlot(): void {
    const nextSlot =
      rotation &&
      route.params.mode !== 'single' &&
      findNextSlot(rotation, getView, slot);
    if (slot && nextSlot) {
      setPreviousSlotId(slot.id);
      navigation.replaceParams({
        gymnastId: nextSlot.key.gymnastId,
        attempt: nextSlot.key.attempt,
      });
    } else {
      goBack?.();
    }
  }

  return {
    rotation,
    view: slot && getView(slot),
    previousView: previousSlot && getView(previousSlot),
    goBack,
    openNextSlot,
  };
}
