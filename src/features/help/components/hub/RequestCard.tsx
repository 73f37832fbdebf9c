import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatDateTime } from '@/lib/dateFormat';
import { useToday } from '@/lib/useToday';
import { Badge, Card, Text, type IconName, type Intent } from '@/ui';
import { parseRequestType, type DisplayState } from '../../requestRules';
import type { RequestSummary } from '../../requestSummaries';
import { getDraftHref, getRequestHref } from '../../routes';
import { useSendProgress } from '../../sync/HelpSyncProvider';

const BADGES_BY_STATE: Record<DisplayState, { intent: Intent; icon?: IconName }> = {
  draft: { intent: 'neutral', icon: 'create-outline' },
  queued: { intent: 'neutral', icon: 'time-outline' },
  refused: { intent: 'error', icon: 'alert-circle-outline' },
  sent: { intent: 'info' },
  in_review: { intent: 'info' },
  in_progress: { intent: 'info' },
  documents_needed: { intent: 'warning' },
  completed: { intent: 'success' },
  closed: { intent: 'neutral' },
  unknown: { intent: 'neutral' },
};

export function RequestCard({ summary }: { summary: RequestSummary }): ReactNode {
  const { t } = useTranslation();
  const { id, state, lastMessage, isUnread } = summary;
  const title = t(`help.types.${parseRequestType(summary.type) ?? 'unknown'}`);
  const stateLabel = t(`help.states.${state}`);
  const preview =
    lastMessage?.text || lastMessage?.attachments[0]?.fileName || t('help.list.noText');
  const caption = useCaption(summary);
  const isEditable = state === 'draft' || state === 'refused';
  const hasRefusal = state === 'refused' || summary.unsentReplyState === 'refused';
  const labelParts = [title, stateLabel, isUnread && t('help.list.unread'), caption, preview];

  return (
    <Card
      accessibilityLabel={labelParts.filter(Boolean).join(', ')}
      onPress={() => router.navigate(isEditable ? getDraftHref(id) : getRequestHref(id))}
      className="gap-1.5"
    >
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
        <Text weight="semibold">{title}</Text>
        <Badge label={stateLabel} {...BADGES_BY_STATE[state]} />
      </View>
      <View className="flex-row items-center gap-3">
        <Text
          variant="label"
          tone={isUnread ? 'onSurface' : 'onSurfaceVariant'}
          numberOfLines={1}
          className="flex-1"
        >
          {preview.replace(/\s+/g, ' ')}
        </Text>
        {isUnread && <View className="h-2.5 w-2.5 rounded-full bg-primary" />}
      </View>
      <Text variant="caption" tone={hasRefusal ? 'error' : 'onSurfaceSubtle'}>
        {caption}
      </Text>
    </Card>
  );
}

function useCaption({ id, state, number, updatedAtMs, unsentReplyState }: RequestSummary): string {
  const { t } = useTranslation();
  const time = formatDateTime(updatedAtMs, useToday());
  const isSending = useSendProgress(id) !== null;
  if (state === 'queued') return t(isSending ? 'help.list.sending' : 'help.list.queued');
  if (state === 'refused') return t('help.list.refused');
  if (unsentReplyState !== null) return t(`help.list.unsentReply.${unsentReplyState}`);
  return number === null
    ? t('help.list.draftTime', { time })
    : t('help.list.numberAndTime', { number, time });
}
