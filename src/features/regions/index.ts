export { RegionSheet } from './components/RegionSheet';
export { useRegion, useRegions, type Region } from './queries';
