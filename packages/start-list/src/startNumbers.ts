import {gymnastDetailsSchema} from '@chalkmark/contract';

function isValidStartNumber(startNo: number): boolean {
  return gymnastDetailsSchema.shape.startNo.safeParse(startNo).success;
}

/** Counts up from the highest used number, and from 1 again after the maximum. */
export function createStartNumberAllocator(
  usedNumbers: readonly number[],
): () => number {
  const usedNumberSet = new Set(usedNumbers);
  let startNo = Math.max(0, ...usedNumbers.filter(isValidStartNumber));
  return () => {
    do {
      startNo = isValidStartNumber(startNo + 1) ? startNo + 1 : 1;
    } while (usedNumberSet.has(startNo));
    return startNo;
  };
}
