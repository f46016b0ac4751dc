import type {schedule as source} from '../en/schedule';
import type {Translation} from '../types';

export const schedule: Translation<typeof source> = {
  title: 'Durchgänge & Riegen',
  squads: 'Riegen',
  empty: {
    title: 'Alle bilden eine Riege',
    message:
      'Für einen kleinen Wettkampf genügt das. Legen Sie einen Durchgang an, wenn mehrere Riegen von Gerät zu Gerät wechseln sollen.',
  },
  round: {
    add: 'Neuer Durchgang',
    edit: 'Durchgang bearbeiten',
    day: 'Tag',
    startTime: 'Beginn',
    startTimeHint: 'Zum Beispiel 9:30 oder 1400',
    invalidTime: 'Geben Sie eine Uhrzeit wie 9:30 oder 1400 ein.',
    rotateOrder: 'Startreihenfolge rotieren',
    rotateOrderHint: 'Wer zuerst geturnt hat, turnt am nächsten Gerät zuletzt.',
    noSquads:
      'Dieser Durchgang hat noch keine Riegen. Teilen Sie automatisch ein, oder legen Sie Riegen von Hand an.',
    noGymnasts:
      'Legen Sie zuerst die Startliste an. Danach können Sie die Riegen einteilen.',
    deleteMessage:
      'Auch seine Riegen werden gelöscht. Die Turner/innen und ihre Wertungen bleiben.',
  },
  fill: {
    title: 'Automatisch einteilen',
    squadCount: 'Anzahl der Riegen',
    size: '%{gymnasts}, etwa %{size} je Riege',
    hint: 'Die Riegen werden ähnlich groß und turnen je einen Gerätesatz. Mannschaften bleiben zusammen, Vereine so weit die Größe es erlaubt.',
    replaces:
      'Das ersetzt die Riegen dieses Durchgangs und ihre Startreihenfolge.',
    movedCount: {
      one: '%{count} Turner/in wechselt aus einem anderen Durchgang hierher.',
      other: '%{count} Turner/innen wechseln aus anderen Durchgängen hierher.',
    },
    confirm: 'Einteilen',
  },
  squad: {
    add: 'Neue Riege',
    edit: 'Riege bearbeiten',
    editHint: 'Name und Startgerät',
    start: 'Start: %{name}',
    firstApparatus: 'Startgerät',
    firstApparatusHint:
      '„Automatisch“ wählt ein freies Gerät oder, wenn keines frei ist, eine Pause.',
    automatic: 'Automatisch',
    addMembers: 'Turner/innen hinzufügen',
    deleteMessage:
      'Die Turner/innen behalten ihre Wertungen und sind danach ohne Riege. Die Pausen der anderen Riegen können sich verschieben.',
  },
  move: {
    title: 'In andere Riege verschieben',
    hint: 'Wer wechselt, kommt ans Ende der Startreihenfolge und behält alle Wertungen.',
    confirm: 'Verschieben',
  },
  unassigned: {
    title: 'Ohne Riege',
    hint: 'stehen nach dem letzten Durchgang',
  },
  plan: {
    title: 'Rotationsplan',
    rest: 'Pause',
    conflict: 'Doppelt',
    conflictCount: {
      one: 'Zwei Riegen treffen an einem Gerät zusammen',
      other: 'Riegen treffen %{count}-mal an einem Gerät zusammen',
    },
    conflictHint:
      'Steht das Gerät nicht zweimal bereit, muss eine warten. Ändern Sie ein Startgerät, oder verlegen Sie Turner/innen in einen anderen Durchgang.',
  },
};
