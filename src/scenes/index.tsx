import {joinDetails} from '@chalkmark/terms';
import {
  DarkTheme,
  NavigationContainer,
  type LinkingOptions,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useMemo, type ComponentType, type ReactElement} from 'react';
import {selectIdentity, useAppSelector} from 'data/redux/store';
import {useTranslation} from 'i18n';
import {isSignInLink} from 'platform/isSignInLink';
import {useTheme} from 'theme';
import {SCENE_PATHS, SCENES_BY_ROLE, type SceneParams} from './routes';
import {SCENE_COMPONENTS} from './sceneComponents';
import {renderSceneLayout} from './SceneLayout';
import {SignInLinkProvider} from './sign-in/SignInLinkProvider';

const Stack = createNativeStackNavigator<SceneParams>();

const LINKING: LinkingOptions<SceneParams> = {
  prefixes: ['chalkmark://'],
  filter: url => !isSignInLink(url),
  config: {path: 'app', screens: SCENE_PATHS},
};

export function Scenes(): ReactElement | null {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const identity = useAppSelector(selectIdentity);
  const isRestoring = useAppSelector(
    state => state.session.status === 'restoring',
  );
  const isHallScreenRestored = useAppSelector(
    state =>
      identity?.role === 'viewer' &&
      state.preferences.hallScreenIdentityId === identity.id,
  );
  const navigationTheme = useMemo(
    () => ({
      ...DarkTheme,
      colors: {...DarkTheme.colors, background: colors.background},
    }),
    [colors],
  );
  if (isRestoring) {
    return null;
  }
  return (
    <SignInLinkProvider>
      <NavigationContainer
        linking={LINKING}
        theme={navigationTheme}
        documentTitle={{
          formatter: options =>
            joinDetails(options?.title, t('common.appName')),
        }}>
        <Stack.Navigator
          // A link that needs a sign-in opens after it.
          UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
          initialRouteName={isHallScreenRestored ? 'HallScreen' : undefined}
          screenOptions={{headerShown: false}}
          screenLayout={renderSceneLayout}>
          {SCENES_BY_ROLE[identity?.role ?? 'signedOut'].map(name => (
            <Stack.Screen
              key={name}
              name={name}
              navigationKey={identity?.id}
              component={SCENE_COMPONENTS[name] as ComponentType}
              initialParams={
                (name === 'Rankings' || name === 'HallScreen') &&
                identity?.role === 'viewer'
                  ? {competitionId: identity.competitionId}
                  : undefined
              }
            />
          ))}
        </Stack.Navigator>
      </NavigationContainer>
    </SignInLinkProvider>
  );
}
