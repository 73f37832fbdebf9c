export { PinMap } from './components/PinMap';
export type { MapPin } from './pinGroups';
export type { MapCommand, MapEvent, Marker } from './protocol';
