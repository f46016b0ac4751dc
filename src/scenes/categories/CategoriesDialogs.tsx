import type {ReactElement} from 'react';
import {useTranslation} from 'i18n';
import {useProgram} from 'scenes/shared/program/ProgramProvider';
import {DeleteDialog} from 'scenes/shared/setup/DeleteDialog';
import {NameDialog} from 'scenes/shared/setup/NameDialog';
import {PanelDialog} from 'scenes/shared/setup/PanelDialog';
import {ReorderDialog} from 'scenes/shared/setup/ReorderDialog';
import {CategoryApparatusDialog} from './CategoryApparatusDialog';
import {MergeDialog} from './MergeDialog';
import {RulesDialog} from './RulesDialog';
import {SplitDialog} from './SplitDialog';
import type {CategoriesDialog} from './useCategoriesViewModel';

export function CategoriesDialogs({
  dialog,
  onClose,
}: {
  dialog: CategoriesDialog;
  onClose: () => void;
}): ReactElement {
  const {t} = useTranslation();
  const {categories} = useProgram();
  switch (dialog.type) {
    case 'rules':
      return <RulesDialog category={dialog.category} onClose={onClose} />;
    case 'apparatus':
      return (
        <CategoryApparatusDialog category={dialog.category} onClose={onClose} />
      );
    case 'panel':
      return (
        <PanelDialog
          apparatus={dialog.apparatus}
          initialCategoryId={dialog.category.id}
          onClose={onClose}
        />
      );
    case 'merge':
      return <MergeDialog category={dialog.category} onClose={onClose} />;
    case 'split':
      return <SplitDialog category={dialog.category} onClose={onClose} />;
    case 'add':
      return (
        <NameDialog
          title={t('categories.add')}
          createRequest={name =>
            ({repositories, competitionId}) =>
              repositories.categories.addCategory({
                params: {competitionId},
                body: {name},
              })
            }
          onClose={onClose}
        />
      );
    case 'rename':
      return (
        <NameDialog
          title={t('setup.rename')}
          initialName={dialog.category.name}
          createRequest={name =>
            ({repositories, competitionId}) =>
              repositories.categories.renameCategory({
                params: {competitionId, categoryId: dialog.category.id},
                body: {name},
              })
            }
          onClose={onClose}
        />
      );
    case 'reorder':
      return (
        <ReorderDialog
          title={t('setup.reorder')}
          subtitle={t('categories.orderHint')}
          initialItems={categories}
          createRequest={categoryIds =>
            ({repositories, competitionId, reason}) =>
              repositories.categories.reorderCategories({
                params: {competitionId},
                body: {categoryIds, reason},
              })
            }
          onClose={onClose}
        />
      );
    case 'delete':
      return (
        <DeleteDialog
          name={dialog.category.name}
          message={t('categories.deleteMessage')}
          request={({repositories, competitionId, reason}) =>
            repositories.categories.deleteCategory({
              params: {competitionId, categoryId: dialog.category.id},
              body: {reason},
            })
          }
          onClose={onClose}
        />
      );
  }
}
