import {joinDetails} from '@chalkmark/terms';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type {ReactElement} from 'react';
import {Banner} from 'components/Banner';
import {Button} from 'components/Button';
import {TapGuard} from 'components/TapGuard';
import {useTranslation} from 'i18n';
import {
  formatAttempt,
  formatRotation,
} from 'scenes/shared/judging/formatJudging';
import {useJudging} from 'scenes/shared/judging/JudgingProvider';
import {useStyles} from 'theme';
import {createStyles} from './styles';
import type {JudgeConsoleViewModel} from './useJudgeConsoleViewModel';

/** Offers the next routine, or the next rotation. It opens neither by itself. */
export function NextStep({
  viewModel,
}: {
  viewModel: JudgeConsoleViewModel;
}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const {schedule} = useJudging();
  const {currentSlot, isSplit, nextRotation, selectedSlot, skippedCount} =
    viewModel;
  const isKeypadOpen = isSplit && selectedSlot !== undefined;
  return (
    <TapGuard style={styles.nextStep}>
      {!currentSlot && !isKeypadOpen && (
        <Banner
          tone={skippedCount > 0 ? 'warning' : 'info'}
          message={
            skippedCount > 0
              ? t('console.skippedCount', {count: skippedCount})
              : t('console.rotationDone')
          }
        />
      )}
      {nextRotation && (
        <Button
          variant={currentSlot || isKeypadOpen ? 'secondary' : 'primary'}
          icon={ArrowRight}
          label={t('console.nextRotation', {
            rotation: formatRotation(
              t,
              nextRotation,
              schedule.rotations.length,
            ),
          })}
          onPress={() => viewModel.openRotation(nextRotation)}
        />
      )}
      {currentSlot && !isKeypadOpen && (
        <Button
          variant="primary"
          label={joinDetails(
            t('console.markGymnast', {startNo: currentSlot.gymnast.startNo}),
            formatAttempt(t, currentSlot),
          )}
          onPress={() => viewModel.openSlot(currentSlot)}
        />
      )}
    </TapGuard>
  );
}
