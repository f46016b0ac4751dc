import type {paperEntry as source} from '../en/paperEntry';
import type {Translation} from '../types';

export const paperEntry: Translation<typeof source> = {
  title: 'Wertungszettel',
  reason: 'Begründung für diese Zettel',
  instructions:
    'Drücken Sie nach der Nummer und nach jeder Wertung die Eingabetaste. Ein leeres Feld bleibt unverändert.',
  suggested: 'Als Nächstes in der Startreihenfolge',
  allFinished:
    'Alle Übungen an diesem Gerät sind fertig. Geben Sie zum Korrigieren eine Nummer ein.',
  save: 'Zettel speichern',
  errors: {
    unknownNumber: 'Niemand hat diese Nummer.',
    notOnApparatus: 'Diese Startnummer ist an diesem Gerät nicht gemeldet.',
    notStored:
      'Der Zettel konnte auf diesem Endgerät nicht gespeichert werden. Lassen Sie die App geöffnet, bis er gesendet ist.',
    noMarks: 'Geben Sie mindestens eine Wertung ein.',
  },
  check: {
    title: 'Zettel prüfen',
    replaces: '%{field}: %{after} ersetzt die gesendete Wertung %{before}.',
    confirm: 'Trotzdem speichern',
  },
  typed: 'Eingegebene Zettel',
  noneTyped:
    'Eingegebene Zettel erscheinen hier. Sie bleiben auf diesem Endgerät, bis der Server sie hat.',
  saved: 'Gespeichert',
  notSaved: 'Nicht gespeichert',
  conflict: 'Eine Wertung oder Korrektur kam zuerst an.',
  review: 'Prüfen',
  discard: {
    action: 'Verwerfen',
    title: 'Diesen Zettel verwerfen?',
    message: 'Seine Wertungen wurden nicht gespeichert.',
  },
};
