import type {competitions as source} from '../en/competitions';
import type {Translation} from '../types';

export const competitions: Translation<typeof source> = {
  code: 'Wettkampfcode',
  copyCode: '%{status} %{code}. Wettkampfcode kopieren',
  create: 'Neuer Wettkampf',
  edit: 'Wettkampf bearbeiten',
  list: {
    title: 'Wettkämpfe',
    empty: 'Noch keine Wettkämpfe – legen Sie einen an.',
    emptyHint:
      'Name und Datum genügen. Startliste, Geräte und Zugänge folgen danach.',
  },
  form: {
    venue: 'Ort',
    startDate: 'Erster Tag',
    endDate: 'Letzter Tag',
    tooManyDays: 'Ein Wettkampf kann höchstens %{limit} Tage dauern.',
    timeZone: 'Zeitzone',
    timeZoneHint:
      'Ein Gültigkeitstag dauert von Mitternacht bis Mitternacht in dieser Zone.',
    source: 'Einrichtung übernehmen von',
    sourceHint:
      'Übernimmt Geräte, Wettkampfklassen, Kampfgerichte, Regeln und Mannschaftswertungen, aber keine Startliste und keine Zugänge.',
    noSource: 'Leer beginnen',
    spreadThreshold: 'E-Wertungen markieren bei einer Differenz über',
    spreadThresholdHint:
      'Oberkampfrichter/innen sehen die Markierung. Die Endnote bleibt unverändert.',
    rescheduled:
      'Durchgänge und Zugänge folgen dem neuen Termin. Ein Zugang für alle Tage gilt weiter an allen Tagen; einer für einzelne Tage erhält keine dazu.',
    rescheduledLive:
      'Durchgänge und Zugänge folgen sofort dem neuen Termin. Gehört heute nicht dazu, werden die Kampfgerichte abgemeldet.',
  },
  tabsLabel: 'Bereiche des Wettkampfs',
  tabs: {
    'start-list': 'Startliste',
    panels: 'Geräte & Kampfgerichte',
    access: 'Zugänge',
    progress: 'Fortschritt',
    results: 'Ergebnisse',
    export: 'Export',
  },
  tabHints: {
    'start-list': 'Wer turnt in welcher Klasse',
    panels: 'Was wie gewertet wird',
    access: 'Passwörter und QR-Codes',
    progress: 'Übungen und Korrekturen',
    results: 'Endstand und Siegerehrung',
    export: 'Dateien und Ausdrucke',
  },
  nextStep: 'Nächster Schritt',
  steps: {
    'start-list': 'Startliste hinzufügen',
    panels: 'Geräte auswählen',
    access: 'Zugänge ausstellen',
    passwords: 'Passwörter verteilen',
  },
  menu: {
    label: 'Wettkampfmenü',
  },
  issues: {
    noGymnasts: 'Die Startliste ist leer',
    noGymnastsHint:
      'Importieren Sie eine Startliste oder fügen Sie jemanden hinzu.',
    noApparatus: 'Noch keine Geräte',
    noApparatusHint: 'Wählen Sie die Geräte für Ihre Wettkampfklassen.',
    categoriesWithoutApparatus: {
      one: '%{count} Wettkampfklasse hat keine Geräte',
      other: '%{count} Wettkampfklassen haben keine Geräte',
    },
    categoriesWithoutApparatusHint:
      'Ohne Geräte kann dort niemand gewertet werden.',
    fieldsWithoutJudge: {
      one: '%{count} Feld ist nicht besetzt',
      other: '%{count} Felder sind nicht besetzt',
    },
    fieldsWithoutJudgeHint:
      'Stellen Sie Zugänge aus oder tragen Sie diese Wertungen von Zetteln ein.',
    dayWithoutJudge: 'Am %{day} fehlen Kampfrichter/innen',
    dayWithoutJudgeHint:
      'Ergänzen Sie den Tag in ihren Zugängen oder stellen Sie dafür neue aus.',
    passesWithoutValidDay: {
      one: '%{count} Zugang hat keinen gültigen Tag mehr',
      other: '%{count} Zugänge haben keinen gültigen Tag mehr',
    },
    passesWithoutValidDayHint:
      'Ändern Sie die Tage des Zugangs oder den Termin des Wettkampfs.',
    gymnastsWithoutSquad: {
      one: '%{count} Turner/in ist in keiner Riege',
      other: '%{count} Turner/innen sind in keiner Riege',
    },
    gymnastsWithoutSquadHint:
      'Teilen Sie sie einer Riege zu, damit sie mit den anderen wechseln.',
    licenceEnding: 'Die Lizenz des Vereins endet am %{date}',
    licenceEndingHint:
      'Danach kann sich niemand mehr anmelden. Lassen Sie sie vor dem Wettkampf vom Betreiber des Servers verlängern.',
  },
  goLive: {
    action: 'Starten',
    title: 'Wettkampf starten?',
    message:
      'Kampfgerichte und Anzeigen können sich dann an ihren gültigen Tagen anmelden. Startliste, Kampfgerichte und Zugänge bleiben änderbar.',
    blockedTitle: 'Noch nicht startklar',
    blockedMessage: 'Wählen Sie einen Punkt, um das Fehlende zu ergänzen.',
    ready: 'Alles ist bereit',
    readyHint: 'Alle haben ihre Geräte, und jedes Feld ist besetzt.',
    done: 'Der Wettkampf läuft.',
  },
  close: {
    action: 'Beenden',
    title: 'Wettkampf beenden?',
    message:
      'Kampfgerichte und Anzeigen werden abgemeldet, und es werden keine Wertungen mehr angenommen. Mit einer Begründung können Sie ihn wieder öffnen.',
    finished: 'Alle Übungen sind abgeschlossen',
    finishedHint: 'Keine Wertung fehlt, und nichts ist in Prüfung.',
    unfinished: {
      one: '%{count} Übung ist noch offen',
      other: '%{count} Übungen sind noch offen',
    },
    unfinishedHint: 'Eine offene Übung zählt nicht für die Ergebnisse.',
    offlineJudges: {
      one: '%{count} Kampfrichter/in ist offline',
      other: '%{count} Kampfrichter/innen sind offline',
    },
    offlineJudgesHint:
      'Auf einem Handy ohne Verbindung können noch Wertungen warten.',
    connected: {
      one: '%{count} Zugang ist verbunden',
      other: '%{count} Zugänge sind verbunden',
    },
    connectedHint:
      'Die Bildschirme kehren zur Anmeldung zurück, auch die Hallenanzeigen.',
    anonymiseWarning:
      'Das Beenden anonymisiert diesen Wettkampf, weil das zugehörige Konto gelöscht wurde',
    anonymiseAction: 'Beenden und anonymisieren',
    done: 'Der Wettkampf ist beendet.',
  },
  reopen: {
    action: 'Wieder öffnen',
    title: 'Wettkampf wieder öffnen?',
    message:
      'Er läuft dann wieder: Wertungen können sich ändern, und Zugänge gelten an ihren gültigen Tagen.',
    reasons: {
      tooEarly: 'Zu früh beendet',
      correction: 'Wertung muss korrigiert werden',
      queuedMarks: 'Es warten noch Wertungen',
    },
  },
  delete: {
    action: 'Wettkampf löschen',
    title: 'Diesen Entwurf löschen?',
    message:
      'Startliste, Einrichtung und Zugänge werden mitgelöscht. Das lässt sich nicht rückgängig machen.',
    done: 'Wettkampf gelöscht.',
  },
  anonymise: {
    action: 'Anonymisieren',
    title: 'Wettkampf anonymisieren?',
    message:
      'Namen, Vereine, Mannschaften, Jahrgänge, Zugangsbezeichnungen und Begründungen werden endgültig gelöscht. Die Wertungen bleiben. Der Wettkampf lässt sich nie wieder öffnen; exportieren Sie also zuerst, was Sie brauchen.',
    status: 'Anonymisiert',
  },
};
