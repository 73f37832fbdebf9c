import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useTheme, type ColorName } from '@/theme';

interface SpinnerProps {
  tone?: ColorName;
  size?: 'small' | 'large';
}

export function Spinner({ tone = 'primary', size = 'small' }: SpinnerProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <ActivityIndicator accessibilityLabel={t('ui.loading')} color={colors[tone]} size={size} />
  );
}
