import { Dimensions } from 'react-native';
import { createMMKV } from 'react-native-mmkv';
import type { AppConfig } from '@/config/appConfig';
import type { Services } from '@/services';
import { openCacheStorage } from '@/storage/openStorage';
import { browserAttachmentFiles } from '../standIns/browserAttachmentFiles';
import { IframeMapHost } from '../standIns/IframeMapHost';
import { getPreviewOverrides } from './overrides';

/** Stand-ins for the parts of a phone that a browser lacks. */
export function createBrowserServices(config: AppConfig): Services {
  // A multiline input grows with its text on a phone, whereas a textarea has two fixed rows.
  document.head.insertAdjacentHTML('beforeend', '<style>textarea{field-sizing:content}</style>');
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
