import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import SearchX from 'lucide-react-native/icons/search-x';
import type {ReactElement} from 'react';
import {Button} from 'components/Button';
import {EmptyState} from 'components/EmptyState';
import {IconButton} from 'components/IconButton';
import {List} from 'components/List';
import {Screen} from 'components/Screen';
import {useTranslation} from 'i18n';
import type {SceneProps} from 'scenes/routes';
import {AuditEntryRow} from 'scenes/shared/AuditEntryRow';
import {CompetitionHeader} from 'scenes/shared/navigation/CompetitionHeader';
import {QueryFallback} from 'scenes/shared/queries/QueryFallback';
import {AuditFilters} from './AuditFilters';
import {useAuditLogViewModel} from './useAuditLogViewModel';

export function AuditLogScene({route}: SceneProps<'AuditLog'>): ReactElement {
  const {t} = useTranslation();
  const viewModel = useAuditLogViewModel({gymnastId: route.params.gymnastId});
  const {query, entries} = viewModel;
  const emptyState = viewModel.isFiltered ? (
    <EmptyState
      icon={SearchX}
      title={t('audit.noMatches')}
      secondaryAction={{
        label: t('progress.clearFilters'),
        onPress: () => viewModel.setFilter({}),
      }}
    />
  ) : (
    <EmptyState
      icon={ScrollText}
      title={t('audit.empty.title')}
      message={t('audit.empty.message')}
    />
  );
  return (
    <Screen
      layout="fill"
      header={
        <CompetitionHeader
          title={t('audit.title')}
          actions={
            <IconButton
              icon={RefreshCw}
              label={t('audit.refresh')}
              onPress={() => query.refetch()}
            />
          }
        />
      }>
      <AuditFilters filter={viewModel.filter} onChange={viewModel.setFilter} />
      {entries ? (
        <List
          key={JSON.stringify(viewModel.filter)}
          data={entries}
          keyExtractor={entry => String(entry.id)}
          renderItem={({item}) => (
            <AuditEntryRow
              entry={item}
              subject={viewModel.formatSubject(item)}
            />
          )}
          onEndReached={viewModel.loadNextPage}
          ItemSeparatorComponent={null}
          ListEmptyComponent={emptyState}
          ListFooterComponent={
            query.hasNextPage ? (
              <Button
                variant="ghost"
                label={t('audit.loadOlder')}
                isLoading={query.isFetchingNextPage}
                onPress={viewModel.loadNextPage}
              />
            ) : null
          }
        />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}
