import type {markEntry as source} from '../en/markEntry';
import type {Translation} from '../types';

export const markEntry: Translation<typeof source> = {
  title: 'Zadání známky: %{gymnast}',
  panel: 'Panel rozhodčích',
  preview: 'Vypočtená známka',
  scoreDetail: 'Detail sestavy',
  fieldKinds: {
    E: 'Srážka',
    D: 'Obtížnost',
    NS: 'Neutrální srážka',
  },
  hints: {
    E: 'Zadejte 1,25 nebo jen 125',
    D: 'Zadejte známku D, například 4,1',
    NS: 'Zadejte 0,3 nebo jen 03',
  },
  keypad: {
    label: 'Klávesnice',
    decimalSeparator: 'Desetinná čárka',
    backspace: 'Smazat poslední číslici',
  },
  send: 'Odeslat',
  nextField: 'Dále: %{field}',
  noPenalty: 'Bez srážky',
  outOfRange: '%{field} musí být od %{min} do %{max}.',
  offStep: '%{field} se zadává po %{step}.',
  incomplete: 'U %{field} chybí třetí číslice: %{digits} je %{value}.',
  confirmTitle: 'Zkontrolujte a potvrďte',
  change: 'Změnit',
  likelyEScore:
    'Opravdu srazit %{value}? Pokud je to známka E, srážka je %{deduction}.',
  unusuallyHigh:
    '%{value} je pro %{field} neobvykle mnoho. Je desetinná čárka správně?',
  blankFields: 'Zbývá zadat: %{fields}',
  notSent: 'Neodesláno',
  previousStatus: 'Č. %{startNo}: %{status}',
  queued: 'Uloženo v zařízení, odesílá se. Známku už nelze změnit.',
  queuedEditable: 'Uloženo v zařízení. Novou hodnotou známku nahradíte.',
  unlocked: 'Zadejte správnou hodnotu a odešlete ji znovu.',
  locked: 'Známka je na serveru a je zamčena.',
  requestUnlock: 'Požádat o odemčení',
  unlockInScoreDetail: 'Odemčení nebo protest',
  unlockRequested:
    'Žádost odeslána. Klávesnice se otevře, jakmile bude schválena.',
  unlockDenied: 'Žádost byla zamítnuta. Známka platí.',
  announcements: {
    sent: 'Odesláno: %{field} %{value} pro číslo %{startNo}',
    queued: 'Čeká na odeslání: %{field} %{value} pro číslo %{startNo}',
    rejected: 'Nepřijato: %{field} %{value} pro číslo %{startNo}',
  },
  discard: {
    title: 'Zahodit zadanou hodnotu?',
    message: 'Vaše známka (%{gymnast}) nebyla odeslána.',
  },
  notFound: {
    title: 'Tato sestava není ve vašem seznamu',
    message: 'Závodník mohl být odebrán nebo přesunut do jiné kategorie.',
    action: 'Zobrazit startovní pořadí',
  },
};
