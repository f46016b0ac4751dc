import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Scale from 'lucide-react-native/icons/scale';
import type {ReactElement} from 'react';
import {EmptyState} from 'components/EmptyState';
import {IconButton} from 'components/IconButton';
import {Screen} from 'components/Screen';
import {Table} from 'components/Table';
import {Text} from 'components/Text';
import {useTranslation} from 'i18n';
import {CompetitionHeader} from 'scenes/shared/navigation/CompetitionHeader';
import {QueryFallback} from 'scenes/shared/queries/QueryFallback';
import {useTheme} from 'theme';
import {useJudgeReportViewModel} from './useJudgeReportViewModel';

export function JudgeReportScene(): ReactElement {
  const {t} = useTranslation();
  const {query, columns, getSectionTitle} = useJudgeReportViewModel();
  const {isWide} = useTheme();
  const rows = query.data;
  return (
    <Screen
      layout="fill"
      width="wide"
      header={
        <CompetitionHeader
          title={t('judgeReport.title')}
          actions={
            <IconButton
              icon={RefreshCw}
              label={t('audit.refresh')}
              onPress={() => query.refetch()}
            />
          }
        />
      }>
      {!rows && <QueryFallback query={query} />}
      {rows?.length === 0 && (
        <EmptyState
          icon={Scale}
          title={t('judgeReport.empty.title')}
          message={t('judgeReport.empty.message')}
        />
      )}
      {rows && rows.length > 0 && (
        <>
          <Text variant="caption" tone="secondary">
            {t('judgeReport.description')}
          </Text>
          <Table
            label={t('judgeReport.title')}
            data={rows}
            columns={columns}
            keyExtractor={row =>
              `${row.passId}/${row.apparatusId}/${row.field}`
            }
            getSectionTitle={getSectionTitle}
          />
          {!isWide && (
            <Text variant="caption" tone="secondary" align="center">
              {t('shared.scrollHint')}
            </Text>
          )}
        </>
      )}
    </Screen>
  );
}
