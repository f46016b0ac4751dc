import {
  describeRuleExample,
  describeRules,
  type CategoryRules,
} from '@chalkmark/terms';
import type {ReactElement} from 'react';
import {Stack} from 'components/Stack';
import {Text} from 'components/Text';
import {useTranslation} from 'i18n';
import {useStyles} from 'theme';
import {createStyles} from './styles';

export function RuleSummary({rules}: {rules: CategoryRules}): ReactElement {
  const {language} = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <Stack gap="xs" style={styles.ruleSummary}>
      <Text variant="caption">{describeRules(rules, language)}</Text>
      <Text variant="caption" tone="secondary">
        {describeRuleExample(rules, language)}
      </Text>
    </Stack>
  );
}
