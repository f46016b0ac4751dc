import type {categories as source} from '../en/categories';
import type {Translation} from '../types';

export const categories: Translation<typeof source> = {
  title: 'Kategorie',
  count: {
    one: '%{count} kategorie',
    few: '%{count} kategorie',
    other: '%{count} kategorií',
  },
  add: 'Přidat kategorii',
  orderHint: 'V tomto pořadí se kategorie uvádějí ve výsledcích a exportech.',
  deleteHint: 'Jen kategorii bez závodníků',
  deleteMessage:
    'Přístup určený jen pro tuto kategorii se zruší a soutěž družstev jen této kategorie se smaže.',
  noApparatus:
    'Tato kategorie zatím nemá žádné nářadí, a tak v ní nelze nikoho hodnotit.',
  usedApparatus: 'Závodí na nářadí',
  empty: {
    title: 'Zatím žádné kategorie',
    message:
      'Vytvoří se při importu startovní listiny. Můžete je přidat i zde.',
  },
  rules: {
    title: 'Pravidla',
    preset: 'Sada pravidel',
    custom: 'Vlastní pravidla',
    single: 'Změnit jednotlivá pravidla',
    applyToAll: 'Použít pro všechny kategorie',
  },
  presets: {
    standard: 'Standardní',
    club: 'Oddílová',
    international: 'Mezinárodní',
  },
  presetHints: {
    standard: 'Medián ze tří; při shodě E, poté D',
    club: 'Průměr ze tří; při shodě dělené místo',
    international: 'Průměr ze tří; mezinárodní pravidla pro shodu',
  },
  threeJudgeMethod: {
    label: 'Tři rozhodčí E',
    median: 'Platí prostřední známka',
    mean: 'Platí průměr všech tří',
  },
  tieRule: {
    label: 'Shodný součet',
    standard: 'Vyšší známka E, poté vyšší známka D',
    shared: 'Místo se vždy dělí',
    international:
      'Škrtnout nejslabší nářadí nebo porovnat lepší pokus, poté E a D',
  },
  attemptMethod: {
    label: 'Dva pokusy',
    mean: 'Platí jejich průměr',
    best: 'Platí lepší z nich',
  },
  allAroundAttempt: {
    label: 'Dva pokusy ve víceboji',
    combined: 'Platí výsledek na nářadí',
    first: 'Platí jen první pokus',
  },
  missedApparatus: {
    label: 'Víceboj s vynechaným nářadím',
    ranked: 'Umístění podle součtu',
    unranked: 'Bez umístění, uvedeno jako DNF',
  },
  merge: {
    title: 'Sloučit s jinou',
    target: 'Sloučit do kategorie',
    message:
      'Závodníci se přesunou i se známkami, budou se řídit tamními pravidly a tato kategorie se smaže. Přenesou se i přístupy, soutěže družstev a skrytí výsledků.',
    confirm: 'Sloučit',
  },
  split: {
    title: 'Rozdělit podle ročníku',
    year: 'Mladší kategorie začíná ročníkem',
    olderName: 'Starší kategorie',
    youngerName: 'Mladší kategorie',
    unknownYears: {
      one: '%{count} závodník nemá ročník a zůstane ve starší kategorii.',
      few: '%{count} závodníci nemají ročník a zůstanou ve starší kategorii.',
      other: '%{count} závodníků nemá ročník a zůstane ve starší kategorii.',
    },
    tooFewYears:
      'K rozdělení jsou potřeba závodníci alespoň dvou ročníků. Doplňte ročníky ve startovní listině.',
    confirm: 'Rozdělit',
  },
};
