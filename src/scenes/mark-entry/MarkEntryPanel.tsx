import type {Field} from '@chalkmark/scoring';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import CircleOff from 'lucide-react-native/icons/circle-off';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import type {ReactElement, Ref} from 'react';
import {View, type PointerEvent} from 'react-native';
import {
  HardwareKeyboardInput,
  Keypad,
  type KeypadAction,
} from 'components/Keypad';
import {ScrollArea} from 'components/ScrollArea';
import {TapGuard} from 'components/TapGuard';
import {useTranslation, type Translate} from 'i18n';
import {
  formatField,
  formatSlotLabel,
} from 'scenes/shared/judging/formatJudging';
import type {RoutineView} from 'scenes/shared/judging/routineView';
import {useStyles} from 'theme';
import {Confirmation} from './Confirmation';
import {DiscardGuard, type DiscardGuardHandle} from './DiscardGuard';
import {FieldStrip} from './FieldStrip';
import {GymnastHeading} from './GymnastHeading';
import {LockedActions} from './LockedActions';
import {MarkDisplay} from './MarkDisplay';
import {createStyles} from './styles';
import {
  useMarkEntryViewModel,
  type MarkEntryViewModel,
} from './useMarkEntryViewModel';

interface MarkEntryPanelProps {
  view: RoutineView;
  /** The routine that was marked just before. Its status shows whether the server has that mark. */
  previousView?: RoutineView;
  initialField?: Field;
  guardRef?: Ref<DiscardGuardHandle>;
  onDone: () => void;
}

function listKeypadActions(
  t: Translate,
  viewModel: MarkEntryViewModel,
): KeypadAction[] {
  const {activeField, canSend, nextField} = viewModel;
  const actions: KeypadAction[] = [];
  if (activeField?.field === 'NS') {
    actions.push({
      label: t('markEntry.noPenalty'),
      icon: CircleOff,
      onPress: viewModel.enterNoPenalty,
    });
  }
  if (nextField) {
    actions.push({
      label: t('markEntry.nextField', {field: nextField}),
      icon: ArrowRight,
      isPrimary: true,
      onPress: () => viewModel.selectField(nextField),
    });
  }
  return [
    ...actions,
    {
      label: t('markEntry.send'),
      icon: SendHorizontal,
      isPrimary: !nextField,
      isDisabled: !canSend,
      onPress: viewModel.openConfirmation,
    },
  ];
}

/** A browser would focus each touched key, and moving the focus there and back delays the digit. */
function keepFocusOnTouch(event: PointerEvent): void {
  if (event.nativeEvent.pointerType === 'touch') {
    event.preventDefault();
  }
}

/** Takes the marks of one routine. Give it the slot's id as its `key`, so that typed text never passes to another routine. */
export function MarkEntryPanel({
  view,
  previousView,
  initialField,
  guardRef,
  onDone,
}: MarkEntryPanelProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const viewModel = useMarkEntryViewModel(view, onDone, initialField);
  const {activeField, drafts, inputRef, isEditable, step} = viewModel;
  const gymnastLabel = formatSlotLabel(t, view.slot);
  return (
    <View
      role="region"
      aria-label={t('markEntry.title', {gymnast: gymnastLabel})}
      onPointerUp={viewModel.focusInput}
      style={styles.panel}>
      {activeField && isEditable && (
        <HardwareKeyboardInput
          ref={inputRef}
          label={`${formatField(t, activeField.field)}, ${gymnastLabel}`}
          value={viewModel.activeText}
          onChange={viewModel.changeText}
          onEnter={viewModel.pressEnter}
          onEscape={viewModel.closeConfirmation}
        />
      )}
      {step === 'typing' ? (
        <ScrollArea contentContainerStyle={styles.entry}>
          <View style={styles.summary}>
            <GymnastHeading slot={view.slot} isConfirming={false} />
            <FieldStrip
              fields={view.fields}
              drafts={drafts}
              activeField={activeField?.field}
              onSelect={viewModel.selectField}
            />
            {activeField && (
              <MarkDisplay
                viewModel={viewModel}
                fieldView={activeField}
                previousView={previousView}
              />
            )}
          </View>
          <TapGuard
            onPointerDown={isEditable ? keepFocusOnTouch : undefined}
            style={[styles.controls, isEditable && styles.keypad]}>
            {isEditable ? (
              <Keypad
                onKeyPress={viewModel.pressKey}
                actions={listKeypadActions(t, viewModel)}
              />
            ) : (
              <LockedActions
                view={view}
                viewModel={viewModel}
                onContinue={onDone}
              />
            )}
          </TapGuard>
        </ScrollArea>
      ) : (
        <Confirmation slot={view.slot} viewModel={viewModel} />
      )}
      <DiscardGuard
        ref={guardRef}
        onStay={viewModel.focusInput}
        isDirty={drafts.length > 0 && step !== 'done'}
        slot={view.slot}
      />
    </View>
  );
}
