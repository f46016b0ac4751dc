import type {ReactElement} from 'react';
import {Banner} from 'components/Banner';
import {ProgressBar} from 'components/ProgressBar';
import {useTranslation} from 'i18n';
import type {ExportViewModel} from './useExportViewModel';

/** The state of the latest export, shown beside the button that started it. */
export function ExportProgress({
  viewModel,
}: {
  viewModel: ExportViewModel;
}): ReactElement | null {
  const {t} = useTranslation();
  if (viewModel.errorMessage) {
    return <Banner tone="error" message={viewModel.errorMessage} />;
  }
  if (!viewModel.isPending) {
    return null;
  }
  return viewModel.percentage === undefined ? (
    <Banner message={t('exports.preparing')} />
  ) : (
    <ProgressBar
      label={t('exports.building')}
      value={viewModel.percentage}
      max={100}
      valueText={t('exports.percentage', {percentage: viewModel.percentage})}
    />
  );
}
