import {findRoutineSetup, type RoutineSetup} from '@chalkmark/contract';
import {formatRoutineKey, type RoutineKey} from '@chalkmark/scoring';
import SearchX from 'lucide-react-native/icons/search-x';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {EmptyState} from 'components/EmptyState';
import {Screen} from 'components/Screen';
import {Stack} from 'components/Stack';
import {useTranslation} from 'i18n';
import type {SceneProps} from 'scenes/routes';
import {CorrectionDialog} from 'scenes/shared/corrections/CorrectionDialog';
import {UncorrectableBanner} from 'scenes/shared/corrections/UncorrectableBanner';
import {CompetitionHeader} from 'scenes/shared/navigation/CompetitionHeader';
import {useProgram} from 'scenes/shared/program/ProgramProvider';
import {QueryFallback} from 'scenes/shared/queries/QueryFallback';
import {useStyles} from 'theme';
import {FieldList} from './FieldList';
import {RoutineActions} from './RoutineActions';
import {RoutineHistory} from './RoutineHistory';
import {RoutineNotices} from './RoutineNotices';
import {ScoreSummary} from './ScoreSummary';
import {createStyles} from './styles';
import {useScoreDetailViewModel} from './useScoreDetailViewModel';

interface ScoreDetailProps {
  routineKey: RoutineKey;
  setup: RoutineSetup;
}

function ScoreDetail({routineKey, setup}: ScoreDetailProps): ReactElement {
  const styles = useStyles(createStyles);
  const viewModel = useScoreDetailViewModel(routineKey, setup);
  if (!viewModel.routinesQuery.data) {
    return <QueryFallback query={viewModel.routinesQuery} />;
  }
  return (
    <>
      <UncorrectableBanner gymnastId={routineKey.gymnastId} />
      <ScoreSummary
        routineKey={routineKey}
        setup={setup}
        routine={viewModel.routine}
      />
      <View style={styles.columns}>
        <Stack gap="lg" style={styles.mainColumn}>
          <RoutineNotices viewModel={viewModel} />
          <FieldList viewModel={viewModel} routineKey={routineKey} />
        </Stack>
        <Stack gap="xl" style={styles.sideColumn}>
          {viewModel.canCorrect && <RoutineActions viewModel={viewModel} />}
          <RoutineHistory query={viewModel.detailQuery} />
        </Stack>
      </View>
      {viewModel.draft && (
        <CorrectionDialog
          routineKey={routineKey}
          draft={viewModel.draft}
          onClose={() => viewModel.setDraft(null)}
        />
      )}
    </>
  );
}

export function ScoreDetailScene({
  route: {params},
}: SceneProps<'ScoreDetail'>): ReactElement {
  const {t} = useTranslation();
  const setup = findRoutineSetup(useProgram(), params);
  return (
    <Screen
      width="wide"
      header={<CompetitionHeader title={t('scoreDetail.title')} />}>
      {setup ? (
        <ScoreDetail
          key={formatRoutineKey(params)}
          routineKey={params}
          setup={setup}
        />
      ) : (
        <EmptyState
          icon={SearchX}
          title={t('scoreDetail.notFound.title')}
          message={t('scoreDetail.notFound.message')}
        />
      )}
    </Screen>
  );
}
