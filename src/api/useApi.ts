import { useMemo } from 'react';
import { useServices } from '@/services';
import { useUserStore } from '@/storage';
import { createApiClient, type ApiClient } from './client';

/** Returns the API client for the current device ID. */
export function useApi(): ApiClient {
  const { apiUrl } = useServices().config;
  const { deviceId } = useUserStore();
  return useMemo(() => createApiClient(apiUrl, deviceId), [apiUrl, deviceId]);
}
