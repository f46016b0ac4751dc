import type {ReactElement} from 'react';
import {Checkbox} from 'components/Checkbox';
import {MultiChipGroup} from 'components/ChipGroup';
import {Stack} from 'components/Stack';
import {useTranslation} from 'i18n';
import {toOptions} from 'scenes/shared/forms/toOptions';
import {useProgram} from 'scenes/shared/program/ProgramProvider';

interface CategoryPickerProps {
  value: readonly string[];
  onChange: (categoryIds: string[]) => void;
  error?: string;
}

/** Selects some or all categories. It draws nothing where there is no choice. */
export function CategoryPicker({
  value,
  onChange,
  error,
}: CategoryPickerProps): ReactElement | null {
  const {t} = useTranslation();
  const {categories} = useProgram();
  const isAllSelected = value.length === categories.length;
  if (categories.length <= 1 && isAllSelected) {
    return null;
  }
  return (
    <Stack gap="xs">
      <MultiChipGroup
        label={t('categories.title')}
        options={toOptions(categories)}
        value={value}
        error={error}
        onChange={onChange}
      />
      <Checkbox
        label={t('setup.allCategories')}
        value={isAllSelected}
        onChange={isChecked =>
          onChange(isChecked ? categories.map(category => category.id) : [])
        }
      />
    </Stack>
  );
}
