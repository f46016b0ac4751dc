import {
  findRoutineSetup,
  type Routine,
  type RoutineSetup,
} from '@chalkmark/contract';
import type {Field, Thousandths} from '@chalkmark/scoring';
import {useEffect, useRef, useState, type Ref} from 'react';
import type {TextInput} from 'react-native';
import {findRoutine, type RoutineIndex} from 'data/queries/routineIndex';
import {useTranslation, type TranslationKey} from 'i18n';
import {formatMarkError} from 'scenes/shared/corrections/formatMarkError';
import {isCorrectable} from 'scenes/shared/corrections/isCorrectable';
import {useProgram} from 'scenes/shared/program/ProgramProvider';
import {
  listSlipMarks,
  listSlipWarnings,
  type SlipContent,
  type SlipDraft,
} from './slipDraft';
import type {PaperEntryViewModel} from './usePaperEntryViewModel';
import {useUnfinishedRoutines} from './useUnfinishedRoutines';

type InputName = Field | 'startNo';

export interface SlipFormProps {
  paperEntry: PaperEntryViewModel;
  apparatusId: string;
  routines: RoutineIndex<Routine>;
}

interface InputError {
  inputName: InputName;
  message: string;
}

interface Confirmation {
  content: SlipContent;
  warnings: string[];
}

interface SlipFormViewModel {
  /** The routine of the typed start number, or the suggested one while none is typed. */
  setup: RoutineSetup | null;
  attempt: number;
  routine: Routine | undefined;
  fields: Field[];
  canSave: boolean;
  error: InputError | null;
  confirmation: Confirmation | null;
  getInputRef(name: InputName): Ref<TextInput>;
  changeStartNo(startNo: number | null): void;
  changeAttempt(attempt: number): void;
  changeValue(field: Field, value: Thousandths | null): void;
  /** Moves on from the input `name` if it is valid, and saves the slip after the last one. */
  submitInput(name: InputName): void;
  submitSlip(): void;
  closeConfirmation(isConfirmed: boolean): void;
}

export function useSlipFormViewModel({
  paperEntry,
  apparatusId,
  routines,
}: SlipFormProps): SlipFormViewModel {
  const translator = useTranslation();
  const {t} = translator;
  const program = useProgram();
  const inputs = useRef<Partial<Record<InputName, TextInput | null>>>({});
  const [error, setError] = useState<InputError | null>(null);
  const [confirmation, setConfirmation] = useState<Confirmation | null>(null);
  const unfinishedKeys = useUnfinishedRoutines(
    apparatusId,
    routines,
    paperEntry.lastSlip,
  );

  const {draft} = paperEntry;
  const suggestedKey = draft.startNo === null ? unfinishedKeys[0] : undefined;
  const gymnast = suggestedKey
    ? program.gymnastsById.get(suggestedKey.gymnastId)
    : program.gymnasts.find(({startNo}) => startNo === draft.startNo);
  const {attempt} = suggestedKey ?? draft;
  const routineKey = {gymnastId: gymnast?.id ?? '', apparatusId, attempt};
  const setup = findRoutineSetup(program, routineKey);
  const routine = findRoutine(routines, routineKey);
  const fields = setup ? (routine?.panelFields ?? setup.panel.fields) : [];
  const inputNames: InputName[] = ['startNo', ...fields];
  const canSave =
    paperEntry.isReasonValid && isCorrectable(program, routineKey.gymnastId);

  useEffect(() => {
    if (!confirmation) {
      inputs.current.startNo?.focus();
    }
  }, [confirmation, apparatusId, draft.reviewedSlipId]);

  /** Any edit adopts the suggestion, so that a live event cannot change the gymnast under a half-typed slip. */
  function updateDraft(changes: Partial<SlipDraft>): void {
    setError(null);
    paperEntry.setDraft({
      ...draft,
      startNo: gymnast?.startNo ?? draft.startNo,
      attempt,
      ...changes,
    });
  }

  function findRoutineError(): TranslationKey | undefined {
    if (!gymnast) {
      return 'paperEntry.errors.unknownNumber';
    }
    if (!setup) {
      return 'paperEntry.errors.notOnApparatus';
    }
    return routine && routine.outcome !== 'judged'
      ? 'errors.ROUTINE_NOT_JUDGED'
      : undefined;
  }

  function showError(name: InputName, message: string): void {
    setError({inputName: name, message});
    inputs.current[name]?.focus();
  }

  function validateInput(name: InputName): boolean {
    const errorKey = findRoutineError();
    const message =
      name === 'startNo'
        ? errorKey && t(errorKey)
        : formatMarkError(translator, name, draft.values[name] ?? null);
    if (message) {
      showError(name, message);
    }
    return !message;
  }

  function submitSlip(): void {
    if (!inputNames.every(validateInput) || !canSave) {
      return;
    }
    const marks = listSlipMarks(draft, fields, routine);
    const warnings = listSlipWarnings(translator, marks, routine);
    const content = {...routineKey, marks};
    if (marks.length === 0) {
      showError(fields[0] ?? 'startNo', t('paperEntry.errors.noMarks'));
    } else if (warnings.length > 0) {
      setConfirmation({content, warnings});
    } else {
      paperEntry.enqueueSlip(content);
      inputs.current.startNo?.focus();
    }
  }

  function submitInput(name: InputName): void {
    const nextName = inputNames[inputNames.indexOf(name) + 1];
    if (!nextName) {
      submitSlip();
    } else if (validateInput(name)) {
      updateDraft({});
      inputs.current[nextName]?.focus();
    }
  }

  return {
    setup,
    attempt,
    routine,
    fields,
    canSave,
    confirmation,
    getInputRef: name => input => {
      inputs.current[name] = input;
    },
    error,
    changeStartNo: startNo => {
      const attempts = unfinishedKeys
        .filter(
          key => program.gymnastsById.get(key.gymnastId)?.startNo === startNo,
        )
        .map(key => key.attempt);
      updateDraft({startNo, attempt: attempts[0] ?? 1});
    },
    changeAttempt: value => updateDraft({attempt: value}),
    changeValue: (field, value) =>
      updateDraft({values: {...draft.values, [field]: value}}),
    submitInput,
    submitSlip,
    closeConfirmation: isConfirmed => {
      if (confirmation && isConfirmed) {
        paperEntry.enqueueSlip(confirmation.content);
      }
      setConfirmation(null);
    },
  };
}
