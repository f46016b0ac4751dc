import {groupBy, maxBy} from 'es-toolkit';

export interface ScheduledCategory {
  id: string;
  /** In the category's apparatus order. */
  panels: readonly {apparatusId: string}[];
}

/** The apparatus that a category competes on. */
export interface Circuit {
  /** Equal for circuits with the same apparatus, in any order. */
  key: string;
  apparatusIds: readonly string[];
}

export type CircuitLookup = (gymnast: {categoryId: string}) => Circuit;

const EMPTY_CIRCUIT: Circuit = {key: '', apparatusIds: []};

export function createCircuitLookup(
  categories: readonly ScheduledCategory[],
): CircuitLookup {
  const circuitsByCategoryId = new Map(
    categories.map(({id, panels}) => {
      const apparatusIds = panels.map(panel => panel.apparatusId);
      return [id, {key: [...apparatusIds].sort().join(), apparatusIds}];
    }),
  );
  return ({categoryId}) =>
    circuitsByCategoryId.get(categoryId) ?? EMPTY_CIRCUIT;
}

/** Partitions `gymnasts` into groups that compete on the same apparatus. */
export function groupByCircuit<Gymnast extends {categoryId: string}>(
  gymnasts: readonly Gymnast[],
  getCircuit: CircuitLookup,
): Gymnast[][] {
  return Object.values(groupBy(gymnasts, gymnast => getCircuit(gymnast).key));
}

/** Returns the circuit that most of `gymnasts` compete on, or null if there are no gymnasts. */
export function findMainCircuit(
  gymnasts: readonly {categoryId: string}[],
  getCircuit: CircuitLookup,
): Circuit | null {
  const gymnast = maxBy(
    groupByCircuit(gymnasts, getCircuit),
    group => group.length,
  )?.[0];
  return gymnast ? getCircuit(gymnast) : null;
}
