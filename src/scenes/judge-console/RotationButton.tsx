import {joinDetails} from '@chalkmark/terms';
import Repeat from 'lucide-react-native/icons/repeat';
import {useState, type ReactElement} from 'react';
import {IconButton} from 'components/IconButton';
import {SelectDialog} from 'components/Select';
import {useTranslation} from 'i18n';
import {formatRotation} from 'scenes/shared/judging/formatJudging';
import {findRotation} from 'scenes/shared/judging/judgeSchedule';
import {useJudging} from 'scenes/shared/judging/JudgingProvider';
import type {JudgeConsoleViewModel} from './useJudgeConsoleViewModel';

export function RotationButton({
  viewModel,
}: {
  viewModel: JudgeConsoleViewModel;
}): ReactElement {
  const {t, formatDay} = useTranslation();
  const {schedule, getView} = useJudging();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={Repeat}
        variant="secondary"
        label={t('console.chooseRotation')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <SelectDialog
          title={t('console.chooseRotation')}
          value={viewModel.rotation?.id}
          options={schedule.rotations.map(rotation => ({
            value: rotation.id,
            label: formatRotation(t, rotation, schedule.rotations.length),
            hint: joinDetails(
              rotation.round?.name,
              rotation.round && formatDay(rotation.round.date),
              t('console.progress', {
                doneCount: rotation.slots.filter(
                  slot => !getView(slot).isPending,
                ).length,
                routineCount: rotation.slots.length,
              }),
            ),
          }))}
          onChange={rotationId => {
            const rotation = findRotation(schedule, rotationId);
            if (rotation) {
              viewModel.openRotation(rotation);
            }
          }}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
