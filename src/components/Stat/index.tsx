import type {ReactElement} from 'react';
import {Stack} from 'components/Stack';
import {Text, type TextTone, type TextVariant} from 'components/Text';
import {useStyles} from 'theme';
import {createStyles} from './styles';

interface StatProps {
  label: string;
  value: string | number;
  tone?: TextTone;
  variant?: TextVariant;
  align?: 'left' | 'center' | 'right';
  isFlexible?: boolean;
}

/** A figure under its label. */
export function Stat({
  label,
  value,
  tone,
  variant = 'title',
  align = 'left',
  isFlexible,
}: StatProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <Stack accessible gap="none" style={isFlexible && styles.flexible}>
      <Text variant="overline" tone="secondary" align={align}>
        {label}
      </Text>
      <Text variant={variant} tone={tone} align={align} isNumeric>
        {value}
      </Text>
    </Stack>
  );
}
