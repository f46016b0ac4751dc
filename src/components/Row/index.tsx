import type {ReactElement} from 'react';
import {Stack, type StackProps} from 'components/Stack';
import {useStyles} from 'theme';
import {createStyles} from './styles';

interface RowProps extends StackProps {
  canWrap?: boolean;
}

/** Lays out children horizontally, centred on the cross axis. */
export function Row({
  gap = 'sm',
  align = 'center',
  canWrap = false,
  style,
  ...stackProps
}: RowProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <Stack
      {...stackProps}
      gap={gap}
      align={align}
      style={[styles.row, canWrap && styles.wrapping, style]}
    />
  );
}
