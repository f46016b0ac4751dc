import type {ReactElement} from 'react';
import {MultiChipGroup} from 'components/ChipGroup';
import {Disclosure} from 'components/Disclosure';
import {useTranslation} from 'i18n';
import {toOptions} from 'scenes/shared/forms/toOptions';
import {useProgram} from 'scenes/shared/program/ProgramProvider';

interface CategoryRestrictionProps {
  /** Null means every category. */
  value: string[] | null;
  onChange(categoryIds: string[] | null): void;
  error?: string;
}

export function CategoryRestriction({
  value,
  onChange,
  error,
}: CategoryRestrictionProps): ReactElement | null {
  const {t} = useTranslation();
  const {categories} = useProgram();
  if (categories.length < 2 && value === null) {
    return null;
  }
  const selectedNames = categories
    .filter(category => value?.includes(category.id))
    .map(category => category.name);
  return (
    <Disclosure
      title={t('passes.form.categories')}
      summary={
        value ? selectedNames.join(', ') : t('passes.form.allCategories')
      }
      isInitiallyExpanded={value !== null}>
      <MultiChipGroup
        label={t('passes.form.categories')}
        isLabelHidden
        error={error}
        hint={t('passes.form.categoriesHint')}
        options={toOptions(categories)}
        value={value ?? []}
        onChange={ids => onChange(ids.length > 0 ? ids : null)}
      />
    </Disclosure>
  );
}
