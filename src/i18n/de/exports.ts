import type {exportsMessages as source} from '../en/exports';
import type {Translation} from '../types';

export const exportsMessages: Translation<typeof source> = {
  exportResults: 'Ergebnisse exportieren',
  printPassSlips: 'Zugangszettel drucken (PDF)',
  shareFailed:
    'Die Datei konnte nicht gespeichert oder geteilt werden. Prüfen Sie den freien Speicher und versuchen Sie es erneut.',
  shareResults: 'Ergebnisse teilen (CSV)',
  scope: 'Umfang',
  wholeCompetition: 'Gesamter Wettkampf',
  allApparatus: 'Alle Geräte',
  teams: 'Mannschaften',
  preparing:
    'Die Datei wird erstellt. Bei einem großen Wettkampf kann das etwas dauern.',
  building: 'Die Datei wird erstellt',
  percentage: '%{percentage}\u00A0%',
  finality: {
    provisional:
      'Dateien sind als vorläufig gekennzeichnet, bis die Wettkampfklasse endgültig oder der Wettkampf beendet ist.',
    underReview:
      'Eine Übung ist in Prüfung. Klären Sie sie unter Fortschritt, um endgültige Ergebnisse zu erhalten.',
    final: 'Das sind die offiziellen Ergebnisse.',
  },
  empty: {
    title: 'Noch nichts zu exportieren',
    message: 'Fügen Sie zuerst in der Startliste Turner/innen hinzu.',
  },
  groups: {
    results: 'Ergebnisse und Siegerehrung',
    preparation: 'Vor dem Wettkampf',
    records: 'Nachweise',
  },
  items: {
    results: {
      title: 'Ergebnisse für Excel',
      purpose:
        'Dieselbe Tabelle als Arbeitsmappe, Mannschaften auf einem eigenen Blatt.',
    },
    protocol: {
      title: 'Ergebnisliste',
      purpose:
        'Die offizielle Liste zum Unterschreiben und Aushängen, mit D, E, NS und Platz je Gerät.',
    },
    diplomas: {
      title: 'Urkunden',
      purpose:
        'Für die ersten Plätze oder für alle, fertig zum Unterschreiben.',
    },
    signOffSheets: {
      title: 'Wertungsbögen',
      purpose:
        'Alle Einzelwertungen, je Kampfgericht ein Bogen zum Prüfen und Unterschreiben.',
    },
    startOrder: {
      title: 'Startreihenfolge',
      purpose:
        'Wer in jeder Rotation wann turnt, für Betreuende und Kampfgericht.',
    },
    scoreSlips: {
      title: 'Leere Wertungszettel',
      purpose:
        'Für einen Stromausfall: eine Seite je Gerät. Drucken Sie vorab genug Kopien.',
    },
    marks: {
      title: 'Alle Wertungen',
      purpose:
        'Jede Wertung mit Kampfrichter/in und Uhrzeit, auch korrigierte.',
    },
    auditLog: {
      title: 'Änderungsprotokoll',
      purpose: 'Wer was warum geändert hat, immer für den gesamten Wettkampf.',
    },
  },
  diplomas: {
    recipients: 'Wer erhält eine Urkunde',
    top: 'Erste Plätze',
    all: 'Alle',
    maxRank: 'Bis Platz',
    share: 'Urkunden teilen',
  },
};
