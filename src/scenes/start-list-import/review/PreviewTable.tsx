import type {PreviewRow} from '@chalkmark/start-list';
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

const FIELD_COLUMNS = [
  {field: 'firstName', width: 104},
  {field: 'lastName', width: 124},
  {field: 'club', width: 150},
  {field: 'category', width: 140},
  {field: 'birthYear', width: 92},
  {field: 'round', width: 100, isOptional: true},
  {field: 'squad', width: 90, isOptional: true},
  {field: 'team', width: 130, isOptional: true},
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
    ...FIELD_COLUMNS.filter(
      column =>
        !('isOptional' in column) || rows.some(row => row[column.field]),
    ).map(({field, width}): Column<PreviewRow> => ({
      key: field,
      title: getFieldLabel(t, field),
      width,
      flex: width,
      variant: field === 'lastName' ? 'label' : 'caption',
      renderCell: row => row[field] ?? '',
    })),
  ];
}

export function PreviewTable({
  preview,
}: {
  preview: ImportPreview;
}): ReactElement {
  const {t} = useTranslation();
  const rows = preview.previewRows;
  const totalCount = preview.gymnasts.length + preview.invalidRowCount;
  return (
    <Section
      title={t('startListImport.preview.title')}
      description={
        totalCount > rows.length
          ? t('startListImport.preview.range', {
              shownCount: rows.length,
              totalCount,
            })
          : undefined
      }>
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
