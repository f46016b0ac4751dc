import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement, ReactNode} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import {Icon} from 'components/Icon';
import {IconTile} from 'components/IconTile';
import {Row} from 'components/Row';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import type {IconComponent} from 'components/types';
import {useStyles, useTheme, type StatusTone} from 'theme';
import {createStyles} from './styles';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconComponent;
  /** Content before the title, such as a NumberTile. */
  leading?: ReactNode;
  /** Non-interactive content after the title, such as a StatusPill. It wraps below the title in a narrow row. */
  trailing?: ReactNode;
  /** Controls. They are rendered outside the pressable area. */
  actions?: ReactNode;
  /** Non-interactive content under the subtitle. */
  children?: ReactNode;
  onPress?: () => void;
  /** Use `plain` inside a Card or Dialog. */
  variant?: 'card' | 'plain';
  /** Tints the border and the icon. */
  tone?: StatusTone;
  isMuted?: boolean;
  isDisabled?: boolean;
  /** Replaces the accessible name of a pressable row, which defaults to its text. */
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  actions,
  children,
  onPress,
  variant = 'card',
  tone,
  isMuted = false,
  isDisabled,
  'aria-label': accessibleName,
  style,
  testID,
}: ListRowProps): ReactElement {
  const {colors, isPhone} = useTheme();
  const styles = useStyles(createStyles);
  // On a phone the title takes the full width, and `trailing` shares the subtitle's line.
  const isStacked = isPhone && Boolean(subtitle);
  const titleText = (
    <Text variant="strong" tone={isMuted ? 'secondary' : 'default'}>
      {title}
    </Text>
  );
  const content = (
    <>
      {icon && <IconTile icon={icon} tone={tone} />}
      {leading}
      <View style={styles.texts}>
        {isStacked && titleText}
        <View style={styles.body}>
          <View style={styles.titles}>
            {!isStacked && titleText}
            {subtitle ? (
              <Text variant="caption" tone="secondary">
                {subtitle}
              </Text>
            ) : null}
          </View>
          {trailing ? <Row canWrap>{trailing}</Row> : null}
        </View>
        {children ? <View style={styles.details}>{children}</View> : null}
      </View>
    </>
  );
  return (
    <View
      testID={testID}
      style={[
        styles.row,
        variant === 'card' && styles.card,
        tone && {borderColor: colors.status[tone].border},
        style,
      ]}>
      {onPress ? (
        <Touchable
          aria-label={accessibleName}
          isDisabled={isDisabled}
          onPress={() => onPress()}
          style={styles.content}>
          {content}
          {!trailing && !actions && (
            <Icon icon={ChevronRight} tone="secondary" />
          )}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {actions ? (
        <Row gap="xs" style={styles.actions}>
          {actions}
        </Row>
      ) : null}
    </View>
  );
}
