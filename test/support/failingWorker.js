/** Replaces the real worker entry. `input` selects how it fails. */
export default function runTask({input}) {
  if (input === 'exit') {
    process.exit(1);
  }
  const retainedArrays = [];
  while (input === 'exhaustHeap') {
    retainedArrays.push(new Array(1000).fill(retainedArrays.length));
  }
  return {output: input};
}
