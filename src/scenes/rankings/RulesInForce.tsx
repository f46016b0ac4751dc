import type {Category} from '@chalkmark/contract';
import {describeRuleExample, describeRules} from '@chalkmark/terms';
import {memo, type ReactElement} from 'react';
import {Stack} from 'components/Stack';
import {Text} from 'components/Text';
import {useTranslation} from 'i18n';

export const RulesInForce = memo(
  ({category}: {category: Category}): ReactElement => {
    const {language} = useTranslation();
    return (
      <Stack gap="xs">
        <Text variant="caption" tone="neutral">
          {describeRules(category, language)}
        </Text>
        <Text variant="caption" tone="secondary">
          {describeRuleExample(category, language)}
        </Text>
      </Stack>
    );
  },
);
