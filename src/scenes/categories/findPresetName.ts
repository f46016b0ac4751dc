import {
  RULE_PRESET_NAMES,
  RULE_PRESETS,
  type RulePresetName,
  type RuleSet,
} from '@chalkmark/scoring';
import {isEqual} from 'es-toolkit';

export function findPresetName(ruleSet: RuleSet): RulePresetName | undefined {
  return RULE_PRESET_NAMES.find(name => isEqual(RULE_PRESETS[name], ruleSet));
}
