import NetInfo from '@react-native-community/netinfo';
import { act, renderRouter, waitFor } from 'expo-router/testing-library';
import { EventEmitter } from 'node:events';
import { AppState, type AppStateStatus } from 'react-native';
import { createMMKV } from 'react-native-mmkv';
import type { Services } from '@/services';
import { AppRoot } from '@/shell/AppRoot';
import type { RecordDefinition } from '@/storage';
import { UserStore } from '@/storage/UserStore';
import { DEMO_HOTLINE_PHONE } from '../../dev/constants';
import { createTestAttachmentFiles } from './attachmentFiles';
import { registerCleanup } from './cleanup';
import { createTestMap } from './mapHost';
import { startNetworkProxy } from './networkProxy';

const systemEvents = new EventEmitter().setMaxListeners(0);

jest.mocked(NetInfo.addEventListener).mockImplementation((listener) => {
  systemEvents.on('connectivity', listener);
  return () => systemEvents.off('connectivity', listener);
});
jest.mocked(AppState.addEventListener).mockImplementation((type, listener) => {
  systemEvents.on(type, listener);
  return { remove: () => systemEvents.off(type, listener) };
});

/** Creates a phone with a fresh install of the app, connected to `server`. Its storage survives a relaunch. */
export async function createPhone(server: { url: string }, overrides: Partial<Services> = {}) {
  const proxy = await startNetworkProxy(server.url);
  const services: Services = {
    config: { apiUrl: proxy.url, hotlinePhone: DEMO_HOTLINE_PHONE },
    cacheStorage: createMMKV(),
    userStorage: createMMKV(),
    attachmentFiles: createTestAttachmentFiles(),
    MapHost: createTestMap().MapHost,
    ...overrides,
  };
  let app: ReturnType<typeof renderRouter> | null = null;

  function Wrapper({ children }) {
    return <AppRoot createServices={() => services}>{children}</AppRoot>;
  }

  function killApp() {
    app?.unmount();
    app = null;
  }

  function setOnline(isConnected: boolean) {
    proxy.setOnline(isConnected);
    act(() => void systemEvents.emit('connectivity', { isConnected }));
  }

  function setAppState(state: AppStateStatus) {
    AppState.currentState = state;
    act(() => void systemEvents.emit('change', state));
  }

  registerCleanup(proxy.stop);
  registerCleanup(killApp);

  return {
    services,
    killApp,
    setAppState,
    goOffline: () => setOnline(false),
    goOnline: () => setOnline(true),
    loseNextResponse: proxy.loseNextResponse,

    /** Opens the real route tree at `initialUrl`, killing the app first if it runs. */
    async launchApp(initialUrl = '/') {
      killApp();
      // The app runs on real timers and sockets, so it also updates outside act().
      globalThis.IS_REACT_ACT_ENVIRONMENT = false;
      AppState.currentState = 'active';
      const launchedApp = renderRouter('./app', { initialUrl, wrapper: Wrapper });
      app = launchedApp;
      await waitFor(() => expect(launchedApp.toJSON()).not.toBeNull());
      // Unlike on a phone, the query library's module state outlives the previous launch.
      setAppState('active');
      setOnline(proxy.isOnline());
      return launchedApp;
    },

    /** Stores a user record for the next launch. */
    writeRecord<Value>(definition: RecordDefinition<Value>, value: Value) {
      new UserStore(services.userStorage).updateRecord(definition, () => value);
    },

    readRecord<Value>(definition: RecordDefinition<Value>) {
      return new UserStore(services.userStorage).readRecord(definition);
    },

    /** Resolves once the public resources at `paths`, such as `/news`, are in the persisted cache. */
    async waitUntilCached(...paths: string[]) {
      await waitFor(() => {
        const cache = services.cacheStorage.getString('queries') ?? '';
        expect(paths.filter((path) => !cache.includes(`"${path}"`))).toEqual([]);
      });
    },
  };
}
