import type { ReactNode } from 'react';
import { usePhotoUrl } from '@/api';
import { Photo } from '@/ui';
import type { Property } from '../queries';

interface CoverPhotoProps {
  property: Property;
  className: string;
}

export function CoverPhoto({ property, className }: CoverPhotoProps): ReactNode {
  const getPhotoUrl = usePhotoUrl();
  const [path] = property.photos;
  return (
    <Photo
      uri={path && getPhotoUrl(path, 'card')}
      fallbackIcon="business-outline"
      className={className}
    />
  );
}
