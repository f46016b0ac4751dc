import type {Apparatus, Category} from '@chalkmark/contract';
import {intersection, isEqual, union} from 'es-toolkit';
import {useState, type ReactElement} from 'react';
import {MultiChipGroup} from 'components/ChipGroup';
import {Field} from 'components/Field';
import {useTranslation} from 'i18n';
import {toOptions} from 'scenes/shared/forms/toOptions';
import {useProgram} from 'scenes/shared/program/ProgramProvider';
import {useProgramMutation} from 'scenes/shared/program/useProgramMutation';
import {ReorderList} from 'scenes/shared/setup/ReorderList';
import {SetupDialog} from 'scenes/shared/setup/SetupDialog';

export function CategoryApparatusDialog({
  category,
  onClose,
}: {
  category: Category;
  onClose: () => void;
}): ReactElement {
  const {t} = useTranslation();
  const {apparatus, apparatusById} = useProgram();
  const mutation = useProgramMutation();
  const initialIds = category.panels.map(panel => panel.apparatusId);
  const [apparatusIds, setApparatusIds] = useState(initialIds);
  const selectedApparatus = apparatusIds.flatMap<Apparatus>(
    id => apparatusById.get(id) ?? [],
  );

  function saveApparatus(): void {
    mutation.submit(
      ({repositories, competitionId, reason}) =>
        repositories.apparatus.setCategoryApparatus({
          params: {competitionId, categoryId: category.id},
          body: {apparatusIds, reason},
        }),
      onClose,
    );
  }

  return (
    <SetupDialog
      title={t('panels.title')}
      subtitle={category.name}
      mutation={mutation}
      isDirty={!isEqual(apparatusIds, initialIds)}
      canSubmit={apparatusIds.length > 0}
      onSubmit={saveApparatus}
      onClose={onClose}>
      <MultiChipGroup
        label={t('categories.usedApparatus')}
        options={toOptions(apparatus)}
        value={apparatusIds}
        error={
          apparatusIds.length === 0
            ? t('common.validation.chooseOne')
            : undefined
        }
        onChange={ids =>
          setApparatusIds(union(intersection(apparatusIds, ids), ids))
        }
      />
      {apparatusIds.length > 1 && (
        <Field label={t('panels.order')}>
          <ReorderList
            items={selectedApparatus}
            onChange={items => setApparatusIds(items.map(item => item.id))}
          />
        </Field>
      )}
    </SetupDialog>
  );
}
