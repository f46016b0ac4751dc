import {LOGO_TICK_PATH} from '@chalkmark/terms';
import {useId, type ReactElement} from 'react';
import {Defs, LinearGradient, Path, Rect, Stop, Svg} from 'react-native-svg';
import {Row} from 'components/Row';
import {Text} from 'components/Text';
import {useTranslation} from 'i18n';
import {useTheme} from 'theme';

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
        <Path d={LOGO_TICK_PATH} fill={colors.text} />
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
