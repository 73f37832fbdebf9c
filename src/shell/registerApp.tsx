import './polyfills';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';
import type { Services } from '@/services';
import { AppRoot } from './AppRoot';

/** Registers the app with the services that an entry point provides. */
export function registerApp(createServices: () => Services): void {
  function App(): ReactNode {
    return (
      <AppRoot createServices={createServices}>
        <ExpoRoot context={require.context('../../app')} />
      </AppRoot>
    );
  }

  void preventAutoHideAsync();
  registerRootComponent(App);
}
