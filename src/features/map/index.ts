export { PinMap } from './components/PinMap';
export type { MapCommand, MapEvent, Marker } from './protocol';
