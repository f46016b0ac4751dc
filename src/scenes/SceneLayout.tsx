import type {RouteProp} from '@react-navigation/native';
import {Suspense, type ReactElement} from 'react';
import {ErrorBoundary} from 'components/ErrorBoundary';
import {LoadingState} from 'components/LoadingState';
import {Screen} from 'components/Screen';
import {useAppSelector} from 'data/redux/store';
import type {SceneName, SceneParams} from './routes';
import {useGoBack} from './shared/navigation/useGoBack';
import {ProgramProvider} from './shared/program/ProgramProvider';

/** These scenes show the competition of the signed-in pass, which is not in their path. */
const PASS_COMPETITION_SCENES: SceneName[] = ['JudgeConsole', 'MarkEntry'];

interface SceneLayoutProps {
  route: RouteProp<SceneParams>;
  children: ReactElement;
}

function SceneLayout({route, children}: SceneLayoutProps): ReactElement {
  const goBack = useGoBack();
  const passCompetitionId = useAppSelector(
    state => state.profile.competitionId,
  );
  const pathCompetitionId =
    route.params && 'competitionId' in route.params
      ? route.params.competitionId
      : null;
  const competitionId = PASS_COMPETITION_SCENES.includes(route.name)
    ? passCompetitionId
    : pathCompetitionId && (passCompetitionId ?? pathCompetitionId);
  return (
    <ErrorBoundary onBack={goBack} isUnattended={route.name === 'HallScreen'}>
      <Suspense
        fallback={
          <Screen>
            <LoadingState />
          </Screen>
        }>
        {competitionId ? (
          <ProgramProvider competitionId={competitionId}>
            {children}
          </ProgramProvider>
        ) : (
          children
        )}
      </Suspense>
    </ErrorBoundary>
  );
}

/** Wraps every scene: it contains a crash, waits for the scene's code and loads its competition. */
export function renderSceneLayout({
  route,
  children,
}: SceneLayoutProps): ReactElement {
  return <SceneLayout route={route}>{children}</SceneLayout>;
}
