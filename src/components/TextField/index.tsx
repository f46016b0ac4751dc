import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import {
  useId,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import {
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type TextStyle,
} from 'react-native';
import {Field, type FieldProps} from 'components/Field';
import {createStyles as createFieldStyles} from 'components/Field/styles';
import {Icon} from 'components/Icon';
import {IconButton} from 'components/IconButton';
import {MAX_FONT_SCALE, scaleFont} from 'components/Text/scaleFont';
import type {IconComponent} from 'components/types';
import {useTranslation} from 'i18n';
import {useStyles, useTheme} from 'theme';
import {createStyles} from './styles';

export interface TextFieldProps
  extends
    FieldProps,
    Omit<
      TextInputProps,
      'editable' | 'onChange' | 'onChangeText' | 'secureTextEntry' | 'style'
    > {
  value: string;
  onChange: (text: string) => void;
  icon?: IconComponent;
  /** One IconButton at the end of the input. */
  action?: ReactNode;
  /** Masks the text and adds a button that reveals it. */
  isPassword?: boolean;
  isDisabled?: boolean;
  inputStyle?: StyleProp<TextStyle>;
  ref?: Ref<TextInput>;
}

const PASSWORD_PROPS = {autoCapitalize: 'none', autoCorrect: false} as const;

export function TextField({
  label,
  isLabelHidden,
  isOptional,
  hint,
  error,
  style,
  onChange,
  onFocus,
  onBlur,
  icon,
  action,
  isPassword = false,
  isDisabled = false,
  inputStyle,
  ...inputProps
}: TextFieldProps): ReactElement {
  const {t} = useTranslation();
  const {colors, textScale} = useTheme();
  const styles = useStyles(createStyles);
  const fieldStyles = useStyles(createFieldStyles);
  const messageId = useId();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const trailingAction = isPassword ? (
    <IconButton
      icon={isRevealed ? EyeOff : Eye}
      tone="secondary"
      label={t(isRevealed ? 'common.password.hide' : 'common.password.show')}
      onPress={() => setIsRevealed(!isRevealed)}
    />
  ) : (
    action
  );
  return (
    <Field
      label={label}
      isLabelHidden={isLabelHidden}
      isOptional={isOptional}
      hint={hint}
      error={error}
      messageId={messageId}
      isFocused={isFocused}
      style={style}>
      <View style={isDisabled && styles.disabled}>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          aria-disabled={isDisabled}
          aria-describedby={error || hint ? messageId : undefined}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.accentText}
          readOnly={isDisabled}
          secureTextEntry={isPassword && !isRevealed}
          {...(isPassword && PASSWORD_PROPS)}
          {...inputProps}
          onChangeText={onChange}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={scaleFont(
            [
              fieldStyles.box,
              styles.input,
              inputProps.multiline && styles.multiline,
              icon && styles.afterIcon,
              Boolean(trailingAction) && styles.beforeAction,
              isFocused && styles.focused,
              Boolean(error) && fieldStyles.invalidBox,
              inputStyle,
            ],
            Math.min(textScale, MAX_FONT_SCALE),
          )}
        />
        {icon && (
          <View style={styles.icon}>
            <Icon icon={icon} tone="secondary" />
          </View>
        )}
        {trailingAction ? (
          <View style={styles.action}>{trailingAction}</View>
        ) : null}
      </View>
    </Field>
  );
}
