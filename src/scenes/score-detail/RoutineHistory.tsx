import type {RoutineDetail} from '@chalkmark/contract';
import type {UseQueryResult} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Section} from 'components/Section';
import {Text} from 'components/Text';
import {useTranslation} from 'i18n';
import {AuditEntryRow} from 'scenes/shared/AuditEntryRow';
import {QueryFallback} from 'scenes/shared/queries/QueryFallback';

export function RoutineHistory({
  query,
}: {
  query: UseQueryResult<RoutineDetail>;
}): ReactElement {
  const {t} = useTranslation();
  const history = query.data?.history;
  return (
    <Section title={t('scoreDetail.history')}>
      <View>
        {!history && <QueryFallback query={query} />}
        {history?.length === 0 && (
          <Text tone="secondary">{t('scoreDetail.noHistory')}</Text>
        )}
        {history?.map(entry => (
          <AuditEntryRow key={entry.id} entry={entry} />
        ))}
      </View>
    </Section>
  );
}
