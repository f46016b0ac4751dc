import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Text} from 'components/Text';
import {useStyles, useTheme, type StatusTone} from 'theme';
import {createStyles} from './styles';

interface NumberTileProps {
  /** A start number, a rank or a field name. */
  value: string | number;
  tone?: StatusTone;
}

export function NumberTile({value, tone}: NumberTileProps): ReactElement {
  const {colors} = useTheme();
  const styles = useStyles(createStyles);
  const toneStyle = tone && {
    backgroundColor: colors.status[tone].fill,
    borderColor: colors.status[tone].border,
  };
  return (
    <View style={[styles.tile, toneStyle]}>
      <Text tone={tone} align="center" isNumeric style={styles.value}>
        {value}
      </Text>
    </View>
  );
}
