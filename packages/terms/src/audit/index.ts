import type {Actor, AuditAction, AuditEntry} from '@chalkmark/contract';
import type {RuleSet} from '@chalkmark/scoring';
import {DECIMAL_SEPARATORS} from '../decimals';
import type {Language} from '../languages';
import {TERMS} from '../terms';
import {cs} from './cs';
import {de} from './de';
import {en} from './en';
import type {AuditTerms} from './types';

const AUDIT_TERMS: Record<Language, AuditTerms> = {en, cs, de};

const DECIMAL_ACTIONS: readonly AuditAction[] = [
  'markQueued',
  'markSent',
  'markEntered',
  'markUnlocked',
  'markVoided',
  'markMoved',
  'markSwapped',
  'scoreRecomputed',
  'teamPenaltyChanged',
];

export function formatAuditAction(
  action: AuditAction,
  language: Language,
): string {
  return AUDIT_TERMS[language].actions[action];
}

/** Returns the role for an actor who has been deleted or erased. */
export function formatActor(actor: Actor | null, language: Language): string {
  return actor
    ? actor.name || TERMS[language].roles[actor.role]
    : AUDIT_TERMS[language].automatic;
}

/** Names the rules in `ruleSetJson` that differ from those in `otherJson`. */
function formatChangedRules(
  ruleSetJson: string,
  otherJson: string | null,
  language: Language,
): string {
  const {rules} = AUDIT_TERMS[language];
  const ruleSet = JSON.parse(ruleSetJson) as RuleSet;
  const otherRuleSet = JSON.parse(otherJson ?? '{}') as Partial<RuleSet>;
  return (Object.keys(rules) as (keyof RuleSet)[])
    .filter(rule => ruleSet[rule] !== otherRuleSet[rule])
    .map(<Rule extends keyof RuleSet>(rule: Rule) => rules[rule][ruleSet[rule]])
    .join(', ');
}

function formatValue(
  action: AuditAction,
  value: string | null,
  otherValue: string | null,
  language: Language,
): string {
  if (!value) {
    return '';
  }
  if (action === 'rulesChanged') {
    return formatChangedRules(value, otherValue, language);
  }
  if (action === 'outcomeChanged') {
    return value === 'zero' || value === 'didNotStart'
      ? TERMS[language].statuses[value]
      : AUDIT_TERMS[language].judged;
  }
  return DECIMAL_ACTIONS.includes(action)
    ? value.replace('.', DECIMAL_SEPARATORS[language])
    : value;
}

/** Formats the values before and after an entry. A missing value is an empty string. */
export function formatAuditValues(
  {
    action,
    valueBefore,
    valueAfter,
  }: Pick<AuditEntry, 'action' | 'valueBefore' | 'valueAfter'>,
  language: Language,
): {before: string; after: string} {
  return {
    before: formatValue(action, valueBefore, valueAfter, language),
    after: formatValue(action, valueAfter, valueBefore, language),
  };
}
