import {joinDetails} from '@chalkmark/terms';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Card} from 'components/Card';
import {Row} from 'components/Row';
import {Select} from 'components/Select';
import {Stack} from 'components/Stack';
import {StatusPill} from 'components/StatusPill';
import {Text} from 'components/Text';
import {useTranslation} from 'i18n';
import {ExportResultsButton} from 'scenes/shared/exports/ExportButtons';
import {useStyles} from 'theme';
import {createStyles} from './styles';
import type {
  AccountDeletionViewModel,
  CompetitionPlan,
} from './useAccountDeletionViewModel';

export function CompetitionOutcome({
  competition: {recipient, status},
}: {
  competition: CompetitionPlan;
}): ReactElement {
  const {t} = useTranslation();
  return (
    <Text variant="label" tone={recipient ? 'success' : 'danger'}>
      {recipient
        ? t('settings.deletion.outcomes.transferred', {
            name: recipient.displayName,
          })
        : t(`settings.deletion.outcomes.${status}`)}
    </Text>
  );
}

interface CompetitionCardProps {
  competition: CompetitionPlan;
  viewModel: AccountDeletionViewModel;
}

export function CompetitionCard({
  competition,
  viewModel,
}: CompetitionCardProps): ReactElement {
  const {t, formatDateRange} = useTranslation();
  const styles = useStyles(createStyles);
  const {id, name, startDate, endDate, gymnastCount} = competition;
  return (
    <Card role="group" aria-label={name} gap="md">
      <Stack gap="xs">
        <Text variant="subtitle" headingLevel={3}>
          {name}
        </Text>
        <Row gap="sm" canWrap>
          <StatusPill status={competition.status} />
          <Text variant="caption" tone="secondary">
            {joinDetails(
              formatDateRange(startDate, endDate),
              t('common.gymnastCount', {count: gymnastCount}),
            )}
          </Text>
        </Row>
      </Stack>
      <CompetitionOutcome competition={competition} />
      <View style={styles.controls}>
        {viewModel.colleagues.length > 0 && (
          <Select
            label={t('settings.deletion.recipient')}
            style={styles.recipient}
            options={[
              {value: null, label: t('settings.deletion.nobody')},
              ...viewModel.colleagues.map(colleague => ({
                value: colleague.id,
                label: colleague.displayName,
                hint: colleague.email,
              })),
            ]}
            value={competition.recipient?.id ?? null}
            onChange={adminId => viewModel.setRecipient(id, adminId)}
          />
        )}
        {competition.status !== 'draft' && (
          <ExportResultsButton competitionId={id} />
        )}
      </View>
    </Card>
  );
}
