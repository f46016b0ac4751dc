import type {passes as source} from '../en/passes';
import type {Translation} from '../types';

export const passes: Translation<typeof source> = {
  create: 'Nový přístup',
  edit: 'Upravit přístup',
  passCount: {
    one: '%{count} přístup',
    few: '%{count} přístupy',
    other: '%{count} přístupů',
  },
  onlineCount: 'Nyní online: %{count}',
  closed: 'U ukončeného závodu přístupy nefungují.',
  lastContact: 'Poslední spojení: %{time}',
  empty: {
    title: 'Zatím žádné přístupy',
    message:
      'Každý rozhodčí i výsledková tabule se přihlašují svým přístupem. Vydejte je všechny najednou a vytiskněte lístky.',
    noPanels:
      'Nejdřív přidejte startovní listinu a nářadí. Přístup rozhodčího patří k jednomu nářadí.',
  },
  groups: {
    viewers: 'Výsledkové tabule a diváci',
    revoked: 'Zrušené přístupy',
  },
  states: {
    revoked: 'Zrušen',
    expired: 'Bez platného dne',
    notValidToday: 'Dnes neplatí',
    online: 'Online',
    offline: 'Offline',
    unused: 'Zatím nepoužit',
  },
  form: {
    label: 'Název',
    labelHint: 'Jméno nebo místo rozhodčího. Zobrazuje se u jeho známek.',
    role: 'Role',
    roleHints: {
      judge: 'Odesílá známky na jednom nářadí.',
      panelHead:
        'Navíc vidí známky celého panelu a může je odemknout nebo zaznamenat protest.',
      viewer: 'Vidí průběžné pořadí na libovolném počtu obrazovek.',
    },
    fields: 'Pole',
    categories: 'Kategorie',
    allCategories: 'Všechny kategorie',
    categoriesHint:
      'Vybírejte jen tehdy, když zbytek hodnotí jiní rozhodčí, například chlapce na společných prostných.',
    validDays: 'Dny platnosti',
    addDay: 'Přidat další den',
    submit: 'Vydat přístup',
  },
  issueAll: {
    action: 'Vydat všechny přístupy',
    panelSize: 'Kolik lidí sedí v jednom panelu?',
    panelSizeHint: 'Včetně vrchního rozhodčího, který dostane zbývající pole.',
    surplusEFields:
      'Jedna osoba by odesílala více známek E. Máte-li méně rozhodčích E, upravte panely.',
    hallScreen: 'Výsledková tabule',
    nothingMissing: 'Každé pole už má rozhodčího.',
    submit: {
      one: 'Vydat %{count} přístup',
      few: 'Vydat %{count} přístupy',
      other: 'Vydat %{count} přístupů',
    },
  },
  passwords: {
    title: {
      one: 'Toto heslo se zobrazí jen jednou',
      few: 'Tato %{count} hesla se zobrazí jen jednou',
      other: 'Těchto %{count} hesel se zobrazí jen jednou',
    },
    message:
      'Než aplikaci zavřete, vytiskněte lístky nebo nechte rozhodčí načíst QR kódy.',
    password: 'Přístupové heslo',
    qrCode: 'QR kód pro přihlášení: %{label}',
    hideTitle: {
      one: 'Skrýt heslo natrvalo?',
      few: 'Skrýt hesla natrvalo?',
      other: 'Skrýt hesla natrvalo?',
    },
    hideMessage:
      'Heslo už nepůjde znovu zobrazit ani vytisknout. Pokud se ztratí, vydejte přístupu nové.',
    hide: 'Skrýt',
    keep: 'Ponechat',
  },
  reset: {
    action: {
      one: 'Nové heslo',
      few: 'Nová hesla',
      other: 'Nová hesla',
    },
    hint: 'Při ztrátě lístku nebo vybitém telefonu',
    title: {
      one: 'Nahradit heslo?',
      few: 'Nahradit %{count} hesla?',
      other: 'Nahradit %{count} hesel?',
    },
    message: {
      one: 'Staré heslo přestane platit a jeho zařízení budou odhlášena. Odeslané i čekající známky zůstanou zachovány.',
      few: 'Stará hesla přestanou platit, i na už vytištěných lístcích.',
      other: 'Stará hesla přestanou platit, i na už vytištěných lístcích.',
    },
    unusedAction: 'Nová hesla pro nepoužité přístupy',
    unusedHint: 'Když se lístky ztratily nebo nebyly vytištěny',
  },
  revoke: {
    action: 'Zrušit přístup',
    title: 'Zrušit tento přístup?',
    message:
      'Jeho heslo natrvalo přestane platit. Již odeslané známky zůstanou.',
    online: 'Právě je připojen',
    onlineHint: 'Kdo ho používá, bude ihned odhlášen.',
    offline: 'Rozhodčí je offline',
    offlineHint:
      'Známky, které ještě čekají v telefonu, už s tímto přístupem nepůjde odeslat.',
    unassigned: '%{fields} neodesílá nikdo jiný',
    done: 'Přístup byl zrušen.',
  },
};
