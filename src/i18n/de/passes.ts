import type {passes as source} from '../en/passes';
import type {Translation} from '../types';

export const passes: Translation<typeof source> = {
  create: 'Neuer Zugang',
  edit: 'Zugang bearbeiten',
  passCount: {
    one: '%{count} Zugang',
    other: '%{count} Zugänge',
  },
  onlineCount: '%{count} gerade online',
  closed: 'Solange der Wettkampf beendet ist, gelten keine Zugänge.',
  lastContact: 'Letzter Kontakt: %{time}',
  empty: {
    title: 'Noch keine Zugänge',
    message:
      'Kampfgerichte und Hallenanzeigen melden sich mit Zugängen an. Stellen Sie alle auf einmal aus und drucken Sie die Zettel.',
    noPanels:
      'Legen Sie zuerst Startliste und Geräte an. Ein Kampfrichter-Zugang gehört zu einem Gerät.',
  },
  groups: {
    viewers: 'Anzeigen',
    revoked: 'Widerrufene Zugänge',
  },
  states: {
    revoked: 'Widerrufen',
    expired: 'Kein gültiger Tag',
    notValidToday: 'Heute nicht gültig',
    online: 'Online',
    offline: 'Offline',
    unused: 'Unbenutzt',
  },
  form: {
    label: 'Bezeichnung',
    labelHint: 'Name oder Platz im Kampfgericht. Steht neben den Wertungen.',
    role: 'Rolle',
    roleHints: {
      judge: 'Sendet Wertungen an einem Gerät.',
      panelHead:
        'Sieht außerdem alle Wertungen des Kampfgerichts und kann sie entsperren oder Einspruch vermerken.',
      viewer: 'Zeigt die Live-Rangliste auf beliebig vielen Bildschirmen.',
    },
    fields: 'Felder',
    categories: 'Wettkampfklassen',
    allCategories: 'Alle Wettkampfklassen',
    categoriesHint:
      'Nur auswählen, wenn ein anderes Kampfgericht die übrigen wertet, etwa die Jungen am gemeinsamen Boden.',
    validDays: 'Gültige Tage',
    addDay: 'Weiteren Tag hinzufügen',
    submit: 'Ausstellen',
  },
  issueAll: {
    action: 'Alle Zugänge ausstellen',
    panelSize: 'Wie viele Personen sitzen in einem Kampfgericht?',
    panelSizeHint:
      'Oberkampfrichter/innen zählen mit und übernehmen die übrigen Felder.',
    surplusEFields:
      'Eine Person würde mehrere E-Wertungen senden. Gibt es weniger davon, ändern Sie die Kampfgerichte.',
    hallScreen: 'Hallenanzeige',
    nothingMissing: 'Alle Felder sind bereits besetzt.',
    submit: {
      one: '%{count} Zugang ausstellen',
      other: '%{count} Zugänge ausstellen',
    },
  },
  passwords: {
    title: {
      one: 'Dieses Passwort wird nur einmal angezeigt',
      other: 'Diese %{count} Passwörter werden nur einmal angezeigt',
    },
    message:
      'Drucken Sie die Zettel oder lassen Sie die QR-Codes scannen, bevor Sie die App schließen.',
    password: 'Zugangspasswort',
    qrCode: 'QR-Code zur Anmeldung: %{label}',
    hideTitle: {
      one: 'Passwort endgültig ausblenden?',
      other: 'Passwörter endgültig ausblenden?',
    },
    hideMessage:
      'Ein Passwort lässt sich nicht erneut anzeigen oder drucken. Geht eines verloren, vergeben Sie ein neues.',
    hide: 'Ausblenden',
    keep: 'Weiter anzeigen',
  },
  reset: {
    action: {
      one: 'Neues Passwort',
      other: 'Neue Passwörter',
    },
    hint: 'Bei verlorenem Zettel oder ausgefallenem Handy',
    title: {
      one: 'Passwort ersetzen?',
      other: '%{count} Passwörter ersetzen?',
    },
    message: {
      one: 'Das alte Passwort wird ungültig, und seine Anmeldungen enden. Gesendete und wartende Wertungen bleiben erhalten.',
      other:
        'Die alten Passwörter werden ungültig, auch auf bereits gedruckten Zetteln.',
    },
    unusedAction: 'Neue Passwörter für unbenutzte Zugänge',
    unusedHint: 'Wenn die Zettel verloren gingen oder nie gedruckt wurden',
  },
  revoke: {
    action: 'Widerrufen',
    title: 'Diesen Zugang widerrufen?',
    message:
      'Sein Passwort wird endgültig ungültig. Bereits gesendete Wertungen bleiben.',
    online: 'Er ist gerade verbunden',
    onlineHint: 'Wer ihn nutzt, wird sofort abgemeldet.',
    offline: 'Der Zugang ist offline',
    offlineHint:
      'Wertungen, die noch auf dem Handy warten, lassen sich damit nicht mehr senden.',
    unassigned: 'Niemand sonst sendet %{fields}',
    done: 'Zugang widerrufen.',
  },
};
