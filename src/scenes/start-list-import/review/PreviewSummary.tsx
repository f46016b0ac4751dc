import {DEFAULT_COUNTING_SCORE_COUNT} from '@chalkmark/contract';
import type {NamedRecord} from '@chalkmark/start-list';
import {joinDetails} from '@chalkmark/terms';
import {compact, uniq} from 'es-toolkit';
import type {ReactElement} from 'react';
import {Disclosure} from 'components/Disclosure';
import {Stack} from 'components/Stack';
import {Text} from 'components/Text';
import {useTranslation, type Translate} from 'i18n';
import {PagedItems} from '../PagedItems';
import type {ImportPreview} from './buildPreview';

const MAX_LISTED_NAME_COUNT = 40;
const RECORD_KINDS = ['categories', 'rounds', 'squads', 'teams'] as const;

function formatTruncatedNames(
  t: Translate,
  records: readonly NamedRecord[],
): string {
  const names = uniq(records.map(record => record.name));
  const listedNames = joinDetails(...names.slice(0, MAX_LISTED_NAME_COUNT));
  const count = names.length - MAX_LISTED_NAME_COUNT;
  return count > 0
    ? t('startListImport.created.more', {names: listedNames, count})
    : listedNames;
}

function SummaryLine({
  label,
  text,
}: {
  label: string;
  text: string;
}): ReactElement {
  return (
    <Text variant="caption" tone="neutral">
      <Text variant="label">{label}: </Text>
      {text}
    </Text>
  );
}

/** Lists what the import creates, and the rows that it skips. */
export function PreviewSummary({
  preview,
}: {
  preview: ImportPreview;
}): ReactElement {
  const {t} = useTranslation();
  const {plan, skippedRows, skippedCounts} = preview;
  const skipSummary = uniq(skippedRows.map(row => row.reason))
    .map(
      reason =>
        `${skippedCounts[reason]} × ${t(`startListImport.skipped.${reason}`)}`,
    )
    .join(' · ');
  return (
    <Stack gap="sm">
      <Text
        variant="subtitle"
        tone={preview.gymnasts.length > 0 ? 'success' : 'secondary'}>
        {t('startListImport.readyCount', {count: preview.gymnasts.length})}
      </Text>
      {RECORD_KINDS.filter(kind => plan[kind].length > 0).map(kind => (
        <SummaryLine
          key={kind}
          label={t(`startListImport.created.${kind}`, {
            count: plan[kind].length,
          })}
          text={formatTruncatedNames(t, plan[kind])}
        />
      ))}
      {plan.teamRanking && (
        <Text variant="caption" tone="secondary">
          {t('startListImport.created.teamRanking', {
            scoreCount: DEFAULT_COUNTING_SCORE_COUNT,
          })}
        </Text>
      )}
      {skippedRows.length > 0 && (
        <Disclosure
          title={t('startListImport.skippedCount', {count: skippedRows.length})}
          summary={skipSummary}>
          <PagedItems
            items={skippedRows}
            renderItem={({rowNumber, reason, text}) => (
              <SummaryLine
                key={rowNumber}
                label={t('startListImport.rowNumber', {rowNumber})}
                text={compact([
                  t(`startListImport.skipped.${reason}`),
                  text,
                ]).join(' – ')}
              />
            )}
          />
        </Disclosure>
      )}
    </Stack>
  );
}
