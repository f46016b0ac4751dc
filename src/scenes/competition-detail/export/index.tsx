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
import {useStyles} from 'theme';
import {DiplomaDialog} from './DiplomaDialog';
import {EXPORT_GROUPS} from './exportItems';
import {ExportProgress} from './ExportProgress';
import {ExportRow} from './ExportRow';
import {createStyles} from './styles';
import {useExportViewModel} from './useExportViewModel';

export function ExportTab(): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const model = useExportViewModel();
  const {finality, selection, isPending, apparatusSelect} = model;
  if (!model.hasGymnasts) {
    return (
      <EmptyState
        icon={Download}
        title={t('exports.empty.title')}
        message={t('exports.empty.message')}
      />
    );
  }
  const isCsvSelected =
    selection?.kind === 'results' && selection.format === 'csv';
  return (
    <>
      <ScrollArea>
        <Card variant="accent">
          <Row canWrap align="flex-start">
            <View style={styles.wrappingItem}>
              <Select label={t('exports.scope')} {...model.rankingSelect} />
            </View>
            <View style={styles.wrappingItem}>
              <Select
                label={t('terms.columns.apparatus')}
                isDisabled={apparatusSelect.options.length === 1}
                {...apparatusSelect}
              />
            </View>
          </Row>
          <Button
            variant="primary"
            icon={Share}
            label={t('exports.shareResults')}
            isLoading={isPending && isCsvSelected}
            isDisabled={isPending && !isCsvSelected}
            onPress={() => model.shareExport({kind: 'results', format: 'csv'})}
            style={styles.mainAction}
          />
          {isCsvSelected && <ExportProgress model={model} />}
          {finality && (
            <Row canWrap gap="sm">
              <StatusPill
                status={finality === 'final' ? 'final' : 'provisional'}
              />
              <Text
                variant="caption"
                tone="secondary"
                style={styles.wrappingItem}>
                {t(`exports.finality.${finality}`)}
              </Text>
            </Row>
          )}
        </Card>
        {EXPORT_GROUPS.map(({name, kinds}) => (
          <Section key={name} title={t(`exports.groups.${name}`)}>
            {kinds.map(kind => (
              <ExportRow key={kind} kind={kind} model={model} />
            ))}
          </Section>
        ))}
      </ScrollArea>
      {model.isDiplomaDialogOpen && <DiplomaDialog model={model} />}
    </>
  );
}
