import type {panels as source} from '../en/panels';
import type {Translation} from '../types';

export const panels: Translation<typeof source> = {
  title: 'Geräte',
  add: 'Gerät hinzufügen',
  order: 'Gerätereihenfolge',
  orderHint: 'Eine Wettkampfklasse mit eigener Reihenfolge behält diese.',
  deleteMessage:
    'Das Gerät wird aus allen Wettkampfklassen entfernt, und die Zugänge seines Kampfgerichts werden widerrufen.',
  unused: 'Noch in keiner Wettkampfklasse',
  noCategories:
    'Die Wettkampfklassen der Startliste erhalten diese Geräte und Kampfgerichte.',
  empty: {
    title: 'Noch keine Geräte',
    message:
      'Wählen Sie einen Gerätesatz. Turnen Mädchen und Jungen, weisen Sie den zweiten Satz danach einzelnen Wettkampfklassen zu.',
  },
  sets: {
    title: 'Gerätesatz',
    women: 'Gerätturnen weiblich',
    men: 'Gerätturnen männlich',
    apply: 'Übernehmen',
    hint: 'Die gewählten Wettkampfklassen erhalten genau diese Geräte. Boden und Sprung teilen sich Frauen und Männer.',
    hintWithoutCategories:
      'Das ersetzt die jetzigen Geräte. Um beide Sätze zu nutzen, legen Sie zuerst die Startliste an.',
  },
  panel: 'Kampfgericht',
  editPanel: 'Kampfgericht ändern',
  editAllPanels: 'Alle Kampfgerichte ändern',
  allApparatus: 'Alle Geräte',
  eJudges: 'E-Kampfrichter',
  eJudgeCount: {
    one: '%{count} E-Wertung',
    other: '%{count} E-Wertungen',
  },
  fieldList: 'Felder: %{fields}',
  hasNs: 'Neutrale Abzüge (NS)',
  hasNsHint: 'Ohne dieses Feld ist NS immer 0.',
  withoutNs: 'ohne NS',
  attempts: 'Versuche',
  oneAttempt: '1 Versuch',
  twoAttempts: '2 Versuche',
  mixedPanels:
    'Diese Kampfgerichte sind derzeit verschieden. Beim Speichern erhalten alle die Einstellungen oben.',
  unassigned: 'Unbesetzt',
  partlyAssigned: 'Nicht alle Klassen',
  assign: {
    title: 'Wer wertet %{field}?',
    noPasses:
      'Für dieses Gerät gibt es noch keine Zugänge. Legen Sie hier einen an, oder stellen Sie unter „Zugänge“ alle auf einmal aus.',
    onlyField:
      'Sein einziges Feld. Weisen Sie zuerst ein anderes zu, oder widerrufen Sie den Zugang.',
  },
  removeField: {
    title: 'Kampfrichter/in geht',
    hint: 'Mit kleinerem Kampfgericht weitermachen',
    message:
      'Übungen, die diese Wertung schon haben, behalten sie. Alle anderen werden ohne das Feld berechnet. Lassen Sie wartende Wertungen vorher senden.',
    field: 'Feld',
    confirm: 'Feld entfernen',
  },
  links: {
    title: 'Weitere Einstellungen',
    description: 'Ein kleiner Wettkampf braucht nichts davon.',
    Categories: 'Wertungsregeln, zusammenlegen und aufteilen',
    Schedule: 'Wer wann an welchem Gerät beginnt',
    Teams: 'Mannschaftswertungen, Mitglieder und Abzüge',
  },
};
