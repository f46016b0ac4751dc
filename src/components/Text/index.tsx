import type {ReactElement} from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';
import {useStyles} from 'theme';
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
}

export function Text({
  variant = 'body',
  tone = 'default',
  align,
  headingLevel,
  isNumeric = false,
  style,
  ...textProps
}: TextProps): ReactElement {
  const styles = useStyles(createStyles);
  const variantStyles = useStyles(createVariantStyles);
  const toneStyles = useStyles(createToneStyles);
  return (
    <NativeText
      role={headingLevel ? 'heading' : undefined}
      aria-level={headingLevel}
      maxFontSizeMultiplier={
        variant === 'score' || variant === 'display' ? 1.2 : 2
      }
      {...textProps}
      style={[
        variantStyles[variant],
        toneStyles[tone],
        isNumeric && styles.numeric,
        align && styles[align],
        style,
      ]}
    />
  );
}
