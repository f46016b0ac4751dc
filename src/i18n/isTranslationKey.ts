import {flattenObject} from 'es-toolkit';
import type {TranslationKey} from './createTranslator';
import {en} from './en';

const MESSAGE_PATHS = new Set(Object.keys(flattenObject(en)));

/** Returns whether `key`, such as the message of a zod issue, is the dotted path of a message. */
export function isTranslationKey(key: string): key is TranslationKey {
  return MESSAGE_PATHS.has(key) || MESSAGE_PATHS.has(`${key}.other`);
}
