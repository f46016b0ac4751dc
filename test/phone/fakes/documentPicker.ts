export const errorCodes = {OPERATION_CANCELED: 'OPERATION_CANCELED'};

export const types = {
  allFiles: 'public.item',
  csv: 'public.comma-separated-values-text',
  plainText: 'public.plain-text',
  xlsx: 'org.openxmlformats.spreadsheetml.sheet',
};

export function isErrorWithCode(error: unknown) {
  return error instanceof Object && 'code' in error;
}

/** Behaves as a cancelled picker unless a test supplies a result. */
export const pick = jest.fn(async () => {
  throw Object.assign(new Error('user canceled the document picker'), {
    code: errorCodes.OPERATION_CANCELED,
  });
});
