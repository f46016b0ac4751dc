import Radio from 'lucide-react-native/icons/radio';
import type {ReactElement} from 'react';
import {Dialog} from 'components/Dialog';
import {Stack} from 'components/Stack';
import {Text} from 'components/Text';
import {useTranslation} from 'i18n';
import {QueryFallback} from 'scenes/shared/queries/QueryFallback';
import type {CompetitionDialogProps} from '../dialogProps';
import {IssueRow} from '../IssueRow';
import {useGoLiveViewModel} from './useGoLiveViewModel';

export function GoLiveDialog(props: CompetitionDialogProps): ReactElement {
  const {t} = useTranslation();
  const {query, issues, isBlocked, mutation, goLive} =
    useGoLiveViewModel(props);
  return (
    <Dialog
      title={t(
        isBlocked
          ? 'competitions.goLive.blockedTitle'
          : 'competitions.goLive.title',
      )}
      error={mutation.errorMessage}
      primaryAction={{
        label: t('competitions.goLive.action'),
        icon: Radio,
        isDisabled: isBlocked || !issues,
        isLoading: mutation.isPending,
        onPress: goLive,
      }}
      onClose={props.onClose}>
      <Text tone="neutral">
        {t(
          isBlocked
            ? 'competitions.goLive.blockedMessage'
            : 'competitions.goLive.message',
        )}
      </Text>
      <Stack gap="sm">
        {!issues && <QueryFallback query={query} />}
        {issues?.map(issue => (
          <IssueRow key={issue.title} {...issue} />
        ))}
        {issues?.length === 0 && (
          <IssueRow
            tone="success"
            title={t('competitions.goLive.ready')}
            description={t('competitions.goLive.readyHint')}
          />
        )}
      </Stack>
    </Dialog>
  );
}
