import { Directory, File, Paths } from 'expo-file-system';
import type { AttachmentFile } from './AttachmentFiles';
import { getLocalFileName } from './localFileName';

/** The Expo modules leave their own copies in these when the app is killed during a selection. */
const PICKER_DIRECTORY_NAMES = ['DocumentPicker', 'ImageManipulator', 'ImagePicker'];

// A copy is stored at <root>/<attachment ID>/<file name>, under one of these two roots.

/** Holds picked files until they are delivered. The system never evicts them. */
export function getUnsentRoot(): Directory {
  return new Directory(Paths.document, 'attachments');
}

/** Holds files that can be downloaded again. */
export function getCacheRoot(): Directory {
  return new Directory(Paths.cache, 'attachments');
}

function listExistingRoots(): Directory[] {
  return [getUnsentRoot(), getCacheRoot()].filter((root) => root.exists);
}

/** Moves `source` under `root`, where it becomes the copy of `file`. */
export async function storeCopy(
  root: Directory,
  file: AttachmentFile,
  source: File,
): Promise<void> {
  const directory = new Directory(root, file.id);
  directory.create({ intermediates: true, idempotent: true });
  await source.move(new File(directory, getLocalFileName(file)), { overwrite: true });
}

export function findCopy(file: AttachmentFile): File | undefined {
  return listExistingRoots()
    .map((root) => new File(root, file.id, getLocalFileName(file)))
    .find((copy) => copy.exists);
}

export function getCopy(file: AttachmentFile): File {
  const copy = findCopy(file);
  if (copy === undefined) throw new Error(`No local copy of the attachment with id=${file.id}`);
  return copy;
}

export function moveFileToCache(fileId: string): void {
  const directory = new Directory(getUnsentRoot(), fileId);
  if (!directory.exists) return;
  const cacheRoot = getCacheRoot();
  cacheRoot.create({ idempotent: true });
  directory.moveSync(cacheRoot, { overwrite: true });
}

export function listFileIds(): string[] {
  return listExistingRoots().flatMap((root) => root.list().map((entry) => entry.name));
}

export function deleteFile(fileId: string): void {
  for (const root of listExistingRoots()) {
    const directory = new Directory(root, fileId);
    if (directory.exists) directory.delete();
  }
}

export function deleteAllFiles(): void {
  const pickerDirectories = PICKER_DIRECTORY_NAMES.map((name) => new Directory(Paths.cache, name));
  for (const directory of [getUnsentRoot(), getCacheRoot(), ...pickerDirectories]) {
    if (directory.exists) directory.delete();
  }
}
