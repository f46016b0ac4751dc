import type {ReactElement} from 'react';
import {Banner} from 'components/Banner';
import {Dialog} from 'components/Dialog';
import {Stack} from 'components/Stack';
import {Text} from 'components/Text';
import {useTranslation} from 'i18n';
import {ExportResultsButton} from 'scenes/shared/exports/ExportButtons';
import {QueryFallback} from 'scenes/shared/queries/QueryFallback';
import type {CompetitionDialogProps} from '../dialogProps';
import {IssueRow} from '../IssueRow';
import {useCloseViewModel} from './useCloseViewModel';

export function CloseDialog(props: CompetitionDialogProps): ReactElement {
  const {t} = useTranslation();
  const {query, issues, competition, mutation, closeCompetition} =
    useCloseViewModel(props);
  const {isAnonymisationPending} = competition;
  return (
    <Dialog
      title={t('competitions.close.title')}
      error={mutation.errorMessage}
      primaryAction={{
        label: t(
          isAnonymisationPending
            ? 'competitions.close.anonymiseAction'
            : 'competitions.close.action',
        ),
        variant: isAnonymisationPending ? 'danger' : 'primary',
        isDisabled: !issues,
        isLoading: mutation.isPending,
        onPress: closeCompetition,
      }}
      onClose={props.onClose}>
      {isAnonymisationPending ? (
        <>
          <Banner
            tone="error"
            title={t('competitions.close.anonymiseWarning')}
            message={t('competitions.anonymise.message')}
          />
          <ExportResultsButton competitionId={competition.id} />
        </>
      ) : (
        <Text tone="neutral">{t('competitions.close.message')}</Text>
      )}
      <Stack gap="sm">
        {!issues && <QueryFallback query={query} />}
        {issues?.map(issue => (
          <IssueRow key={issue.description} {...issue} />
        ))}
      </Stack>
    </Dialog>
  );
}
