import type {teams as source} from '../en/teams';
import type {Translation} from '../types';

export const teams: Translation<typeof source> = {
  title: 'Mannschaften',
  empty: {
    title: 'Keine Mannschaftswertung',
    message:
      'Eine Mannschaftswertung addiert an jedem Gerät die besten Endnoten jeder Mannschaft. Sie kann mehrere Wettkampfklassen umfassen.',
    noCategories:
      'Legen Sie zuerst die Startliste an. Danach können Sie Mannschaften bilden.',
  },
  ranking: {
    label: 'Mannschaftswertung',
    add: 'Neue Mannschaftswertung',
    edit: 'Mannschaftswertung bearbeiten',
    countingScores: 'Zählende Endnoten',
    rule: {
      one: 'An jedem Gerät zählt die beste Endnote einer Mannschaft.',
      other:
        'An jedem Gerät zählen die %{count} besten Endnoten einer Mannschaft.',
    },
    noTeams:
      'Es gibt noch keine Mannschaften. Bilden Sie eine je Verein, oder legen Sie sie von Hand an.',
    categoryRemoved:
      'Turner/innen einer abgewählten Klasse verlassen ihre Mannschaften.',
    deleteMessage:
      'Auch ihre Mannschaften und deren Abzüge werden gelöscht. Die Turner/innen und ihre Wertungen bleiben.',
  },
  clubTeams: {
    title: 'Aus Vereinen bilden',
    message: {
      one: '%{count} Turner/in ohne Mannschaft kommt in die Mannschaft des Vereins. Gäste und Abgemeldete bleiben außen vor.',
      other:
        '%{count} Turner/innen ohne Mannschaft kommen in die Mannschaften ihrer Vereine. Gäste und Abgemeldete bleiben außen vor.',
    },
    confirm: 'Mannschaften bilden',
  },
  team: {
    add: 'Neue Mannschaft',
    edit: 'Mannschaft bearbeiten',
    deleteMessage:
      'Die Mitglieder behalten ihre Wertungen und sind danach ohne Mannschaft.',
  },
  penalty: {
    title: 'Mannschaftsabzug',
    label: 'Abzug',
    hint: 'Wird einmal vom Mannschaftsergebnis abgezogen.',
    invalid: 'Geben Sie eine Zahl von 0 bis %{maximum} ein.',
    attire: 'Uneinheitliche Kleidung',
    startOrder: 'Falsche Startreihenfolge',
    remove: 'Abzug zurücknehmen',
    removeMessage: '%{name} erhält %{penalty} zurück.',
  },
};
