import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useProfile } from '@/features/profile';
import { formatDate } from '@/lib/dateFormat';
import { useToday } from '@/lib/useToday';
import { Text, TextButton } from '@/ui';

/** Says where the savings figure comes from and links to its field. */
export function SavingsNote({ onEditSavings }: { onEditSavings: () => void }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { knownSavingsDate } = useProfile().profile;
  const isEstimate = knownSavingsDate === null;

  return (
    <View className="-my-1.5 flex-row items-center gap-3">
      <Text variant="caption" tone="onSurfaceSubtle" className="flex-1">
        {isEstimate
          ? t('calculator.result.estimatedSavings')
          : t('calculator.result.knownSavings', { date: formatDate(knownSavingsDate, today) })}
      </Text>
      <TextButton
        label={t(isEstimate ? 'calculator.result.enterSavings' : 'calculator.result.changeSavings')}
        onPress={onEditSavings}
      />
    </View>
  );
}
