import type {SampleIds} from './sampleIds';

/** Replaces each `:name` in a catalogue path with the id of that name. */
export function resolvePath(path: string, sampleIds: SampleIds): string {
  return path.replace(/:(\w+)/g, (_placeholder, name: string) => {
    const id = sampleIds[name];
    if (!id) {
      throw new Error(`The sample has no id named ${name}`);
    }
    return id;
  });
}
