import { useEffect, useEffectEvent, useMemo, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { playSelectionHaptic } from '@/native/haptics';
import type { MapHostHandle } from '@/native/WebViewMapHost';
import { useServices } from '@/services';
import { useTheme } from '@/theme';
import { calculateBounds, getCityTarget, getOverviewTarget } from '../camera';
import { createMarker } from '../markers';
import { hasSharedPosition, type MapPin } from '../pinGroups';
import {
  parseMapEvent,
  type CameraTarget,
  type Coordinates,
  type MapCommand,
  type Viewport,
} from '../protocol';
import { usePinGroups } from '../usePinGroups';
import { useProviderFallback } from '../useProviderFallback';
import { LocationButton } from './LocationButton';
import { MapStatusOverlay } from './MapStatusOverlay';

interface PinMapProps {
  /** A new array rebuilds the cluster index. The camera moves only when the pins' extent changes. */
  pins: readonly MapPin[];
  selectedPinIds: readonly string[];
  /** Receives no ID after a tap on the map, and several for pins that share coordinates. */
  onSelectPins: (pinIds: string[]) => void;
  onShowList: () => void;
  regionCenter: Coordinates | null;
  /** The height of the views that cover the bottom of the map. */
  bottomInset: number;
}

/** A map of clustered pins that fills its parent, with its own loading and failure states. */
export function PinMap(props: PinMapProps): ReactNode {
  // A page receives its theme once, so another color scheme needs a new page.
  return <ThemedPinMap key={useTheme().isDark ? 'dark' : 'light'} {...props} />;
}

function ThemedPinMap({
  pins,
  selectedPinIds,
  onSelectPins,
  onShowList,
  regionCenter,
  bottomInset,
}: PinMapProps): ReactNode {
  const { t } = useTranslation();
  const { isDark, colors } = useTheme();
  const { config, MapHost } = useServices();
  const hostRef = useRef<MapHostHandle>(null);
  const [{ provider, status, attemptNumber }, dispatch] = useProviderFallback();
  const [viewport, setViewport] = useState<Viewport | null>(null);
  const isReady = status === 'ready';

  const groups = usePinGroups(pins, viewport);
  const overview = useMemo(() => getOverviewTarget(pins, regionCenter), [pins, regionCenter]);

  function sendCommand(command: MapCommand): void {
    hostRef.current?.postMessage(JSON.stringify(command));
  }

  function moveCamera(target: CameraTarget): void {
    sendCommand({ type: 'moveCamera', camera: { ...target, bottomInset } });
  }

  useEffect(() => {
    if (!isReady) return;
    const markers = groups.map((group) => createMarker(t, group, selectedPinIds));
    sendCommand({ type: 'setMarkers', markers });
  }, [isReady, groups, selectedPinIds, t]);

  const overviewKey = JSON.stringify(overview);
  const showOverview = useEffectEvent(() => moveCamera(overview));
  useEffect(() => {
    if (isReady) showOverview();
  }, [isReady, overviewKey]);

  // A selection opens a card, which changes `bottomInset` and could cover the pin.
  const selectedPin = pins.find(({ id }) => id === selectedPinIds[0]);
  const showSelectedPin = useEffectEvent(() => {
    if (selectedPin === undefined || viewport === null) return;
    moveCamera({ center: { lat: selectedPin.lat, lon: selectedPin.lon }, zoom: viewport.zoom });
  });
  useEffect(() => {
    if (isReady) showSelectedPin();
  }, [isReady, selectedPin?.id, bottomInset]);

  function handleMarkerPress(markerId: string): void {
    const group = groups.find(({ id }) => id === markerId);
    if (group === undefined) return;
    playSelectionHaptic();
    if (hasSharedPosition(group)) {
      onSelectPins(group.pins.map((pin) => pin.id));
    } else {
      moveCamera({ bounds: calculateBounds(group.pins) });
      onSelectPins([]);
    }
  }

  function handleMessage(message: string): void {
    const event = parseMapEvent(message);
    switch (event?.type) {
      case 'pageLoaded':
        return sendCommand({
          type: 'createMap',
          camera: { ...overview, bottomInset },
          theme: { isDark, colors },
        });
      case 'mapReady':
        setViewport(event.viewport);
        return dispatch('ready');
      case 'mapFailed':
        return dispatch(`${provider}Failure`);
      case 'viewportChanged':
        return setViewport(event.viewport);
      case 'markerPressed':
        return handleMarkerPress(event.markerId);
      case 'mapPressed':
        return onSelectPins([]);
    }
  }

  function showLocation(location: Coordinates | null): void {
    const center = location ?? regionCenter;
    moveCamera(center === null ? overview : getCityTarget(center));
  }

  return (
    <View className="flex-1">
      {/* The page keeps loading under the failure notice, so a slow map still appears. */}
      <View className="flex-1" aria-hidden={!isReady}>
        <MapHost
          key={`${provider}:${attemptNumber}`}
          ref={hostRef}
          pageUrl={`${config.apiUrl}/map/${provider}`}
          onMessage={handleMessage}
          onError={() => dispatch(`${provider}Failure`)}
        />
      </View>
      {isReady ? (
        <LocationButton onResult={showLocation} />
      ) : (
        <MapStatusOverlay
          status={status}
          bottomInset={bottomInset}
          onRetry={() => dispatch('retry')}
          onShowList={onShowList}
        />
      )}
    </View>
  );
}
