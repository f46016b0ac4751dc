import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {EmptyState} from 'components/EmptyState';
import {Row} from 'components/Row';
import {ScrollArea} from 'components/ScrollArea';
import {Section} from 'components/Section';
import {Select} from 'components/Select';
import {StatusPill} from 'components/StatusPill';
import {Text} from 'components/Text';
import {useTranslation} from 'i18n';
import {useProgram} from 'scenes/shared/program/ProgramProvider';
import {useStyles} from 'theme';
import {DiplomaDialog} from './DiplomaDialog';
import {EXPORT_GROUPS} from './exportItems';
import {ExportProgress} from './ExportProgress';
import {ExportRow} from './ExportRow';
import {createStyles} from './styles';
import {useExportViewModel, type ExportViewModel} from './useExportViewModel';

function ResultsAction({
  viewModel,
}: {
  viewModel: ExportViewModel;
}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const {finality, selection, isPending} = viewModel;
  const isCsvSelected =
    selection?.kind === 'results' && selection.format === 'csv';
  return (
    <>
      <Button
        variant="primary"
        icon={Share}
        label={t('exports.shareResults')}
        isLoading={isPending && isCsvSelected}
        isDisabled={isPending && !isCsvSelected}
        onPress={() => viewModel.shareExport({kind: 'results', format: 'csv'})}
        style={styles.mainAction}
      />
      {isCsvSelected && <ExportProgress viewModel={viewModel} />}
      {finality && (
        <Row canWrap gap="sm">
          <StatusPill status={finality === 'final' ? 'final' : 'provisional'} />
          <Text variant="caption" tone="secondary" style={styles.wrappingItem}>
            {t(`exports.finality.${finality}`)}
          </Text>
        </Row>
      )}
    </>
  );
}

export function ExportTab(): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const viewModel = useExportViewModel();
  const {apparatusSelect} = viewModel;
  const isDraft = useProgram().competition.status === 'draft';
  if (!viewModel.hasGymnasts) {
    return (
      <EmptyState
        icon={Download}
        title={t('exports.empty.title')}
        message={t('exports.empty.message')}
      />
    );
  }
  // A draft has no results yet.
  const groups = EXPORT_GROUPS.filter(
    ({name}) => !isDraft || name !== 'results',
  );
  return (
    <>
      <ScrollArea>
        <Section title={t('competitions.tabs.export')}>
          <Card variant="accent">
            <Row canWrap align="flex-start">
              <View style={styles.wrappingItem}>
                <Select
                  label={t('exports.scope')}
                  {...viewModel.rankingSelect}
                />
              </View>
              <View style={styles.wrappingItem}>
                <Select
                  label={t('terms.columns.apparatus')}
                  isDisabled={apparatusSelect.options.length === 1}
                  {...apparatusSelect}
                />
              </View>
            </Row>
            {!isDraft && <ResultsAction viewModel={viewModel} />}
          </Card>
        </Section>
        {groups.map(({name, kinds}) => (
          <Section key={name} title={t(`exports.groups.${name}`)}>
            {kinds.map(kind => (
              <ExportRow key={kind} kind={kind} viewModel={viewModel} />
            ))}
          </Section>
        ))}
      </ScrollArea>
      {viewModel.isDiplomaDialogOpen && <DiplomaDialog viewModel={viewModel} />}
    </>
  );
}
