import {QueryClientProvider} from '@tanstack/react-query';
import {
  createContext,
  useContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {Provider as StoreProvider} from 'react-redux';
import type {ClientAdapters} from 'platform/clientAdapters';
import {createClient, type Client} from './createClient';

const ClientContext = createContext<Client | null>(null);

/** Runs one client for as long as it is mounted. */
export function ClientProvider({
  adapters,
  children,
}: PropsWithChildren<{adapters: ClientAdapters}>): ReactElement | null {
  const [client, setClient] = useState<Client | null>(null);

  useEffect(() => {
    const newClient = createClient(adapters);
    const restoration = newClient.session.restore();
    setClient(newClient);
    return () => {
      void restoration.then(() => newClient.session.stop());
    };
  }, [adapters]);

  return (
    client && (
      <ClientContext value={client}>
        <StoreProvider store={client.store}>
          <QueryClientProvider client={client.queryClient}>
            {children}
          </QueryClientProvider>
        </StoreProvider>
      </ClientContext>
    )
  );
}

export function useClient(): Client {
  const client = useContext(ClientContext);
  if (!client) {
    throw new Error('useClient requires a ClientProvider ancestor');
  }
  return client;
}
