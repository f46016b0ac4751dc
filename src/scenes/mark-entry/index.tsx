import {formatRoutineKey} from '@chalkmark/scoring';
import {useState, type ReactElement} from 'react';
import {EmptyState} from 'components/EmptyState';
import {Screen} from 'components/Screen';
import {useTranslation} from 'i18n';
import type {SceneProps} from 'scenes/routes';
import {JudgeHeader} from 'scenes/shared/judging/JudgeHeader';
import {findRotation} from 'scenes/shared/judging/judgeSchedule';
import {
  JudgingProvider,
  useJudging,
} from 'scenes/shared/judging/JudgingProvider';
import {findNextSlot} from 'scenes/shared/judging/startOrder';
import {useGoBack} from 'scenes/shared/useGoBack';
import {useTheme} from 'theme';
import {MarkEntryPanel} from './MarkEntryPanel';

function MarkEntry({navigation, route}: SceneProps<'MarkEntry'>): ReactElement {
  const {t} = useTranslation();
  const {isShort} = useTheme();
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

  return (
    <Screen
      layout="fill"
      width={isShort ? 'content' : 'form'}
      header={<JudgeHeader rotation={rotation} />}>
      {slot ? (
        <MarkEntryPanel
          key={slot.id}
          view={getView(slot)}
          previousView={previousSlot && getView(previousSlot)}
          initialField={route.params.field}
          onDone={openNextSlot}
        />
      ) : (
        <EmptyState
          title={t('markEntry.notFound.title')}
          message={t('markEntry.notFound.message')}
          primaryAction={
            goBack && {label: t('markEntry.notFound.action'), onPress: goBack}
          }
        />
      )}
    </Screen>
  );
}

export function MarkEntryScene(props: SceneProps<'MarkEntry'>): ReactElement {
  return (
    <JudgingProvider>
      <MarkEntry {...props} />
    </JudgingProvider>
  );
}
