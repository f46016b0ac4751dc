import {useAppSelector} from 'data/redux/store';
import {useClient} from 'services/ClientProvider';

/** Returns the origin of the current server, or an empty string on a phone that has none yet. */
export function useServerUrl(): string {
  const {session} = useClient();
  const chosenUrl = useAppSelector(state => state.preferences.serverUrl);
  return chosenUrl ?? session.getEndpoint().serverUrl;
}
