import {deburr} from 'es-toolkit';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type {ReactElement} from 'react';
import {IconButton} from 'components/IconButton';
import {TextField, type TextFieldProps} from 'components/TextField';
import {useTranslation} from 'i18n';

/** Returns whether `text` contains every word of `query`, ignoring case and diacritics. */
export function isSearchMatch(text: string, query: string): boolean {
  const normalizedText = deburr(text).toLowerCase();
  return deburr(query)
    .toLowerCase()
    .split(/\s+/)
    .every(word => normalizedText.includes(word));
}

type SearchFieldProps = Omit<TextFieldProps, 'label'> & {label?: string};

export function SearchField({
  label,
  ...fieldProps
}: SearchFieldProps): ReactElement {
  const {t} = useTranslation();
  const name = label ?? t('common.search');
  return (
    <TextField
      label={name}
      isLabelHidden
      placeholder={name}
      icon={Search}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="search"
      action={
        fieldProps.value !== '' && (
          <IconButton
            icon={X}
            tone="secondary"
            label={t('common.clear')}
            onPress={() => fieldProps.onChange('')}
          />
        )
      }
      {...fieldProps}
    />
  );
}
