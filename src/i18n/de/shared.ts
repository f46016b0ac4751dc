import type {shared as source} from '../en/shared';
import type {Translation} from '../types';

export const shared: Translation<typeof source> = {
  settings: 'Einstellungen',
  stale:
    'Offline – die Anzeige kann veraltet sein. Verbindung wird wiederhergestellt…',
  competitionNotFound: {
    title: 'Wettkampf nicht gefunden',
    message:
      'Der Link ist unvollständig, oder der Wettkampf wurde gelöscht oder gehört einem anderen Verein.',
    action: 'Meine Wettkämpfe anzeigen',
  },
  scrollHint: 'Für weitere Spalten seitlich wischen',
  ruleImpact: {
    title: 'Regeln ändern?',
    confirm: 'Änderung übernehmen',
    change: '%{before} → %{after}',
    more: 'und %{count} weitere',
    wrongSetup: 'Falsch eingerichtet',
    juryDecision: 'Entscheidung der Jury',
    scoreCount: {
      zero: 'Keine Endnote ändert sich',
      one: '%{count} Endnote ändert sich',
      other: '%{count} Endnoten ändern sich',
    },
    rankCount: {
      zero: 'Kein Platz und keine Summe ändert sich',
      one: '%{count} Platz oder Summe ändert sich',
      other: '%{count} Plätze oder Summen ändern sich',
    },
  },
};
