import {toNameKey} from '@chalkmark/contract';

export interface NamedRecord {
  id: string;
  name: string;
}

/** Finds records by name, and plans a new record for each name that matches none. */
export class RecordRegistry {
  readonly newRecords: NamedRecord[] = [];
  private readonly idsByKey: Map<string, string>;
  private readonly createId: () => string;

  constructor(existingRecords: readonly NamedRecord[], createId: () => string) {
    this.idsByKey = new Map(
      existingRecords.map(({id, name}) => [toNameKey(name), id]),
    );
    this.createId = createId;
  }

  resolveId(name: string): string {
    const key = toNameKey(name);
    const knownId = this.idsByKey.get(key);
    if (knownId !== undefined) {
      return knownId;
    }
    const id = this.createId();
    this.idsByKey.set(key, id);
    this.newRecords.push({id, name});
    return id;
  }
}
