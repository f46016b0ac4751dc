import type {Category} from '@chalkmark/contract';
import {useState, type ReactElement} from 'react';
import {Select} from 'components/Select';
import {Text} from 'components/Text';
import {useTranslation} from 'i18n';
import {toOptions} from 'scenes/shared/forms/toOptions';
import {useProgram} from 'scenes/shared/program/ProgramProvider';
import {useProgramMutation} from 'scenes/shared/program/useProgramMutation';
import {SetupDialog} from 'scenes/shared/setup/SetupDialog';

export function MergeDialog({
  category,
  onClose,
}: {
  category: Category;
  onClose: () => void;
}): ReactElement {
  const {t} = useTranslation();
  const {categories} = useProgram();
  const mutation = useProgramMutation();
  const [targetCategoryId, setTargetCategoryId] = useState('');

  function mergeCategory(): void {
    mutation.submit(
      ({repositories, competitionId, reason}) =>
        repositories.categories.mergeCategory({
          params: {competitionId, categoryId: category.id},
          body: {targetCategoryId, reason},
        }),
      onClose,
    );
  }

  return (
    <SetupDialog
      title={t('categories.merge.title')}
      subtitle={category.name}
      submitLabel={t('categories.merge.confirm')}
      mutation={mutation}
      canSubmit={targetCategoryId !== ''}
      onSubmit={mergeCategory}
      onClose={onClose}>
      <Select
        label={t('categories.merge.target')}
        options={toOptions(categories.filter(({id}) => id !== category.id))}
        value={targetCategoryId}
        onChange={setTargetCategoryId}
      />
      <Text tone="secondary">{t('categories.merge.message')}</Text>
    </SetupDialog>
  );
}
