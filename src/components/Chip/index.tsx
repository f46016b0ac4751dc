import Check from 'lucide-react-native/icons/check';
import type {ReactElement} from 'react';
import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import type {IconComponent} from 'components/types';
import {useStyles, useTheme} from 'theme';
import {createStyles} from './styles';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconComponent;
  /** Omit it for a chip that runs an action. */
  isSelected?: boolean;
  isDisabled?: boolean;
  role?: 'checkbox' | 'radio';
}

export function Chip({
  label,
  onPress,
  icon,
  isSelected,
  isDisabled,
  role = 'checkbox',
}: ChipProps): ReactElement {
  const {sizes} = useTheme();
  const styles = useStyles(createStyles);
  const visibleIcon = isSelected && role === 'checkbox' ? Check : icon;
  const tone = isSelected ? 'default' : 'neutral';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : role}
      aria-label={label}
      aria-checked={isSelected}
      isDisabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selected]}>
      {visibleIcon && (
        <Icon icon={visibleIcon} tone={tone} size={sizes.iconSmall} />
      )}
      <Text variant="label" tone={tone} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}
