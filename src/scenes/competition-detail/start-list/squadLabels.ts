import type {Round} from '@chalkmark/contract';

/** Maps each squad's id to its name, with its round's name if there are several rounds. */
export function mapSquadLabels(rounds: readonly Round[]): Map<string, string> {
  return new Map(
    rounds.flatMap(round =>
      round.squads.map(
        ({id, name}) =>
          [id, rounds.length > 1 ? `${round.name} / ${name}` : name] as const,
      ),
    ),
  );
}
