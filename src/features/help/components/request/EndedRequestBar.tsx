import { router } from 'expo-router';
import { useSyncExternalStore, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUserStore } from '@/storage';
import { ActionBar, Button, Text } from '@/ui';
import { parseRequestType } from '../../requestRules';
import { getDraftHref, getNewRequestHref } from '../../routes';
import type { SentRequest } from '../../store/records';
import { moveUnsentContentsToDraft } from '../../store/requestDrafts';
import { listUnsentContents } from '../../store/unsentReplies';

/** Replaces the composer, and offers a new request for what was written but not delivered. */
export function EndedRequestBar({ request }: { request: SentRequest }): ReactNode {
  const { t } = useTranslation();
  const store = useUserStore();
  const hasUnsentContents = useSyncExternalStore(
    store.subscribe,
    () => listUnsentContents(store, request.id).length > 0,
  );
  const endState = request.state === 'closed' ? 'closed' : 'completed';

  return (
    <ActionBar>
      <Text variant="label" tone="onSurfaceVariant" className="text-center">
        {t(`help.request.ended.${hasUnsentContents ? 'unsent' : endState}`)}
      </Text>
      {hasUnsentContents ? (
        <Button
          label={t('help.request.ended.sendAsNew')}
          onPress={() => router.navigate(getDraftHref(moveUnsentContentsToDraft(store, request)))}
        />
      ) : (
        <Button
          variant="secondary"
          label={t('help.request.ended.createNew')}
          onPress={() => router.navigate(getNewRequestHref(parseRequestType(request.type)))}
        />
      )}
    </ActionBar>
  );
}
