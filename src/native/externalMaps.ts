import { Platform } from 'react-native';
import { openLink } from './links';

interface MapPoint {
  lat: number;
  lon: number;
  name: string;
}

/** Shows the point in the phone's maps app, or in the browser without one. Returns false if neither opens. */
export async function openExternalMaps({ lat, lon, name }: MapPoint): Promise<boolean> {
  // Parentheses delimit the label of a geo: URI, and encodeURIComponent does not escape them.
  const label = encodeURIComponent(name.replace(/[()]/g, ''));
  const appUrl =
    Platform.OS === 'ios'
      ? `https://maps.apple.com/?ll=${lat},${lon}&q=${label}`
      : `geo:${lat},${lon}?q=${lat},${lon}(${label})`;
  return (await openLink(appUrl)) || openLink(`https://yandex.ru/maps/?pt=${lon},${lat}&z=16`);
}
