import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerResult,
} from 'expo-image-picker';
import { v4 as generateUuid } from 'uuid';
import {
  CameraPermissionError,
  type AttachmentFile,
  type AttachmentSource,
  type PickOptions,
} from './AttachmentFiles';
import { getUnsentRoot, storeCopy } from './localCopies';
import { reencodePhoto } from './reencodePhoto';

export async function pickFiles(
  source: AttachmentSource,
  options: PickOptions,
): Promise<AttachmentFile[]> {
  switch (source) {
    case 'camera':
      if (!(await requestCameraPermissionsAsync()).granted) throw new CameraPermissionError();
      return storePhotos(await launchCameraAsync(), options);
    case 'photoLibrary':
      // The system's photo picker needs no permission.
      return storePhotos(
        await launchImageLibraryAsync({
          allowsMultipleSelection: true,
          orderedSelection: true,
          selectionLimit: options.maxCount,
        }),
        options,
      );
    case 'documents':
      return pickDocuments();
  }
}

async function pickDocuments(): Promise<AttachmentFile[]> {
  const contentType = 'application/pdf';
  const { assets } = await getDocumentAsync({
    type: contentType,
    multiple: true,
    copyToCacheDirectory: true,
  });
  return Promise.all((assets ?? []).map((asset) => storeFile(asset.uri, asset.name, contentType)));
}

async function storePhotos(
  { assets }: ImagePickerResult,
  { getPhotoName }: PickOptions,
): Promise<AttachmentFile[]> {
  const photoUris = (assets ?? []).map((asset) => asset.uri);
  const files: AttachmentFile[] = [];
  try {
    // One at a time: ten decoded photos do not fit in a low-end phone's memory.
    for (const [index, uri] of photoUris.entries()) {
      files.push(await storeFile(await reencodePhoto(uri), getPhotoName(index), 'image/jpeg'));
    }
    return files;
  } finally {
    // A file URI is the picker's copy in the app's cache, which still has its metadata.
    // A content URI is the user's original: Android returns one for an unknown media type.
    photoUris.filter((uri) => uri.startsWith('file:')).forEach((uri) => new File(uri).delete());
  }
}

async function storeFile(
  cacheUri: string,
  fileName: string,
  contentType: string,
): Promise<AttachmentFile> {
  const source = new File(cacheUri);
  const file = { id: generateUuid(), fileName, contentType, sizeBytes: source.size };
  await storeCopy(getUnsentRoot(), file, source);
  return file;
}
