import {memo, type ReactElement} from 'react';
import {View} from 'react-native';
import type {TextTone} from 'components/Text';
import {createToneStyles} from 'components/Text/styles';
import type {IconComponent} from 'components/types';
import {useStyles, useTheme} from 'theme';

interface IconProps {
  icon: IconComponent;
  tone?: TextTone;
  size?: number;
}

function IconView({
  icon: Glyph,
  tone = 'default',
  size,
}: IconProps): ReactElement {
  const {sizes} = useTheme();
  const toneStyles = useStyles(createToneStyles);
  return (
    <View aria-hidden>
      <Glyph
        color={toneStyles[tone].color}
        size={size ?? sizes.icon}
        strokeWidth={2.25}
      />
    </View>
  );
}

/** A decorative icon in a text tone. Screen readers skip it. */
export const Icon = memo(IconView);
