export { PropertyRow } from './components/PropertyRow';
export { PropertySheet } from './components/PropertySheet';
export { useFavoriteCount } from './favorites';
export { useProperties, useProperty, type Property } from './queries';
export { CatalogScreen } from './screens/CatalogScreen';
export { FavoritesScreen } from './screens/FavoritesScreen';
export { PropertyScreen } from './screens/PropertyScreen';
