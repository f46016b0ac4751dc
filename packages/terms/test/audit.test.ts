import {RULE_PRESETS} from '@chalkmark/scoring';
import {expect, test} from 'vitest';
import {formatActor, formatAuditValues} from '../src';

test('a mark gets the decimal comma', () => {
  const entry = {action: 'markEntered', valueBefore: null, valueAfter: '0.70'};
  expect(formatAuditValues(entry, 'de')).toEqual({before: '', after: '0,70'});
});

test('a name that looks like a decimal stays as typed', () => {
  const entry = {
    action: 'categoryUpdated',
    valueBefore: '1.1',
    valueAfter: '1.2',
  };
  expect(formatAuditValues(entry, 'de')).toEqual({before: '1.1', after: '1.2'});
});

test('an outcome is worded', () => {
  const entry = {
    action: 'outcomeChanged',
    valueBefore: 'judged',
    valueAfter: 'didNotStart',
  };
  expect(formatAuditValues(entry, 'en')).toEqual({
    before: 'Judged',
    after: 'Did not start',
  });
});

test('a change of rules names only the rules that differ', () => {
  const entry = {
    action: 'rulesChanged',
    valueBefore: JSON.stringify(RULE_PRESETS.standard),
    valueAfter: JSON.stringify({...RULE_PRESETS.standard, tieRule: 'shared'}),
  };
  expect(formatAuditValues(entry, 'en')).toEqual({
    before: 'ties broken by E, then D',
    after: 'ties share the place',
  });
});

test('an erased actor is named by her role', () => {
  expect(formatActor({role: 'panelHead', name: ''}, 'en')).toBe('Panel head');
});
