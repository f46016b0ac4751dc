import {QueryClient} from '@tanstack/react-query';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // A hall network with no internet reports itself as offline although it reaches the server.
      queries: {
        networkMode: 'always',
        retry: false,
        refetchOnWindowFocus: false,
      },
      mutations: {networkMode: 'always', gcTime: 0},
    },
  });
}
