// Each export is a task that takes one cloneable argument.
export * from '../exports/workerTasks';
export * from '../imports/workerTasks';
