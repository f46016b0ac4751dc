import type {ReactElement} from 'react';
import {View, type ViewProps} from 'react-native';
import {Touchable} from 'components/Touchable';
import {useStyles, useTheme, type Spacing, type StatusTone} from 'theme';
import {createStyles} from './styles';

export interface CardProps extends ViewProps {
  /** `accent` marks the one card that a screen is about. */
  variant?: 'default' | 'raised' | 'accent';
  /** Tints the border. */
  tone?: StatusTone;
  padding?: Spacing;
  gap?: Spacing;
  /** Makes the card a button, which must not contain other controls. */
  onPress?: () => void;
}

export function Card({
  variant = 'default',
  tone,
  padding,
  gap = 'md',
  onPress,
  style,
  ...viewProps
}: CardProps): ReactElement {
  const {colors, spacing, isPhone} = useTheme();
  const styles = useStyles(createStyles);
  const cardStyle = [
    styles.card,
    styles[variant],
    {padding: spacing[padding ?? (isPhone ? 'lg' : 'xl')], gap: spacing[gap]},
    tone && {borderColor: colors.status[tone].border},
    style,
  ];
  return onPress ? (
    <Touchable {...viewProps} onPress={() => onPress()} style={cardStyle} />
  ) : (
    <View {...viewProps} style={cardStyle} />
  );
}
