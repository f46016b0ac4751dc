import type {results as source} from '../en/results';
import type {Translation} from '../types';

export const results: Translation<typeof source> = {
  title: 'Výsledky',
  description: 'Po poslední sestavě označte výsledky kategorie jako konečné.',
  progress: 'Dokončené sestavy',
  empty: {
    title: 'Zatím žádné kategorie',
    message:
      'Přidejte závodníky do startovní listiny a jejich kategorie se objeví zde.',
  },
  holdBack: {
    label: 'Skrýt až do vyhlášení',
    hint: 'Diváci nevidí známky, pořadí ani součty družstev.',
    release: 'Zveřejnit výsledky',
  },
  unfinished: {
    title: 'Výsledky zatím nelze uzavřít',
    message: {
      one: '%{count} sestava je nedokončená nebo v šetření. Otevřete ji a dořešte.',
      few: '%{count} sestavy jsou nedokončené nebo v šetření. Otevřete je a dořešte.',
      other:
        '%{count} sestav je nedokončených nebo v šetření. Otevřete je a dořešte.',
    },
    showAll: 'Všechny nedokončené sestavy (%{count})',
    more: 'a další (%{count})',
  },
  didNotStart: {
    action: 'Označit zbytek jako nenastoupení',
    title: 'Označit jako nenastoupení?',
    message: {
      one: '%{count} sestava nemá žádné známky. Rozhodčí ji už nebudou moci hodnotit. Vrátit to lze v detailu sestavy.',
      few: '%{count} sestavy nemají žádné známky. Rozhodčí je už nebudou moci hodnotit. Vrátit to lze v detailu každé sestavy.',
      other:
        '%{count} sestav nemá žádné známky. Rozhodčí je už nebudou moci hodnotit. Vrátit to lze v detailu každé sestavy.',
    },
    confirm: 'Označit jako nenastoupení',
  },
  finalise: {
    action: 'Uzavřít výsledky',
    title: 'Uzavřít výsledky?',
    message:
      'Všechny sestavy jsou dokončené. Známky v kategorii pak půjde změnit jen po jejím znovuotevření s uvedením důvodu.',
    unlockRequests: 'Tyto žádosti o odemčení známky zatím nemají odpověď:',
    offlineJudges:
      'Tito rozhodčí jsou offline. Známky, které ještě čekají v jejich zařízeních, nebudou přijaty:',
  },
  reopen: {
    action: 'Znovu otevřít výsledky',
    title: 'Znovu otevřít výsledky?',
    message:
      'Výsledky budou opět průběžné a známky půjde opravovat, dokud je znovu neuzavřete.',
    protest: 'Protest',
    wrongMark: 'Chybná známka',
    tooEarly: 'Uzavřeno předčasně',
  },
};
