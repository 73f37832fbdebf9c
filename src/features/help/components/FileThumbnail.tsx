import type { ReactNode } from 'react';
import type { AttachmentFile } from '@/native/attachments/AttachmentFiles';
import { IconTile, Photo } from '@/ui';
import { isPhoto } from '../fileFormat';

interface FileThumbnailProps {
  file: AttachmentFile;
  /** The URI of the local copy, if there is one. */
  uri: string | null;
}

export function FileThumbnail({ file, uri }: FileThumbnailProps): ReactNode {
  if (!isPhoto(file)) return <IconTile icon="document-text-outline" />;
  if (uri === null) return <IconTile icon="image-outline" />;
  return <Photo uri={uri} className="h-11 w-11 rounded-control" />;
}
