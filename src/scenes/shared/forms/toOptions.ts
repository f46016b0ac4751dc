import type {Option} from 'components/types';

export function toOptions(
  records: readonly {id: string; name: string}[],
): Option[] {
  return records.map(({id, name}) => ({value: id, label: name}));
}
