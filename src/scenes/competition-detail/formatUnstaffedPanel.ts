import type {UnstaffedPanel} from '@chalkmark/contract';

export function formatUnstaffedPanel({
  apparatus,
  fields,
}: UnstaffedPanel): string {
  return `${apparatus.name} (${fields.join(' ')})`;
}
