import type {Role} from '@chalkmark/contract';
import {escapeRegExp} from 'es-toolkit';
import type {Translate, TranslationKey} from 'i18n/createTranslator';
import {SAMPLE_ADMIN, SAMPLE_PASSWORDS} from '../sample/sampleLogins';

/** Presses the first control that matches, or types `text` into it. Playwright and Testing Library can both run it. */
export interface Step {
  role: 'button' | 'radio' | 'tab' | 'textbox';
  getName(t: Translate): RegExp;
  text?: string;
}

/** Matches names that start with `label`, up to its first placeholder. */
function createNamePattern(label: string): RegExp {
  return new RegExp(`^${escapeRegExp(label.replace(/%\{.*/, ''))}`);
}

export function pressControl(
  labelKey: TranslationKey,
  role: Step['role'] = 'button',
): Step {
  return {role, getName: t => createNamePattern(t(labelKey))};
}

/** For a control that the sample's data names, in every language. */
export function pressNamedControl(
  name: RegExp,
  role: Step['role'] = 'button',
): Step {
  return {role, getName: () => name};
}

export function typeText(labelKey: TranslationKey, text: string): Step {
  return {...pressControl(labelKey, 'textbox'), text};
}

export function listSignInSteps(role: Role, competitionCode: string): Step[] {
  const credentialSteps =
    role === 'admin'
      ? [
          pressControl('signIn.adminTab', 'tab'),
          typeText('signIn.email', SAMPLE_ADMIN.email),
          typeText('signIn.password', SAMPLE_ADMIN.password),
        ]
      : [
          typeText('signIn.code', competitionCode),
          typeText('signIn.accessPassword', SAMPLE_PASSWORDS[role]),
        ];
  return [...credentialSteps, pressControl('signIn.submit')];
}
