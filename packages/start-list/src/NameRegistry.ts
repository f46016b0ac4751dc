import {toNameKey} from '@chalkmark/contract';

/** Maps each spelling of a name to the existing one, or else to the first seen. */
export class NameRegistry {
  readonly newNames: string[] = [];
  private readonly namesByKey: Map<string, string>;

  constructor(existingNames: readonly string[] = []) {
    this.namesByKey = new Map(
      existingNames.map(name => [toNameKey(name), name]),
    );
  }

  resolveName(name: string): string {
    const key = toNameKey(name);
    const knownName = this.namesByKey.get(key);
    if (knownName !== undefined) {
      return knownName;
    }
    this.namesByKey.set(key, name);
    this.newNames.push(name);
    return name;
  }
}
