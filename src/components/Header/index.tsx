import {NavigationContext} from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import {
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {View} from 'react-native';
import {Icon} from 'components/Icon';
import {Logo} from 'components/Logo';
import {Row} from 'components/Row';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {useTranslation} from 'i18n';
import {useStyles, useTheme} from 'theme';
import {createStyles} from './styles';

const LONG_TITLE_LENGTH = 20;

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** Without it, the logo replaces the back button. */
  onBack?: () => void;
  /** IconButtons, an ActionMenu or a ConnectionDot. A phone fits two buttons and a dot. */
  actions?: ReactNode;
}

export function Header({
  title,
  subtitle,
  onBack,
  actions,
}: HeaderProps): ReactElement {
  const {t} = useTranslation();
  const {isPhone, isShort, isWide} = useTheme();
  const styles = useStyles(createStyles);
  const [leadingWidth, setLeadingWidth] = useState(0);
  const [actionsWidth, setActionsWidth] = useState(0);
  const navigation = useContext(NavigationContext);
  // A browser shows it in the tab and the history, and its screen reader speaks it.
  useEffect(() => navigation?.setOptions({title}), [navigation, title]);
  // Sides of equal width centre the title. A phone, also in landscape, needs that space for the title itself.
  const sideStyle =
    isPhone || (isShort && !isWide)
      ? styles.compactSide
      : {minWidth: Math.max(leadingWidth, actionsWidth)};
  return (
    <View style={styles.bar}>
      <Row style={sideStyle}>
        <View
          style={styles.leading}
          onLayout={event => setLeadingWidth(event.nativeEvent.layout.width)}>
          {onBack ? (
            <Touchable
              aria-label={t('common.back')}
              onPress={() => onBack()}
              style={styles.backButton}>
              <View style={styles.backShape} />
              <Icon icon={ChevronLeft} size={24} />
            </Touchable>
          ) : (
            <Logo size={34} hasWordmark={isWide} />
          )}
        </View>
      </Row>
      <View style={styles.titles}>
        <Text
          variant={isPhone ? 'subtitle' : 'title'}
          headingLevel={1}
          align="center"
          numberOfLines={subtitle ? 1 : 2}
          maxFontSizeMultiplier={isPhone ? 1.2 : 1.5}
          style={[
            styles.title,
            isPhone && title.length > LONG_TITLE_LENGTH && styles.longTitle,
          ]}>
          {title}
        </Text>
        {subtitle ? (
          <Text
            variant="caption"
            tone="secondary"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={isPhone ? 1.2 : 1.5}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      <Row justify="flex-end" style={sideStyle}>
        <Row
          gap={isPhone ? 'none' : 'sm'}
          onLayout={event => setActionsWidth(event.nativeEvent.layout.width)}>
          {actions}
        </Row>
      </Row>
    </View>
  );
}
