import { useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';
import { Pressable, View } from 'react-native';
import type { MapCommand, MapEvent, Marker } from '@/features/map';
import type { MapHostProps } from '@/native/WebViewMapHost';

/** At this zoom, only pins that share coordinates form a cluster. */
const WHOLE_WORLD = { bounds: { west: -180, south: -90, east: 180, north: 90 }, zoom: 22 };

type PageBehavior = 'ready' | 'missing' | 'failing';

/** Creates a map host that renders each marker as a button inside the test ID `map`. */
export function createTestMap(initialBehaviors: Record<string, PageBehavior> = {}) {
  const behaviors = { mapbox: 'ready', yandex: 'ready', ...initialBehaviors };
  const loadedProviders: string[] = [];
  const commands: MapCommand[] = [];

  function MapHost({ ref, pageUrl, onMessage, onError }: MapHostProps) {
    const provider = pageUrl.split('/').pop();
    const [markers, setMarkers] = useState<Marker[]>([]);
    const postEvent = (event: MapEvent) => onMessage(JSON.stringify(event));

    useImperativeHandle(ref, () => ({
      postMessage(message) {
        const command: MapCommand = JSON.parse(message);
        commands.push(command);
        if (command.type === 'setMarkers') setMarkers(command.markers);
        if (command.type !== 'createMap') return;
        if (behaviors[provider] === 'ready') postEvent({ type: 'mapReady', viewport: WHOLE_WORLD });
        if (behaviors[provider] === 'failing') postEvent({ type: 'mapFailed' });
      },
    }));

    const loadPage = useEffectEvent(() => {
      loadedProviders.push(provider);
      if (behaviors[provider] === 'missing') onError();
      else postEvent({ type: 'pageLoaded' });
    });
    useEffect(() => loadPage(), [pageUrl]);

    return (
      <View testID="map">
        {markers.map(({ id, accessibilityLabel, isSelected }) => (
          <Pressable
            key={id}
            accessibilityRole="button"
            accessibilityLabel={accessibilityLabel}
            aria-selected={isSelected}
            onPress={() => postEvent({ type: 'markerPressed', markerId: id })}
          />
        ))}
      </View>
    );
  }

  return {
    MapHost,
    behaviors,
    loadedProviders,
    getCamera: () => commands.findLast((command) => 'camera' in command)?.camera,
  };
}
