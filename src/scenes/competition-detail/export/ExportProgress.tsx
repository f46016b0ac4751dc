import type {ReactElement} from 'react';
import {Banner} from 'components/Banner';
import {ProgressBar} from 'components/ProgressBar';
import {useTranslation} from 'i18n';
import type {ExportViewModel} from './useExportViewModel';

/** The state of the latest export, shown beside the button that started it. */
export function ExportProgress({
  model,
}: {
  model: ExportViewModel;
}): ReactElement | null {
  const {t} = useTranslation();
  if (model.errorMessage) {
    return <Banner tone="error" message={model.errorMessage} />;
  }
  if (!model.isPending) {
    return null;
  }
  return model.percentage === undefined ? (
    <Banner message={t('exports.preparing')} />
  ) : (
    <ProgressBar
      label={t('exports.building')}
      value={model.percentage}
      max={100}
      valueText={t('exports.percentage', {percentage: model.percentage})}
    />
  );
}
