import * as tasks from './tasks';

type TaskName = keyof typeof tasks;

/** The entry point of a worker thread. */
export default function runTask({
  name,
  input,
}: {
  name: TaskName;
  input: never;
}): unknown {
  const task: (input: never) => unknown = tasks[name];
  return task(input);
}
