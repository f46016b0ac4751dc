import type {Category} from '@chalkmark/contract';
import type {ReactElement} from 'react';
import {ReasonDialog} from 'components/ReasonDialog';
import {useTranslation} from 'i18n';
import {useProgramMutation} from './useProgramMutation';

interface ReopenCategoryDialogProps {
  category: Category;
  /** Called on cancellation and after the category is reopened. */
  onClose: () => void;
}

export function ReopenCategoryDialog({
  category,
  onClose,
}: ReopenCategoryDialogProps): ReactElement {
  const {t} = useTranslation();
  const mutation = useProgramMutation();
  return (
    <ReasonDialog
      title={t('results.reopen.title')}
      subtitle={category.name}
      message={t('results.reopen.message')}
      commonReasons={[
        t('results.reopen.protest'),
        t('results.reopen.wrongMark'),
        t('results.reopen.tooEarly'),
      ]}
      confirmLabel={t('results.reopen.action')}
      error={mutation.errorMessage}
      isLoading={mutation.isPending}
      onConfirm={reason =>
        mutation.submit(
          ({repositories, competitionId}) =>
            repositories.results.reopenCategory({
              params: {competitionId, categoryId: category.id},
              body: {reason},
            }),
          onClose,
        )
      }
      onClose={onClose}
    />
  );
}
