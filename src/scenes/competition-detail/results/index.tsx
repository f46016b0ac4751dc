import Trophy from 'lucide-react-native/icons/trophy';
import Tv from 'lucide-react-native/icons/tv';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Button} from 'components/Button';
import {EmptyState} from 'components/EmptyState';
import {List} from 'components/List';
import {Section} from 'components/Section';
import {useTranslation} from 'i18n';
import {ReopenCategoryDialog} from 'scenes/shared/program/ReopenCategoryDialog';
import {QueryFallback} from 'scenes/shared/queries/QueryFallback';
import {useStyles, useTheme} from 'theme';
import {FinaliseDialog} from './FinaliseDialog';
import {CategoryCard, TeamRankingCard} from './ResultCards';
import {createStyles} from './styles';
import {useResultsViewModel} from './useResultsViewModel';

export function ResultsTab(): ReactElement {
  const {t} = useTranslation();
  const {isPhone} = useTheme();
  const styles = useStyles(createStyles);
  const viewModel = useResultsViewModel();
  const {dialog, progressList} = viewModel;
  if (!progressList) {
    return <QueryFallback query={viewModel.query} />;
  }
  if (progressList.length === 0) {
    return (
      <EmptyState
        icon={Trophy}
        title={t('results.empty.title')}
        message={t('results.empty.message')}
      />
    );
  }
  return (
    <>
      <List
        data={[...progressList, ...viewModel.teamRankings]}
        keyExtractor={item => ('category' in item ? item.category.id : item.id)}
        renderItem={({item}) =>
          'category' in item ? (
            <CategoryCard progress={item} viewModel={viewModel} />
          ) : (
            <TeamRankingCard teamRanking={item} viewModel={viewModel} />
          )
        }
        ListHeaderComponent={
          <View style={styles.header}>
            <Section
              title={t('results.title')}
              description={
                viewModel.status === 'live' && !isPhone
                  ? t('results.description')
                  : undefined
              }
              actions={
                <Button
                  isCompact
                  icon={Tv}
                  label={t('hall.title')}
                  onPress={viewModel.openHallScreen}
                />
              }
            />
          </View>
        }
      />
      {dialog?.name === 'finalise' && (
        <FinaliseDialog
          progress={dialog.progress}
          onOpenRoutine={viewModel.openRoutine}
          onClose={viewModel.closeDialog}
        />
      )}
      {dialog?.name === 'reopen' && (
        <ReopenCategoryDialog
          category={dialog.progress.category}
          onClose={viewModel.closeDialog}
        />
      )}
    </>
  );
}
