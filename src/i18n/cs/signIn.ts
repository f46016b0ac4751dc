import type {signIn as source} from '../en/signIn';
import type {Translation} from '../types';

export const signIn: Translation<typeof source> = {
  overline: 'Rozhodování a živé výsledky v gymnastice',
  headline: 'Každá známka se počítá.',
  features: {
    marks: {
      title: 'Rozhodujte i na slabé Wi-Fi',
      message: 'Známky bezpečně počkají v zařízení a odešlou se samy.',
    },
    rankings: {
      title: 'Živě v hale',
      message: 'Pořadí se změní hned po ohodnocení sestavy.',
    },
    results: {
      title: 'Připraveno k vyhlášení',
      message: 'Žádné přepisování lístků ani sčítání.',
    },
  },
  language: 'Jazyk',
  languageNamed: 'Jazyk: %{name}',
  role: 'Vaše role',
  passTab: 'Rozhodčí / divák',
  adminTab: 'Správce',
  code: 'Kód závodu',
  accessPassword: 'Přístupové heslo',
  email: 'E-mail',
  password: 'Heslo',
  submit: 'Přihlásit se',
  passHint:
    'Obojí najdete na své přístupové kartě. Nebo načtěte její QR kód fotoaparátem telefonu.',
  forgotPassword: 'Zapomenuté heslo',
  haveCode: 'Mám kód',
  offline: 'Offline – k přihlášení je potřeba připojení',
  orphanedMarks: {
    one: 'V tomto zařízení čeká %{count} známka.',
    few: 'V tomto zařízení čekají %{count} známky.',
    other: 'V tomto zařízení čeká %{count} známek.',
  },
  showMarks: 'Zobrazit známky',
  passInUse: {
    title: 'Přenést přístup sem?',
    message:
      'Toto heslo se používá v jiném zařízení. Budete-li pokračovat, druhé zařízení se odhlásí a správce dostane zprávu.',
    confirm: 'Použít toto zařízení',
  },
};
