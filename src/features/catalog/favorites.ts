import { z } from 'zod/v3';
import { getToday } from '@/lib/calendarDate';
import { useRecordSelector, useUserStore, type RecordDefinition } from '@/storage';

/** A property as it was on `addedDate`; it outlives the property's removal from the catalog. */
const favoriteSchema = z.object({
  id: z.string(),
  name: z.string(),
  priceFrom: z.number(),
  addedDate: z.string().date(),
});

export type Favorite = z.infer<typeof favoriteSchema>;
export type PropertySummary = Omit<Favorite, 'addedDate'>;

/** Newest first. */
export const favoritesRecord: RecordDefinition<Favorite[]> = {
  key: 'favorites',
  schema: z.array(favoriteSchema),
  defaultValue: [],
};

export function useFavorites(): Favorite[] {
  return useRecordSelector(favoritesRecord, (favorites) => favorites);
}

export function useFavoriteCount(): number {
  return useFavorites().length;
}

interface FavoriteState {
  isFavorite: boolean;
  toggleFavorite: () => void;
}

export function useFavorite({ id, name, priceFrom }: PropertySummary): FavoriteState {
  const store = useUserStore();
  const isFavorite = useRecordSelector(favoritesRecord, (favorites) =>
    favorites.some((favorite) => favorite.id === id),
  );

  function toggleFavorite(): void {
    store.updateRecord(favoritesRecord, (favorites) => {
      const others = favorites.filter((favorite) => favorite.id !== id);
      return isFavorite ? others : [{ id, name, priceFrom, addedDate: getToday() }, ...others];
    });
  }

  return { isFavorite, toggleFavorite };
}
