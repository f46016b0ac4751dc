import type {ReactElement} from 'react';
import {EmptyState} from 'components/EmptyState';
import {Screen} from 'components/Screen';
import {useTranslation} from 'i18n';
import type {SceneProps} from 'scenes/routes';
import {JudgeHeader} from 'scenes/shared/judging/JudgeHeader';
import {JudgingProvider} from 'scenes/shared/judging/JudgingProvider';
import {useTheme} from 'theme';
import {MarkEntryPanel} from './MarkEntryPanel';
import {useMarkEntrySceneViewModel} from './useMarkEntrySceneViewModel';

function MarkEntry(props: SceneProps<'MarkEntry'>): ReactElement {
  const {t} = useTranslation();
  const {isShort} = useTheme();
  const {rotation, view, previousView, goBack, openNextSlot} =
    useMarkEntrySceneViewModel(props);
  return (
    <Screen
      layout="fill"
      width={isShort ? 'content' : 'form'}
      header={<JudgeHeader rotation={rotation} />}>
      {view ? (
        <MarkEntryPanel
          key={view.slot.id}
          view={view}
          previousView={previousView}
          initialField={props.route.params.field}
          onDone={openNextSlot}
        />
      ) : (
        <EmptyState
          title={t('markEntry.notFound.title')}
          message={t('markEntry.notFound.message')}
          primaryAction={
            goBack && {label: t('markEntry.notFound.action'), onPress: goBack}
          }
        />
      )}
    </Screen>
  );
}

export function MarkEntryScene(props: SceneProps<'MarkEntry'>): ReactElement {
  return (
    <JudgingProvider>
      <MarkEntry {...props} />
    </JudgingProvider>
  );
}
