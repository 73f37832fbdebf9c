import { useMemo } from 'react';
import { useApi, type ApiClient } from '@/api';
import type { AttachmentFiles } from '@/native/attachments/AttachmentFiles';
import { useServices } from '@/services';
import { useUserStore, type UserStore } from '@/storage';

/** What the code that talks to the server needs, so that it runs without React. */
export interface SyncDependencies {
  api: ApiClient;
  apiUrl: string;
  store: UserStore;
  attachmentFiles: AttachmentFiles;
}

/** The result changes only with the device ID. */
export function useSyncDependencies(): SyncDependencies {
  const api = useApi();
  const store = useUserStore();
  const { config, attachmentFiles } = useServices();
  return useMemo(
    () => ({ api, apiUrl: config.apiUrl, store, attachmentFiles }),
    [api, config, store, attachmentFiles],
  );
}
