import {nameBodySchema} from '@chalkmark/contract';
import type {ReactElement} from 'react';
import {FormTextField, useZodForm} from 'components/Form';
import {useTranslation} from 'i18n';
import {
  useProgramMutation,
  type ProgramRequest,
} from 'scenes/shared/program/useProgramMutation';
import {SetupDialog} from './SetupDialog';

interface NameDialogProps {
  title: string;
  hint?: string;
  initialName?: string;
  createRequest: (name: string) => ProgramRequest;
  onClose: () => void;
}

/** Names a new record, or renames one. */
export function NameDialog({
  title,
  hint,
  initialName = '',
  createRequest,
  onClose,
}: NameDialogProps): ReactElement {
  const {t} = useTranslation();
  const mutation = useProgramMutation();
  const {control, formState, handleSubmit} = useZodForm(nameBodySchema, {
    name: initialName,
  });
  const submit = handleSubmit(({name}) =>
    mutation.submit(createRequest(name), onClose),
  );
  return (
    <SetupDialog
      title={title}
      width="narrow"
      mutation={mutation}
      isDirty={formState.isDirty}
      onSubmit={submit}
      onClose={onClose}>
      <FormTextField
        autoFocus
        control={control}
        name="name"
        label={t('setup.name')}
        hint={hint}
        onSubmitEditing={() => submit()}
      />
    </SetupDialog>
  );
}
