import {useId, type ReactElement} from 'react';
import {Defs, LinearGradient, Path, Rect, Stop, Svg} from 'react-native-svg';
import {Row} from 'components/Row';
import {Text} from 'components/Text';
import {useTranslation} from 'i18n';
import {useTheme} from 'theme';

/** The same outline as in assets/logo.svg. */
const TICK_PATH =
  'M11.5 34.5 17 28.8 26.2 37.4C32.5 28 40.5 19.8 50.5 13.5L46.8 18.2 53 14.8 48.4 20.8 52.5 18.8C42.5 28.2 34.6 38.4 28.2 50L25 50.4C21.2 44.6 16.7 39.3 11.5 34.5Z';

const WORDMARK_SCALE = 0.66;

interface LogoProps {
  /** The height of the tile. */
  size?: number;
  hasWordmark?: boolean;
}

export function Logo({size = 48, hasWordmark = true}: LogoProps): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const gradientId = useId();
  return (
    <Row
      accessible
      role="img"
      aria-label={t('common.appName')}
      style={{gap: size / 4}}>
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <Defs>
          <LinearGradient id={gradientId} x1="1" y1="0" x2="0" y2="1">
            <Stop offset={0} stopColor={colors.accentGradient[1]} />
            <Stop offset={1} stopColor={colors.accentGradient[0]} />
          </LinearGradient>
        </Defs>
        <Rect width={64} height={64} rx={16} fill={`url(#${gradientId})`} />
        <Path d={TICK_PATH} fill={colors.text} />
      </Svg>
      {hasWordmark && (
        <Text
          variant="headline"
          allowFontScaling={false}
          style={{fontSize: size * WORDMARK_SCALE}}>
          {t('common.appName')}
        </Text>
      )}
    </Row>
  );
}
