import {isInPassScope, type Apparatus, type Pass} from '@chalkmark/contract';
import type {Field} from '@chalkmark/scoring';
import {noop, without} from 'es-toolkit';
import Plus from 'lucide-react-native/icons/plus';
import {useState, type ReactElement} from 'react';
import {Dialog} from 'components/Dialog';
import {Switch} from 'components/Switch';
import {Text} from 'components/Text';
import {useTranslation} from 'i18n';
import {useSceneNavigation} from 'scenes/routes';
import {formatPassLabel} from 'scenes/shared/formatting/formatPassLabel';
import {useProgram} from 'scenes/shared/program/ProgramProvider';
import {usePasses} from 'scenes/shared/queries/usePasses';
import {formatPassRights} from '../access/formatPass';
import {PassFormDialog} from '../access/pass-form';
import {usePassMutation} from '../access/usePassMutation';

interface AssignFieldDialogProps {
  apparatus: Apparatus;
  field: Field;
  /** Null means every category. */
  categoryId: string | null;
  onClose: () => void;
}

export function AssignFieldDialog({
  apparatus,
  field,
  categoryId,
  onClose,
}: AssignFieldDialogProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useSceneNavigation();
  const program = useProgram();
  const mutation = usePassMutation(noop);
  const [isCreatingPass, setIsCreatingPass] = useState(false);
  const categoryIds = categoryId
    ? [categoryId]
    : program.categories.map(({id}) => id);
  const passes = (usePasses().data ?? []).filter(
    pass =>
      !pass.revoked &&
      categoryIds.some(id => isInPassScope(pass, apparatus.id, id)),
  );

  function setIsAssigned(pass: Pass, isAssigned: boolean): void {
    mutation.submit((repository, competitionId) =>
      repository.updatePass({
        params: {competitionId, passId: pass.id},
        body: {
          ...pass,
          label: formatPassLabel(t, pass),
          fields: isAssigned
            ? [...pass.fields, field]
            : without(pass.fields, field),
        },
      }),
    );
  }

  return (
    <Dialog
      title={t('panels.assign.title', {field})}
      subtitle={apparatus.name}
      error={mutation.errorMessage}
      primaryAction={{
        label: t('passes.create'),
        icon: Plus,
        onPress: () => setIsCreatingPass(true),
      }}
      secondaryAction={{label: t('common.done'), onPress: onClose}}
      onClose={onClose}>
      {passes.length === 0 && (
        <Text tone="secondary">{t('panels.assign.noPasses')}</Text>
      )}
      {passes.map(pass => {
        const isOnlyField = pass.fields.every(other => other === field);
        return (
          <Switch
            key={pass.id}
            label={formatPassLabel(t, pass)}
            hint={
              isOnlyField
                ? t('panels.assign.onlyField')
                : formatPassRights(t, program, pass)
            }
            value={pass.fields.includes(field)}
            isDisabled={isOnlyField}
            onChange={isAssigned => setIsAssigned(pass, isAssigned)}
          />
        );
      })}
      {isCreatingPass && (
        <PassFormDialog
          defaults={{
            label: `${apparatus.name} ${field}`,
            apparatusId: apparatus.id,
            fields: [field],
            categoryIds: categoryId ? [categoryId] : null,
          }}
          // The Access tab shows the new password.
          onSaved={() => navigation.setParams({tab: 'access'})}
          onClose={() => setIsCreatingPass(false)}
        />
      )}
    </Dialog>
  );
}
