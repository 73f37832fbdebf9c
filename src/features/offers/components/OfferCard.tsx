import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatDate } from '@/lib/dateFormat';
import { formatPercent, formatRubles } from '@/lib/numberFormat';
import { useToday } from '@/lib/useToday';
import { Badge, Card, Divider, KeyValueRow, Text, TextButton } from '@/ui';
import { formatDuration } from '../formatDuration';
import type { BankOffer } from '../offerRules';

export function OfferCard({ offer }: { offer: BankOffer }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { id, bankName, program, validFrom, validTo } = offer;
  const rate = formatPercent(offer.ratePct);

  return (
    <Card className="gap-3">
      <View className="flex-row gap-4">
        <View className="flex-1 gap-1">
          <Text variant="subtitle" accessibilityRole="header">
            {bankName}
          </Text>
          {program === 'family' && (
            <Badge intent="info" icon="people" label={t('offers.familyBadge')} />
          )}
          <Text variant="label" tone="onSurfaceSubtle">
            {t([`offers.audience.${program}`, 'offers.audience.other'])}
          </Text>
        </View>
        <View accessible className="items-end">
          <Text variant="title" weight="bold">
            {rate}
          </Text>
          <Text variant="caption" tone="onSurfaceSubtle">
            {t('offers.annualRate')}
          </Text>
        </View>
      </View>
      <View className="gap-1.5">
        <KeyValueRow label={t('offers.maxLoan')} value={formatRubles(offer.maxLoanRub)} />
        <KeyValueRow
          label={t('offers.minDownPayment')}
          value={t('offers.minDownPaymentValue', { percent: formatPercent(offer.minDownPct) })}
        />
        <KeyValueRow label={t('offers.maxTerm')} value={formatDuration(t, offer.maxTermMonths)} />
      </View>
      <Divider />
      <View className="-mb-2.5 -mt-1.5 flex-row items-center gap-4">
        <Text variant="caption" tone="onSurfaceSubtle" className="flex-1">
          {validTo === null
            ? t('offers.validFrom', { date: formatDate(validFrom, today) })
            : t('offers.validTo', { date: formatDate(validTo, today) })}
        </Text>
        <TextButton
          label={t('offers.calculate')}
          accessibilityLabel={t('offers.calculateLabel', { bankName, rate })}
          onPress={() => router.dismissTo({ pathname: '/calculator', params: { offerId: id } })}
        />
      </View>
    </Card>
  );
}
