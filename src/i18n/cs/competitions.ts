import type {competitions as source} from '../en/competitions';
import type {Translation} from '../types';

export const competitions: Translation<typeof source> = {
  code: 'Kód závodu',
  copyCode: '%{status} %{code}. Kopírovat kód závodu',
  create: 'Nový závod',
  edit: 'Upravit závod',
  list: {
    title: 'Závody',
    empty: 'Zatím žádné závody – založte první.',
    emptyHint:
      'Stačí název a datum. Startovní listina, nářadí a přístupy rozhodčích přijdou na řadu potom.',
  },
  form: {
    venue: 'Místo konání',
    startDate: 'První den',
    endDate: 'Poslední den',
    tooManyDays: 'Závod může trvat nejvýše %{limit} dní.',
    timeZone: 'Časové pásmo',
    timeZoneHint:
      'Den platnosti přístupu trvá od půlnoci do půlnoci v tomto pásmu.',
    source: 'Převzít nastavení ze závodu',
    sourceHint:
      'Převezme nářadí, kategorie, panely, pravidla a soutěže družstev, nikoli závodníky ani přístupy.',
    noSource: 'Začít s prázdným závodem',
    spreadThreshold: 'Upozornit na rozdíl známek E větší než',
    spreadThresholdHint:
      'Upozornění vidí vrchní rozhodčí. Výslednou známku nemění.',
    rescheduled:
      'Sledy a přístupy se přizpůsobí novému termínu. Přístup na všechny dny bude dál platit všechny dny; přístupu na vybrané dny žádný nepřibude.',
    rescheduledLive:
      'Sledy a přístupy se ihned přizpůsobí novému termínu. Pokud nezahrnuje dnešek, budou rozhodčí odhlášeni.',
  },
  tabsLabel: 'Části závodu',
  tabs: {
    'start-list': 'Startovní listina',
    panels: 'Nářadí a panely',
    access: 'Přístupy',
    progress: 'Průběh',
    results: 'Výsledky',
    export: 'Export',
  },
  tabHints: {
    'start-list': 'Závodníci podle kategorií',
    panels: 'Co a jak se hodnotí',
    access: 'Hesla pro rozhodčí',
    progress: 'Sestavy a opravy',
    results: 'Konečné pořadí a vyhlášení',
    export: 'Soubory a tisk',
  },
  nextStep: 'Další krok',
  steps: {
    'start-list': 'Přidat startovní listinu',
    panels: 'Vybrat nářadí',
    access: 'Vydat přístupy rozhodčím',
    passwords: 'Rozdat hesla',
  },
  menu: {
    label: 'Nabídka závodu',
  },
  issues: {
    noGymnasts: 'Zatím žádní závodníci',
    noGymnastsHint: 'Importujte startovní listinu nebo přidejte závodníka.',
    noApparatus: 'Zatím žádné nářadí',
    noApparatusHint: 'Vyberte nářadí pro své kategorie.',
    categoriesWithoutApparatus: {
      one: '%{count} kategorie nemá nářadí',
      few: '%{count} kategorie nemají nářadí',
      other: '%{count} kategorií nemá nářadí',
    },
    categoriesWithoutApparatusHint:
      'Tyto závodníky nelze hodnotit, dokud jim nevyberete nářadí.',
    fieldsWithoutJudge: {
      one: '%{count} pole nemá rozhodčího',
      few: '%{count} pole nemají rozhodčího',
      other: '%{count} polí nemá rozhodčího',
    },
    fieldsWithoutJudgeHint:
      'Vydejte přístupy, nebo tyto známky přepište z papírových lístků.',
    dayWithoutJudge: 'Na %{day} chybějí rozhodčí',
    dayWithoutJudgeHint:
      'Přidejte tento den do jejich přístupů, nebo na něj vydejte nové.',
    passesWithoutValidDay: {
      one: '%{count} přístup už nemá platný den',
      few: '%{count} přístupy už nemají platný den',
      other: '%{count} přístupů už nemá platný den',
    },
    passesWithoutValidDayHint:
      'Upravte dny platnosti přístupu, nebo změňte termín závodu.',
    gymnastsWithoutSquad: {
      one: '%{count} závodník není v žádné skupině',
      few: '%{count} závodníci nejsou v žádné skupině',
      other: '%{count} závodníků není v žádné skupině',
    },
    gymnastsWithoutSquadHint:
      'Zařaďte je do skupin, aby se střídali s ostatními.',
    licenceEnding: 'Licence oddílu končí %{date}',
    licenceEndingHint:
      'Po tomto dni se nikdo nepřihlásí. Před závodem požádejte provozovatele serveru o prodloužení.',
  },
  goLive: {
    action: 'Zahájit závod',
    title: 'Zahájit závod?',
    message:
      'Rozhodčí a diváci se pak mohou ve své platné dny přihlásit. Startovní listinu, panely i přístupy lze dál měnit.',
    blockedTitle: 'Závod zatím nelze zahájit',
    blockedMessage: 'Vyberte položku a doplňte, co chybí.',
    ready: 'Vše je připraveno',
    readyHint: 'Každý závodník má nářadí a každé pole má rozhodčího.',
    done: 'Závod je zahájen.',
  },
  close: {
    action: 'Ukončit závod',
    title: 'Ukončit závod?',
    message:
      'Rozhodčí a diváci budou odhlášeni a další známky už nebudou přijaty. Závod lze s uvedením důvodu znovu otevřít.',
    finished: 'Všechny sestavy jsou dokončeny',
    finishedHint: 'Žádná známka nechybí a nic není v šetření.',
    unfinished: {
      one: '%{count} sestava není dokončena',
      few: '%{count} sestavy nejsou dokončeny',
      other: '%{count} sestav není dokončeno',
    },
    unfinishedHint: 'Nedokončená sestava se do výsledků nepočítá.',
    offlineJudges: {
      one: '%{count} rozhodčí je offline',
      few: '%{count} rozhodčí jsou offline',
      other: '%{count} rozhodčích je offline',
    },
    offlineJudgesHint: 'V telefonu bez připojení mohou ještě čekat známky.',
    connected: {
      one: '%{count} přístup je připojen',
      few: '%{count} přístupy jsou připojeny',
      other: '%{count} přístupů je připojeno',
    },
    connectedHint:
      'Jejich obrazovky se vrátí k přihlášení, včetně výsledkových tabulí.',
    anonymiseWarning:
      'Ukončením se závod anonymizuje, protože jeho vlastník smazal svůj účet',
    anonymiseAction: 'Ukončit a anonymizovat',
    done: 'Závod je ukončen.',
  },
  reopen: {
    action: 'Znovu otevřít',
    title: 'Znovu otevřít závod?',
    message:
      'Závod bude znovu probíhat: známky lze měnit a přístupy fungují ve své platné dny.',
    reasons: {
      tooEarly: 'Ukončeno předčasně',
      correction: 'Je třeba opravit známku',
      queuedMarks: 'Rozhodčí má čekající známky',
    },
  },
  delete: {
    action: 'Smazat závod',
    title: 'Smazat tento koncept?',
    message:
      'Smaže se i jeho startovní listina, nastavení a přístupy. Tento krok nelze vrátit.',
    done: 'Závod byl smazán.',
  },
  anonymise: {
    action: 'Anonymizovat',
    title: 'Anonymizovat závod?',
    message:
      'Jména, oddíly, družstva, ročníky, názvy přístupů a zadané důvody budou natrvalo vymazány. Známky zůstanou. Závod už nepůjde znovu otevřít, proto si nejdřív exportujte, co potřebujete.',
    status: 'Anonymizováno',
  },
};
