import {
  listDates,
  MAX_NAME_LENGTH,
  planMissingPasses,
  type IndexedProgram,
  type PassPlanOptions,
  type PassRights,
} from '@chalkmark/contract';
import {groupBy, uniq} from 'es-toolkit';
import {useState} from 'react';
import {useTranslation, type Translate} from 'i18n';
import {useRecordIds} from 'scenes/shared/forms/useRecordIds';
import {useProgram} from 'scenes/shared/program/ProgramProvider';
import {usePasses} from 'scenes/shared/queries/usePasses';
import {countEFields} from 'scenes/shared/setup/panelSettings';
import {addApparatusPrefix} from '../../passLabels';
import {usePassMutation, type PassMutation} from '../usePassMutation';

interface IssueAllViewModel {
  options: PassPlanOptions;
  changeOptions(change: Partial<PassPlanOptions>): void;
  /** One row per apparatus, and one for the hall screen. */
  previewRows: {key: string; title: string; description: string}[];
  passCount: number;
  /** True if one person would send several E marks, which suggests that the panels have too many E fields. */
  hasSurplusEFields: boolean;
  isPanelDialogOpen: boolean;
  setIsPanelDialogOpen(isOpen: boolean): void;
  mutation: PassMutation;
  issuePasses(): void;
}

/** One judge per E field, and the panel head. */
function getDefaultPanelSize({categories}: IndexedProgram): number {
  const fields = categories
    .flatMap(category => category.panels)
    .flatMap(panel => panel.fields);
  return countEFields(uniq(fields)) + 1;
}

function createLabel(
  t: Translate,
  program: IndexedProgram,
  {role, apparatusId, fields}: PassRights,
): string {
  const apparatus = program.apparatusById.get(apparatusId ?? '');
  if (!apparatus) {
    return t('passes.issueAll.hallScreen');
  }
  const position =
    role === 'judge' ? fields.join(' ') : t('terms.roles.panelHead');
  const label = addApparatusPrefix(apparatus.name, position);
  return label.length <= MAX_NAME_LENGTH ? label : position;
}

function describePosition(t: Translate, {role, fields}: PassRights): string {
  const fieldList = fields.join(' + ');
  if (role === 'judge') {
    return fieldList;
  }
  return role === 'viewer'
    ? t('terms.roles.viewer')
    : `${t('terms.roles.panelHead')} (${fieldList})`;
}

export function useIssueAllViewModel(onIssued: () => void): IssueAllViewModel {
  const {t} = useTranslation();
  const program = useProgram();
  const {data: existingPasses} = usePasses();
  const addId = useRecordIds();
  const mutation = usePassMutation(onIssued);
  const [isPanelDialogOpen, setIsPanelDialogOpen] = useState(false);
  const [options, setOptions] = useState<PassPlanOptions>(() => ({
    panelSize: getDefaultPanelSize(program),
    categoryIds: null,
  }));
  // After a lost response the passes exist, and only a retry of the same plan returns passwords for them.
  const [submittedPlan, setSubmittedPlan] = useState<PassRights[] | null>(null);
  const plan =
    submittedPlan ??
    (existingPasses ? planMissingPasses(program, existingPasses, options) : []);

  return {
    options,
    changeOptions: change => {
      setOptions({...options, ...change});
      setSubmittedPlan(null);
    },
    previewRows: Object.entries(
      groupBy(plan, rights => rights.apparatusId ?? rights.role),
    ).map(([key, panelRights]) => ({
      key,
      title:
        program.apparatusById.get(key)?.name ?? t('passes.issueAll.hallScreen'),
      description: panelRights
        .map(rights => describePosition(t, rights))
        .join(', '),
    })),
    passCount: plan.length,
    hasSurplusEFields: plan.some(({fields}) => countEFields(fields) > 1),
    isPanelDialogOpen,
    setIsPanelDialogOpen,
    mutation,
    issuePasses: () => {
      const validDays = listDates(program.competition);
      const passes = plan.map(rights =>
        addId({
          ...rights,
          label: createLabel(t, program, rights),
          validDays,
        }),
      );
      setSubmittedPlan(plan);
      mutation.submit((repository, competitionId) =>
        repository.createPasses({params: {competitionId}, body: {passes}}),
      );
    },
  };
}
