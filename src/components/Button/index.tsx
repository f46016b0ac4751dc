import type {ReactElement} from 'react';
import {ActivityIndicator} from 'react-native';
import {AccentGradient} from 'components/AccentGradient';
import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import {Touchable, type TouchableProps} from 'components/Touchable';
import type {IconComponent} from 'components/types';
import {useStyles, useTheme} from 'theme';
import {createStyles} from './styles';

export type ButtonVariant = 'primary' | 'secondary' | 'ghost' | 'danger';

export interface ButtonProps extends Omit<
  TouchableProps,
  'children' | 'onPress'
> {
  label: string;
  onPress: () => void;
  /** Defaults to `secondary`. Use `primary` for the one main action of a screen or dialog. */
  variant?: ButtonVariant;
  icon?: IconComponent;
  /** Shows a spinner and ignores presses. The button keeps the keyboard focus. */
  isLoading?: boolean;
  isCompact?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'secondary',
  icon,
  isLoading = false,
  isCompact = false,
  style,
  ...touchableProps
}: ButtonProps): ReactElement {
  const {colors, sizes} = useTheme();
  const styles = useStyles(createStyles);
  const tone = variant === 'danger' ? 'danger' : 'default';
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      hoverStyle={variant === 'primary' ? styles.hoveredPrimary : undefined}
      {...touchableProps}
      onPress={isLoading ? undefined : () => onPress()}
      style={[
        styles.button,
        styles[variant],
        isCompact && styles.compact,
        style,
      ]}>
      {variant === 'primary' && <AccentGradient />}
      {isLoading && <ActivityIndicator aria-hidden color={colors.text} />}
      {!isLoading && icon && (
        <Icon
          icon={icon}
          tone={tone}
          size={isCompact ? sizes.iconSmall : sizes.icon}
        />
      )}
      <Text
        variant={isCompact ? 'label' : 'strong'}
        tone={tone}
        align="center"
        style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}
