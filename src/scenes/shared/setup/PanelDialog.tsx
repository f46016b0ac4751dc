import {
  getDefaultPanel,
  panelSettingsSchema,
  type Apparatus,
} from '@chalkmark/contract';
import {E_FIELDS, FIELDS} from '@chalkmark/scoring';
import {uniqBy, without} from 'es-toolkit';
import {useState, type ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {Banner} from 'components/Banner';
import {Checkbox} from 'components/Checkbox';
import {FormSegmentedControl, useZodForm} from 'components/Form';
import {SegmentedControl} from 'components/SegmentedControl';
import {Select} from 'components/Select';
import {useTranslation} from 'i18n';
import {toOptions} from 'scenes/shared/forms/toOptions';
import {useProgram} from 'scenes/shared/program/ProgramProvider';
import {useProgramMutation} from 'scenes/shared/program/useProgramMutation';
import {countEFields, listPanels, resizeEPanel} from './panelSettings';
import {SetupDialog} from './SetupDialog';

const E_JUDGE_OPTIONS = E_FIELDS.map((_, index) => ({
  value: index + 1,
  label: String(index + 1),
}));

interface PanelDialogProps {
  /** Null edits the judges on every apparatus and leaves the attempts alone. */
  apparatus: Apparatus | null;
  /** Null means every category. */
  initialCategoryId: string | null;
  onClose: () => void;
}

export function PanelDialog({
  apparatus,
  initialCategoryId,
  onClose,
}: PanelDialogProps): ReactElement {
  const {t} = useTranslation();
  const program = useProgram();
  const mutation = useProgramMutation();
  const [categoryId, setCategoryId] = useState(initialCategoryId);
  const apparatusList = apparatus ? [apparatus] : program.apparatus;
  const apparatusIds = apparatusList.map(({id}) => id);
  const categories = program.categories.filter(
    category => listPanels([category], apparatusIds).length > 0,
  );
  const panels =
    program.categories.length === 0
      ? apparatusList.map(getDefaultPanel)
      : listPanels(
          categories.filter(({id}) => categoryId === null || id === categoryId),
          apparatusIds,
        );
  const hasMixedPanels =
    uniqBy(panels, panel =>
      [...panel.fields, apparatus && panel.attemptCount].join(),
    ).length > 1;

  const {control, formState, handleSubmit} = useZodForm(panelSettingsSchema, {
    fields: panels[0]?.fields ?? [...FIELDS],
    attemptCount: panels[0]?.attemptCount ?? 1,
  });
  const {value: fields, onChange: setFields} = useController({
    control,
    name: 'fields',
  }).field;
  const submit = handleSubmit(values =>
    mutation.submit(
      ({repositories, competitionId, reason}) =>
        repositories.apparatus.updatePanels({
          params: {competitionId},
          body: {
            apparatusIds,
            categoryIds: categoryId ? [categoryId] : undefined,
            fields: values.fields,
            attemptCount: apparatus ? values.attemptCount : undefined,
            reason,
          },
        }),
      onClose,
    ),
  );

  return (
    <SetupDialog
      title={t('panels.panel')}
      subtitle={apparatus?.name ?? t('panels.allApparatus')}
      mutation={mutation}
      isDirty={formState.isDirty}
      onSubmit={submit}
      onClose={onClose}>
      <SegmentedControl
        label={t('panels.eJudges')}
        hint={t('panels.fieldList', {fields: fields.join(', ')})}
        options={E_JUDGE_OPTIONS}
        value={countEFields(fields)}
        onChange={count => setFields(resizeEPanel(fields, count))}
      />
      <Checkbox
        label={t('panels.hasNs')}
        hint={t('panels.hasNsHint')}
        value={fields.includes('NS')}
        onChange={isChecked =>
          setFields(isChecked ? [...fields, 'NS'] : without(fields, 'NS'))
        }
      />
      {apparatus && (
        <FormSegmentedControl
          control={control}
          name="attemptCount"
          label={t('panels.attempts')}
          options={[
            {value: 1, label: t('panels.oneAttempt')},
            {value: 2, label: t('panels.twoAttempts')},
          ]}
        />
      )}
      {categories.length > 1 && (
        <Select
          label={t('setup.appliesTo')}
          options={[
            {value: null, label: t('setup.allCategories')},
            ...toOptions(categories),
          ]}
          value={categoryId}
          onChange={setCategoryId}
        />
      )}
      {hasMixedPanels && (
        <Banner tone="warning" message={t('panels.mixedPanels')} />
      )}
    </SetupDialog>
  );
}
