import {
  computeScore,
  FIELDS,
  isEField,
  type Field,
  type Panel,
  type RuleSet,
  type Thousandths,
} from '@chalkmark/scoring';
import {formatMark, formatScore} from '../decimals';
import type {Language} from '../languages';
import {cs} from './cs';
import {de} from './de';
import {en} from './en';
import type {EMethod, RulePhrases} from './types';

export interface CategoryRules {
  ruleSet: RuleSet;
  panels: readonly Pick<Panel, 'fields' | 'attemptCount'>[];
}

const PHRASES: Record<Language, RulePhrases> = {en, cs, de};

const EXAMPLE_MARKS: Record<Field, Thousandths> = {
  E1: 500,
  E2: 700,
  E3: 800,
  E4: 1200,
  D: 4000,
  NS: 100,
};

function getEMethod(fields: readonly Field[], ruleSet: RuleSet): EMethod {
  switch (fields.filter(isEField).length) {
    case 1:
      return 'single';
    case 2:
      return 'meanOfTwo';
    case 3:
      return ruleSet.threeJudgeMethod === 'mean'
        ? 'meanOfThree'
        : 'medianOfThree';
    default:
      return 'middleTwoOfFour';
  }
}

/** States a category's rules in one sentence. A rule that none of its panels uses is left out. */
export function describeRules(
  {ruleSet, panels}: CategoryRules,
  language: Language,
): string {
  const phrases = PHRASES[language];
  const fieldLists =
    panels.length > 0 ? panels.map(panel => panel.fields) : [FIELDS];
  const eMethods = new Set(
    fieldLists.map(fields => phrases.eMethods[getEMethod(fields, ruleSet)]),
  );
  const clauses = [
    phrases.formatEClause([...eMethods].join(phrases.methodSeparator)),
  ];
  if (panels.some(panel => panel.attemptCount > 1)) {
    clauses.push(
      `${phrases.attemptMethod[ruleSet.attemptMethod]}, ${phrases.allAroundAttempt[ruleSet.allAroundAttempt]}`,
    );
  }
  clauses.push(phrases.tieRule[ruleSet.tieRule]);
  if (panels.length !== 1) {
    clauses.push(phrases.missedApparatus[ruleSet.missedApparatus]);
  }
  return `${clauses.join('; ')}.`;
}

/** Works one example routine through the category's first panel. */
export function describeRuleExample(
  {ruleSet, panels}: CategoryRules,
  language: Language,
): string {
  const fields: readonly Field[] = panels[0]?.fields ?? FIELDS;
  const score = computeScore(EXAMPLE_MARKS, fields, ruleSet);
  if (!score || score.eDeduction === null || score.eScore === null) {
    throw new Error(
      `fields must include D and an E field, received ${fields.join(' ')}`,
    );
  }
  const penalty = fields.includes('NS')
    ? ` − NS ${formatMark(EXAMPLE_MARKS.NS, language)}`
    : '';
  const sum = `D ${formatMark(EXAMPLE_MARKS.D, language)} + E ${formatScore(score.eScore, language)}${penalty}`;
  return PHRASES[language].formatExample({
    eMarks: fields
      .filter(isEField)
      .map(field => formatMark(EXAMPLE_MARKS[field], language))
      .join(' / '),
    eDeduction: formatScore(score.eDeduction, language),
    calculation: `${sum} = ${formatScore(score.total, language)}`,
  });
}
