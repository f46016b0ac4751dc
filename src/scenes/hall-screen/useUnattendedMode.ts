import {useEffect} from 'react';
import {setHallScreenIdentityId} from 'data/redux/preferencesSlice';
import {useDevice} from 'platform/DeviceContext';
import {useSceneNavigation} from 'scenes/routes';
import {useIdentity} from 'scenes/shared/account/useIdentity';
import {useClient} from 'services/ClientProvider';

/** Keeps the display on, and makes the app launch into the hall screen until the user leaves it. */
export function useUnattendedMode(): void {
  const device = useDevice();
  const navigation = useSceneNavigation();
  const {store} = useClient();
  const identityId = useIdentity().id;
  useEffect(() => device.keepScreenAwake(), [device]);
  useEffect(() => {
    store.dispatch(setHallScreenIdentityId(identityId));
    // Android also unmounts the scene when it closes the app, so only navigation clears the preference.
    return navigation.addListener('beforeRemove', () =>
      store.dispatch(setHallScreenIdentityId(null)),
    );
  }, [store, navigation, identityId]);
}
