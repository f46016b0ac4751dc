import {
  isInPassScope,
  listUnassignedFields,
  type Apparatus,
  type Category,
  type Pass,
} from '@chalkmark/contract';
import {listUsedFields, type Field} from '@chalkmark/scoring';
import {useState} from 'react';
import {useTranslation} from 'i18n';
import {useErrorMessage} from 'scenes/shared/formatting/useErrorMessage';
import {useProgram} from 'scenes/shared/program/ProgramProvider';
import {
  useProgramMutation,
  type ProgramMutation,
} from 'scenes/shared/program/useProgramMutation';
import {usePasses} from 'scenes/shared/queries/usePasses';
import {listPanels} from 'scenes/shared/setup/panelSettings';
import {listApparatusNames, type ApparatusSetName} from './apparatusSets';

export type PanelsDialog =
  | {type: 'applySet' | 'add' | 'reorder' | 'editAllPanels'}
  | {
      type: 'editPanel' | 'rename' | 'delete' | 'removeField';
      apparatus: Apparatus;
    }
  | {type: 'assignField'; apparatus: Apparatus; field: Field};

export interface FieldAssignment {
  field: Field;
  passes: Pass[];
  /** True if some category has no pass for the field. */
  isUnassigned: boolean;
}

export interface ApparatusOverview {
  apparatus: Apparatus;
  /** The selected categories that use the apparatus. */
  categories: Category[];
  /** Empty until the passes have loaded. */
  assignments: FieldAssignment[];
}

export interface PanelsViewModel {
  /** Null shows every category. */
  category: Category | null;
  selectCategory(categoryId: string | null): void;
  overviews: ApparatusOverview[];
  passesError: string | undefined;
  refetchPasses(): void;
  mutation: ProgramMutation;
  applySet(setName: ApparatusSetName): void;
  dialog: PanelsDialog | null;
  setDialog(dialog: PanelsDialog | null): void;
}

function listAssignments(
  apparatusId: string,
  categories: readonly Category[],
  passes: readonly Pass[],
): FieldAssignment[] {
  const panels = listPanels(categories, [apparatusId]);
  const panelPasses = passes.filter(
    pass =>
      !pass.revoked &&
      categories.some(category =>
        isInPassScope(pass, apparatusId, category.id),
      ),
  );
  const unassignedFields = categories.flatMap(category =>
    listUnassignedFields(category, apparatusId, panelPasses),
  );
  return listUsedFields(panels).map(field => ({
    field,
    passes: panelPasses.filter(pass => pass.fields.includes(field)),
    isUnassigned: unassignedFields.includes(field),
  }));
}

export function usePanelsViewModel(): PanelsViewModel {
  const {language} = useTranslation();
  const program = useProgram();
  const passesQuery = usePasses();
  const mutation = useProgramMutation();
  const [categoryId, selectCategory] = useState<string | null>(null);
  const [dialog, setDialog] = useState<PanelsDialog | null>(null);
  const category = program.categoriesById.get(categoryId ?? '') ?? null;
  const apparatusList =
    category?.panels.flatMap(
      panel => program.apparatusById.get(panel.apparatusId) ?? [],
    ) ?? program.apparatus;

  return {
    category,
    selectCategory,
    overviews: apparatusList.map(apparatus => {
      const categories = (category ? [category] : program.categories).filter(
        candidate => listPanels([candidate], [apparatus.id]).length > 0,
      );
      return {
        apparatus,
        categories,
        assignments: passesQuery.data
          ? listAssignments(apparatus.id, categories, passesQuery.data)
          : [],
      };
    }),
    passesError: useErrorMessage(passesQuery.data ? null : passesQuery.error),
    refetchPasses: () => passesQuery.refetch(),
    mutation,
    applySet: setName =>
      mutation.submit(({repositories, competitionId, reason}) =>
        repositories.apparatus.applyApparatusSet({
          params: {competitionId},
          body: {
            names: listApparatusNames(setName, language, program.apparatus),
            reason,
          },
        }),
      ),
    dialog,
    setDialog,
  };
}
