import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type {PropsWithChildren, ReactElement} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import {useScrollIntoView} from 'components/FormScrollView';
import {Icon} from 'components/Icon';
import {LiveRegion} from 'components/LiveRegion';
import {Text} from 'components/Text';
import {useTranslation} from 'i18n';
import {useStyles, useTheme} from 'theme';
import {createStyles} from './styles';

/** The props that all inputs share. */
export interface FieldProps {
  label: string;
  /** Uses `label` only as the accessible name. */
  isLabelHidden?: boolean;
  isOptional?: boolean;
  hint?: string;
  /** Replaces the hint. */
  error?: string;
  style?: StyleProp<ViewStyle>;
}

/** Draws the label above an input, and the hint or error below it. */
export function Field({
  label,
  isLabelHidden = false,
  isOptional = false,
  hint,
  error,
  messageId,
  isFocused = false,
  style,
  children,
}: PropsWithChildren<
  FieldProps & {messageId?: string; isFocused?: boolean}
>): ReactElement {
  const {t} = useTranslation();
  const {sizes} = useTheme();
  const styles = useStyles(createStyles);
  const fieldRef = useScrollIntoView(Boolean(error), isFocused);
  return (
    <View ref={fieldRef} collapsable={false} style={[styles.field, style]}>
      {!isLabelHidden && (
        <Text variant="label" tone="neutral">
          {label}
          {isOptional && (
            <Text
              variant="caption"
              tone="secondary">{` (${t('common.optional')})`}</Text>
          )}
        </Text>
      )}
      {children}
      {error ? (
        <LiveRegion
          id={messageId}
          role="alert"
          announcement={error}
          style={styles.error}>
          <Icon icon={CircleAlert} tone="danger" size={sizes.iconSmall} />
          <Text variant="caption" tone="danger" style={styles.errorText}>
            {error}
          </Text>
        </LiveRegion>
      ) : null}
      {hint && !error ? (
        <Text id={messageId} variant="caption" tone="secondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
