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
    'Obojí najdete na svém přístupovém lístku. Nebo načtěte jeho QR kód fotoaparátem telefonu.',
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
  continueAs: 'Pokračovat jako %{name}',
  stillSignedIn: 'Přihlášení v tomto prohlížeči trvá',
  server: {
    title: 'Server',
    missing: 'Zadejte jeho adresu, nebo načtěte QR kód z lístku',
    address: 'Adresa serveru',
    hint: 'Adresu vám sdělí správce vašeho oddílu.',
    invalid: 'Zadejte adresu, například scores.example.org.',
    insecure: 'Adresa tohoto serveru není zabezpečená. Musí začínat https://.',
  },
  link: {
    hint: 'Vyplněno z vašeho přístupového lístku.',
    openInApp: 'Otevřít v aplikaci Chalkmark',
    invalid:
      'Tento odkaz je neúplný. Načtěte QR kód znovu, nebo zadejte kód a heslo ručně.',
    otherServer: {
      title: 'Použít jiný server?',
      message:
        'Tento odkaz vede na jiný server. Pokračujte, jen pokud jej máte od správce závodu.',
      confirm: 'Použít tento server',
    },
    otherPass: {
      title: 'Přepnout na načtený přístup?',
      message:
        'Nyní používáte přihlášení „%{name}“. Načtený přístup je zde nahradí.',
      confirm: 'Přepnout přístup',
    },
  },
  request: {
    message:
      'Zadejte e-mailovou adresu svého účtu. Pošleme vám kód pro nové heslo.',
    submit: 'Poslat kód',
    sent: 'Pokud k adrese %{email} existuje účet, kód je na cestě. Podívejte se i do spamu.',
  },
  redeem: {
    title: 'Zadejte kód',
    message: 'Zadejte kód z pozvánky nebo z e-mailu pro nové heslo.',
    code: 'Kód',
    submit: 'Získat heslo',
    requestAgain: 'Vyžádat nový kód',
  },
  newPassword: {
    title: 'Uložte si heslo',
    label: 'Vaše nové heslo',
    warning:
      'Zobrazí se jen jednou. Uložte si je do správce hesel, nebo si je hned zapište.',
  },
};
