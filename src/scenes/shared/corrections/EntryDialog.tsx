import {useState, type ReactElement} from 'react';
import {Banner} from 'components/Banner';
import {NumberField} from 'components/NumberField';
import {useTranslation} from 'i18n';
import {formatValueWarning} from 'scenes/shared/formatting/markChecks';
import {CorrectionForm, type CorrectionDialogProps} from './CorrectionForm';
import type {EntryDraft} from './corrections';
import {formatMarkError} from './formatMarkError';

export function EntryDialog(
  props: CorrectionDialogProps<EntryDraft>,
): ReactElement {
  const translator = useTranslation();
  const {t, formatMark} = translator;
  const {draft} = props;
  const {field, entry} = draft;
  const [value, setValue] = useState(draft.value);
  const error = formatMarkError(translator, field, value);
  const warning =
    value === null || error
      ? undefined
      : formatValueWarning(translator, field, value);
  return (
    <CorrectionForm
      {...props}
      correction={value === null || error ? null : {...draft, value}}
      isDirty={value !== draft.value}>
      <NumberField
        format="mark"
        label={
          field === 'D'
            ? t('terms.columns.dScore')
            : t('scoreDetail.value.deduction', {field})
        }
        hint={
          entry.value === null
            ? undefined
            : t('scoreDetail.value.current', {value: formatMark(entry.value)})
        }
        autoFocus={draft.value === null}
        value={value}
        onChange={setValue}
        error={error}
      />
      {warning ? <Banner tone="warning" message={warning} /> : null}
    </CorrectionForm>
  );
}
