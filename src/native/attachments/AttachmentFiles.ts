export type AttachmentSource = 'camera' | 'photoLibrary' | 'documents';

/** Describes a file without its path: iOS moves the app's directories on every update. */
export interface AttachmentFile {
  id: string;
  fileName: string;
  contentType: string;
  sizeBytes: number;
}

export interface PickOptions {
  /** The document picker cannot enforce this limit. */
  maxCount: number;
  /** Names the photo at `index` of the selection. */
  getPhotoName: (index: number) => string;
}

export interface TransferOptions {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  onProgress: (transferredBytes: number) => void;
}

export interface UploadResponse {
  status: number;
  body: string;
}

/** The system's pickers and the app's own copies of attachments. */
export interface AttachmentFiles {
  /**
   * Stores a copy of each file that the user selects; the list is empty after Cancel.
   * Rejects with `CameraPermissionError` without camera access.
   */
  pickFiles(source: AttachmentSource, options: PickOptions): Promise<AttachmentFile[]>;
  /** Returns the URI of the local copy, or null when there is none. */
  findFileUri(file: AttachmentFile): string | null;
  /** Sends the local copy as the body of a PUT. Resolves for any HTTP status. */
  uploadFile(file: AttachmentFile, options: TransferOptions): Promise<UploadResponse>;
  /** Stores a local copy. Rejects, and stores nothing, unless `file.sizeBytes` bytes arrive. */
  downloadFile(file: AttachmentFile, options: TransferOptions): Promise<void>;
  /** Passes the local copy to another app. */
  openFile(file: AttachmentFile): Promise<void>;
  /** Moves the copy of a delivered file to the cache, which is evictable and never backed up. */
  moveFileToCache(fileId: string): void;
  listFileIds(): string[];
  deleteFile(fileId: string): void;
  deleteAllFiles(): void;
}

export class CameraPermissionError extends Error {
  constructor() {
    super('The camera permission is not granted');
  }
}
