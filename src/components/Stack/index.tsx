import type {ReactElement} from 'react';
import {View, type FlexStyle, type ViewProps} from 'react-native';
import {useStyles, useTheme, type Spacing} from 'theme';
import {createStyles} from './styles';

export interface StackProps extends ViewProps {
  gap?: Spacing;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the parent's remaining space (`flex: 1`). */
  isFlexible?: boolean;
}

/** Lays out children vertically. */
export function Stack({
  gap = 'md',
  align,
  justify,
  isFlexible = false,
  style,
  ...viewProps
}: StackProps): ReactElement {
  const {spacing} = useTheme();
  const styles = useStyles(createStyles);
  return (
    <View
      {...viewProps}
      style={[
        {gap: spacing[gap], alignItems: align, justifyContent: justify},
        isFlexible && styles.flexible,
        style,
      ]}
    />
  );
}
