import {FIELDS, RULE_PRESETS} from '@chalkmark/scoring';
import {describe, expect, test} from 'vitest';
import {describeRuleExample, describeRules} from '../src';

const FULL_PANEL = {fields: [...FIELDS], attemptCount: 1};

function createPanel(fields) {
  return {fields, attemptCount: 1};
}

describe('describeRules', () => {
  test('states the standard rules in one sentence', () => {
    expect(
      describeRules(
        {ruleSet: RULE_PRESETS.standard, panels: [FULL_PANEL, FULL_PANEL]},
        'en',
      ),
    ).toBe(
      'The E deduction is the mean of the middle two of four marks; a tie goes to the higher E score, then the higher D score; a gymnast who misses an apparatus is ranked on the rest.',
    );
  });

  test('names the method of each panel size in use', () => {
    const panels = [
      createPanel(['E1', 'E2', 'D']),
      createPanel(['E1', 'E3', 'E4', 'D']),
    ];
    expect(describeRules({ruleSet: RULE_PRESETS.club, panels}, 'en')).toContain(
      'the mean of two marks or the mean of three marks',
    );
  });

  test('states the attempt rules where an apparatus has two attempts', () => {
    const panels = [{...FULL_PANEL, attemptCount: 2}];
    expect(
      describeRules({ruleSet: RULE_PRESETS.international, panels}, 'en'),
    ).toContain(
      'two attempts count as their mean, but the all-around takes only the first',
    );
  });
});

describe('describeRuleExample', () => {
  test('drops the highest and lowest of four marks', () => {
    expect(
      describeRuleExample(
        {ruleSet: RULE_PRESETS.standard, panels: [FULL_PANEL]},
        'en',
      ),
    ).toBe(
      'Example: with 0.50 / 0.70 / 0.80 / 1.20 from the E panel, the deduction is 0.750, so D 4.00 + E 9.250 − NS 0.10 = 13.150.',
    );
  });

  test('follows the panel, the rule set and the decimal separator', () => {
    const panels = [createPanel(['E1', 'E2', 'E3', 'D'])];
    expect(
      describeRuleExample({ruleSet: RULE_PRESETS.club, panels}, 'de'),
    ).toContain('D 4,00 + E 9,333 = 13,333');
  });
});
