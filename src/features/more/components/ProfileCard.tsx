import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSavingsSummary } from '@/features/calculator';
import { formatDuration } from '@/features/offers';
import { useProfile } from '@/features/profile';
import { MONTHS_PER_YEAR } from '@/lib/calendarDate';
import { formatRubles } from '@/lib/numberFormat';
import { Card, Icon, Text } from '@/ui';

export function ProfileCard(): ReactNode {
  const { t } = useTranslation();
  const { name } = useProfile().profile;
  const subtitle = useMembershipText() ?? t('more.profile.prompt');
  const [initial] = name;

  return (
    <Card
      accessibilityLabel={[t('profile.title'), name, subtitle].filter(Boolean).join(', ')}
      onPress={() => router.navigate('/profile')}
      className="flex-row items-center gap-3"
    >
      <View className="h-[52px] w-[52px] items-center justify-center rounded-full bg-primary-container">
        {initial === undefined ? (
          <Icon name="person-outline" size={24} tone="onPrimaryContainer" />
        ) : (
          <Text variant="title" tone="onPrimaryContainer" allowFontScaling={false}>
            {initial.toUpperCase()}
          </Text>
        )}
      </View>
      <View className="flex-1">
        <Text variant="subtitle" numberOfLines={2}>
          {name || t('profile.title')}
        </Text>
        <Text variant="label" tone="onSurfaceVariant">
          {subtitle}
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} tone="onSurfaceSubtle" />
    </Card>
  );
}

/** «В НИС 5 лет · ≈ 2 055 925 ₽», or null until the profile has an entry date. */
function useMembershipText(): string | null {
  const { t } = useTranslation();
  const summary = useSavingsSummary();
  if (summary === null) return null;

  const { membershipMonths, savingsRub, isEstimate } = summary;
  const shownMonths =
    membershipMonths < MONTHS_PER_YEAR
      ? membershipMonths
      : membershipMonths - (membershipMonths % MONTHS_PER_YEAR);
  const duration =
    shownMonths === 0 ? t('more.profile.underMonth') : formatDuration(t, shownMonths);
  const membership = t('more.profile.membership', { duration });
  if (savingsRub === null) return membership;

  const amount = formatRubles(savingsRub);
  return `${membership} · ${isEstimate ? t('more.profile.estimate', { amount }) : amount}`;
}
