import type {
  Dashboard,
  OpenDispute,
  OpenUnlockRequest,
  RejectedMark,
} from '@chalkmark/contract';
import {formatRoutineKey, type StagedRoutine} from '@chalkmark/scoring';
import {formatActor, joinDetails} from '@chalkmark/terms';
import type {TranslationKey, Translator} from 'i18n';

export type OpenItem =
  | ({type: 'unlockRequest'} & OpenUnlockRequest)
  | ({type: 'dispute'} & OpenDispute)
  | ({type: 'rejectedMark'} & RejectedMark)
  | ({type: 'skipped'; id: string} & StagedRoutine);

const CAUSE_KEYS: Partial<Record<RejectedMark['errorCode'], TranslationKey>> = {
  CATEGORY_FINAL: 'progress.openItems.causes.final',
  GYMNAST_WITHDRAWN: 'progress.openItems.causes.withdrawn',
  ROUTINE_NOT_JUDGED: 'progress.openItems.causes.notJudged',
  FIELD_NOT_IN_PANEL: 'progress.openItems.causes.notInPanel',
};

/** Unlock requests come first, because a judge is waiting for each. */
export function listOpenItems(
  {unlockRequests, disputes, rejectedMarks}: Dashboard,
  skippedRoutines: readonly StagedRoutine[],
): OpenItem[] {
  return [
    ...unlockRequests.map(item => ({...item, type: 'unlockRequest' as const})),
    ...disputes.map(item => ({...item, type: 'dispute' as const})),
    ...rejectedMarks.map(item => ({...item, type: 'rejectedMark' as const})),
    ...skippedRoutines.map(item => ({
      ...item,
      type: 'skipped' as const,
      id: formatRoutineKey(item),
    })),
  ];
}

function formatProblem({t, formatMark}: Translator, item: OpenItem): string {
  switch (item.type) {
    case 'unlockRequest':
      return t('progress.openItems.unlockRequest', {
        field: item.field,
        value: formatMark(item.currentEntry.value ?? 0),
      });
    case 'dispute':
      return t('progress.openItems.dispute');
    case 'rejectedMark': {
      const currentValue = item.currentEntry.value;
      return t('progress.openItems.rejectedMark', {
        field: item.field,
        value: formatMark(item.value),
        cause:
          currentValue === null
            ? t(
                CAUSE_KEYS[item.errorCode] ??
                  'progress.openItems.causes.corrected',
              )
            : t('progress.openItems.causes.fieldHolds', {
                value: formatMark(currentValue),
              }),
      });
    }
    case 'skipped':
      return item.stage === 'started'
        ? t('progress.openItems.incomplete')
        : t('progress.openItems.skipped');
  }
}

export function formatOpenItem(translator: Translator, item: OpenItem): string {
  const {t, language, formatTime} = translator;
  const reason = 'reason' in item && item.reason;
  return joinDetails(
    formatProblem(translator, item),
    reason && t('audit.quotedReason', {reason}),
    'actor' in item &&
      `${formatActor(item.actor, language)}, ${formatTime(item.at)}`,
  );
}
