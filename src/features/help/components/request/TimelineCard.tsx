import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatDateTime } from '@/lib/dateFormat';
import { useToday } from '@/lib/useToday';
import { Card, Text, Timeline } from '@/ui';
import { parseRequestType } from '../../requestRules';
import type { StateStep } from '../../timeline';

interface TimelineCardProps {
  type: string;
  steps: StateStep[];
  /** The buttons that the current state allows. */
  actions: ReactNode;
}

export function TimelineCard({ type, steps, actions }: TimelineCardProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <Card className="gap-3">
      <Text variant="subtitle" accessibilityRole="header">
        {t(`help.types.${parseRequestType(type) ?? 'unknown'}`)}
      </Text>
      <Timeline
        steps={steps.map(({ state, status, at }) => ({
          label: t(`help.states.${state}`),
          status,
          time: at && formatDateTime(at, today),
        }))}
      />
      {actions !== null && (
        <View className="-mb-3 flex-row flex-wrap justify-between gap-x-4 border-t border-outline pt-1">
          {actions}
        </View>
      )}
    </Card>
  );
}
