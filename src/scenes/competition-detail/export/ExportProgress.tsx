import type {ReactElement} from 'react';
import {Banner} from 'components/Banner';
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
  return model.isPending ? <Banner message={t('exports.preparing')} /> : null;
}
