import type {settings as source} from '../en/settings';
import type {Translation} from '../types';

export const settings: Translation<typeof source> = {
  signOut: 'Abmelden',
  licence: 'Letzter Tag der Lizenz: %{date}',
  account: 'Konto',
  switchUser: {
    title: 'In diesem Tab anders anmelden',
    hint: 'Ihre anderen Tabs bleiben angemeldet.',
  },
  queuedMarks: {
    title: 'Es warten noch Wertungen',
    message: {
      one: '%{count} Wertung hat den Server noch nicht erreicht. Sie bleibt hier gespeichert, bis Sie sich wieder anmelden.',
      other:
        '%{count} Wertungen haben den Server noch nicht erreicht. Sie bleiben hier gespeichert, bis Sie sich wieder anmelden.',
    },
    allSent: 'Inzwischen wurden alle Wertungen gesendet.',
    signOut: 'Trotzdem abmelden',
    switchUser: 'Trotzdem wechseln',
    stay: 'Angemeldet bleiben',
  },
  password: {
    title: 'Neues Passwort erhalten',
    hint: 'Beendet Ihre anderen Anmeldungen.',
    message:
      'Chalkmark erzeugt ein neues Passwort und zeigt es einmal an. Ihr bisheriges Passwort gilt dann nicht mehr, und Ihre anderen Anmeldungen enden.',
    confirm: 'Passwort ersetzen',
    saved: 'Ich habe es gesichert',
  },
  colleagues: {
    title: 'Leitungsteam',
    description: 'Alle im Team können jeden Wettkampf des Vereins leiten.',
    empty: 'Sie leiten die Wettkämpfe des Vereins bisher allein.',
    invite: 'Person einladen',
    invitationMessage:
      'Die Person erhält einen Code per E-Mail und kann danach alle Wettkämpfe des Vereins sehen und ändern.',
    send: 'Einladung senden',
    sent: 'Einladung an %{email} gesendet',
    invitedUntil: 'Eingeladen · Code gilt bis %{date}',
    resend: 'Neuen Code senden',
    cancel: 'Einladung zurückziehen',
  },
  deletion: {
    hint: 'Sie sehen vorher, was gelöscht wird.',
    removed: 'Was gelöscht wird',
    kept: 'Was bleibt',
    admin: {
      title: 'Mein Konto löschen',
      question: 'Ihr Konto löschen?',
      removed: 'Ihr Name, Ihre E-Mail-Adresse und Ihr Passwort.',
      kept: 'Verein, Lizenz, die Wettkämpfe der anderen und alle Wertungen.',
      done: 'Ihr Konto wurde gelöscht.',
    },
    pass: {
      title: 'Meine Daten löschen',
      question: 'Ihre Daten löschen?',
      removed: 'Der Name Ihres Zugangs und seine Bindung an dieses Endgerät.',
      kept: 'Gesendete Wertungen, ohne Ihren Namen. Das Passwort gilt weiter.',
      done: 'Ihre Daten wurden gelöscht.',
    },
    lastAdmin:
      'Außer Ihnen leitet niemand die Wettkämpfe des Vereins. Um sie zu erhalten, laden Sie zuerst in den Einstellungen jemanden ein. Sonst werden laufende Wettkämpfe nach dem letzten Tag automatisch beendet.',
    competitions: 'Ihre Wettkämpfe',
    anonymisation:
      'Die Anonymisierung entfernt Namen, Vereine, Mannschaften, Jahrgänge, Zugangsbezeichnungen, Endgeräte und Begründungen. Die Wertungen bleiben, aber der Wettkampf lässt sich nie wieder öffnen.',
    outcomes: {
      draft: 'Wird sofort gelöscht',
      live: 'Wird beim Beenden anonymisiert',
      closed: 'Wird sofort anonymisiert',
      transferred: 'Geht unverändert an %{name}',
    },
    recipient: 'Übergeben an',
    nobody: 'Niemanden',
    irreversible:
      'Sie werden sofort abgemeldet. Das lässt sich nicht rückgängig machen.',
    confirm: 'Endgültig löschen',
  },
};
