import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import type {DeviceAdapters} from 'platform/deviceAdapters';

/** The native flag is a boolean, so it is cleared only when the last request is released. */
export function createKeepAwake(): DeviceAdapters['keepScreenAwake'] {
  const requests = new Set<symbol>();
  return () => {
    const request = Symbol();
    requests.add(request);
    activateKeepAwake();
    return () => {
      requests.delete(request);
      if (requests.size === 0) {
        deactivateKeepAwake();
      }
    };
  };
}
