import Mail from 'lucide-react-native/icons/mail';
import Send from 'lucide-react-native/icons/send';
import UserRound from 'lucide-react-native/icons/user-round';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import X from 'lucide-react-native/icons/x';
import type {ReactElement} from 'react';
import {ActionMenu} from 'components/ActionMenu';
import {Button} from 'components/Button';
import {ListRow} from 'components/ListRow';
import {Section} from 'components/Section';
import {Text} from 'components/Text';
import {useTranslation} from 'i18n';
import {QueryFallback} from 'scenes/shared/queries/QueryFallback';
import {InvitationDialog} from './InvitationDialog';
import {useColleaguesViewModel} from './useColleaguesViewModel';

export function ColleaguesSection(): ReactElement {
  const {t, formatDate} = useTranslation();
  const viewModel = useColleaguesViewModel();
  const {data} = viewModel.query;
  const isEmpty =
    data?.colleagues.length === 0 && data.invitations.length === 0;
  return (
    <Section
      title={t('settings.colleagues.title')}
      description={t(
        isEmpty
          ? 'settings.colleagues.empty'
          : 'settings.colleagues.description',
      )}
      actions={
        <Button
          isCompact
          icon={UserRoundPlus}
          label={t('settings.colleagues.invite')}
          onPress={() => viewModel.setIsInviting(true)}
        />
      }>
      {!data && <QueryFallback query={viewModel.query} />}
      {data?.colleagues.map(({id, displayName, email}) => (
        <ListRow
          key={id}
          icon={UserRound}
          title={displayName}
          subtitle={email}
        />
      ))}
      {data?.invitations.map(invitation => (
        <ListRow
          key={invitation.id}
          icon={Mail}
          title={invitation.displayName}
          subtitle={invitation.email}
          actions={
            <ActionMenu
              title={invitation.displayName}
              actions={[
                {
                  icon: Send,
                  label: t('settings.colleagues.resend'),
                  onPress: () => viewModel.resendInvitation(invitation),
                },
                {
                  icon: X,
                  label: t('settings.colleagues.cancel'),
                  isDestructive: true,
                  onPress: () => viewModel.cancelInvitation(invitation.id),
                },
              ]}
            />
          }>
          <Text variant="caption" tone="warning">
            {t('settings.colleagues.invitedUntil', {
              date: formatDate(invitation.expiresAt),
            })}
          </Text>
        </ListRow>
      ))}
      {viewModel.isInviting && (
        <InvitationDialog
          onInvite={viewModel.inviteColleague}
          onClose={() => viewModel.setIsInviting(false)}
        />
      )}
    </Section>
  );
}
