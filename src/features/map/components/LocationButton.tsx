import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { requestCoarseLocation } from '@/native/location';
import { shadows } from '@/theme';
import { IconButton, Spinner, useToast } from '@/ui';
import type { Coordinates } from '../protocol';

interface LocationButtonProps {
  /** Receives null when the location is denied or unavailable. */
  onResult: (location: Coordinates | null) => void;
}

export function LocationButton({ onResult }: LocationButtonProps): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const [isLocating, setIsLocating] = useState(false);

  async function locateUser(): Promise<void> {
    setIsLocating(true);
    const result = await requestCoarseLocation();
    setIsLocating(false);
    if (result.status === 'found') return onResult(result);
    showToast(t(`map.location.${result.status}`), { intent: 'info' });
    onResult(null);
  }

  return (
    <View
      className="absolute right-4 top-3 h-11 w-11 items-center justify-center rounded-full bg-surface"
      style={shadows.floating}
    >
      {isLocating ? (
        <Spinner />
      ) : (
        <IconButton icon="navigate-outline" label={t('map.location.button')} onPress={locateUser} />
      )}
    </View>
  );
}
