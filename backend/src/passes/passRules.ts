import {
  passDetailsSchema,
  type IndexedProgram,
  type PassDetails,
} from '@chalkmark/contract';
import {ApiError, requireFound} from '../http/ApiError';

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
    requireFound(program.apparatusById.get(details.apparatusId), 'apparatusId');
  }
  for (const categoryId of details.categoryIds ?? []) {
    requireFound(program.categoriesById.get(categoryId), 'categoryIds');
  }
}
