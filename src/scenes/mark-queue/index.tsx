export function MarkQueueScene(): null {
  return null;
}
