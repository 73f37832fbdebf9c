import type { AppConfig } from '@/config/appConfig';
import { WebViewMapHost } from '@/native/WebViewMapHost';
import { deviceAttachmentFiles } from '@/native/attachments/deviceAttachmentFiles';
import type { Services } from '@/services';
import { openCacheStorage, openUserStorage } from '@/storage/openStorage';

export function createDeviceServices(config: AppConfig): Services {
  return {
    config,
    cacheStorage: openCacheStorage(),
    userStorage: openUserStorage(),
    attachmentFiles: deviceAttachmentFiles,
    MapHost: WebViewMapHost,
  };
}
