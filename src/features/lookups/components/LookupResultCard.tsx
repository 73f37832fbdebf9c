import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatFullDate, formatShortDate } from '@/lib/dateFormat';
import { useToday } from '@/lib/useToday';
import { Card, IconTile, Notice, Text, Timeline, useAnnouncement } from '@/ui';
import { getLookupProgress } from '../lookupProgress';
import type { StatusLookup } from '../queries';

const STATUS_ICONS = {
  current: { icon: 'time', intent: 'info' },
  attention: { icon: 'alert-circle', intent: 'warning' },
  done: { icon: 'checkmark-circle', intent: 'success' },
} as const;

export function LookupResultCard({ lookup }: { lookup: StatusLookup }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { kind, state, stateLabel, updatedAt, note } = lookup;
  const { status, steps } = getLookupProgress(kind, state);
  useAnnouncement(stateLabel);

  return (
    <Card className="gap-4">
      <View accessible className="flex-row items-center gap-3">
        <IconTile {...STATUS_ICONS[state === 'signed' ? 'done' : status]} />
        <View className="flex-1">
          <Text variant="subtitle">{stateLabel}</Text>
          <Text variant="label" tone="onSurfaceSubtle">
            {t('lookups.updatedAt', { date: formatFullDate(updatedAt) })}
          </Text>
        </View>
      </View>
      {steps.length > 0 && (
        <Timeline
          steps={steps.map((step) => ({
            label: t(`lookups.steps.${step.state}`),
            status: step.status,
            time: step.state === state ? formatShortDate(updatedAt, today) : undefined,
          }))}
        />
      )}
      {note !== null && (
        <Notice
          intent={status === 'attention' ? 'warning' : 'neutral'}
          icon={null}
          message={note}
        />
      )}
    </Card>
  );
}
