/** Each running export holds a worker thread and, while it reads, a database connection of its own. */
export const MAX_RUNNING_EXPORT_COUNT = 2;
export const MAX_QUEUED_EXPORT_COUNT = 20;
