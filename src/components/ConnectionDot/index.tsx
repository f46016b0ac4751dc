import WifiOff from 'lucide-react-native/icons/wifi-off';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Icon} from 'components/Icon';
import {Row} from 'components/Row';
import {Text} from 'components/Text';
import {useTranslation} from 'i18n';
import {useStyles, useTheme} from 'theme';
import {createStyles} from './styles';

const TONES = {
  online: 'success',
  connecting: 'warning',
  offline: 'danger',
} as const;

interface ConnectionDotProps {
  status: keyof typeof TONES;
  /** Defaults to true on a phone. */
  isLabelHidden?: boolean;
}

/** Each status has its own shape as well as its own colour: a dot, a ring or a crossed-out signal. */
export function ConnectionDot({
  status,
  isLabelHidden,
}: ConnectionDotProps): ReactElement {
  const {t} = useTranslation();
  const {colors, isPhone} = useTheme();
  const styles = useStyles(createStyles);
  const label = t(`common.connection.${status}`);
  const tone = TONES[status];
  return (
    <Row accessible role="img" aria-label={label} style={styles.container}>
      <View
        style={[
          styles.halo,
          {backgroundColor: colors.status[tone].fill},
          status === 'offline' && styles.offline,
        ]}>
        {status === 'offline' ? (
          <Icon icon={WifiOff} size={14} />
        ) : (
          <View style={[styles.dot, styles[status]]} />
        )}
      </View>
      {!(isLabelHidden ?? isPhone) && (
        <Text variant="label" tone={tone}>
          {label}
        </Text>
      )}
    </Row>
  );
}
