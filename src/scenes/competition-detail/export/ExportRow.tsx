import type {ReactElement} from 'react';
import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {IconTile} from 'components/IconTile';
import {Row} from 'components/Row';
import {Stack} from 'components/Stack';
import {Text} from 'components/Text';
import {useTranslation} from 'i18n';
import {useStyles, useTheme} from 'theme';
import {EXPORT_ITEMS, type ExportKind} from './exportItems';
import {ExportProgress} from './ExportProgress';
import {createStyles} from './styles';
import type {ExportViewModel} from './useExportViewModel';

export function ExportRow({
  kind,
  viewModel,
}: {
  kind: ExportKind;
  viewModel: ExportViewModel;
}): ReactElement {
  const {t} = useTranslation();
  const {isPhone} = useTheme();
  const styles = useStyles(createStyles);
  const {icon, formats} = EXPORT_ITEMS[kind];
  const {selection, isPending} = viewModel;
  const title = t(`exports.items.${kind}.title`);
  const selectedFormat = formats.find(
    format => selection?.kind === kind && selection.format === format,
  );
  return (
    <Card padding="md">
      <Row>
        {!isPhone && <IconTile icon={icon} />}
        <Stack isFlexible gap="xs">
          <Text variant="strong">{title}</Text>
          <Text variant="caption" tone="secondary">
            {t(`exports.items.${kind}.purpose`)}
          </Text>
        </Stack>
        <Stack gap="sm" style={styles.formats}>
          {formats.map(format => (
            <Button
              key={format}
              isCompact
              label={format.toUpperCase()}
              aria-label={`${title} (${format.toUpperCase()})`}
              isLoading={isPending && format === selectedFormat}
              isDisabled={isPending && format !== selectedFormat}
              onPress={() =>
                kind === 'diplomas'
                  ? viewModel.setIsDiplomaDialogOpen(true)
                  : viewModel.shareExport({kind, format})
              }
            />
          ))}
        </Stack>
      </Row>
      {selectedFormat && !viewModel.isDiplomaDialogOpen && (
        <ExportProgress viewModel={viewModel} />
      )}
    </Card>
  );
}
