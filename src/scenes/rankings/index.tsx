import EyeOff from 'lucide-react-native/icons/eye-off';
import Trophy from 'lucide-react-native/icons/trophy';
import Tv from 'lucide-react-native/icons/tv';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Banner} from 'components/Banner';
import {Button} from 'components/Button';
import {EmptyState} from 'components/EmptyState';
import {IconButton} from 'components/IconButton';
import {Row} from 'components/Row';
import {Screen} from 'components/Screen';
import {Select} from 'components/Select';
import {StatusPill} from 'components/StatusPill';
import {useTranslation} from 'i18n';
import type {SceneProps} from 'scenes/routes';
import {LiveHeader} from 'scenes/shared/navigation/LiveHeader';
import {SettingsButton} from 'scenes/shared/navigation/SettingsButton';
import {QueryFallback} from 'scenes/shared/queries/QueryFallback';
import {ApparatusPicker} from 'scenes/shared/rankings/ApparatusPicker';
import type {RankingScope} from 'scenes/shared/rankings/rankingScopes';
import {useStyles, useTheme} from 'theme';
import {CategoryTable} from './CategoryTable';
import {createStyles} from './styles';
import {TeamList} from './TeamList';
import {
  useRankingsViewModel,
  type RankingsViewModel,
} from './useRankingsViewModel';

interface RankingProps {
  viewModel: RankingsViewModel;
  scope: RankingScope;
}

function RankingPickers({viewModel, scope}: RankingProps): ReactElement {
  const {t} = useTranslation();
  const {isLandscape, isPhone} = useTheme();
  const styles = useStyles(createStyles);
  const isSingleRow = isLandscape && !isPhone;
  const apparatusPicker = (
    <ApparatusPicker
      scope={scope}
      value={viewModel.apparatusId}
      onChange={viewModel.selectApparatus}
    />
  );
  return (
    <>
      <Row gap="md">
        <Select
          label={t('terms.columns.category')}
          isLabelHidden
          options={viewModel.scopes.map(({id, name, teamRanking}) => ({
            value: id,
            label: name,
            hint: teamRanking ? t('rankings.teamRanking') : undefined,
          }))}
          value={scope.id}
          onChange={viewModel.selectRanking}
          style={styles.rankingPicker}
        />
        {isSingleRow && (
          <View style={styles.apparatusPicker}>{apparatusPicker}</View>
        )}
        <StatusPill status={viewModel.isFinal ? 'final' : 'provisional'} />
      </Row>
      {!isSingleRow && apparatusPicker}
    </>
  );
}

function RankingContent({viewModel, scope}: RankingProps): ReactElement {
  const {t} = useTranslation();
  const {apparatusId, query, rows} = viewModel;
  if (viewModel.isWithheld) {
    return (
      <EmptyState
        icon={EyeOff}
        tone="gold"
        title={t('rankings.withheld.title')}
        message={t('rankings.withheld.message')}
      />
    );
  }
  if (!query.data) {
    return <QueryFallback query={query} />;
  }
  if (rows.length === 0) {
    return (
      <EmptyState
        icon={Trophy}
        title={t(
          scope.teamRanking ? 'rankings.noTeams' : 'rankings.noGymnasts',
        )}
        message={t('rankings.chooseAnother')}
      />
    );
  }
  return (
    <>
      {scope.isHeldBack && (
        <Banner icon={EyeOff} message={t('rankings.withheld.adminNotice')} />
      )}
      {scope.teamRanking && (
        <TeamList key={scope.id} teamRanking={scope.teamRanking} rows={rows} />
      )}
      {scope.category && (
        <CategoryTable
          key={`${scope.id}/${apparatusId}`}
          category={scope.category}
          rows={rows}
        />
      )}
    </>
  );
}

export function RankingsScene(props: SceneProps<'Rankings'>): ReactElement {
  const {t} = useTranslation();
  const {isWide} = useTheme();
  const viewModel = useRankingsViewModel(props);
  const HallScreenButton = isWide ? Button : IconButton;
  return (
    <Screen
      layout="fill"
      width="wide"
      header={
        <LiveHeader
          title={t('rankings.title')}
          subtitle={viewModel.competitionName}
          actions={
            <>
              {viewModel.canOpenHallScreen && (
                <HallScreenButton
                  icon={Tv}
                  label={t('hall.title')}
                  onPress={viewModel.openHallScreen}
                />
              )}
              <SettingsButton />
            </>
          }
        />
      }>
      {viewModel.scope ? (
        <>
          <RankingPickers viewModel={viewModel} scope={viewModel.scope} />
          <RankingContent viewModel={viewModel} scope={viewModel.scope} />
        </>
      ) : (
        <EmptyState
          icon={Trophy}
          title={t('rankings.empty.title')}
          message={t('rankings.empty.message')}
        />
      )}
    </Screen>
  );
}
