import {
  passDetailsSchema,
  type IndexedProgram,
  type PassDetails,
} from '@chalkmark/contract';
import {ApiError, requireFound} from '../http/ApiError';
import {requireApparatus} from '../program/requireRecords';

/** Checks that the rights in `details` fit its role and refer to `program`. */
export function assertPassDetails(
  program: IndexedProgram,
  details: PassDetails,
): void {
  const issue = passDetailsSchema.safeParse(details).error?.issues[0];
  if (issue) {
    const field = issue.path.join('.');
    throw new ApiError(
      'INVALID_INPUT',
      `${field} is invalid for role ${details.role}`,
      {field},
    );
  }
  if (details.apparatusId) {
    requireApparatus(program, details.apparatusId);
  }
  for (const categoryId of details.categoryIds ?? []) {
    requireFound(program.categoriesById.get(categoryId), 'categoryIds');
  }
}
