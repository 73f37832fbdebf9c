import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { playSelectionHaptic } from '@/native/haptics';
import { IconButton } from '@/ui';
import { useFavorite, type PropertySummary } from '../favorites';

interface FavoriteButtonProps {
  property: PropertySummary;
  variant?: 'surface' | 'plain';
  className?: string;
}

export function FavoriteButton({
  property,
  variant = 'surface',
  className,
}: FavoriteButtonProps): ReactNode {
  const { t } = useTranslation();
  const { isFavorite, toggleFavorite } = useFavorite(property);
  return (
    <IconButton
      variant={variant}
      icon={isFavorite ? 'heart' : 'heart-outline'}
      tone={isFavorite ? 'error' : 'onSurface'}
      label={t(`catalog.favorites.${isFavorite ? 'remove' : 'add'}`, { name: property.name })}
      onPress={() => {
        playSelectionHaptic();
        toggleFavorite();
      }}
      className={className}
    />
  );
}
