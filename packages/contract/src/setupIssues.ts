import {FIELDS, type Field} from '@chalkmark/scoring';
import {intersection} from 'es-toolkit';
import {isInPassScope} from './auth';
import type {Pass} from './passes';
import {listUnassignedFields} from './passPlan';
import {listDates} from './plainDates';
import type {Apparatus, Category, Program} from './program';

export interface UnstaffedPanel {
  apparatus: Apparatus;
  fields: Field[];
}

export interface UnstaffedDay {
  date: string;
  panels: UnstaffedPanel[];
}

/** Prevents going live. */
export type SetupBlocker = 'noGymnasts' | 'noApparatus';

/** Does not prevent going live, because a competition can run from paper slips. */
export type SetupWarning =
  | {type: 'categoriesWithoutApparatus'; categories: Category[]}
  | {type: 'fieldsWithoutJudge'; panels: UnstaffedPanel[]}
  | ({type: 'dayWithoutJudge'} & UnstaffedDay)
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

/** Calls `listFields` with each apparatus's active passes, and keeps the apparatus for which it returns a field. */
function collectPanels(
  program: Program,
  passes: readonly Pass[],
  listFields: (apparatusId: string, apparatusPasses: Pass[]) => Field[],
): UnstaffedPanel[] {
  return program.apparatus.flatMap(apparatus => {
    const apparatusPasses = passes.filter(
      pass => !pass.revoked && pass.apparatusId === apparatus.id,
    );
    const fields = intersection(
      FIELDS,
      listFields(apparatus.id, apparatusPasses),
    );
    return fields.length > 0 ? {apparatus, fields} : [];
  });
}

/** Lists each apparatus with the fields that some gymnast needs and no pass can send. */
export function listUnstaffedPanels(
  program: Program,
  passes: readonly Pass[],
): UnstaffedPanel[] {
  const categories = listEnteredCategories(program);
  return collectPanels(program, passes, (apparatusId, apparatusPasses) =>
    categories.flatMap(category =>
      listUnassignedFields(category, apparatusId, apparatusPasses),
    ),
  );
}

function groupRoundDatesByCategoryId({
  rounds,
  gymnasts,
}: Program): Map<string, Set<string>> {
  const datesBySquadId = new Map<string | null, string>(
    rounds.flatMap(({date, squads}) => squads.map(({id}) => [id, date])),
  );
  const datesByCategoryId = new Map<string, Set<string>>();
  for (const {categoryId, squadId} of gymnasts) {
    const date = datesBySquadId.get(squadId);
    if (date) {
      const dates = datesByCategoryId.get(categoryId) ?? new Set();
      datesByCategoryId.set(categoryId, dates.add(date));
    }
  }
  return datesByCategoryId;
}

/**
 * Lists the days on which a field has passes but none that is valid. A category needs its panels on the days
 * of its rounds. With no round, it needs a whole panel on each day on which one of that panel's passes is valid.
 */
export function listUnstaffedDays(
  program: Program,
  passes: readonly Pass[],
): UnstaffedDay[] {
  const roundDatesByCategoryId = groupRoundDatesByCategoryId(program);
  const categories = listEnteredCategories(program);

  function listMissingFields(
    category: Category,
    apparatusId: string,
    apparatusPasses: Pass[],
    date: string,
  ): Field[] {
    const panelPasses = apparatusPasses.filter(pass =>
      isInPassScope(pass, apparatusId, category.id),
    );
    const validPasses = panelPasses.filter(pass =>
      pass.validDays.includes(date),
    );
    const isPanelNeeded =
      roundDatesByCategoryId.get(category.id)?.has(date) ??
      validPasses.length > 0;
    return isPanelNeeded
      ? intersection(
          listUnassignedFields(category, apparatusId, validPasses),
          panelPasses.flatMap(pass => pass.fields),
        )
      : [];
  }

  return listDates(program.competition).flatMap(date => {
    const panels = collectPanels(
      program,
      passes,
      (apparatusId, apparatusPasses) =>
        categories.flatMap(category =>
          listMissingFields(category, apparatusId, apparatusPasses, date),
        ),
    );
    return panels.length > 0 ? {date, panels} : [];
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
  for (const day of listUnstaffedDays(program, passes)) {
    warnings.push({type: 'dayWithoutJudge', ...day});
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
