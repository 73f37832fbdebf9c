import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { shareText } from '@/native/share';
import { IconButton } from '@/ui';
import { formatShareText } from '../calculationText';
import type { Calculation } from '../savedCalculations';

export function ShareButton({ calculation }: { calculation: Calculation }): ReactNode {
  const { t } = useTranslation();
  return (
    <IconButton
      icon="share-outline"
      variant="tonal"
      size="large"
      label={t('calculator.share')}
      onPress={() => shareText(formatShareText(t, calculation))}
    />
  );
}
