import {Linking} from 'react-native';
import type {DeviceAdapters} from 'platform/deviceAdapters';
import {isSignInLink} from 'platform/isSignInLink';

export function createSignInLinks(): Pick<
  DeviceAdapters,
  'takeInitialSignInLink' | 'subscribeToSignInLinks'
> {
  let isInitialLinkTaken = false;

  return {
    async takeInitialSignInLink() {
      if (isInitialLinkTaken) {
        return null;
      }
      isInitialLinkTaken = true;
      const url = await Linking.getInitialURL();
      return url && isSignInLink(url) ? url : null;
    },
    subscribeToSignInLinks(listener) {
      const subscription = Linking.addEventListener('url', ({url}) => {
        if (isSignInLink(url)) {
          listener(url);
        }
      });
      return () => subscription.remove();
    },
  };
}
