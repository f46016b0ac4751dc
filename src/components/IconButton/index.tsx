import type {ReactElement} from 'react';
import {Icon} from 'components/Icon';
import type {TextTone} from 'components/Text';
import {Touchable, type TouchableProps} from 'components/Touchable';
import type {IconComponent} from 'components/types';
import {useStyles} from 'theme';
import {createStyles} from './styles';

interface IconButtonProps extends Omit<TouchableProps, 'children' | 'onPress'> {
  icon: IconComponent;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: 'ghost' | 'secondary';
  tone?: TextTone;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'ghost',
  tone,
  style,
  ...touchableProps
}: IconButtonProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <Touchable
      aria-label={label}
      {...touchableProps}
      onPress={() => onPress()}
      style={[
        styles.button,
        variant === 'secondary' && styles.secondary,
        style,
      ]}>
      <Icon icon={icon} tone={tone} />
    </Touchable>
  );
}
