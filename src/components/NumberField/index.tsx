import {parseDecimal} from '@chalkmark/scoring';
import {useState, type ReactElement} from 'react';
import {TextField, type TextFieldProps} from 'components/TextField';
import {useTranslation} from 'i18n';

type NumberFormat = 'integer' | 'mark' | 'score';

export interface NumberFieldProps extends Omit<
  TextFieldProps,
  'onChange' | 'value'
> {
  value: number | null;
  /** Receives null for empty text, and NaN for text that is not a number. */
  onChange: (value: number | null) => void;
  /** With `mark` and `score`, `value` is in thousandths and the text may have a point or a comma. */
  format?: NumberFormat;
}

function parseNumber(text: string, format: NumberFormat): number | null {
  const trimmedText = text.trim();
  if (trimmedText === '') {
    return null;
  }
  if (format === 'integer') {
    return /^-?\d+$/.test(trimmedText) ? Number(trimmedText) : NaN;
  }
  return parseDecimal(trimmedText) ?? NaN;
}

export function NumberField({
  value,
  onChange,
  format = 'integer',
  ...fieldProps
}: NumberFieldProps): ReactElement {
  const {formatMark, formatScore} = useTranslation();
  const [typedText, setTypedText] = useState('');
  const formatNumber = {integer: String, mark: formatMark, score: formatScore}[
    format
  ];
  const formattedText =
    value === null || Number.isNaN(value) ? '' : formatNumber(value);
  // Partial input such as "1," stays as typed for as long as it represents `value`.
  const isTypedTextCurrent = Object.is(parseNumber(typedText, format), value);

  function changeText(text: string): void {
    setTypedText(text);
    onChange(parseNumber(text, format));
  }

  return (
    <TextField
      inputMode={format === 'integer' ? 'numeric' : 'decimal'}
      autoComplete="off"
      {...fieldProps}
      value={isTypedTextCurrent ? typedText : formattedText}
      onChange={changeText}
    />
  );
}
