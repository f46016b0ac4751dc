import type {Round} from '@chalkmark/contract';
import {joinDetails} from '@chalkmark/terms';
import type {Translate} from 'i18n';

/** Start lists often name a round or squad only "1" or "B", which needs its `term` to be understood. */
function qualifyName(term: string, name: string): string {
  return name.length <= 2 ? `${term} ${name}` : name;
}

/** Maps each squad's id to its name, with its round's name if there are several rounds. */
export function mapSquadLabels(
  t: Translate,
  rounds: readonly Round[],
): Map<string, string> {
  return new Map(
    rounds.flatMap(round =>
      round.squads.map(squad => [
        squad.id,
        joinDetails(
          rounds.length > 1 &&
            qualifyName(t('terms.columns.round'), round.name),
          qualifyName(t('terms.columns.squad'), squad.name),
        ),
      ]),
    ),
  );
}
