import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Icon} from 'components/Icon';
import type {IconComponent} from 'components/types';
import {useStyles, useTheme, type StatusTone} from 'theme';
import {createStyles} from './styles';

interface IconTileProps {
  icon: IconComponent;
  /** Defaults to the crimson accent. */
  tone?: StatusTone;
  isLarge?: boolean;
}

export function IconTile({
  icon,
  tone,
  isLarge = false,
}: IconTileProps): ReactElement {
  const {colors, sizes} = useTheme();
  const styles = useStyles(createStyles);
  const toneStyle = tone && {
    backgroundColor: colors.status[tone].fill,
    borderColor: colors.status[tone].border,
  };
  return (
    <View style={[styles.tile, isLarge && styles.large, toneStyle]}>
      <Icon
        icon={icon}
        tone={tone ?? 'accent'}
        size={isLarge ? sizes.iconLarge : sizes.icon}
      />
    </View>
  );
}
