import {memoize} from 'es-toolkit';
import {useState} from 'react';
import {v4 as generateUuid} from 'uuid';

type AddId = <Values extends object>(values: Values) => Values & {id: string};

/** Returns a function that adds a new record's id to its values. Equal values get the same id, so a retry creates no duplicate. */
export function useRecordIds(): AddId {
  const [getId] = useState(() => memoize((_json: string) => generateUuid()));
  return values => ({...values, id: getId(JSON.stringify(values))});
}
