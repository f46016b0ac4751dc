import {pickRoutineKey, type RoutineKey} from '@chalkmark/scoring';
import {useCallback} from 'react';
import {useSceneNavigation} from 'scenes/routes';
import {useProgram} from 'scenes/shared/program/ProgramProvider';

export function useOpenScoreDetail(): (key: RoutineKey) => void {
  const navigation = useSceneNavigation();
  const competitionId = useProgram().competition.id;
  return useCallback(
    key =>
      navigation.navigate('ScoreDetail', {
        competitionId,
        ...pickRoutineKey(key),
      }),
    [navigation, competitionId],
  );
}
