import type {Category, IndexedProgram} from '@chalkmark/contract';

export function findGymnastCategory(
  program: IndexedProgram,
  gymnastId: string,
): Category | undefined {
  const gymnast = program.gymnastsById.get(gymnastId);
  return gymnast && program.categoriesById.get(gymnast.categoryId);
}

export function isCorrectable(
  program: IndexedProgram,
  gymnastId: string,
): boolean {
  return (
    program.competition.status === 'live' &&
    !findGymnastCategory(program, gymnastId)?.isFinal
  );
}
