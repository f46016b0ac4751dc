import {hasNameColumn} from '@chalkmark/start-list';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type {ReactElement, ReactNode} from 'react';
import {Banner} from 'components/Banner';
import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {ErrorBanner} from 'components/ErrorBanner';
import {Icon} from 'components/Icon';
import {Row} from 'components/Row';
import {Screen} from 'components/Screen';
import {ScrollArea} from 'components/ScrollArea';
import {Section} from 'components/Section';
import {Select} from 'components/Select';
import {Stack} from 'components/Stack';
import {Text} from 'components/Text';
import {useTranslation} from 'i18n';
import {useStyles, useTheme} from 'theme';
import {PagedItems} from '../PagedItems';
import {RowErrorItem} from '../RowErrorItem';
import type {FinishedImport, LoadedList} from '../types';
import {MappingCard} from './MappingCard';
import {PreviewSummary} from './PreviewSummary';
import {PreviewTable} from './PreviewTable';
import {createStyles} from './styles';
import {useReviewViewModel} from './useReviewViewModel';

/** Few enough to keep the preview in view. */
const INITIAL_ERROR_COUNT = 3;

interface ReviewStepProps {
  header: ReactNode;
  list: LoadedList;
  onImported: (result: FinishedImport) => void;
  onReplaceList: () => void;
}

export function ReviewStep({
  header,
  list,
  onImported,
  onReplaceList,
}: ReviewStepProps): ReactElement {
  const {t} = useTranslation();
  const {isWide} = useTheme();
  const styles = useStyles(createStyles);
  const viewModel = useReviewViewModel(list, onImported);
  const {preview, columns} = viewModel;
  const hasNames = hasNameColumn(viewModel.options.columns);

  const summary = (
    <Card padding="lg">
      <Row>
        <Icon icon={FileSpreadsheet} tone="secondary" />
        <Text variant="strong" numberOfLines={2} style={styles.fileName}>
          {list.name}
        </Text>
        <Button
          isCompact
          label={t('startListImport.replaceList')}
          isDisabled={viewModel.isImporting}
          onPress={onReplaceList}
        />
      </Row>
      {list.sheets.length > 1 && (
        <Select
          label={t('startListImport.sheet')}
          value={list.sheets.indexOf(viewModel.sheet)}
          onChange={viewModel.selectSheet}
          options={list.sheets.map(({name, gymnastRowCount}, index) => ({
            value: index,
            label: name ?? '',
            hint: t('startListImport.rowCount', {count: gymnastRowCount}),
          }))}
        />
      )}
      {hasNames ? (
        <PreviewSummary preview={preview} />
      ) : (
        <Banner
          tone="warning"
          message={t('startListImport.mapping.nameMissing')}
        />
      )}
    </Card>
  );
  const mapping = <MappingCard viewModel={viewModel} />;
  const errors = hasNames && preview.errors.length > 0 && (
    <Section
      title={t('startListImport.errors.title', {
        count: preview.invalidRowCount,
      })}
      description={t('startListImport.errors.hint')}>
      <PagedItems
        items={preview.errors}
        initialCount={INITIAL_ERROR_COUNT}
        renderItem={(error, index) => (
          <RowErrorItem key={index} error={error} columns={columns} />
        )}
      />
    </Section>
  );
  const table = <PreviewTable preview={preview} />;
  const footer = (
    <>
      <ErrorBanner message={viewModel.errorMessage} />
      <Button
        variant="primary"
        label={t('startListImport.importRows', {
          count: preview.gymnasts.length,
        })}
        isDisabled={!viewModel.canImport}
        isLoading={viewModel.isImporting}
        onPress={viewModel.importRows}
        style={styles.importButton}
      />
    </>
  );

  return isWide ? (
    <Screen layout="fill" width="wide" header={header} footer={footer}>
      <Row isFlexible align="stretch" gap="xl">
        <Stack style={styles.mappingPane}>
          <ScrollArea>{mapping}</ScrollArea>
        </Stack>
        <ScrollArea>
          {summary}
          {errors}
          {table}
        </ScrollArea>
      </Row>
    </Screen>
  ) : (
    <Screen header={header} footer={footer}>
      {summary}
      {errors}
      {mapping}
      {table}
    </Screen>
  );
}
