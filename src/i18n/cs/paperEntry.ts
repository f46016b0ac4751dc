import type {paperEntry as source} from '../en/paperEntry';
import type {Translation} from '../types';

export const paperEntry: Translation<typeof source> = {
  title: 'Papírové lístky',
  reason: 'Důvod pro tyto lístky',
  instructions:
    'Po čísle i po každé známce stiskněte Enter. Prázdné pole zůstane beze změny.',
  suggested: 'Další ve startovním pořadí',
  allFinished:
    'Všechny sestavy na tomto nářadí jsou hotové. Pro opravu zadejte číslo.',
  save: 'Uložit lístek',
  errors: {
    unknownNumber: 'Toto číslo nemá žádný závodník.',
    notOnApparatus: 'Tento závodník na tomto nářadí nezávodí.',
    notStored:
      'Lístek se nepodařilo uložit do zařízení. Nechte aplikaci otevřenou, dokud se neodešle.',
    noMarks: 'Zadejte alespoň jednu známku.',
  },
  check: {
    title: 'Zkontrolujte lístek',
    replaces: '%{field}: %{after} nahradí odeslanou známku %{before}.',
    confirm: 'Přesto uložit',
  },
  typed: 'Zadané lístky',
  noneTyped:
    'Lístky se tu objeví, jak je budete zadávat. Zůstanou v zařízení, dokud je nepřijme server.',
  saved: 'Uloženo',
  notSaved: 'Neuloženo',
  conflict: 'Dříve dorazila známka rozhodčího nebo oprava.',
  review: 'Zkontrolovat',
  discard: {
    action: 'Zahodit',
    title: 'Zahodit tento lístek?',
    message: 'Jeho známky nejsou uložené.',
  },
};
