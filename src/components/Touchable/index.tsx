import {useState, type ReactElement, type ReactNode, type Ref} from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import {useStyles} from 'theme';
import {createStyles} from './styles';

export interface TouchableProps extends Omit<
  PressableProps,
  'children' | 'disabled' | 'onHoverIn' | 'onHoverOut' | 'style'
> {
  children?: ReactNode;
  /** Replaces the dimming of a disabled control. */
  disabledStyle?: StyleProp<ViewStyle>;
  hoverStyle?: StyleProp<ViewStyle>;
  isDisabled?: boolean;
  ref?: Ref<View>;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control. Each platform draws the keyboard focus ring and handles Space and Enter according to `role`. */
export function Touchable({
  role = 'button',
  isDisabled = false,
  disabledStyle,
  hoverStyle,
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  const styles = useStyles(createStyles);
  const [isHovered, setIsHovered] = useState(false);
  return (
    <Pressable
      {...pressableProps}
      role={role}
      disabled={isDisabled}
      onHoverIn={() => setIsHovered(true)}
      onHoverOut={() => setIsHovered(false)}
      style={({pressed}) => [
        styles.target,
        (isHovered || pressed) && !isDisabled && styles.highlighted,
        style,
        isHovered && !isDisabled && (hoverStyle ?? styles.hovered),
        pressed && styles.pressed,
        isDisabled && (disabledStyle ?? styles.disabled),
      ]}
    />
  );
}
