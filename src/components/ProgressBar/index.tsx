import {clamp} from 'es-toolkit';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Row} from 'components/Row';
import {Stack} from 'components/Stack';
import {Text} from 'components/Text';
import {useStyles, useTheme, type StatusTone} from 'theme';
import {createStyles} from './styles';

interface ProgressBarProps {
  label: string;
  value: number;
  max: number;
  /** Defaults to "value / max". */
  valueText?: string;
  tone?: StatusTone;
  /** Draws only the bar. */
  isLabelHidden?: boolean;
}

export function ProgressBar({
  label,
  value,
  max,
  valueText = `${value} / ${max}`,
  tone = 'success',
  isLabelHidden = false,
}: ProgressBarProps): ReactElement {
  const {colors} = useTheme();
  const styles = useStyles(createStyles);
  const percentage =
    max > 0 ? clamp(Math.floor((value * 100) / max), 0, 100) : 0;
  return (
    <Stack
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      aria-valuetext={valueText}
      gap="xs">
      {!isLabelHidden && (
        <Row>
          <Text variant="label" style={styles.label}>
            {label}
          </Text>
          <Text variant="caption" tone="secondary" isNumeric>
            {valueText}
          </Text>
        </Row>
      )}
      <View style={styles.track}>
        <View
          style={[
            styles.fill,
            {
              width: `${percentage}%`,
              backgroundColor: colors.status[tone].solid,
            },
          ]}
        />
      </View>
    </Stack>
  );
}
