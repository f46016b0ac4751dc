import type {rankings as source} from '../en/rankings';
import type {Translation} from '../types';

export const rankings: Translation<typeof source> = {
  title: 'Rangliste',
  teamRanking: 'Mannschaftswertung',
  incomplete: 'Unvollständig',
  unranked: 'Ohne Platz',
  attempts: 'Versuche: %{totals}',
  noGymnasts: 'In dieser Wettkampfklasse ist noch niemand gemeldet',
  noTeams: 'In dieser Mannschaftswertung gibt es noch keine Mannschaften',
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
    showDetails: 'Zählende Endnoten anzeigen',
    rule: {
      one: 'Je Gerät zählt die beste Endnote. Die übrigen sind durchgestrichen.',
      other:
        'Je Gerät zählen die %{count} besten Endnoten. Die übrigen sind durchgestrichen.',
    },
    hiddenMembers: 'Die Summen enthalten auch nicht aufgeführte Mitglieder.',
    dropped: '%{total}, Streichnote',
    penalty: 'Mannschaftsabzug −%{penalty}',
  },
};
