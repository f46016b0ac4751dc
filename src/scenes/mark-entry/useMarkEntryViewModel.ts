import {
  computeScore,
  type Field,
  type MarkValues,
  type Score,
} from '@chalkmark/scoring';
import {useFocusEffect} from '@react-navigation/native';
import {compact, uniq} from 'es-toolkit';
import {
  useCallback,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
  type RefObject,
} from 'react';
import type {TextInput} from 'react-native';
import type {KeypadKey} from 'components/Keypad';
import {useTranslation, type Translator} from 'i18n';
import {
  formatValueError,
  formatValueWarning,
} from 'scenes/shared/formatting/markChecks';
import {formatError} from 'scenes/shared/formatting/useErrorMessage';
import {useJudging} from 'scenes/shared/judging/JudgingProvider';
import type {FieldView, RoutineView} from 'scenes/shared/judging/routineView';
import {useClient} from 'services/ClientProvider';
import {isMarkTextIncomplete} from './markText';
import {useDrafts, type Draft} from './useDrafts';

export interface MarkEntryViewModel {
  step: 'typing' | 'confirming' | 'done';
  activeField: FieldView | undefined;
  activeText: string;
  isEditable: boolean;
  drafts: Draft[];
  blankFields: Field[];
  /** The blank field that follows the active one. */
  nextField: Field | undefined;
  canSend: boolean;
  /** Why the drafts cannot be sent. */
  valueError: string | undefined;
  /** Why the server will reject a draft whose field changed after the first key. */
  conflict: string | undefined;
  warnings: string[];
  storeError: string | undefined;
  previewScore: Score | null;
  inputRef: RefObject<TextInput | null>;
  focusInput(): void;
  selectField(field: Field): void;
  pressKey(key: KeypadKey): void;
  changeText(text: string): void;
  pressEnter(): void;
  enterNoPenalty(): void;
  openConfirmation(): void;
  closeConfirmation(): void;
  confirmDrafts(): Promise<void>;
}

function computePreviewScore(
  {fields, routine, slot}: RoutineView,
  drafts: readonly Draft[],
): Score | null {
  if (routine && routine.outcome !== 'judged') {
    return routine.score;
  }
  const values: MarkValues = {};
  for (const {field, value} of [
    ...fields.filter(({state}) => state === 'sent' || state === 'queued'),
    ...drafts,
  ]) {
    values[field] = value ?? undefined;
  }
  return computeScore(
    values,
    fields.map(({field}) => field),
    slot.category.ruleSet,
  );
}

function formatDraftError(
  translator: Translator,
  {field, text, value}: Draft,
): string | undefined {
  return isMarkTextIncomplete(field, text)
    ? translator.t('markEntry.incomplete', {
        field,
        digits: `${text}0`,
        value: translator.formatMark(value),
      })
    : formatValueError(translator, field, value);
}

/** `onDone` is called once every field that needs a mark is in the queue. */
export function useMarkEntryViewModel(
  view: RoutineView,
  onDone: () => void,
  initialField?: Field,
): MarkEntryViewModel {
  const translator = useTranslation();
  const {t} = translator;
  const {markQueue} = useClient();
  const {apparatusName} = useJudging();
  const {
    activeField,
    activeText,
    drafts,
    blankFields,
    selectField,
    editText,
    clearDrafts,
  } = useDrafts(view.ownFields, initialField);
  const [step, setStep] = useState<MarkEntryViewModel['step']>('typing');
  const [storeError, setStoreError] = useState<string>();
  const isStoringRef = useRef(false);
  const inputRef = useRef<TextInput>(null);

  const focusInput = useCallback(() => inputRef.current?.focus(), []);
  useFocusEffect(focusInput);
  const pressKey = useCallback(
    (key: KeypadKey) => {
      editText(text => (key === 'backspace' ? text.slice(0, -1) : text + key));
      focusInput();
    },
    [editText, focusInput],
  );

  const activateField = useCallback(
    (field: Field) => {
      selectField(field);
      focusInput();
    },
    [focusInput, selectField],
  );

  // `onDone` may leave the scene, so it waits for the render that lifts the discard prompt.
  const notifyDone = useEffectEvent(onDone);
  useLayoutEffect(() => {
    if (step === 'done') {
      notifyDone();
    }
  }, [step]);

  const otherBlankFields = blankFields.filter(
    field => field !== activeField?.field,
  );
  const laterField = view.ownFields
    .slice(view.ownFields.findIndex(field => field === activeField))
    .find(({field}) => otherBlankFields.includes(field))?.field;
  const nextField = laterField ?? otherBlankFields[0];
  const [valueError] = compact(
    drafts.map(draft => formatDraftError(translator, draft)),
  );
  const conflicts = view.ownFields.flatMap(({field, lockCause, revision}) => {
    const draft = drafts.find(candidate => candidate.field === field);
    return draft && (lockCause || draft.revision !== revision)
      ? t(`errors.${lockCause ?? 'REVISION_OUTDATED'}`)
      : [];
  });
  const canSend = drafts.length > 0 && !valueError;

  function showStep(nextStep: 'typing' | 'confirming'): void {
    if (!isStoringRef.current) {
      setStoreError(undefined);
      setStep(nextStep);
      focusInput();
    }
  }

  async function confirmDrafts(): Promise<void> {
    if (isStoringRef.current || step !== 'confirming') {
      return;
    }
    isStoringRef.current = true;
    const {key, gymnast} = view.slot;
    try {
      await markQueue.enqueueMarks(
        drafts.map(({field, value, revision}) => ({
          ...key,
          field,
          value,
          revision,
          startNo: gymnast.startNo,
          apparatusName,
        })),
      );
    } catch (error) {
      setStoreError(formatError(t, error));
      return;
    } finally {
      isStoringRef.current = false;
    }
    if (blankFields.length === 0) {
      setStep('done');
    } else {
      clearDrafts();
      selectField(blankFields[0]);
      showStep('typing');
    }
  }

  return {
    step,
    activeField,
    activeText,
    isEditable: activeText !== '' || activeField?.lockCause === null,
    drafts,
    blankFields,
    nextField,
    canSend,
    valueError,
    conflict: conflicts[0],
    warnings: uniq([
      ...conflicts,
      ...compact(
        drafts.map(({field, value}) =>
          formatValueWarning(translator, field, value),
        ),
      ),
    ]),
    storeError,
    previewScore: valueError ? null : computePreviewScore(view, drafts),
    inputRef,
    focusInput,
    selectField: activateField,
    pressKey,
    changeText: text => {
      if (step === 'typing') {
        editText(() => text);
      } else if (text.length < activeText.length) {
        showStep('typing');
      }
    },
    pressEnter: () => {
      if (step !== 'typing') {
        void confirmDrafts();
      } else if (laterField && !valueError) {
        activateField(laterField);
      } else if (canSend) {
        showStep('confirming');
      }
    },
    enterNoPenalty: () => {
      editText(() => '0');
      if (nextField) {
        activateField(nextField);
      } else if (
        drafts.every(
          draft => draft.field === 'NS' || !formatDraftError(translator, draft),
        )
      ) {
        showStep('confirming');
      }
    },
    openConfirmation: () => showStep('confirming'),
    closeConfirmation: () => showStep('typing'),
    confirmDrafts,
  };
}
