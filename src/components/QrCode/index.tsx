import type {ReactElement} from 'react';
import {View} from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import {useStyles, useTheme} from 'theme';
import {createStyles} from './styles';

interface QrCodeProps {
  value: string;
  /** The accessible name. */
  label: string;
  size?: number;
}

export function QrCode({value, label, size = 180}: QrCodeProps): ReactElement {
  const {colors} = useTheme();
  const styles = useStyles(createStyles);
  return (
    <View accessible role="img" aria-label={label} style={styles.quietZone}>
      <QRCode
        value={value}
        size={size}
        color={colors.qrForeground}
        backgroundColor={colors.qrBackground}
      />
    </View>
  );
}
