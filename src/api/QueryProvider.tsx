import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { useServices } from '@/services';
import { createPersistOptions } from './queryPersistence';
import { useApi } from './useApi';
import { prefetchPublicContent } from './usePublicQuery';

// By default NetInfo polls a third party's address. Our own requests show what is reachable.
NetInfo.configure({ reachabilityShouldRun: () => false });

onlineManager.setEventListener((setOnline) =>
  NetInfo.addEventListener((state) => setOnline(state.isConnected !== false)),
);

focusManager.setEventListener((setFocused) => {
  const subscription = AppState.addEventListener('change', (state) =>
    setFocused(state === 'active'),
  );
  return () => subscription.remove();
});

function createQueryClient(): QueryClient {
  // A request is attempted once whatever NetInfo reports: a paused query shows an endless spinner,
  // and retries would multiply the timeout.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, gcTime: Infinity },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

export function QueryProvider({ children }: { children: ReactNode }): ReactNode {
  const { cacheStorage } = useServices();
  const api = useApi();
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() => createPersistOptions(cacheStorage));

  // A connectivity change is only a hint: the refetch shows or hides the offline banner.
  useEffect(
    () => onlineManager.subscribe(() => void queryClient.invalidateQueries()),
    [queryClient],
  );

  return (
    <PersistQueryClientProvider
      client={queryClient}
      persistOptions={persistOptions}
      onSuccess={() => prefetchPublicContent(queryClient, api)}
    >
      {children}
    </PersistQueryClientProvider>
  );
}
