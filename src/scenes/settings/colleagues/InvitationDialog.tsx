import {adminDetailsSchema, type AdminDetails} from '@chalkmark/contract';
import {useMutation} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {Dialog} from 'components/Dialog';
import {FormTextField, useZodForm} from 'components/Form';
import {Text} from 'components/Text';
import {useTranslation} from 'i18n';
import {useErrorMessage} from 'scenes/shared/formatting/useErrorMessage';
import {EMAIL_INPUT_PROPS} from 'scenes/shared/forms/inputProps';

interface InvitationDialogProps {
  onInvite(details: AdminDetails): Promise<void>;
  onClose(): void;
}

export function InvitationDialog({
  onInvite,
  onClose,
}: InvitationDialogProps): ReactElement {
  const {t} = useTranslation();
  const form = useZodForm(adminDetailsSchema, {displayName: '', email: ''});
  const {mutate, error, isPending} = useMutation({
    mutationFn: onInvite,
    onSuccess: onClose,
  });
  const errorMessage = useErrorMessage(error);
  const submitForm = form.handleSubmit(details => {
    if (!isPending) {
      mutate(details);
    }
  });
  return (
    <Dialog
      title={t('settings.colleagues.invite')}
      isDirty={form.formState.isDirty}
      error={errorMessage}
      primaryAction={{
        label: t('settings.colleagues.send'),
        isLoading: isPending,
        onPress: submitForm,
      }}
      onClose={onClose}>
      <Text tone="neutral">{t('settings.colleagues.invitationMessage')}</Text>
      <FormTextField
        control={form.control}
        name="displayName"
        label={t('terms.columns.name')}
        autoFocus
        autoCapitalize="words"
        autoComplete="off"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('email')}
      />
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        control={form.control}
        name="email"
        label={t('signIn.email')}
        autoComplete="off"
        enterKeyHint="send"
        onSubmitEditing={submitForm}
      />
    </Dialog>
  );
}
