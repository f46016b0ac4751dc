import type {ReactElement} from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';
import {useStyles, useTheme} from 'theme';
import {MAX_FONT_SCALE, scaleFont} from './scaleFont';
import {createStyles, createToneStyles, createVariantStyles} from './styles';

export type TextVariant = keyof ReturnType<typeof createVariantStyles>;
export type TextTone = keyof ReturnType<typeof createToneStyles>;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: TextTone;
  align?: 'left' | 'center' | 'right';
  /** Gives the text the heading role. Header uses level 1; Section and Dialog use level 2. */
  headingLevel?: 1 | 2 | 3;
  /** Tabular digits, right-aligned unless `align` is set. */
  isNumeric?: boolean;
  maxFontSizeMultiplier?: number;
}

export function Text({
  variant = 'body',
  tone = 'default',
  align,
  headingLevel,
  isNumeric = false,
  allowFontScaling = true,
  maxFontSizeMultiplier = variant === 'score' || variant === 'display'
    ? 1.2
    : MAX_FONT_SCALE,
  style,
  ...textProps
}: TextProps): ReactElement {
  const styles = useStyles(createStyles);
  const variantStyles = useStyles(createVariantStyles);
  const toneStyles = useStyles(createToneStyles);
  const {textScale} = useTheme();
  const scale = allowFontScaling
    ? Math.min(textScale, maxFontSizeMultiplier)
    : 1;
  return (
    <NativeText
      role={headingLevel ? 'heading' : undefined}
      aria-level={headingLevel}
      allowFontScaling={allowFontScaling}
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      {...textProps}
      style={scaleFont(
        [
          styles.text,
          variantStyles[variant],
          toneStyles[tone],
          isNumeric && styles.numeric,
          align && styles[align],
          style,
        ],
        scale,
      )}
    />
  );
}
