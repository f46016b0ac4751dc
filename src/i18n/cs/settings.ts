import type {settings as source} from '../en/settings';
import type {Translation} from '../types';

export const settings: Translation<typeof source> = {
  signOut: 'Odhlásit se',
  licence: 'Poslední den licence: %{date}',
  account: 'Účet',
  switchUser: {
    title: 'Přihlásit se v této kartě jako někdo jiný',
    hint: 'Ostatní karty zůstanou přihlášené.',
  },
  queuedMarks: {
    title: 'Známky ještě čekají',
    message: {
      one: '%{count} známka ještě není na serveru. Zůstane v tomto zařízení, dokud se znovu nepřihlásíte.',
      few: '%{count} známky ještě nejsou na serveru. Zůstanou v tomto zařízení, dokud se znovu nepřihlásíte.',
      other:
        '%{count} známek ještě není na serveru. Zůstanou v tomto zařízení, dokud se znovu nepřihlásíte.',
    },
    allSent: 'Všechny známky už byly odeslány.',
    signOut: 'Přesto odhlásit',
    switchUser: 'Přesto přepnout',
    stay: 'Neodhlašovat',
  },
  password: {
    title: 'Získat nové heslo',
    hint: 'Odhlásí vás z ostatních zařízení.',
    message:
      'Chalkmark vytvoří nové heslo a jednou je zobrazí. Současné heslo přestane platit a vaše ostatní zařízení se odhlásí.',
    confirm: 'Nahradit heslo',
    saved: 'Mám uloženo',
  },
  colleagues: {
    title: 'Kolegové',
    description: 'Každý správce může řídit všechny závody oddílu.',
    empty: 'Jste jediným správcem oddílu.',
    invite: 'Pozvat kolegu',
    invitationMessage:
      'Kolega dostane e-mailem kód a poté uvidí a bude moci měnit všechny závody oddílu.',
    send: 'Poslat pozvánku',
    sent: 'Pozvánka odeslána na %{email}',
    invitedUntil: 'Pozvánka platí do %{date}',
    resend: 'Poslat nový kód',
    cancel: 'Zrušit pozvánku',
  },
  deletion: {
    hint: 'Nejprve uvidíte, co se smaže.',
    removed: 'Co se smaže',
    kept: 'Co zůstane',
    admin: {
      title: 'Smazat můj účet',
      question: 'Smazat váš účet?',
      removed: 'Vaše jméno, e-mailová adresa a heslo.',
      kept: 'Oddíl, jeho licence, závody kolegů a všechny známky.',
      done: 'Váš účet byl smazán.',
    },
    pass: {
      title: 'Smazat mé údaje',
      question: 'Smazat vaše údaje?',
      removed: 'Jméno u vašeho přístupu a jeho vazba na toto zařízení.',
      kept: 'Odeslané známky, bez vašeho jména. Heslo platí dál.',
      done: 'Vaše údaje byly smazány.',
    },
    lastAdmin:
      'Jste jediným správcem oddílu. Chcete-li závody zachovat, pozvěte nejprve v Nastavení kolegu. Jinak se probíhající závody po posledním dni samy ukončí.',
    competitions: 'Vaše závody',
    anonymisation:
      'Anonymizace odstraní jména, oddíly, družstva, ročníky, názvy přístupů, zařízení a zapsané důvody. Známky zůstanou, ale závod už nepůjde znovu otevřít.',
    outcomes: {
      draft: 'Bude ihned smazán',
      live: 'Bude anonymizován při ukončení',
      closed: 'Bude ihned anonymizován',
      transferred: 'Beze změny převezme: %{name}',
    },
    recipient: 'Předat správci',
    nobody: 'Nikomu',
    irreversible: 'Ihned vás odhlásíme. Tento krok nelze vrátit.',
    confirm: 'Trvale smazat',
  },
};
