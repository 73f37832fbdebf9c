import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, IconTile, Text, Timeline } from '@/ui';
import { USUAL_STATES } from '../lookupProgress';
import type { LookupKind } from '../queries';

const KIND_ICONS = { agreement: 'document-text-outline', certificate: 'ribbon-outline' } as const;

/** Shows the steps that a result will have, before a number is submitted. */
export function LookupPreviewCard({ kind }: { kind: LookupKind }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card className="gap-4">
      <View className="flex-row items-center gap-3">
        <IconTile icon={KIND_ICONS[kind]} />
        <Text variant="label" tone="onSurfaceVariant" className="flex-1">
          {t(`lookups.${kind}.description`)}
        </Text>
      </View>
      <Timeline
        steps={USUAL_STATES[kind].map((state) => ({
          label: t(`lookups.steps.${state}`),
          status: 'upcoming',
        }))}
      />
    </Card>
  );
}
