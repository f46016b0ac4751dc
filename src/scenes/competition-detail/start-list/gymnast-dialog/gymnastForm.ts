import {
  createTextSchema,
  gymnastDetailsSchema,
  MAX_NAME_LENGTH,
  type Gymnast,
  type NewGymnast,
  type Program,
} from '@chalkmark/contract';
import {createStartNumberAllocator} from '@chalkmark/start-list';
import {omit} from 'es-toolkit';
import * as z from 'zod';

/** Sentinel values for a Select whose other values are ids. */
export const NEW_CATEGORY = 'new';
export const AUTOMATIC_SQUAD = 'automatic';

const formSchema = gymnastDetailsSchema.extend({
  lastName: createTextSchema(0, MAX_NAME_LENGTH),
  categoryId: z.string().min(1, 'startList.form.categoryRequired'),
  newCategoryName: createTextSchema(0, MAX_NAME_LENGTH),
  squadId: z.string().nullable(),
  teamId: z.string().nullable(),
  isGuest: z.boolean(),
  isHidden: z.boolean(),
});

export type GymnastFormValues = z.output<typeof formSchema>;

/** `gymnast` is null for a new entry. */
export function createFormSchema(
  program: Program,
  gymnast: Gymnast | null,
): typeof formSchema {
  const {startNo, lastName} = gymnastDetailsSchema.shape;
  const isErased = gymnast?.lastName === '';
  return formSchema
    .extend({
      startNo: startNo.refine(
        value =>
          !program.gymnasts.some(
            other => other.startNo === value && other.id !== gymnast?.id,
          ),
        'startList.form.startNoTaken',
      ),
      lastName: isErased ? formSchema.shape.lastName : lastName,
    })
    .refine(
      values =>
        values.categoryId !== NEW_CATEGORY || values.newCategoryName !== '',
      {
        path: ['newCategoryName'],
        message: 'required',
      },
    );
}

export function createDefaultValues(
  {categories, gymnasts}: Program,
  gymnast: Gymnast | null,
): GymnastFormValues {
  if (gymnast) {
    return {...omit(gymnast, ['id', 'isWithdrawn']), newCategoryName: ''};
  }
  const allocateStartNumber = createStartNumberAllocator(
    gymnasts.map(other => other.startNo),
  );
  return {
    startNo: allocateStartNumber(),
    firstName: '',
    lastName: '',
    clubName: '',
    birthYear: null,
    categoryId:
      categories.length > 1 ? '' : (categories[0]?.id ?? NEW_CATEGORY),
    newCategoryName: '',
    squadId: AUTOMATIC_SQUAD,
    teamId: null,
    isGuest: false,
    isHidden: false,
  };
}

export function toRequestBody({
  categoryId,
  newCategoryName,
  squadId,
  ...values
}: GymnastFormValues): NewGymnast {
  return {
    ...values,
    category:
      categoryId === NEW_CATEGORY ? {name: newCategoryName} : {id: categoryId},
    squadId: squadId === AUTOMATIC_SQUAD ? undefined : squadId,
  };
}
