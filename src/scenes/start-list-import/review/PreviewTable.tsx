import type {PreviewRow} from '@chalkmark/start-list';
import {joinDetails} from '@chalkmark/terms';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Icon} from 'components/Icon';
import {Row} from 'components/Row';
import {Section} from 'components/Section';
import {Table, type Column} from 'components/Table';
import {Text} from 'components/Text';
import {useTranslation, type Translate} from 'i18n';
import {useTheme} from 'theme';
import {getFieldLabel} from '../labels';
import type {ImportPreview} from './buildPreview';

/** A column without a value in any previewed row is left out. */
const FIELD_COLUMNS = [
  {field: 'firstName', width: 100},
  {field: 'lastName', width: 116},
  {field: 'club', width: 130},
  {field: 'category', width: 134},
  {field: 'birthYear', width: 88},
  {field: 'round', width: 96},
  {field: 'squad', width: 76},
  {field: 'team', width: 120},
] as const;

function RowNumberCell({row}: {row: PreviewRow}): ReactElement {
  const {t} = useTranslation();
  const {sizes} = useTheme();
  return (
    <Row gap="xs">
      <Text variant="caption" tone="secondary">
        {row.rowNumber}
      </Text>
      {row.errors.length > 0 && (
        <View
          accessible
          role="img"
          aria-label={t('startListImport.preview.invalid')}>
          <Icon icon={CircleAlert} tone="danger" size={sizes.iconSmall} />
        </View>
      )}
    </Row>
  );
}

function createColumns(
  t: Translate,
  rows: readonly PreviewRow[],
): Column<PreviewRow>[] {
  return [
    {
      key: 'rowNumber',
      title: t('startListImport.preview.row'),
      width: 54,
      renderCell: row => <RowNumberCell row={row} />,
    },
    {
      key: 'startNo',
      title: t('terms.columns.startNumber'),
      shortTitle: t('terms.columns.startNumberShort'),
      width: 56,
      variant: 'label',
      renderCell: row => row.startNo,
    },
    ...FIELD_COLUMNS.filter(column => rows.some(row => row[column.field])).map(
      ({field, width}): Column<PreviewRow> => ({
        key: field,
        title: getFieldLabel(t, field),
        width,
        flex: width,
        variant: field === 'lastName' ? 'label' : 'caption',
        renderCell: row => row[field] ?? '',
      }),
    ),
  ];
}

export function PreviewTable({
  preview,
}: {
  preview: ImportPreview;
}): ReactElement {
  const {t} = useTranslation();
  const {isPhone} = useTheme();
  const rows = preview.previewRows;
  const totalCount = preview.gymnasts.length + preview.invalidRowCount;
  return (
    <Section
      title={t('startListImport.preview.title')}
      description={joinDetails(
        totalCount > rows.length &&
          t('startListImport.preview.range', {
            shownCount: rows.length,
            totalCount,
          }),
        isPhone && t('shared.scrollHint'),
      )}>
      <Table
        layout="plain"
        label={t('startListImport.preview.title')}
        data={rows}
        columns={createColumns(t, rows)}
        keyExtractor={row => String(row.rowNumber)}
        getRowTone={row => (row.errors.length > 0 ? 'danger' : undefined)}
      />
    </Section>
  );
}
