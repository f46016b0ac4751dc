import type {FieldRemoval} from '@chalkmark/contract';
import {listUsedFields} from '@chalkmark/scoring';
import {useState, type ReactElement} from 'react';
import {MultiChipGroup} from 'components/ChipGroup';
import {RadioGroup} from 'components/RadioGroup';
import {Text} from 'components/Text';
import {useTranslation} from 'i18n';
import {toOptions} from 'scenes/shared/forms/toOptions';
import {useProgramMutation} from 'scenes/shared/program/useProgramMutation';
import {listPanels} from 'scenes/shared/setup/panelSettings';
import {SetupDialog} from 'scenes/shared/setup/SetupDialog';
import type {ApparatusOverview} from './usePanelsViewModel';

interface RemoveFieldDialogProps {
  overview: ApparatusOverview;
  onClose: () => void;
}

export function RemoveFieldDialog({
  overview: {apparatus, categories, assignments},
  onClose,
}: RemoveFieldDialogProps): ReactElement {
  const {t} = useTranslation();
  const mutation = useProgramMutation();
  const [field, setField] = useState<FieldRemoval['field'] | null>(null);
  const [categoryIds, setCategoryIds] = useState(categories.map(({id}) => id));
  const panels = listPanels(categories, [apparatus.id]);
  const options = listUsedFields(panels)
    .filter(value => value !== 'D')
    .map(value => ({
      value,
      label: value,
      hint: assignments
        .find(assignment => assignment.field === value)
        ?.passes.map(pass => pass.label)
        .join(', '),
    }));

  function removeField(): void {
    if (field) {
      mutation.submit(
        ({repositories, competitionId}) =>
          repositories.apparatus.removePanelField({
            params: {competitionId, apparatusId: apparatus.id},
            body: {field, categoryIds},
          }),
        onClose,
      );
    }
  }

  return (
    <SetupDialog
      title={t('panels.removeField.title')}
      subtitle={apparatus.name}
      submitLabel={t('panels.removeField.confirm')}
      mutation={mutation}
      canSubmit={field !== null && categoryIds.length > 0}
      onSubmit={removeField}
      onClose={onClose}>
      <Text tone="secondary">{t('panels.removeField.message')}</Text>
      <RadioGroup
        label={t('panels.removeField.field')}
        options={options}
        value={field}
        onChange={setField}
      />
      {categories.length > 1 && (
        <MultiChipGroup
          label={t('setup.appliesTo')}
          options={toOptions(categories)}
          value={categoryIds}
          onChange={setCategoryIds}
        />
      )}
    </SetupDialog>
  );
}
