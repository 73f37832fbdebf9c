import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatFullDate } from '@/lib/dateFormat';
import { Text } from '@/ui';
import type { SentRequest } from '../../store/records';

interface FileExpiryNoteProps {
  request: SentRequest;
  areFilesExpired: boolean;
}

export function FileExpiryNote({ request, areFilesExpired }: FileExpiryNoteProps): ReactNode {
  const { t } = useTranslation();
  const { filesExpireAt, fileRetentionDays } = request;
  const status = areFilesExpired ? 'expired' : 'scheduled';
  return (
    <Text variant="caption" tone="onSurfaceSubtle" className="px-1 text-center">
      {filesExpireAt === null
        ? t('help.request.fileExpiry.open', { count: fileRetentionDays })
        : t(`help.request.fileExpiry.${status}`, { date: formatFullDate(filesExpireAt) })}
    </Text>
  );
}
