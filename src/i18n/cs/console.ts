import type {consoleMessages as source} from '../en/console';
import type {Translation} from '../types';

export const consoleMessages: Translation<typeof source> = {
  attempt: '%{number}. pokus',
  rotation: '%{number}. střídání',
  noSquad: 'Bez skupiny',
  chooseRotation: 'Vybrat střídání',
  nextRotation: 'Dále: %{rotation}',
  progress: 'hotovo %{doneCount} z %{routineCount}',
  markGymnast: 'Hodnotit č. %{startNo}',
  chooseGymnast: 'Vyberte závodníka',
  endOfRotation: 'Konec střídání',
  rotationDone: 'V tomto střídání už není co hodnotit.',
  skippedCount: {
    one: '%{count} sestava byla přeskočena. Ohodnotíte ji klepnutím na řádek.',
    few: '%{count} sestavy byly přeskočeny. Ohodnotíte je klepnutím na řádek.',
    other: '%{count} sestav bylo přeskočeno. Ohodnotíte je klepnutím na řádek.',
  },
  search: 'Číslo nebo jméno',
  menu: 'Nabídka',
  rankings: 'Pořadí',
  open: 'Otevřít',
  review: 'Zobrazit',
  offline: 'Offline. Hodnoťte dál: známky se uloží a odešlou později.',
  rejectedCount: {
    one: '%{count} známka nebyla přijata.',
    few: '%{count} známky nebyly přijaty.',
    other: '%{count} známek nebylo přijato.',
  },
  orphanedCount: {
    one: 'Z jiného přístupu zůstala v zařízení %{count} známka.',
    few: 'Z jiného přístupu zůstaly v zařízení %{count} známky.',
    other: 'Z jiného přístupu zůstalo v zařízení %{count} známek.',
  },
  missingFields: 'Čeká se na %{fields}',
  spread: 'Rozdíl známek E %{spread}',
  empty: {
    title: 'Zatím není koho hodnotit',
    message:
      'Na tomto nářadí není nikdo z vašich kategorií. Seznam se doplní, jakmile je správce přidá.',
  },
  noMatches: {
    title: 'Nikdo nenalezen',
    message: 'Zkontrolujte číslo nebo zadejte méně písmen.',
  },
  unlock: {
    requested: 'Žádost odeslána',
    denied: 'Žádost zamítnuta',
    requestTitle: '%{field} žádá o odemčení',
    requestCount: {
      one: '%{count} žádost o odemčení',
      few: '%{count} žádosti o odemčení',
      other: '%{count} žádostí o odemčení',
    },
    grant: 'Odemknout',
    deny: 'Zamítnout',
    grantReason: 'Žádost rozhodčího',
    notice: 'Odešlete znovu %{field} pro č. %{startNo}.',
    announcements: {
      open: 'Žádost o odemčení: %{field} pro č. %{startNo}',
      unlocked: 'Známka %{field} pro č. %{startNo} je odemčena',
      denied: 'Známka %{field} pro č. %{startNo} zůstává zamčena',
    },
  },
};
