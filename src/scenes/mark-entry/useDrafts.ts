import type {Field, Thousandths} from '@chalkmark/scoring';
import {useCallback, useState} from 'react';
import type {FieldView} from 'scenes/shared/judging/routineView';
import {normalizeMarkText, parseMarkText} from './markText';

interface DraftInput {
  text: string;
  /** The field's revision at the first key. */
  revision: number;
}

export interface Draft extends DraftInput {
  field: Field;
  value: Thousandths;
}

interface Drafts {
  activeField: FieldView | undefined;
  activeText: string;
  /** The fields with a typed value, in panel order. */
  drafts: Draft[];
  /** The fields that need a mark and have no typed value. */
  blankFields: Field[];
  selectField(field: Field | undefined): void;
  /** Its identity changes only with the active field and its revision. */
  editText(getText: (text: string) => string): void;
  clearDrafts(): void;
}

function isMarkNeeded({state, lockCause}: FieldView): boolean {
  return state !== 'queued' && lockCause === null;
}

/** Holds what is typed for one routine. Live updates to `ownFields` change neither the text nor the active field. */
export function useDrafts(
  ownFields: readonly FieldView[],
  initialField?: Field,
): Drafts {
  const [inputs, setInputs] = useState<Partial<Record<Field, DraftInput>>>({});
  const [selectedField, selectField] = useState(
    () => initialField ?? ownFields.find(isMarkNeeded)?.field,
  );
  const activeField =
    ownFields.find(({field}) => field === selectedField) ?? ownFields[0];
  const activeName = activeField?.field;
  const activeRevision = activeField?.revision ?? 0;

  const editText = useCallback(
    (getText: (text: string) => string) => {
      if (!activeName) {
        return;
      }
      setInputs(previous => {
        const input = previous[activeName] ?? {
          text: '',
          revision: activeRevision,
        };
        const text = normalizeMarkText(getText(input.text)) ?? input.text;
        return {...previous, [activeName]: text ? {...input, text} : undefined};
      });
    },
    [activeName, activeRevision],
  );

  const drafts = ownFields.flatMap(({field}) => {
    const input = inputs[field];
    const value = parseMarkText(field, input?.text ?? '');
    return input && value !== null ? {...input, field, value} : [];
  });
  return {
    activeField,
    activeText: (activeName && inputs[activeName]?.text) ?? '',
    drafts,
    blankFields: ownFields
      .filter(isMarkNeeded)
      .map(({field}) => field)
      .filter(field => !drafts.some(draft => draft.field === field)),
    selectField,
    editText,
    clearDrafts: () => setInputs({}),
  };
}
