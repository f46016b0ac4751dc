import {
  getFieldEntry,
  type IndexedProgram,
  type Routine,
} from '@chalkmark/contract';
import type {Field, Thousandths} from '@chalkmark/scoring';
import {compact} from 'es-toolkit';
import type {PaperSlip} from 'data/redux/storedProfile';
import type {Translator} from 'i18n';
import {formatValueWarning} from 'scenes/shared/formatting/markChecks';

/** The slip that is being typed. Numbers are null while empty, and NaN while they are not numbers. */
export interface SlipDraft {
  startNo: number | null;
  attempt: number;
  values: Partial<Record<Field, Thousandths | null>>;
  /** The rejected slip that this one replaces, if it is saved for the same routine. */
  reviewedSlipId: string | null;
}

export type SlipContent = Pick<
  PaperSlip,
  'gymnastId' | 'apparatusId' | 'attempt' | 'marks'
>;

export const EMPTY_DRAFT: SlipDraft = {
  startNo: null,
  attempt: 1,
  values: {},
  reviewedSlipId: null,
};

export function hasTypedMarks(draft: SlipDraft): boolean {
  return Object.values(draft.values).some(value => value !== null);
}

export function toSlipDraft(
  program: IndexedProgram,
  slip: PaperSlip,
): SlipDraft {
  return {
    startNo: program.gymnastsById.get(slip.gymnastId)?.startNo ?? Number.NaN,
    attempt: slip.attempt,
    values: Object.fromEntries(
      slip.marks.map(mark => [mark.field, mark.value]),
    ),
    reviewedSlipId: slip.id,
  };
}

/** Lists the typed values of `fields` against the revisions that `routine` has now. */
export function listSlipMarks(
  draft: SlipDraft,
  fields: readonly Field[],
  routine: Routine | undefined,
): PaperSlip['marks'] {
  return fields.flatMap(field => {
    const value = draft.values[field] ?? null;
    const entry = getFieldEntry(routine, field);
    const shouldReplace = entry.state === 'sent' && entry.value !== value;
    return value === null
      ? []
      : {field, value, revision: entry.revision, shouldReplace};
  });
}

/** Describes each of `marks` that the user must confirm: it replaces a sent mark, or looks like a typing mistake. */
export function listSlipWarnings(
  translator: Translator,
  marks: PaperSlip['marks'],
  routine: Routine | undefined,
): string[] {
  const {t, formatMark} = translator;
  return marks.flatMap(({field, value, shouldReplace}) =>
    compact([
      shouldReplace &&
        t('paperEntry.check.replaces', {
          field,
          before: formatMark(getFieldEntry(routine, field).value ?? 0),
          after: formatMark(value),
        }),
      formatValueWarning(translator, field, value),
    ]),
  );
}
