import '@expo/metro-runtime';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import type { Services } from '@/services';
import { createDeviceServices } from '@/shell/deviceServices';
import { registerApp } from '@/shell/registerApp';
import { DEMO_HOTLINE_PHONE, SERVER_PORT } from './constants';
import { createBrowserServices } from './preview/browserServices';
import { getPreviewOverrides } from './preview/overrides';
import { withPinList } from './standIns/withPinList';

const isBrowser = Platform.OS === 'web';
const metroUrl = isBrowser ? window.location.origin : `http://${Constants.expoConfig?.hostUri}`;

/** The server runs on the machine that serves the bundle. */
function getApiUrl(): string {
  return `http://${new URL(metroUrl).hostname}:${SERVER_PORT}`;
}

function createDevServices(): Services {
  const config = {
    apiUrl: getPreviewOverrides().apiUrl ?? getApiUrl(),
    hotlinePhone: DEMO_HOTLINE_PHONE,
  };
  const services = isBrowser ? createBrowserServices(config) : createDeviceServices(config);
  return withPinList(services, `${metroUrl}/pin-list.html`);
}

registerApp(createDevServices);
