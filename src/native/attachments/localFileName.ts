import type { AttachmentFile } from './AttachmentFiles';

const EXTENSIONS_BY_CONTENT_TYPE: Record<string, string> = {
  'application/pdf': '.pdf',
  'image/jpeg': '.jpg',
  'image/png': '.png',
  'image/webp': '.webp',
};

/** File systems allow 255 bytes in a name, and a Cyrillic letter takes two. */
const MAX_STEM_LENGTH = 100;

/**
 * Returns the name of a file's local copy. It has no path separators and none of the characters
 * that Android rejects in a URI, and its extension tells iOS which apps can open it.
 */
export function getLocalFileName(file: Pick<AttachmentFile, 'fileName' | 'contentType'>): string {
  const stem = file.fileName
    .normalize()
    .replace(/\.[a-z]+$/i, '')
    .replace(/[^\wа-яё-]+/gi, '_')
    .slice(0, MAX_STEM_LENGTH);
  return (stem || '_') + (EXTENSIONS_BY_CONTENT_TYPE[file.contentType] ?? '');
}
