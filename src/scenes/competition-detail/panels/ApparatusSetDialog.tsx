import {useState, type ReactElement} from 'react';
import {RadioGroup} from 'components/RadioGroup';
import {Text} from 'components/Text';
import {useTranslation} from 'i18n';
import {useProgram} from 'scenes/shared/program/ProgramProvider';
import {useProgramMutation} from 'scenes/shared/program/useProgramMutation';
import {CategoryPicker} from 'scenes/shared/setup/CategoryPicker';
import {SetupDialog} from 'scenes/shared/setup/SetupDialog';
import {
  APPARATUS_SET_NAMES,
  listApparatusNames,
  type ApparatusSetName,
} from './apparatusSets';

interface ApparatusSetDialogProps {
  initialCategoryIds: string[];
  onClose: () => void;
}

export function ApparatusSetDialog({
  initialCategoryIds,
  onClose,
}: ApparatusSetDialogProps): ReactElement {
  const {t, language} = useTranslation();
  const {apparatus, categories} = useProgram();
  const mutation = useProgramMutation();
  const listNames = (name: ApparatusSetName): string[] =>
    listApparatusNames(name, language, apparatus);
  const hasWomensSet = listNames('women').every(name =>
    apparatus.some(existing => existing.name === name),
  );
  const [setName, setSetName] = useState<ApparatusSetName>(
    hasWomensSet ? 'men' : 'women',
  );
  const [categoryIds, setCategoryIds] = useState(
    categories.length === 1 ? categories.map(({id}) => id) : initialCategoryIds,
  );
  const hasCategories = categories.length > 0;

  function applyApparatusSet(): void {
    mutation.submit(
      ({repositories, competitionId, reason}) =>
        repositories.apparatus.applyApparatusSet({
          params: {competitionId},
          body: {
            names: listNames(setName),
            categoryIds: hasCategories ? categoryIds : undefined,
            reason,
          },
        }),
      onClose,
    );
  }

  return (
    <SetupDialog
      title={t('panels.sets.title')}
      submitLabel={t('panels.sets.apply')}
      mutation={mutation}
      canSubmit={!hasCategories || categoryIds.length > 0}
      onSubmit={applyApparatusSet}
      onClose={onClose}>
      <RadioGroup
        isLabelHidden
        label={t('panels.sets.title')}
        options={APPARATUS_SET_NAMES.map(name => ({
          value: name,
          label: t(`panels.sets.${name}`),
          hint: listNames(name).join(', '),
        }))}
        value={setName}
        onChange={setSetName}
      />
      <CategoryPicker value={categoryIds} onChange={setCategoryIds} />
      <Text variant="caption" tone="secondary">
        {t(
          hasCategories
            ? 'panels.sets.hint'
            : 'panels.sets.hintWithoutCategories',
        )}
      </Text>
    </SetupDialog>
  );
}
