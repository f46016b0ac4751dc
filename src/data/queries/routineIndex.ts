import type {RoutineScore} from '@chalkmark/contract';
import {isSameRoutine, type RoutineKey} from '@chalkmark/scoring';
import {isEqual} from 'es-toolkit';

/** Routines keyed by gymnast id. A gymnast's list keeps its identity until one of her routines changes. */
export type RoutineIndex<Item extends RoutineScore> = ReadonlyMap<
  string,
  readonly Item[]
>;

export function findRoutine<Item extends RoutineScore>(
  index: RoutineIndex<Item> | undefined,
  key: RoutineKey,
): Item | undefined {
  return index?.get(key.gymnastId)?.find(item => isSameRoutine(item, key));
}

export function listRoutines<Item extends RoutineScore>(
  index: RoutineIndex<Item> | undefined,
): Item[] {
  return [...(index?.values() ?? [])].flat();
}

/** Adds each of `items` that is newer than its entry in `index`. */
export function mergeRoutines<Item extends RoutineScore>(
  index: RoutineIndex<Item> | undefined,
  items: readonly Item[],
): RoutineIndex<Item> {
  const merged = new Map(index);
  let isChanged = false;
  for (const item of items) {
    const current = findRoutine(merged, item);
    if (!current || current.version < item.version) {
      merged.set(item.gymnastId, [
        ...(merged.get(item.gymnastId) ?? []).filter(
          other => other !== current,
        ),
        item,
      ]);
      isChanged = true;
    }
  }
  return index && !isChanged ? index : merged;
}

/** Indexes the complete list `items`. Of `index`, it keeps only the newer routines that arrived since `indexBefore`. */
export function replaceRoutines<Item extends RoutineScore>(
  index: RoutineIndex<Item> | undefined,
  items: readonly Item[],
  indexBefore: RoutineIndex<Item> | undefined,
): RoutineIndex<Item> {
  const patchedItems = listRoutines(index).filter(
    item => item !== findRoutine(indexBefore, item),
  );
  const replaced = mergeRoutines(undefined, [...items, ...patchedItems]);
  return new Map(
    [...replaced].map(([gymnastId, routines]) => {
      const current = index?.get(gymnastId);
      return [
        gymnastId,
        current && isEqual(current, routines) ? current : routines,
      ];
    }),
  );
}
