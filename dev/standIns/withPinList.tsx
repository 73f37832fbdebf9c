import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import type { MapHostProps } from '@/native/WebViewMapHost';
import type { Services } from '@/services';

/** The server answers 404 for a provider whose key is not set. */
async function checkMapKeys(apiUrl: string): Promise<boolean> {
  const responses = await Promise.all(
    ['mapbox', 'yandex'].map((provider) => fetch(`${apiUrl}/map/${provider}`)),
  );
  return responses.some(({ status }) => status !== 404);
}

/** Returns `services` with a map host that shows the page at `pinListUrl` when the server has no map key. */
export function withPinList(services: Services, pinListUrl: string): Services {
  const { config, MapHost } = services;

  function PinListMapHost({ pageUrl, ...hostProps }: MapHostProps): ReactNode {
    const { data: hasMapKey = true, isPending } = useQuery({
      queryKey: ['mapKeys'],
      queryFn: () => checkMapKeys(config.apiUrl),
    });
    return !isPending && <MapHost {...hostProps} pageUrl={hasMapKey ? pageUrl : pinListUrl} />;
  }

  return { ...services, MapHost: PinListMapHost };
}
