import type { TFunction } from 'i18next';
import type { PinGroup } from './pinGroups';
import type { Marker } from './protocol';

/** Describes how the page draws `group`: a single pin shows its label, several show their count. */
export function createMarker(
  t: TFunction,
  group: PinGroup,
  selectedPinIds: readonly string[],
): Marker {
  const { id, lat, lon, pins } = group;
  const marker = { id, lat, lon, isSelected: pins.some((pin) => selectedPinIds.includes(pin.id)) };

  const [pin] = pins;
  if (pin !== undefined && pins.length === 1) {
    const { label, title } = pin;
    return { ...marker, kind: 'pin', label, accessibilityLabel: `${title}, ${label}` };
  }
  const accessibilityLabel = t('map.cluster', { count: pins.length });
  return { ...marker, kind: 'cluster', label: String(pins.length), accessibilityLabel };
}
