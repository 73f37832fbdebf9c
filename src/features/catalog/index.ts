export { PropertyRow } from './components/PropertyRow';
export { PropertySheet } from './components/PropertySheet';
export { useFavoriteCount } from './favorites';
export { openProperty } from './openProperty';
export { useProperty } from './queries';
export { CatalogScreen } from './screens/CatalogScreen';
export { FavoritesScreen } from './screens/FavoritesScreen';
export { PropertyScreen } from './screens/PropertyScreen';
