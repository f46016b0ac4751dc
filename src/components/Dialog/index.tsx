import X from 'lucide-react-native/icons/x';
import {useState, type ReactElement, type ReactNode} from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import {Banner} from 'components/Banner';
import {Button, type ButtonProps} from 'components/Button';
import {FormScrollView} from 'components/FormScrollView';
import {IconButton} from 'components/IconButton';
import {SlideIn} from 'components/SlideIn';
import {Text} from 'components/Text';
import {useTranslation} from 'i18n';
import {useStyles} from 'theme';
import {DiscardPrompt} from './DiscardPrompt';
import {createStyles} from './styles';

export interface DialogProps {
  title: string;
  subtitle?: string;
  /** Called by the close and cancel buttons, the backdrop, Escape and Android's back button. */
  onClose: () => void;
  children?: ReactNode;
  /** Defaults to true. Mounting a dialog conditionally also resets its form. */
  isVisible?: boolean;
  /** Asks for confirmation before `onClose`. */
  isDirty?: boolean;
  /** The main button. A cancel button is added beside it, unless `secondaryAction` is set. */
  primaryAction?: ButtonProps;
  /** Replaces the cancel button. Null removes it. */
  secondaryAction?: ButtonProps | null;
  /** The message of a failed action, shown above the buttons. */
  error?: string | null;
  /** Fixed content above the scrolling body. */
  toolbar?: ReactNode;
  /** Fixed content below the scrolling body. */
  footer?: ReactNode;
  /** The maximum width: 440, 560 (default) or 880. */
  width?: 'narrow' | 'form' | 'content';
  /** Keeps the height constant while the content changes, as in a filtered list. */
  hasFixedHeight?: boolean;
  /** iOS calls it once the native modal has been dismissed after `isVisible` became false. */
  onDismiss?: () => void;
}

/**
 * A bottom sheet on a phone and a centred panel elsewhere.
 * iOS presents one modal per parent, so render a nested dialog among `children`, never as a sibling.
 */
export function Dialog({
  title,
  subtitle,
  onClose,
  children,
  isVisible = true,
  isDirty = false,
  primaryAction,
  secondaryAction,
  error,
  toolbar,
  footer,
  width = 'form',
  hasFixedHeight = false,
  onDismiss,
}: DialogProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function requestClose(): void {
    if (isDirty) {
      setIsConfirmingDiscard(!isConfirmingDiscard);
    } else {
      closeDialog();
    }
  }

  function closeDialog(): void {
    setIsConfirmingDiscard(false);
    onClose();
  }

  const cancelAction = primaryAction && {
    label: t('common.cancel'),
    onPress: requestClose,
  };
  const leadingAction =
    secondaryAction === undefined ? cancelAction : secondaryAction;
  const hasButtons = Boolean(primaryAction || leadingAction);
  const hasFooter = hasButtons || Boolean(error || footer);

  return (
    <Modal
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={title}
      onRequestClose={requestClose}
      onDismiss={onDismiss}>
      <Pressable
        aria-hidden
        accessible={false}
        tabIndex={-1}
        onPress={requestClose}
        style={[StyleSheet.absoluteFill, styles.backdrop]}
      />
      <KeyboardAvoidingView behavior="padding" style={styles.keyboardArea}>
        <View style={styles.viewport}>
          <SlideIn
            offset={24}
            onAccessibilityEscape={requestClose}
            style={[
              styles.panel,
              styles[width],
              hasFixedHeight && styles.fixedHeight,
            ]}>
            <View style={styles.header}>
              <View style={styles.titles}>
                <Text
                  variant="title"
                  headingLevel={2}
                  numberOfLines={3}
                  maxFontSizeMultiplier={1.5}>
                  {title}
                </Text>
                {subtitle ? (
                  <Text
                    variant="caption"
                    tone="secondary"
                    maxFontSizeMultiplier={1.5}>
                    {subtitle}
                  </Text>
                ) : null}
              </View>
              <IconButton
                icon={X}
                tone="secondary"
                label={t('common.close')}
                onPress={requestClose}
              />
            </View>
            {toolbar ? <View style={styles.toolbar}>{toolbar}</View> : null}
            <FormScrollView contentContainerStyle={styles.body}>
              {children}
            </FormScrollView>
            {isConfirmingDiscard && (
              <DiscardPrompt
                onDiscard={closeDialog}
                onCancel={() => setIsConfirmingDiscard(false)}
              />
            )}
            {!isConfirmingDiscard && hasFooter && (
              <View style={styles.footer}>
                {error ? <Banner tone="error" message={error} /> : null}
                {footer}
                {hasButtons && (
                  <View style={styles.buttons}>
                    {leadingAction && (
                      <Button style={styles.button} {...leadingAction} />
                    )}
                    {primaryAction && (
                      <Button
                        variant="primary"
                        style={styles.button}
                        {...primaryAction}
                      />
                    )}
                  </View>
                )}
              </View>
            )}
          </SlideIn>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}
