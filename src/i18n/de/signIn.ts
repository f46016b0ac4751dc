import type {signIn as source} from '../en/signIn';
import type {Translation} from '../types';

export const signIn: Translation<typeof source> = {
  overline: 'Wertung und Live-Ergebnisse im Turnen',
  headline: 'Jede Wertung zählt.',
  features: {
    marks: {
      title: 'Werten auch bei schwachem WLAN',
      message: 'Wertungen warten sicher und werden von selbst gesendet.',
    },
    rankings: {
      title: 'Live in der Halle',
      message: 'Die Plätze ändern sich, sobald eine Übung gewertet ist.',
    },
    results: {
      title: 'Bereit zur Siegerehrung',
      message: 'Keine Zettel abtippen, nichts zusammenrechnen.',
    },
  },
  language: 'Sprache',
  languageNamed: 'Sprache: %{name}',
  role: 'Ihre Rolle',
  passTab: 'Kampfgericht / Anzeige',
  adminTab: 'Leitung',
  code: 'Wettkampfcode',
  accessPassword: 'Zugangspasswort',
  email: 'E-Mail',
  password: 'Passwort',
  submit: 'Anmelden',
  passHint:
    'Beides steht auf Ihrer Zugangskarte. Oder scannen Sie den QR-Code mit der Handykamera.',
  forgotPassword: 'Passwort vergessen',
  haveCode: 'Ich habe einen Code',
  offline: 'Offline – die Anmeldung braucht eine Verbindung',
  orphanedMarks: {
    one: 'Hier wartet noch %{count} Wertung.',
    other: 'Hier warten noch %{count} Wertungen.',
  },
  showMarks: 'Wertungen anzeigen',
  passInUse: {
    title: 'Zugang hierher holen?',
    message:
      'Dieses Passwort wird auf einem anderen Endgerät verwendet. Wenn Sie fortfahren, wird es dort abgemeldet und die Wettkampfleitung informiert.',
    confirm: 'Hier anmelden',
  },
};
