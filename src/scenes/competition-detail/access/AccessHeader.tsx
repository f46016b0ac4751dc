import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {ActionMenu} from 'components/ActionMenu';
import {Banner} from 'components/Banner';
import {Button} from 'components/Button';
import {Section} from 'components/Section';
import {useTranslation} from 'i18n';
import {formatUnstaffedPanel} from '../formatUnstaffedPanel';
import type {AccessViewModel} from './useAccessViewModel';

export function AccessHeader({
  viewModel,
}: {
  viewModel: AccessViewModel;
}): ReactElement {
  const {t, formatDay} = useTranslation();
  const {
    activeCount,
    onlineCount,
    expiredCount,
    unassignedFieldCount,
    unusedPasses,
    openDialog,
  } = viewModel;
  const title = t('passes.passCount', {count: activeCount});
  if (viewModel.isClosed) {
    return <Section title={title} description={t('passes.closed')} />;
  }
  return (
    <Section
      title={title}
      description={
        onlineCount > 0
          ? t('passes.onlineCount', {count: onlineCount})
          : undefined
      }
      actions={
        <>
          <Button
            isCompact
            icon={Plus}
            label={t('passes.create')}
            onPress={() => openDialog({name: 'create'})}
          />
          {unusedPasses.length > 1 && (
            <ActionMenu
              title={title}
              actions={[
                {
                  label: t('passes.reset.unusedAction'),
                  hint: t('passes.reset.unusedHint'),
                  icon: KeyRound,
                  onPress: () =>
                    openDialog({name: 'resetPasswords', passes: unusedPasses}),
                },
              ]}
            />
          )}
        </>
      }>
      {unassignedFieldCount > 0 && (
        <Banner
          tone="warning"
          message={t('competitions.issues.fieldsWithoutJudge', {
            count: unassignedFieldCount,
          })}
          action={{
            variant: 'primary',
            label: t('passes.issueAll.action'),
            onPress: () => openDialog({name: 'issueAll'}),
          }}
        />
      )}
      {viewModel.unstaffedDays.map(({date, panels}) => (
        <Banner
          key={date}
          tone="warning"
          title={t('competitions.issues.dayWithoutJudge', {
            day: formatDay(date),
          })}
          message={`${panels.map(formatUnstaffedPanel).join(', ')}. ${t('competitions.issues.dayWithoutJudgeHint')}`}
        />
      ))}
      {expiredCount > 0 && (
        <Banner
          tone="warning"
          title={t('competitions.issues.passesWithoutValidDay', {
            count: expiredCount,
          })}
          message={t('competitions.issues.passesWithoutValidDayHint')}
          action={{
            label: t('competitions.edit'),
            onPress: () => openDialog({name: 'editDates'}),
          }}
        />
      )}
    </Section>
  );
}
