import X from 'lucide-react-native/icons/x';
import {useState, type ReactElement, type ReactNode} from 'react';
import {
  KeyboardAvoidingView,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import {Button, type ButtonProps} from 'components/Button';
import {ErrorBanner} from 'components/ErrorBanner';
import {FormScrollView} from 'components/FormScrollView';
import {IconButton} from 'components/IconButton';
import {SlideIn} from 'components/SlideIn';
import {Text} from 'components/Text';
import {useTranslation} from 'i18n';
import {useStyles, useTheme} from 'theme';
import {DialogWindow} from './DialogWindow';
import {DiscardPrompt} from './DiscardPrompt';
import {createStyles} from './styles';
import {useIsScreenCovered} from './useIsScreenCovered';

/** With less height, as above the keyboard of a phone in landscape, the title and the buttons scroll with the body. */
const MIN_HEIGHT_FOR_FIXED_BARS = 280;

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
  /** iOS and browsers call it once the modal has been dismissed after `isVisible` became false. */
  onDismiss?: () => void;
}

/**
 * A bottom sheet on a phone and a centred panel elsewhere.
 * iOS presents one modal at a time, so render a nested dialog among `children`, never as a sibling.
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
  const isScreenCovered = useIsScreenCovered();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const {fontScale} = useTheme();
  const [availableHeight, setAvailableHeight] = useState(
    useWindowDimensions().height,
  );
  const isCramped = availableHeight < MIN_HEIGHT_FOR_FIXED_BARS * fontScale;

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

  const header = (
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
          <Text variant="caption" tone="secondary" maxFontSizeMultiplier={1.5}>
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
  );
  const actions = (
    <>
      {isConfirmingDiscard && (
        <DiscardPrompt
          onDiscard={closeDialog}
          onCancel={() => setIsConfirmingDiscard(false)}
        />
      )}
      {!isConfirmingDiscard && hasFooter && (
        <View style={styles.footer}>
          <ErrorBanner message={error} />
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
    </>
  );

  return (
    <DialogWindow
      label={title}
      isVisible={isVisible && !isScreenCovered}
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
        <View
          style={styles.viewport}
          onLayout={event =>
            setAvailableHeight(event.nativeEvent.layout.height)
          }>
          <SlideIn
            offset={24}
            onAccessibilityEscape={requestClose}
            style={[
              styles.panel,
              styles[width],
              hasFixedHeight && styles.fixedHeight,
            ]}>
            {!isCramped && header}
            {toolbar ? <View style={styles.toolbar}>{toolbar}</View> : null}
            <FormScrollView>
              {isCramped && header}
              <View style={styles.body}>{children}</View>
              {isCramped && actions}
            </FormScrollView>
            {!isCramped && actions}
          </SlideIn>
        </View>
      </KeyboardAvoidingView>
    </DialogWindow>
  );
}
