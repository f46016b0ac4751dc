import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {EmptyState} from 'components/EmptyState';
import {useTranslation} from 'i18n';
import type {AccessViewModel} from './useAccessViewModel';

export function NoPasses({
  viewModel: {hasPanels, isClosed, openDialog},
}: {
  viewModel: AccessViewModel;
}): ReactElement {
  const {t} = useTranslation();
  const title = t('passes.empty.title');
  if (isClosed) {
    return (
      <EmptyState icon={KeyRound} title={title} message={t('passes.closed')} />
    );
  }
  const issueAllAction = {
    label: t('passes.issueAll.action'),
    onPress: () => openDialog({name: 'issueAll'}),
  };
  return (
    <EmptyState
      icon={KeyRound}
      title={title}
      message={t(hasPanels ? 'passes.empty.message' : 'passes.empty.noPanels')}
      primaryAction={hasPanels ? issueAllAction : undefined}
      secondaryAction={{
        label: t('passes.create'),
        icon: Plus,
        onPress: () => openDialog({name: 'create'}),
      }}
    />
  );
}
