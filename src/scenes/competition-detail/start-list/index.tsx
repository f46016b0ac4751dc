import FileUp from 'lucide-react-native/icons/file-up';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import SearchX from 'lucide-react-native/icons/search-x';
import UserPlus from 'lucide-react-native/icons/user-plus';
import {useEffect, useRef, type ReactElement} from 'react';
import {Banner} from 'components/Banner';
import {EmptyState} from 'components/EmptyState';
import {List, type ListRef} from 'components/List';
import {Row} from 'components/Row';
import {ScrollArea} from 'components/ScrollArea';
import {Stack} from 'components/Stack';
import {StatusPill} from 'components/StatusPill';
import {Text} from 'components/Text';
import {useTranslation} from 'i18n';
import {useStyles} from 'theme';
import {GymnastDialog} from './gymnast-dialog';
import {GymnastRemovalDialog} from './GymnastRemovalDialog';
import {GymnastRow} from './GymnastRow';
import {ImportUndoDialog} from './ImportUndoDialog';
import type {StartListItem} from './listItems';
import {createStyles} from './styles';
import {Toolbar} from './Toolbar';
import {
  useStartListViewModel,
  type StartListViewModel,
} from './useStartListViewModel';

function EmptyStartList({
  viewModel,
}: {
  viewModel: StartListViewModel;
}): ReactElement {
  const {t} = useTranslation();
  const editingProps = viewModel.canEdit && {
    message: t('startList.empty.message'),
    primaryAction: {
      icon: FileUp,
      label: t('startList.import'),
      onPress: viewModel.openImport,
    },
    secondaryAction: {
      icon: UserPlus,
      label: t('startList.add'),
      onPress: () => viewModel.setDialog({type: 'add'}),
    },
  };
  return (
    <ScrollArea>
      <EmptyState
        icon={ListOrdered}
        title={t('startList.empty.title')}
        {...editingProps}
      />
    </ScrollArea>
  );
}

function GymnastList({
  viewModel,
}: {
  viewModel: StartListViewModel;
}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const listRef = useRef<ListRef<StartListItem>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }, [viewModel.query]);

  function renderItem({item}: {item: StartListItem}): ReactElement {
    return item.type === 'gymnast' ? (
      <GymnastRow
        gymnast={item.gymnast}
        squadLabel={viewModel.squadLabelsById.get(item.gymnast.squadId ?? '')}
        canEdit={viewModel.canEdit}
        onAction={viewModel.runAction}
      />
    ) : (
      <Row canWrap style={styles.heading}>
        <Text variant="subtitle" headingLevel={2} style={styles.categoryName}>
          {item.category.name}
        </Text>
        {item.category.isFinal && <StatusPill status="final" />}
        <Text variant="caption" tone="secondary">
          {t('common.gymnastCount', {count: item.gymnastCount})}
        </Text>
      </Row>
    );
  }

  return (
    <Stack isFlexible gap="sm">
      <Toolbar viewModel={viewModel} />
      {viewModel.errorMessage ? (
        <Banner
          tone="error"
          message={viewModel.errorMessage}
          onDismiss={viewModel.dismissError}
        />
      ) : null}
      <List
        ref={listRef}
        data={viewModel.items}
        keyExtractor={item => item.id}
        getItemType={item => item.type}
        renderItem={renderItem}
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            title={t('startList.noMatches.title')}
            message={t('startList.noMatches.message')}
          />
        }
      />
    </Stack>
  );
}

export function StartListTab(): ReactElement {
  const viewModel = useStartListViewModel();
  const {dialog} = viewModel;
  const closeDialog = (): void => viewModel.setDialog(null);
  return (
    <>
      {viewModel.gymnastCount > 0 ? (
        <GymnastList viewModel={viewModel} />
      ) : (
        <EmptyStartList viewModel={viewModel} />
      )}
      {dialog?.type === 'add' && (
        <GymnastDialog gymnast={null} onClose={closeDialog} />
      )}
      {dialog?.type === 'edit' && (
        <GymnastDialog gymnast={dialog.gymnast} onClose={closeDialog} />
      )}
      {dialog?.type === 'removal' && (
        <GymnastRemovalDialog
          removal={dialog.removal}
          gymnast={dialog.gymnast}
          onClose={closeDialog}
        />
      )}
      {dialog?.type === 'imports' && <ImportUndoDialog onClose={closeDialog} />}
    </>
  );
}
