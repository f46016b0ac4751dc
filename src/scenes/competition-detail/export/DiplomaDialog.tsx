import {useState, type ReactElement} from 'react';
import {Banner} from 'components/Banner';
import {Dialog} from 'components/Dialog';
import {SegmentedControl} from 'components/SegmentedControl';
import {Stepper} from 'components/Stepper';
import {useTranslation} from 'i18n';
import {ExportProgress} from './ExportProgress';
import type {ExportViewModel} from './useExportViewModel';

const RECIPIENTS = ['top', 'all'] as const;
const PODIUM_RANK_COUNT = 3;
const MAX_RANK = 50;

/** Stays open until the file is shared, because iOS cannot present the share sheet over a dialog that is closing. */
export function DiplomaDialog({
  viewModel,
}: {
  viewModel: ExportViewModel;
}): ReactElement {
  const {t} = useTranslation();
  const [recipients, setRecipients] =
    useState<(typeof RECIPIENTS)[number]>('top');
  const [maxRank, setMaxRank] = useState(PODIUM_RANK_COUNT);
  return (
    <Dialog
      title={t('exports.items.diplomas.title')}
      width="narrow"
      onClose={() => viewModel.setIsDiplomaDialogOpen(false)}
      primaryAction={{
        label: t('exports.diplomas.share'),
        isLoading: viewModel.isPending,
        onPress: () =>
          viewModel.shareExport({
            kind: 'diplomas',
            format: 'pdf',
            maxRank: recipients === 'top' ? maxRank : undefined,
          }),
      }}>
      {viewModel.selection?.kind === 'diplomas' && (
        <ExportProgress viewModel={viewModel} />
      )}
      <SegmentedControl
        label={t('exports.diplomas.recipients')}
        options={RECIPIENTS.map(value => ({
          value,
          label: t(`exports.diplomas.${value}`),
        }))}
        value={recipients}
        onChange={setRecipients}
      />
      {recipients === 'top' && (
        <Stepper
          label={t('exports.diplomas.maxRank')}
          value={maxRank}
          onChange={setMaxRank}
          min={1}
          max={MAX_RANK}
        />
      )}
      {viewModel.finality !== 'final' && (
        <Banner tone="warning" message={t('awards.provisional')} />
      )}
    </Dialog>
  );
}
