/** Returns one result for each of `inputs`, in order. An `Error` rejects only its own input. */
type BatchProcessor<Input, Output> = (
  key: string,
  inputs: Input[],
) => Promise<(Output | Error)[]>;

type Batcher<Input, Output> = (key: string, input: Input) => Promise<Output>;

interface PendingInput<Input, Output> {
  input: Input;
  resolve(output: Output): void;
  reject(error: unknown): void;
}

/**
 * Processes an input at once if no batch is running for its key. Inputs that arrive during a batch form the next one,
 * so a lone input never waits, and no input gets the result of work that started before it arrived.
 */
export function createBatcher<Input, Output>(
  processBatch: BatchProcessor<Input, Output>,
  maxBatchSize = Infinity,
): Batcher<Input, Output> {
  const queuesByKey = new Map<string, PendingInput<Input, Output>[]>();

  async function drainQueue(
    key: string,
    queue: PendingInput<Input, Output>[],
  ): Promise<void> {
    queuesByKey.set(key, queue);
    while (queue.length > 0) {
      const batch = queue.splice(0, maxBatchSize);
      try {
        const results = await processBatch(
          key,
          batch.map(({input}) => input),
        );
        results.forEach((result, index) =>
          result instanceof Error
            ? batch[index]?.reject(result)
            : batch[index]?.resolve(result),
        );
      } catch (error) {
        batch.forEach(({reject}) => reject(error));
      }
    }
    queuesByKey.delete(key);
  }

  return (key, input) =>
    new Promise((resolve, reject) => {
      const queue = queuesByKey.get(key);
      if (queue) {
        queue.push({input, resolve, reject});
      } else {
        void drainQueue(key, [{input, resolve, reject}]);
      }
    });
}
