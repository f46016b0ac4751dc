import type {RoutineScore} from '@chalkmark/contract';
import Smartphone from 'lucide-react-native/icons/smartphone';
import {memo, type ReactElement} from 'react';
import {Banner} from 'components/Banner';
import type {RoutineIndex} from 'data/queries/routineIndex';
import {useTranslation} from 'i18n';
import {ApparatusCards} from './ApparatusCards';
import {DashboardLinks} from './DashboardLinks';
import {OpenItemList} from './OpenItemList';
import {useDashboardViewModel} from './useDashboardViewModel';

function DashboardView({
  scores,
}: {
  scores: RoutineIndex<RoutineScore> | null;
}): ReactElement {
  const {t, formatTime} = useTranslation();
  const viewModel = useDashboardViewModel(scores);
  return (
    <>
      <DashboardLinks />
      {viewModel.rejectedSlipCount > 0 && (
        <Banner
          tone="error"
          message={t('progress.openItems.paperSlips', {
            count: viewModel.rejectedSlipCount,
          })}
          action={{
            label: t('paperEntry.review'),
            onPress: viewModel.openPaperEntry,
          }}
        />
      )}
      {viewModel.deviceReplacements.map(({id, label, replacedAt}) => (
        <Banner
          key={id}
          icon={Smartphone}
          message={t('progress.apparatus.deviceReplaced', {
            label,
            time: formatTime(replacedAt),
          })}
        />
      ))}
      <OpenItemList items={viewModel.openItems} />
      <ApparatusCards states={viewModel.apparatusStates} />
    </>
  );
}

export const Dashboard = memo(DashboardView);
