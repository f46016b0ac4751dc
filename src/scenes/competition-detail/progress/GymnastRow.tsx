import {
  listGymnastRoutineKeys,
  type Gymnast,
  type RoutineScore,
} from '@chalkmark/contract';
import {isSameRoutine, type RoutineKey} from '@chalkmark/scoring';
import {joinDetails} from '@chalkmark/terms';
import {memo, useMemo, type ReactElement} from 'react';
import {View} from 'react-native';
import {Icon} from 'components/Icon';
import {Row} from 'components/Row';
import {Stack} from 'components/Stack';
import {STATUS_APPEARANCES} from 'components/StatusPill';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {useTranslation} from 'i18n';
import {formatGymnastName} from 'scenes/shared/formatting/formatGymnast';
import {formatRoutineLabel} from 'scenes/shared/formatting/formatRoutine';
import {getRoutineStatus} from 'scenes/shared/formatting/routineStatus';
import {useProgram} from 'scenes/shared/program/ProgramProvider';
import {useStyles, useTheme} from 'theme';
import {createStyles} from './styles';

interface RoutineCellProps {
  routineKey: RoutineKey;
  result: RoutineScore | undefined;
  isWithdrawn: boolean;
  onPress: (key: RoutineKey) => void;
}

function RoutineCellView({
  routineKey,
  result,
  isWithdrawn,
  onPress,
}: RoutineCellProps): ReactElement {
  const {t, formatScore} = useTranslation();
  const {colors} = useTheme();
  const styles = useStyles(createStyles);
  const program = useProgram();
  const status = getRoutineStatus(result, isWithdrawn);
  const {tone, icon} = STATUS_APPEARANCES[status];
  const {fill, border} = colors.status[tone];
  const total = result?.score ? formatScore(result.score.total) : null;
  const text =
    status === 'didNotStart' ? t('terms.statuses.didNotStartShort') : total;
  return (
    <Touchable
      testID="progress-cell"
      aria-label={joinDetails(
        formatRoutineLabel(t, program, routineKey),
        t(`terms.statuses.${status}`),
        total,
      )}
      onPress={() => onPress(routineKey)}
      style={[
        styles.column,
        styles.cell,
        status === 'notStarted'
          ? styles.notStartedCell
          : {backgroundColor: fill, borderColor: border},
      ]}>
      <Icon
        icon={icon}
        tone={status === 'notStarted' ? 'secondary' : tone}
        size={14}
      />
      {text !== null && (
        <Text variant="label" tone={tone} isNumeric style={styles.cellText}>
          {text}
        </Text>
      )}
    </Touchable>
  );
}

const RoutineCell = memo(RoutineCellView);

interface GymnastRowProps {
  gymnast: Gymnast;
  scores: readonly RoutineScore[] | undefined;
  onCellPress: (key: RoutineKey) => void;
}

function GymnastRowView({
  gymnast,
  scores,
  onCellPress,
}: GymnastRowProps): ReactElement {
  const {t} = useTranslation();
  const {isPhone} = useTheme();
  const styles = useStyles(createStyles);
  const program = useProgram();
  const routineKeys = useMemo(
    () => listGymnastRoutineKeys(program, gymnast),
    [program, gymnast],
  );
  const {isWithdrawn} = gymnast;
  return (
    <View style={styles.row}>
      <Row gap={isPhone ? 'sm' : 'md'} style={styles.rowTitle}>
        <Text
          variant="strong"
          tone="secondary"
          isNumeric
          style={styles.startNo}>
          {gymnast.startNo}
        </Text>
        <Stack gap="none" isFlexible>
          <Text variant="strong" tone={isWithdrawn ? 'secondary' : 'default'}>
            {formatGymnastName(t, gymnast)}
          </Text>
          {(isWithdrawn || !isPhone) && (
            <Text variant="caption" tone="secondary" numberOfLines={1}>
              {isWithdrawn ? t('terms.statuses.withdrawn') : gymnast.clubName}
            </Text>
          )}
        </Stack>
      </Row>
      <View style={styles.cells}>
        {routineKeys.map((key, columnIndex) => (
          <RoutineCell
            key={columnIndex}
            routineKey={key}
            result={scores?.find(score => isSameRoutine(score, key))}
            isWithdrawn={isWithdrawn}
            onPress={onCellPress}
          />
        ))}
      </View>
    </View>
  );
}

/** `scores` keeps its identity until one of this gymnast's routines changes, so an event redraws one cell. */
export const GymnastRow = memo(GymnastRowView);
