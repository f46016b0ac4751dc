import type {ReactElement} from 'react';
import {useTranslation} from 'i18n';
import {DeleteDialog} from 'scenes/shared/setup/DeleteDialog';
import {NameDialog} from 'scenes/shared/setup/NameDialog';
import {PanelDialog} from 'scenes/shared/setup/PanelDialog';
import {ReorderDialog} from 'scenes/shared/setup/ReorderDialog';
import {ApparatusSetDialog} from './ApparatusSetDialog';
import {AssignFieldDialog} from './AssignFieldDialog';
import {RemoveFieldDialog} from './RemoveFieldDialog';
import type {PanelsViewModel} from './usePanelsViewModel';

export function PanelsDialogs({
  viewModel: {category, dialog, overviews, setDialog},
}: {
  viewModel: PanelsViewModel;
}): ReactElement | null {
  const {t} = useTranslation();
  const closeDialog = (): void => setDialog(null);
  const categoryId = category?.id ?? null;
  const categoryIds = category ? [category.id] : undefined;
  if (!dialog) {
    return null;
  }
  switch (dialog.type) {
    case 'applySet':
      return (
        <ApparatusSetDialog
          initialCategoryIds={categoryIds ?? []}
          onClose={closeDialog}
        />
      );
    case 'editAllPanels':
      return (
        <PanelDialog
          apparatus={null}
          initialCategoryId={categoryId}
          onClose={closeDialog}
        />
      );
    case 'editPanel':
      return (
        <PanelDialog
          apparatus={dialog.apparatus}
          initialCategoryId={categoryId}
          onClose={closeDialog}
        />
      );
    case 'assignField':
      return (
        <AssignFieldDialog
          apparatus={dialog.apparatus}
          field={dialog.field}
          categoryId={categoryId}
          onClose={closeDialog}
        />
      );
    case 'removeField': {
      const overview = overviews.find(
        ({apparatus}) => apparatus.id === dialog.apparatus.id,
      );
      return overview ? (
        <RemoveFieldDialog overview={overview} onClose={closeDialog} />
      ) : null;
    }
    case 'add':
      return (
        <NameDialog
          title={t('panels.add')}
          hint={`${t('setup.appliesTo')}: ${category?.name ?? t('setup.allCategories')}`}
          createRequest={name =>
            ({repositories, competitionId, reason}) =>
              repositories.apparatus.addApparatus({
                params: {competitionId},
                body: {name, categoryIds, reason},
              })
            }
          onClose={closeDialog}
        />
      );
    case 'rename':
      return (
        <NameDialog
          title={t('setup.rename')}
          initialName={dialog.apparatus.name}
          createRequest={name =>
            ({repositories, competitionId}) =>
              repositories.apparatus.renameApparatus({
                params: {competitionId, apparatusId: dialog.apparatus.id},
                body: {name},
              })
            }
          onClose={closeDialog}
        />
      );
    case 'reorder':
      return (
        <ReorderDialog
          title={t('panels.order')}
          subtitle={category?.name ?? t('panels.orderHint')}
          initialItems={overviews.map(({apparatus}) => apparatus)}
          createRequest={apparatusIds =>
            ({repositories, competitionId}) =>
              categoryId
                ? repositories.apparatus.setCategoryApparatus({
                    params: {competitionId, categoryId},
                    body: {apparatusIds},
                  })
                : repositories.apparatus.reorderApparatus({
                    params: {competitionId},
                    body: {apparatusIds},
                  })
            }
          onClose={closeDialog}
        />
      );
    case 'delete':
      return (
        <DeleteDialog
          name={dialog.apparatus.name}
          message={t('panels.deleteMessage')}
          request={({repositories, competitionId, reason}) =>
            repositories.apparatus.deleteApparatus({
              params: {competitionId, apparatusId: dialog.apparatus.id},
              body: {reason},
            })
          }
          onClose={closeDialog}
        />
      );
  }
}
