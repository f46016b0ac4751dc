import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import {useState, type ReactElement} from 'react';
import {Platform, View} from 'react-native';
import {Dialog} from 'components/Dialog';
import {Icon} from 'components/Icon';
import {IconButton} from 'components/IconButton';
import {Stack} from 'components/Stack';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import type {IconComponent} from 'components/types';
import {useTranslation} from 'i18n';
import {useStyles} from 'theme';
import {createStyles} from './styles';

export interface MenuAction {
  label: string;
  onPress: () => void;
  hint?: string;
  icon?: IconComponent;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

interface ActionMenuProps {
  /** The subject of the actions, such as a gymnast's name. */
  title: string;
  actions: readonly MenuAction[];
  /** The accessible name of the button. Defaults to "More actions: <title>". */
  label?: string;
  icon?: IconComponent;
}

/** An icon button that opens a list of actions. */
export function ActionMenu({
  title,
  actions,
  label,
  icon = EllipsisVertical,
}: ActionMenuProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const [isOpen, setIsOpen] = useState(false);
  const [deferredAction, setDeferredAction] = useState<MenuAction | null>(null);

  function runAction(action: MenuAction): void {
    setIsOpen(false);
    setDeferredAction(null);
    action.onPress();
  }

  // iOS cannot present a dialog, picker or share sheet until the menu's modal has been dismissed.
  // A browser must first return the focus to the button. Android does not report a dismissal.
  const selectAction =
    Platform.OS === 'android' ? runAction : setDeferredAction;

  return (
    <>
      <IconButton
        icon={icon}
        label={label ?? `${t('common.moreActions')}: ${title}`}
        aria-haspopup="dialog"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog
          title={title}
          width="narrow"
          isVisible={!deferredAction}
          onClose={() => setIsOpen(false)}
          onDismiss={() => deferredAction && runAction(deferredAction)}>
          <View style={styles.list}>
            {actions.map(action => (
              <Touchable
                key={action.label}
                isDisabled={action.isDisabled}
                onPress={() => selectAction(action)}
                style={styles.action}>
                {action.icon && (
                  <Icon
                    icon={action.icon}
                    tone={action.isDestructive ? 'danger' : 'neutral'}
                  />
                )}
                <Stack gap="none" isFlexible>
                  <Text
                    variant="strong"
                    tone={action.isDestructive ? 'danger' : 'default'}>
                    {action.label}
                  </Text>
                  {action.hint ? (
                    <Text variant="caption" tone="secondary">
                      {action.hint}
                    </Text>
                  ) : null}
                </Stack>
              </Touchable>
            ))}
          </View>
        </Dialog>
      )}
    </>
  );
}
