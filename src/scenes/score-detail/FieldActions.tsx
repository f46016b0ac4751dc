import {compact} from 'es-toolkit';
import Eraser from 'lucide-react-native/icons/eraser';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Pencil from 'lucide-react-native/icons/pencil';
import type {ReactElement} from 'react';
import {ActionMenu, type MenuAction} from 'components/ActionMenu';
import {Button} from 'components/Button';
import {useTranslation} from 'i18n';
import type {
  CorrectionDraft,
  FieldTarget,
} from 'scenes/shared/corrections/corrections';
import {useTheme} from 'theme';

interface FieldActionsProps extends FieldTarget {
  isAdmin: boolean;
  onCorrect: (draft: CorrectionDraft) => void;
}

/** Labelled buttons, which collapse into a menu on a phone. */
export function FieldActions({
  field,
  entry,
  isAdmin,
  onCorrect,
}: FieldActionsProps): ReactElement {
  const {t} = useTranslation();
  const {isPhone} = useTheme();
  const hasMark = entry.state !== 'empty';
  const actions: MenuAction[] = compact([
    entry.state === 'sent' && {
      icon: LockOpen,
      label: t('scoreDetail.unlock'),
      onPress: () => onCorrect({kind: 'unlock', field, entry}),
    },
    isAdmin && {
      icon: Pencil,
      label: t(hasMark ? 'scoreDetail.correct' : 'scoreDetail.enter'),
      onPress: () => onCorrect({kind: 'enter', field, entry, value: null}),
    },
    isAdmin &&
      hasMark && {
        icon: Eraser,
        label: t('scoreDetail.void'),
        isDestructive: true,
        onPress: () => onCorrect({kind: 'void', field, entry}),
      },
  ]);
  if (isPhone && hasMark && actions.length > 0) {
    return <ActionMenu title={field} actions={actions} />;
  }
  return (
    <>
      {actions.map(({label, isDestructive, onPress}) => (
        <Button
          key={label}
          isCompact
          variant={isDestructive ? 'ghost' : 'secondary'}
          label={label}
          aria-label={t('scoreDetail.fieldAction', {action: label, field})}
          onPress={onPress}
        />
      ))}
    </>
  );
}
