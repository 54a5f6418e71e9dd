import pLimit from 'p-limit';

const LARGEST_BATCH = 200;
/** One batch can be answered while the next is in the database. */
const BATCHES_AT_ONCE = 2;

interface Call<Input, Output> {
  input: Input;
  resolve(output: Output): void;
  reject(error: unknown): void;
}

/**
 * Calls that arrive while `work` is busy share its next run, so a lone call
 * waits for nothing. `work` gives each input's output or error, in order.
 */
export function inBatches<Input, Output>(
  work: (inputs: Input[]) => Promise<(Output | Error)[]>
): (input: Input) => Promise<Output> {
  const waiting: Call<Input, Output>[] = [];
  const inTurn = pLimit(BATCHES_AT_ONCE);

  async function run(calls: Call<Input, Output>[]): Promise<void> {
    try {
      const outcomes = await work(calls.map((call) => call.input));
      outcomes.forEach((outcome, position) => {
        if (outcome instanceof Error) calls[position]?.reject(outcome);
        else calls[position]?.resolve(outcome);
      });
    } catch (error) {
      // One call's failure must not become its neighbours'.
      if (calls.length > 1) await Promise.all(calls.map((call) => run([call])));
      else calls[0]?.reject(error);
    }
  }

  return (input) =>
    new Promise((resolve, reject) => {
      const startsBatch = waiting.length % LARGEST_BATCH === 0;
      waiting.push({ input, resolve, reject });
      if (startsBatch) void inTurn(() => run(waiting.splice(0, LARGEST_BATCH)));
    });
}
