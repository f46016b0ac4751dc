import type {IndexedProgram} from '@chalkmark/contract';
import {useQuery} from '@tanstack/react-query';
import SearchX from 'lucide-react-native/icons/search-x';
import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {EmptyState} from 'components/EmptyState';
import {Header} from 'components/Header';
import {Screen} from 'components/Screen';
import {createLiveQueries, type LiveQueries} from 'data/queries/liveQueries';
import {useTranslation} from 'i18n';
import {getErrorCode, type AppErrorCode} from 'repositories/AppError';
import {useSceneNavigation} from 'scenes/routes';
import {SettingsButton} from 'scenes/shared/navigation/SettingsButton';
import {useGoBack} from 'scenes/shared/navigation/useGoBack';
import {QueryFallback} from 'scenes/shared/queries/QueryFallback';
import {useClient} from 'services/ClientProvider';

/** Only an administrator gets these, because a pass always loads its own competition. */
const BAD_LINK_CODES: AppErrorCode[] = ['NOT_FOUND', 'INVALID_INPUT'];

const ProgramContext = createContext<IndexedProgram | null>(null);

export function useCompetitionQueries(competitionId: string): LiveQueries {
  const {repositories} = useClient();
  return useMemo(
    () => createLiveQueries(repositories, competitionId),
    [repositories, competitionId],
  );
}

function CompetitionNotFound(): ReactElement {
  const {t} = useTranslation();
  const navigation = useSceneNavigation();
  return (
    <EmptyState
      icon={SearchX}
      title={t('shared.competitionNotFound.title')}
      message={t('shared.competitionNotFound.message')}
      primaryAction={{
        label: t('shared.competitionNotFound.action'),
        onPress: () => navigation.reset({routes: [{name: 'CompetitionList'}]}),
      }}
    />
  );
}

/** Loads a competition's program, keeps it live, and renders `children` once it is there. */
export function ProgramProvider({
  competitionId,
  children,
}: PropsWithChildren<{competitionId: string}>): ReactElement {
  const {t} = useTranslation();
  const {session} = useClient();
  const goBack = useGoBack();
  const query = useQuery(useCompetitionQueries(competitionId).program);
  useEffect(
    () => session.subscribeToCompetition(competitionId),
    [session, competitionId],
  );

  if (!query.data) {
    return (
      <Screen
        header={
          <Header
            title={t('common.appName')}
            onBack={goBack}
            actions={<SettingsButton />}
          />
        }>
        {BAD_LINK_CODES.includes(getErrorCode(query.error)) ? (
          <CompetitionNotFound />
        ) : (
          <QueryFallback query={query} />
        )}
      </Screen>
    );
  }
  return <ProgramContext value={query.data}>{children}</ProgramContext>;
}

/** Returns the set-up of the scene's competition. */
export function useProgram(): IndexedProgram {
  const program = useContext(ProgramContext);
  if (!program) {
    throw new Error('useProgram requires a scene with a competition');
  }
  return program;
}

/** Returns the live queries of the scene's competition, for `useQuery`. */
export function useLiveQueries(): LiveQueries {
  return useCompetitionQueries(useProgram().competition.id);
}
