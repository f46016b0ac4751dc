import {toPlainWords} from './cellText';
import type {ColumnField} from './types';

/** `anyName` is a whole name, or the part that no other column holds. */
export type TitleMeaning = ColumnField | 'anyName';

interface TitleMatch {
  meaning: TitleMeaning;
  /** Of two columns with one meaning, the lower value is mapped. */
  priority: number;
}

const LAST_FIRST_TITLES =
  'Last name, first name | Surname, first name | Surname and name | Last, first | Příjmení a jméno | Příjmení, jméno | Priezvisko a meno | Priezvisko, meno | Name, Vorname | Name und Vorname | Nachname, Vorname | Nom, prénom | Nom et prénom | Apellidos y nombre | Apellidos, nombre | Achternaam, voornaam | Nazwisko i imię | Nazwisko, imię';

/** Titles are separated by "|", the most specific first. */
const TITLES: [TitleMeaning, string][] = [
  [
    'startNo',
    'Start number | Start no | Bib | Bib number | Bib no | Bib # | Competitor number | Competitor no | Startovní číslo | Štartové číslo | Štartovné číslo | St.č. | St. číslo | Start. č. | Start. číslo | Startnummer | Startnr. | St.-Nr. | Dossard | N° dossard | Dorsal | Nº dorsal | Wedstrijdnummer | Rugnummer | NrStart | Nr startowy | Numer startowy | Number | Num | Číslo | Nummer | Numéro | Numer | No | Nr. | N° | Č. | #',
  ],
  [
    'fullName',
    `Full name | Gymnast name | Athlete name | Competitor name | Name and surname | Jméno a příjmení | Jméno, příjmení | Meno a priezvisko | Vor- und Nachname | Vorname, Name | Vorname, Nachname | Prénom, nom | Prénom et nom | Nombre y apellidos | Nombre completo | Imię i nazwisko | ${LAST_FIRST_TITLES} | Gymnast | Athlete | Competitor | Závodník | Závodnice | Pretekár | Pretekárka | Gymnastka | Gymnasta | Turner | Turnerin | Teilnehmer | Teilnehmerin | Gymnaste | Gimnasta | Deelnemer | Turnster | Zawodnik | Zawodniczka`,
  ],
  ['anyName', 'Name | Jméno | Meno | Nom | Nombre | Naam'],
  [
    'firstName',
    'First name | First names | Given name | Given names | Forename | First | Křestní jméno | Krstné meno | Vorname | Prénom | Voornaam | Roepnaam | Imię',
  ],
  ['lastNamePrefix', 'Tussenvoegsel | Tussenvoegsels | Tussenv. | Voorvoegsel'],
  [
    'lastName',
    'Last name | Surname | Family name | Last | Příjmení | Priezvisko | Nachname | Familienname | Zuname | Nom de famille | Apellidos | Apellido | Primer apellido | Apellido 1 | Achternaam | Nazwisko',
  ],
  ['secondLastName', 'Segundo apellido | Apellido 2 | Second surname'],
  [
    'club',
    'Club | Club name | Gym | Gym name | Oddíl | Oddiel | Klub | Jednota | Verein | Vereinsname | Vereniging | Association | Entidad | School | Schule | Škola',
  ],
  [
    'category',
    'Category | Kategorie | Kategória | Catégorie | Categoría | Kat. | Cat. | Level | Niveau | Nivel | Age group | Age category | Division | Altersklasse | AK | Wettkampfklasse | Leistungsklasse | WK | LK | Class | Klasse | Klasa | Grade | Wettkampf',
  ],
  [
    'birthYear',
    'Birth year | Year of birth | YOB | Date of birth | Birth date | DOB | Birthday | Born | Rok narození | Rok narodenia | Rok nar. | Ročník narození | Datum narození | Dátum narodenia | Datum nar. | Dat. nar. | Narozen | Narozena | Nar. | Jahrgang | Jg. | Jahrg. | Geburtsjahr | Geb.-Jahr | Geburtsdatum | Geb.-Datum | GebDat | Geb. | Date de naissance | Année de naissance | Né le | Née le | Fecha de nacimiento | Fecha nacimiento | Año de nacimiento | Año nacimiento | Geboortedatum | Geboortejaar | DataUr | Data urodzenia | Rok urodzenia | Rok ur. | Rocznik | Ročník | Roč. | Year | Rok | Année | Año',
  ],
  [
    'round',
    'Round | Session | Subdivision | Kolo | Sled | Durchgang | Runde | Tour | Ronda | Turno | Ronde | Runda',
  ],
  [
    'squad',
    'Squad | Group | Rotation group | Flight | Skupina | Riege | Gruppe | Groupe | Grupo | Groep | Grupa | Zastęp',
  ],
  [
    'team',
    'Team | Team name | Družstvo | Tým | Tím | Mannschaft | Équipe | Equipo | Ploeg | Drużyna',
  ],
];

/** Longer cells are not looked up, which bounds the cost of a lookup. */
const MAX_TITLE_LENGTH = 120;

/** Ignores case, accents, punctuation and a remark such as "(dd/mm/yyyy)". */
function toTitleKey(title: string): string {
  return toPlainWords(title.replace(/\(.*?\)|\[.*?\]/g, '')).join('');
}

function toTitleKeys(titles: string): string[] {
  return titles.split('|').map(toTitleKey);
}

const MATCHES_BY_KEY = new Map<string, TitleMatch>(
  TITLES.flatMap(([meaning, titles]) =>
    toTitleKeys(titles).map((key, priority): [string, TitleMatch] => [
      key,
      {meaning, priority},
    ]),
  ),
);
const LAST_FIRST_KEYS = new Set(toTitleKeys(LAST_FIRST_TITLES));
const SPANISH_WORDS = new Set(['dorsal', 'gimnasta', 'nombre', 'apellidos']);

/** A title with alternatives, such as "Verein / Club", matches by its first. */
export function matchTitle(title: string): TitleMatch | undefined {
  if (title === '' || title.length > MAX_TITLE_LENGTH) {
    return undefined;
  }
  const [firstAlternative = ''] = title.split('/');
  return (
    MATCHES_BY_KEY.get(toTitleKey(title)) ??
    MATCHES_BY_KEY.get(toTitleKey(firstAlternative))
  );
}

export function isLastFirstTitle(title: string): boolean {
  return (
    title.length <= MAX_TITLE_LENGTH && LAST_FIRST_KEYS.has(toTitleKey(title))
  );
}

export function isSpanishTitle(title: string): boolean {
  return toPlainWords(title).some(word => SPANISH_WORDS.has(word));
}
