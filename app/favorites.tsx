export { FavoritesScreen as default } from '@/features/catalog';
