import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import SearchX from 'lucide-react-native/icons/search-x';
import Users from 'lucide-react-native/icons/users';
import type {ReactElement} from 'react';
import {EmptyState} from 'components/EmptyState';
import {List} from 'components/List';
import {Stack} from 'components/Stack';
import {useTranslation} from 'i18n';
import {useOpenScoreDetail} from 'scenes/shared/navigation/useOpenScoreDetail';
import {useProgram} from 'scenes/shared/program/ProgramProvider';
import {QueryFallback} from 'scenes/shared/queries/QueryFallback';
import {useStyles} from 'theme';
import {CategoryHeader} from './CategoryHeader';
import {Dashboard} from './dashboard';
import {GridFilters} from './GridFilters';
import {GymnastRow} from './GymnastRow';
import {createStyles} from './styles';
import {useProgressViewModel} from './useProgressViewModel';

export function ProgressTab(): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const {gymnasts, apparatus} = useProgram();
  const openScoreDetail = useOpenScoreDetail();
  const viewModel = useProgressViewModel();
  const {scores, scoresQuery} = viewModel;

  if (gymnasts.length === 0 || apparatus.length === 0) {
    const {topic, icon, tab} =
      gymnasts.length === 0
        ? ({topic: 'noGymnasts', icon: Users, tab: 'start-list'} as const)
        : ({topic: 'noApparatus', icon: LayoutGrid, tab: 'panels'} as const);
    return (
      <EmptyState
        icon={icon}
        title={t(`progress.${topic}.title`)}
        message={t(`progress.${topic}.message`)}
        secondaryAction={{
          label: t(`progress.${topic}.action`),
          onPress: () => viewModel.openTab(tab),
        }}
      />
    );
  }
  if (!scores) {
    return <QueryFallback query={scoresQuery} />;
  }
  return (
    <List
      role="group"
      aria-label={t('progress.grid')}
      data={viewModel.items}
      keyExtractor={item => item.id}
      getItemType={item => item.type}
      stickyHeaderIndices={viewModel.headerIndexes}
      ItemSeparatorComponent={null}
      renderItem={({item}) =>
        item.type === 'category' ? (
          <CategoryHeader category={item.category} />
        ) : (
          <GymnastRow
            gymnast={item.gymnast}
            scores={scores.get(item.id)}
            onCellPress={openScoreDetail}
          />
        )
      }
      ListHeaderComponent={
        <Stack style={styles.listHeader}>
          <Dashboard scores={viewModel.deferredScores} />
          <GridFilters
            filter={viewModel.filter}
            onChange={viewModel.updateFilter}
          />
        </Stack>
      }
      ListFooterComponent={
        scoresQuery.data ? null : <QueryFallback query={scoresQuery} />
      }
      ListEmptyComponent={
        scoresQuery.data && (
          <EmptyState
            icon={SearchX}
            title={t('progress.noMatches')}
            secondaryAction={{
              label: t('progress.clearFilters'),
              onPress: viewModel.clearFilter,
            }}
          />
        )
      }
    />
  );
}
