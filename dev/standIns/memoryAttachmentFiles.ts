import { v4 as generateUuid } from 'uuid';
import type {
  AttachmentFile,
  AttachmentFiles,
  AttachmentSource,
} from '@/native/attachments/AttachmentFiles';

export interface MemoryFile {
  fileName: string;
  contentType: string;
  bytes: Uint8Array<ArrayBuffer>;
}

/** The parts that differ between the browser preview and a test. */
interface FileHost {
  selectFiles: (source: AttachmentSource) => Promise<MemoryFile[]>;
  createUri: (file: MemoryFile) => string;
  openFile: (file: MemoryFile) => void;
}

/** Creates `AttachmentFiles` that keep their copies in memory and transfer them with `fetch`. */
export function createMemoryAttachmentFiles(host: FileHost): AttachmentFiles {
  const copiesById = new Map<string, { file: MemoryFile; uri: string }>();

  function storeCopy(id: string, file: MemoryFile): AttachmentFile {
    copiesById.set(id, { file, uri: host.createUri(file) });
    return {
      id,
      fileName: file.fileName,
      contentType: file.contentType,
      sizeBytes: file.bytes.length,
    };
  }

  function getCopy(id: string): MemoryFile {
    const copy = copiesById.get(id);
    if (copy === undefined) throw new Error(`No local copy of the attachment with id=${id}`);
    return copy.file;
  }

  return {
    async pickFiles(source, { getPhotoName }) {
      const files = await host.selectFiles(source);
      return files.map((file, index) => {
        const fileName = source === 'documents' ? file.fileName : getPhotoName(index);
        return storeCopy(generateUuid(), { ...file, fileName });
      });
    },
    async uploadFile({ id, sizeBytes }, { url, headers, signal, onProgress }) {
      const response = await fetch(url, {
        method: 'PUT',
        headers,
        signal,
        body: getCopy(id).bytes,
      });
      onProgress(sizeBytes);
      return { status: response.status, body: await response.text() };
    },
    async downloadFile({ id, fileName, contentType, sizeBytes }, { url, headers, signal }) {
      const response = await fetch(url, { headers, signal });
      const bytes = new Uint8Array(await response.arrayBuffer());
      if (!response.ok || bytes.length !== sizeBytes) {
        throw new Error(`Download failed: status=${response.status}, length=${bytes.length}`);
      }
      storeCopy(id, { fileName, contentType, bytes });
    },
    findFileUri: ({ id }) => copiesById.get(id)?.uri ?? null,
    openFile: async ({ id }) => host.openFile(getCopy(id)),
    moveFileToCache: () => undefined,
    listFileIds: () => [...copiesById.keys()],
    deleteFile: (id) => void copiesById.delete(id),
    deleteAllFiles: () => copiesById.clear(),
  };
}
