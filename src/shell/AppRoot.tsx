import '../../global.css';
import '@/i18n';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { QueryProvider } from '@/api';
import { ServicesContext, type Services } from '@/services';
import { UserStoreProvider } from '@/storage';
import { useAppFonts } from '@/theme';
import { StartupErrorScreen } from './StartupErrorScreen';

interface AppRootProps {
  /** Throws while the phone's key store cannot be read; Retry then calls it again. */
  createServices: () => Services;
  children: ReactNode;
}

/** Everything above the router: fonts, services, the user's records and the query cache. */
export function AppRoot(props: AppRootProps): ReactNode {
  const areFontsReady = useAppFonts();

  useEffect(() => {
    if (areFontsReady) hideSplashScreen();
  }, [areFontsReady]);

  if (!areFontsReady) return null;
  return (
    <ErrorBoundary FallbackComponent={StartupErrorScreen}>
      <DataProviders {...props} />
    </ErrorBoundary>
  );
}

function DataProviders({ createServices, children }: AppRootProps): ReactNode {
  const [services] = useState(createServices);
  return (
    <ServicesContext value={services}>
      <UserStoreProvider>
        <QueryProvider>{children}</QueryProvider>
      </UserStoreProvider>
    </ServicesContext>
  );
}
