import {joinDetails} from '@chalkmark/terms';
import Flag from 'lucide-react-native/icons/flag';
import {memo, type ReactElement} from 'react';
import {Icon} from 'components/Icon';
import {NumberTile} from 'components/NumberTile';
import {Row} from 'components/Row';
import {Stack} from 'components/Stack';
import {StatusPill} from 'components/StatusPill';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {useTranslation} from 'i18n';
import {formatShortName} from 'scenes/shared/formatting/formatGymnast';
import {formatAttempt} from 'scenes/shared/judging/formatJudging';
import type {RoutineSlot} from 'scenes/shared/judging/judgeSchedule';
import {describeStatus} from 'scenes/shared/judging/judgeStatus';
import {
  findExcessiveSpread,
  listMissingFields,
  type RoutineView,
} from 'scenes/shared/judging/routineView';
import {useProgram} from 'scenes/shared/program/ProgramProvider';
import {useStyles} from 'theme';
import {createStyles} from './styles';

const MAX_FULL_NAME_LENGTH = 40;

/** The panel head's line: the spread flag, and the missing fields or the total. */
function PanelSummary({view}: {view: RoutineView}): ReactElement {
  const {t, formatMark, formatScore} = useTranslation();
  const spread = findExcessiveSpread(
    view,
    useProgram().competition.spreadThreshold,
  );
  const styles = useStyles(createStyles);
  const missingFields = listMissingFields(view);
  const score = view.routine?.score;
  const warning = joinDetails(
    missingFields.length > 0 &&
      t('console.missingFields', {fields: missingFields.join(', ')}),
    spread !== null && t('console.spread', {spread: formatMark(spread)}),
  );
  return (
    <Row gap="xs">
      {spread !== null && <Icon icon={Flag} tone="warning" size={14} />}
      <Text
        variant={warning ? 'label' : 'caption'}
        tone={warning ? 'warning' : 'secondary'}
        numberOfLines={1}
        style={styles.flexible}>
        {warning || view.slot.category.name}
      </Text>
      {score && (
        <Text variant="label" tone="gold" isNumeric>
          {formatScore(score.total)}
        </Text>
      )}
    </Row>
  );
}

interface RoutineRowProps {
  view: RoutineView;
  isHighlighted: boolean;
  isPanelHead: boolean;
  onPress: (slot: RoutineSlot) => void;
}

/** Its height does not depend on its status, so that a live update never moves the rows below. */
export const RoutineRow = memo(function RoutineRowButton({
  view,
  isHighlighted,
  isPanelHead,
  onPress,
}: RoutineRowProps): ReactElement {
  const {t, formatMark} = useTranslation();
  const styles = useStyles(createStyles);
  const {slot, ownFields} = view;
  const status = describeStatus(t, view.status);
  const value = ownFields[0]?.value;
  return (
    <Touchable
      testID={`routine-${slot.gymnast.startNo}-${slot.key.attempt}`}
      aria-current={isHighlighted}
      onPress={() => onPress(slot)}
      style={[styles.row, isHighlighted && styles.highlightedRow]}>
      <NumberTile value={slot.gymnast.startNo} tone={status.tone} />
      <Stack gap="none" isFlexible>
        <Row align="flex-end">
          <Text variant="strong" style={styles.flexible}>
            {formatShortName(t, slot.gymnast, MAX_FULL_NAME_LENGTH)}
          </Text>
          {ownFields.length === 1 && (
            <Text
              variant="strong"
              tone={status.tone}
              isNumeric
              style={styles.rowValue}>
              {typeof value === 'number' && formatMark(value)}
            </Text>
          )}
        </Row>
        <Row>
          <Text
            variant="caption"
            tone="secondary"
            numberOfLines={1}
            style={styles.flexible}>
            {joinDetails(formatAttempt(t, slot), slot.gymnast.clubName)}
          </Text>
          <StatusPill {...status} />
        </Row>
        {isPanelHead && <PanelSummary view={view} />}
      </Stack>
    </Touchable>
  );
});
