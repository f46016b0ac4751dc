import {
  categorySplitSchema,
  type Category,
  type CategorySplit,
} from '@chalkmark/contract';
import {partition, uniq} from 'es-toolkit';
import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {Banner} from 'components/Banner';
import {ChipGroup} from 'components/ChipGroup';
import {FormTextField, useZodForm} from 'components/Form';
import {useTranslation} from 'i18n';
import {useProgram} from 'scenes/shared/program/ProgramProvider';
import {useProgramMutation} from 'scenes/shared/program/useProgramMutation';
import {SetupDialog} from 'scenes/shared/setup/SetupDialog';

/** Names each part after its birth years. `years` is ascending. */
function suggestSplit(
  name: string,
  years: readonly number[],
  minBirthYear: number,
): CategorySplit {
  const formatName = (partYears: number[]): string =>
    `${name} (${uniq([partYears[0], partYears.at(-1)]).join('–')})`;
  const [olderYears, youngerYears] = partition(
    years,
    year => year < minBirthYear,
  );
  return {
    minBirthYear,
    olderName: formatName(olderYears),
    youngerName: formatName(youngerYears),
  };
}

export function SplitDialog({
  category,
  onClose,
}: {
  category: Category;
  onClose: () => void;
}): ReactElement {
  const {t} = useTranslation();
  const mutation = useProgramMutation();
  const members = useProgram().gymnasts.filter(
    gymnast => gymnast.categoryId === category.id,
  );
  const birthYears = members.flatMap(gymnast => gymnast.birthYear ?? []);
  const years = uniq(birthYears).sort((a, b) => a - b);
  const canSplit = years.length > 1;
  const {control, formState, handleSubmit, reset} = useZodForm(
    categorySplitSchema,
    suggestSplit(
      category.name,
      years,
      years[Math.floor(years.length / 2)] ?? 0,
    ),
  );
  const minBirthYear = useWatch({control, name: 'minBirthYear'});
  const youngerCount = birthYears.filter(year => year >= minBirthYear).length;
  const unknownYearCount = members.length - birthYears.length;
  const submit = handleSubmit(body =>
    mutation.submit(
      ({repositories, competitionId}) =>
        repositories.categories.splitCategory({
          params: {competitionId, categoryId: category.id},
          body,
        }),
      onClose,
    ),
  );

  return (
    <SetupDialog
      title={t('categories.split.title')}
      subtitle={category.name}
      submitLabel={t('categories.split.confirm')}
      mutation={mutation}
      isDirty={Object.keys(formState.dirtyFields).length > 0}
      canSubmit={canSplit}
      onSubmit={submit}
      onClose={onClose}>
      {canSplit ? (
        <>
          <ChipGroup
            label={t('categories.split.year')}
            options={years
              .slice(1)
              .map(year => ({value: year, label: String(year)}))}
            value={minBirthYear}
            onChange={year =>
              reset(suggestSplit(category.name, years, year), {
                keepDirtyValues: true,
              })
            }
          />
          <FormTextField
            control={control}
            name="olderName"
            label={t('categories.split.olderName')}
            hint={t('common.gymnastCount', {
              count: members.length - youngerCount,
            })}
          />
          <FormTextField
            control={control}
            name="youngerName"
            label={t('categories.split.youngerName')}
            hint={t('common.gymnastCount', {count: youngerCount})}
          />
          {unknownYearCount > 0 && (
            <Banner
              tone="warning"
              message={t('categories.split.unknownYears', {
                count: unknownYearCount,
              })}
            />
          )}
        </>
      ) : (
        <Banner message={t('categories.split.tooFewYears')} />
      )}
    </SetupDialog>
  );
}
