import {FIELDS, type Field} from '@chalkmark/scoring';
import type {Pass} from './passes';
import {listUnassignedFields} from './passPlan';
import type {Apparatus, Category, Program} from './program';

/** Prevents going live. */
export type SetupBlocker = 'noGymnasts' | 'noApparatus';

/** Does not prevent going live, because a competition can run from paper slips. */
export type SetupWarning =
  | {type: 'categoriesWithoutApparatus'; categories: Category[]}
  | {
      type: 'fieldsWithoutJudge';
      panels: {apparatus: Apparatus; fields: Field[]}[];
    }
  | {type: 'passesWithoutValidDay'; passes: Pass[]}
  | {type: 'gymnastsWithoutSquad'; gymnastCount: number}
  | {type: 'licenceEnding'; licenceValidUntil: string};

function listEnteredCategories({categories, gymnasts}: Program): Category[] {
  const enteredIds = new Set(gymnasts.map(gymnast => gymnast.categoryId));
  return categories.filter(category => enteredIds.has(category.id));
}

export function listSetupBlockers(program: Program): SetupBlocker[] {
  if (program.gymnasts.length === 0) {
    return program.apparatus.length === 0
      ? ['noGymnasts', 'noApparatus']
      : ['noGymnasts'];
  }
  return listEnteredCategories(program).some(({panels}) => panels.length > 0)
    ? []
    : ['noApparatus'];
}

/** Lists each apparatus with the fields that some gymnast needs and no pass can send. */
export function listUnstaffedPanels(
  program: Program,
  passes: readonly Pass[],
): {apparatus: Apparatus; fields: Field[]}[] {
  const categories = listEnteredCategories(program);
  return program.apparatus.flatMap(apparatus => {
    const panelPasses = passes.filter(
      pass => pass.apparatusId === apparatus.id,
    );
    const unassignedFields = categories.flatMap(category =>
      listUnassignedFields(category, apparatus.id, panelPasses),
    );
    const fields = FIELDS.filter(field => unassignedFields.includes(field));
    return fields.length > 0 ? {apparatus, fields} : [];
  });
}

export function listSetupWarnings(
  program: Program,
  passes: readonly Pass[],
  licenceValidUntil: string,
): SetupWarning[] {
  const categories = listEnteredCategories(program).filter(
    category => category.panels.length === 0,
  );
  const panels = listUnstaffedPanels(program, passes);
  const expiredPasses = passes.filter(
    pass => !pass.revoked && pass.validity === 'expired',
  );
  const gymnastCount = program.gymnasts.filter(
    gymnast => gymnast.squadId === null && !gymnast.isWithdrawn,
  ).length;

  const warnings: SetupWarning[] = [];
  if (categories.length > 0 && listSetupBlockers(program).length === 0) {
    warnings.push({type: 'categoriesWithoutApparatus', categories});
  }
  if (panels.length > 0) {
    warnings.push({type: 'fieldsWithoutJudge', panels});
  }
  if (expiredPasses.length > 0) {
    warnings.push({type: 'passesWithoutValidDay', passes: expiredPasses});
  }
  if (gymnastCount > 0 && program.rounds.length > 0) {
    warnings.push({type: 'gymnastsWithoutSquad', gymnastCount});
  }
  if (licenceValidUntil < program.competition.endDate) {
    warnings.push({type: 'licenceEnding', licenceValidUntil});
  }
  return warnings;
}
