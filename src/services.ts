import { createContext, useContext, type ComponentType } from 'react';
import type { MMKV } from 'react-native-mmkv';
import type { AppConfig } from './config/appConfig';
import type { AttachmentFiles } from './native/attachments/AttachmentFiles';
import type { MapHostProps } from './native/WebViewMapHost';

/** What an entry point passes to the app: its configuration and every part that has a stand-in. */
export interface Services {
  config: AppConfig;
  /** Public content, which the app can always download again. */
  cacheStorage: MMKV;
  /** The user's own records. Encrypted on a phone. */
  userStorage: MMKV;
  attachmentFiles: AttachmentFiles;
  /** Shows a map page. A WebView on a phone. */
  MapHost: ComponentType<MapHostProps>;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (services === null) throw new Error('useServices requires a ServicesContext provider');
  return services;
}
