import {cs} from './cs';
import {de} from './de';
import {en, type Terms} from './en';
import type {Language} from './languages';

export type {Terms};
export type StandardApparatus = keyof Terms['apparatus'];

export const TERMS: Record<Language, Terms> = {en, cs, de};
