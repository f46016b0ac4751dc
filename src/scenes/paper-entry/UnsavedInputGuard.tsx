import {
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {ConfirmDialog} from 'components/ConfirmDialog';
import {useTranslation} from 'i18n';
import {useSceneNavigation} from 'scenes/routes';

/** While `isDirty`, prompts before a back button or gesture leaves the scene. */
export function UnsavedInputGuard({
  isDirty,
}: {
  isDirty: boolean;
}): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useSceneNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  usePreventRemove(isDirty, ({data}) => setBlockedAction(data.action));
  return (
    blockedAction && (
      <ConfirmDialog
        title={t('common.discard.title')}
        message={t('common.discard.message')}
        confirmLabel={t('common.discard.confirm')}
        cancelLabel={t('common.discard.cancel')}
        isDestructive
        onConfirm={() => {
          setBlockedAction(null);
          navigation.dispatch(blockedAction);
        }}
        onClose={() => setBlockedAction(null)}
      />
    )
  );
}
