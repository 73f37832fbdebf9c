import { Dimensions } from 'react-native';
import { createMMKV } from 'react-native-mmkv';
import type { AppConfig } from '@/config/appConfig';
import type { Services } from '@/services';
import { openCacheStorage } from '@/storage/openStorage';
import { browserAttachmentFiles } from '../standIns/browserAttachmentFiles';
import { IframeMapHost } from '../standIns/IframeMapHost';
import { getPreviewOverrides } from './overrides';

/** On a phone, a multiline input grows with its text and a switch's thumb keeps its color. */
const PHONE_STYLES = `<style>
  textarea { field-sizing: content }
  div:has(+ [role=switch]) { background-color: white !important }
</style>`;

/** Stand-ins for the parts of a phone that a browser lacks. */
export function createBrowserServices(config: AppConfig): Services {
  document.head.insertAdjacentHTML('beforeend', PHONE_STYLES);
  // A browser always reports a font scale of 1, and some layouts depend on it.
  Dimensions.addEventListener('change', (dimensions) => {
    dimensions.window.fontScale = getPreviewOverrides().fontScale ?? 1;
  });
  return {
    config,
    cacheStorage: openCacheStorage(),
    // In a browser MMKV writes to localStorage and cannot encrypt.
    userStorage: createMMKV({ id: 'user' }),
    attachmentFiles: browserAttachmentFiles,
    MapHost: IframeMapHost,
  };
}
