import type { TFunction } from 'i18next';
import { formatDecimal } from '@/lib/numberFormat';
import type { AttachmentFile } from '@/native/attachments/AttachmentFiles';

export function isPhoto(file: AttachmentFile): boolean {
  return file.contentType.startsWith('image/');
}

/** «412 КБ» or «1,5 МБ». */
export function formatFileSize(t: TFunction, sizeBytes: number): string {
  const kilobytes = Math.ceil(sizeBytes / 1024);
  return kilobytes < 1000
    ? t('help.attachments.kilobytes', { size: kilobytes })
    : t('help.attachments.megabytes', { size: formatDecimal(kilobytes / 1024, 1) });
}
