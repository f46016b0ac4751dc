import type {Category} from '@chalkmark/contract';
import {
  ALL_AROUND_ATTEMPTS,
  ATTEMPT_METHODS,
  MISSED_APPARATUS_RULES,
  RULE_PRESET_NAMES,
  RULE_PRESETS,
  THREE_JUDGE_METHODS,
  TIE_RULES,
} from '@chalkmark/scoring';
import {isEqual} from 'es-toolkit';
import {useState, type ReactElement} from 'react';
import {Checkbox} from 'components/Checkbox';
import {Disclosure} from 'components/Disclosure';
import {RadioGroup} from 'components/RadioGroup';
import {useTranslation} from 'i18n';
import {useProgram} from 'scenes/shared/program/ProgramProvider';
import {useProgramMutation} from 'scenes/shared/program/useProgramMutation';
import {SetupDialog} from 'scenes/shared/setup/SetupDialog';
import {findPresetName} from './findPresetName';
import {RuleSummary} from './RuleSummary';

export function RulesDialog({
  category,
  onClose,
}: {
  category: Category;
  onClose: () => void;
}): ReactElement {
  const {t} = useTranslation();
  const {categories} = useProgram();
  const mutation = useProgramMutation();
  const [ruleSet, setRuleSet] = useState(category.ruleSet);
  const [isAppliedToAll, setIsAppliedToAll] = useState(false);

  function saveRules(): void {
    mutation.submit(
      ({repositories, competitionId, reason}) =>
        repositories.categories.setRules({
          params: {competitionId},
          body: {
            ruleSet,
            categoryIds: isAppliedToAll ? undefined : [category.id],
            reason,
          },
        }),
      onClose,
    );
  }

  return (
    <SetupDialog
      title={t('categories.rules.title')}
      subtitle={category.name}
      mutation={mutation}
      isDirty={!isEqual(ruleSet, category.ruleSet)}
      footer={
        categories.length > 1 && (
          <Checkbox
            label={t('categories.rules.applyToAll')}
            value={isAppliedToAll}
            onChange={setIsAppliedToAll}
          />
        )
      }
      onSubmit={saveRules}
      onClose={onClose}>
      <RadioGroup
        isLabelHidden
        label={t('categories.rules.preset')}
        options={RULE_PRESET_NAMES.map(value => ({
          value,
          label: t(`categories.presets.${value}`),
          hint: t(`categories.presetHints.${value}`),
        }))}
        value={findPresetName(ruleSet)}
        onChange={name => setRuleSet(RULE_PRESETS[name])}
      />
      <RuleSummary rules={{ruleSet, panels: category.panels}} />
      <Disclosure
        title={t('categories.rules.single')}
        isInitiallyExpanded={!findPresetName(category.ruleSet)}>
        <RadioGroup
          label={t('categories.threeJudgeMethod.label')}
          options={THREE_JUDGE_METHODS.map(value => ({
            value,
            label: t(`categories.threeJudgeMethod.${value}`),
          }))}
          value={ruleSet.threeJudgeMethod}
          onChange={threeJudgeMethod =>
            setRuleSet({...ruleSet, threeJudgeMethod})
          }
        />
        <RadioGroup
          label={t('categories.tieRule.label')}
          options={TIE_RULES.map(value => ({
            value,
            label: t(`categories.tieRule.${value}`),
          }))}
          value={ruleSet.tieRule}
          onChange={tieRule => setRuleSet({...ruleSet, tieRule})}
        />
        <RadioGroup
          label={t('categories.attemptMethod.label')}
          options={ATTEMPT_METHODS.map(value => ({
            value,
            label: t(`categories.attemptMethod.${value}`),
          }))}
          value={ruleSet.attemptMethod}
          onChange={attemptMethod => setRuleSet({...ruleSet, attemptMethod})}
        />
        <RadioGroup
          label={t('categories.allAroundAttempt.label')}
          options={ALL_AROUND_ATTEMPTS.map(value => ({
            value,
            label: t(`categories.allAroundAttempt.${value}`),
          }))}
          value={ruleSet.allAroundAttempt}
          onChange={allAroundAttempt =>
            setRuleSet({...ruleSet, allAroundAttempt})
          }
        />
        <RadioGroup
          label={t('categories.missedApparatus.label')}
          options={MISSED_APPARATUS_RULES.map(value => ({
            value,
            label: t(`categories.missedApparatus.${value}`),
          }))}
          value={ruleSet.missedApparatus}
          onChange={missedApparatus =>
            setRuleSet({...ruleSet, missedApparatus})
          }
        />
      </Disclosure>
    </SetupDialog>
  );
}
