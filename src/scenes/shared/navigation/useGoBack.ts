import {
  CommonActions,
  useRoute,
  type RouteProp,
} from '@react-navigation/native';
import {selectIdentity, useAppSelector} from 'data/redux/store';
import {
  SCENES_BY_ROLE,
  useSceneNavigation,
  type SceneParams,
} from 'scenes/routes';

/** Returns undefined on the role's home scene. A scene that was opened by a link or a reload goes back to its parent. */
export function useGoBack(): (() => void) | undefined {
  const navigation = useSceneNavigation();
  const {name, params} = useRoute<RouteProp<SceneParams>>();
  const role = useAppSelector(
    state => selectIdentity(state)?.role ?? 'signedOut',
  );
  const [homeName] = SCENES_BY_ROLE[role];
  if (name === homeName) {
    return undefined;
  }
  const parentRoute =
    role === 'admin' &&
    name !== 'CompetitionDetail' &&
    params &&
    'competitionId' in params
      ? {
          name: 'CompetitionDetail',
          params: {competitionId: params.competitionId},
        }
      : {name: homeName};
  return () =>
    navigation.canGoBack()
      ? navigation.goBack()
      : navigation.dispatch(CommonActions.reset({routes: [parentRoute]}));
}
