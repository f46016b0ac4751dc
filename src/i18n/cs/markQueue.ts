import type {markQueue as source} from '../en/markQueue';
import type {Translation} from '../types';

export const markQueue: Translation<typeof source> = {
  title: 'Čekající známky',
  markCount: {
    one: '%{count} čekající známka',
    few: '%{count} čekající známky',
    other: '%{count} čekajících známek',
  },
  markLabel: '%{field} pro číslo %{startNo}',
  needsAttention: 'K vyřešení',
  rejectedHint:
    'Tyto známky server nepřijal. Odešlete je znovu, nebo je nahlaste správci a zahoďte.',
  queuedHint:
    'Jsou uloženy v zařízení a odešlou se, jakmile se spojení obnoví. Pokud výpadek trvá, nadiktujte je správci.',
  signedOut:
    'Tyto známky server nepotvrdil. Odešlete je novým přihlášením, nebo je nadiktujte správci.',
  otherPass: 'Z jiného přístupu',
  sendAgain: 'Odeslat znovu',
  empty: {
    title: 'Žádné známky nečekají',
    message:
      'Známka, kterou nelze hned odeslat, zde zůstane, dokud ji server nepřijme.',
  },
  discard: {
    title: 'Zahodit %{field} %{value} pro č. %{startNo}?',
    message: 'Známka se ze zařízení odstraní a nezapočítá se.',
  },
  discardAll: {
    action: 'Zahodit vše',
    title: {
      one: 'Zahodit %{count} známku?',
      few: 'Zahodit %{count} známky?',
      other: 'Zahodit %{count} známek?',
    },
    message:
      'Tento krok nelze vrátit. Nejprve se ujistěte, že správce má všechny hodnoty.',
  },
  adopt: {
    action: 'Odeslat mým přístupem',
    title: {
      one: 'Odeslat %{count} známku jako svou?',
      few: 'Odeslat %{count} známky jako své?',
      other: 'Odeslat %{count} známek jako své?',
    },
    message: 'V protokolu změn bude jako odesílatel uveden váš přístup.',
  },
};
