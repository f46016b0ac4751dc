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
    'Beides steht auf Ihrem Zugangszettel. Oder scannen Sie den QR-Code mit der Handykamera.',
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
  continueAs: 'Weiter als %{name}',
  stillSignedIn: 'In diesem Browser noch angemeldet',
  server: {
    title: 'Server',
    missing: 'Adresse eingeben oder QR-Code des Zugangszettels scannen',
    address: 'Serveradresse',
    hint: 'Die Adresse erfahren Sie von der Wettkampfleitung.',
    invalid: 'Geben Sie eine Adresse wie scores.example.org ein.',
    insecure:
      'Diese Serveradresse ist nicht sicher. Sie muss mit https:// beginnen.',
  },
  link: {
    hint: 'Von Ihrem Zugangszettel übernommen.',
    openInApp: 'In der Chalkmark-App öffnen',
    invalid:
      'Dieser Link ist unvollständig. Scannen Sie den QR-Code erneut oder geben Sie Code und Passwort ein.',
    otherServer: {
      title: 'Anderen Server verwenden?',
      message:
        'Dieser Link führt zu einem anderen Server. Fahren Sie nur fort, wenn er von der Wettkampfleitung stammt.',
      confirm: 'Server verwenden',
    },
    otherPass: {
      title: 'Zum gescannten Zugang wechseln?',
      message:
        'Sie sind als %{name} angemeldet. Der gescannte Zugang ersetzt hier diese Anmeldung.',
      confirm: 'Zugang wechseln',
    },
  },
  request: {
    message:
      'Geben Sie die E-Mail-Adresse Ihres Kontos ein. Wir senden Ihnen einen Code für ein neues Passwort.',
    submit: 'Code senden',
    sent: 'Wenn es zu %{email} ein Konto gibt, ist ein Code unterwegs. Sehen Sie auch im Spam-Ordner nach.',
  },
  redeem: {
    title: 'Code eingeben',
    message: 'Geben Sie den Code aus Ihrer Einladung oder Passwort-E-Mail ein.',
    code: 'Code',
    submit: 'Passwort erhalten',
    requestAgain: 'Neuen Code anfordern',
  },
  newPassword: {
    title: 'Passwort sichern',
    label: 'Ihr neues Passwort',
    warning:
      'Es wird nur einmal angezeigt. Speichern Sie es jetzt im Passwortmanager oder notieren Sie es.',
  },
};
