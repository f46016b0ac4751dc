import type {rankings as source} from '../en/rankings';
import type {Translation} from '../types';

export const rankings: Translation<typeof source> = {
  title: 'Rangliste',
  teamRanking: 'Mannschaftswertung',
  incomplete: 'Unvollständig',
  unranked: 'Ohne Rang',
  attempts: 'Versuche: %{totals}',
  noGymnasts: 'In dieser Wettkampfklasse ist noch niemand gemeldet',
  noTeams: 'In dieser Wertung gibt es noch keine Mannschaften',
  chooseAnother: 'Wählen Sie oben eine andere Wettkampfklasse.',
  empty: {
    title: 'Noch keine Rangliste',
    message: 'Sie erscheint hier, sobald die Startliste Einträge hat.',
  },
  withheld: {
    title: 'Die Ergebnisse gibt es erst zur Siegerehrung',
    message: 'Sie erscheinen hier, sobald die Wettkampfleitung sie freigibt.',
    adminNotice:
      'Zurückgehalten: Anzeigen und Kampfgericht sehen diese Rangliste nicht.',
  },
  team: {
    showDetails: 'Zählende Wertungen anzeigen',
    rule: {
      one: 'Pro Gerät zählt die beste Wertung. Die übrigen sind durchgestrichen.',
      other:
        'Pro Gerät zählen die besten %{count} Wertungen. Die übrigen sind durchgestrichen.',
    },
    hiddenMembers: 'Die Summen enthalten auch nicht aufgeführte Mitglieder.',
    dropped: '%{total}, Streichwertung',
    penalty: 'Mannschaftsabzug −%{penalty}',
  },
};
