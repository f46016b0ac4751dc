import {E_FIELDS, FIELDS, findPanel, type Field} from '@chalkmark/scoring';
import {range} from 'es-toolkit';
import {isInPassScope} from './auth';
import type {Pass, PassDetails} from './passes';
import type {Category, Program} from './program';

export type PassRights = Omit<PassDetails, 'label' | 'validDays'>;
type ExistingPass = PassRights & Pick<Pass, 'revoked'>;

export interface PassPlanOptions {
  /** The number of people at each apparatus, the panel head included. */
  panelSize: number;
  /** Restricts the new judges to these categories. Null means every category. */
  categoryIds: string[] | null;
}

/** Judges receive one field each in this order, so D stays with the panel head. */
const ASSIGNMENT_ORDER: readonly Field[] = [...E_FIELDS, 'NS', 'D'];

function getPanelFields(category: Category, apparatusId: string): Field[] {
  return findPanel(category, apparatusId)?.fields ?? [];
}

/** Returns the fields of the category's panel on `apparatusId` that no active pass can send. */
export function listUnassignedFields(
  category: Category,
  apparatusId: string,
  passes: readonly ExistingPass[],
): Field[] {
  const assignedFields = passes
    .filter(
      pass => !pass.revoked && isInPassScope(pass, apparatusId, category.id),
    )
    .flatMap(pass => pass.fields);
  return getPanelFields(category, apparatusId).filter(
    field => !assignedFields.includes(field),
  );
}

function planPanelPasses(
  categories: Category[],
  apparatusId: string,
  activePasses: readonly ExistingPass[],
  {panelSize, categoryIds}: PassPlanOptions,
): PassRights[] {
  const judgedCategories = categories.filter(
    category => getPanelFields(category, apparatusId).length > 0,
  );
  const gaps = judgedCategories
    .filter(category => categoryIds?.includes(category.id) ?? true)
    .map(category => ({
      categoryId: category.id,
      fields: listUnassignedFields(category, apparatusId, activePasses),
    }))
    .filter(gap => gap.fields.length > 0);
  const unassignedFields = ASSIGNMENT_ORDER.filter(field =>
    gaps.some(gap => gap.fields.includes(field)),
  );
  const panelPasses = activePasses.filter(pass =>
    gaps.some(gap => isInPassScope(pass, apparatusId, gap.categoryId)),
  );
  const hasPanelHead = panelPasses.some(pass => pass.role === 'panelHead');
  const passCount = Math.min(
    Math.max(panelSize - panelPasses.length, 1),
    unassignedFields.length,
  );

  return range(passCount).map(index => {
    const isLast = index === passCount - 1;
    const fields = unassignedFields.slice(
      index,
      isLast ? undefined : index + 1,
    );
    const passCategoryIds = gaps
      .filter(gap => gap.fields.some(field => fields.includes(field)))
      .map(gap => gap.categoryId);
    return {
      role: isLast && !hasPanelHead ? 'panelHead' : 'judge',
      apparatusId,
      fields: FIELDS.filter(field => fields.includes(field)),
      categoryIds:
        passCategoryIds.length === judgedCategories.length
          ? null
          : passCategoryIds,
    };
  });
}

/** Plans the passes that give every field a judge, and one viewer's pass if there is none. */
export function planMissingPasses(
  {apparatus, categories}: Pick<Program, 'apparatus' | 'categories'>,
  passes: readonly ExistingPass[],
  options: PassPlanOptions,
): PassRights[] {
  const activePasses = passes.filter(pass => !pass.revoked);
  const plan = apparatus.flatMap(({id}) =>
    planPanelPasses(
      categories,
      id,
      activePasses.filter(pass => pass.apparatusId === id),
      options,
    ),
  );
  return activePasses.some(pass => pass.role === 'viewer')
    ? plan
    : [
        ...plan,
        {role: 'viewer', apparatusId: null, fields: [], categoryIds: null},
      ];
}
