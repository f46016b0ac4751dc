import {partition} from 'es-toolkit';
import {useState, type ReactElement} from 'react';
import {Dialog} from 'components/Dialog';
import {RadioGroup} from 'components/RadioGroup';
import {isSearchMatch, SearchField} from 'components/SearchField';
import {Text} from 'components/Text';
import type {Option, OptionValue} from 'components/types';
import {useTranslation} from 'i18n';
import {useTheme} from 'theme';

const MIN_SEARCHABLE_COUNT = 9;
const MAX_VISIBLE_COUNT = 60;

interface SelectDialogProps<Value extends OptionValue> {
  title: string;
  options: readonly Option<Value>[];
  value?: Value | null;
  onChange: (value: Value) => void;
  /** Called on cancellation, and before `onChange`. */
  onClose: () => void;
}

export function SelectDialog<Value extends OptionValue>({
  title,
  options,
  value,
  onChange,
  onClose,
}: SelectDialogProps<Value>): ReactElement {
  const {t} = useTranslation();
  const {isWide} = useTheme();
  const [query, setQuery] = useState('');
  const isSearchable = options.length >= MIN_SEARCHABLE_COUNT;
  const matches = options.filter(option =>
    isSearchMatch(`${option.label} ${option.hint ?? ''}`, query),
  );
  const hiddenCount = matches.length - MAX_VISIBLE_COUNT;
  // A truncated list starts with the selected option, which could otherwise be cut off.
  const visibleOptions =
    hiddenCount > 0
      ? partition(matches, option => option.value === value)
          .flat()
          .slice(0, MAX_VISIBLE_COUNT)
      : matches;

  function selectValue(selectedValue: Value): void {
    onClose();
    onChange(selectedValue);
  }

  function selectOnlyMatch(): void {
    const [match] = matches;
    if (match && matches.length === 1 && !match.isDisabled) {
      selectValue(match.value);
    }
  }

  return (
    <Dialog
      title={title}
      onClose={onClose}
      hasFixedHeight={isSearchable}
      toolbar={
        isSearchable && (
          <SearchField
            value={query}
            onChange={setQuery}
            onSubmitEditing={selectOnlyMatch}
            autoFocus={isWide}
          />
        )
      }>
      {matches.length > 0 ? (
        <RadioGroup
          label={title}
          isLabelHidden
          options={visibleOptions}
          value={value}
          onChange={selectValue}
        />
      ) : (
        <Text tone="secondary" align="center">
          {t(options.length > 0 ? 'common.select.noMatches' : 'common.none')}
        </Text>
      )}
      {hiddenCount > 0 && (
        <Text variant="caption" tone="secondary" align="center">
          {t('common.select.moreMatches', {count: hiddenCount})}
        </Text>
      )}
    </Dialog>
  );
}
