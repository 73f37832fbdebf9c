import type { AttachmentSource } from '@/native/attachments/AttachmentFiles';
import { createMemoryAttachmentFiles, type MemoryFile } from './memoryAttachmentFiles';

/** Attachments in the browser preview: a file input and downloads. A reload drops unsent files. */
export const browserAttachmentFiles = createMemoryAttachmentFiles({
  selectFiles,
  createUri,
  openFile,
});

async function selectFiles(source: AttachmentSource): Promise<MemoryFile[]> {
  const input = document.createElement('input');
  input.type = 'file';
  input.multiple = source !== 'camera';
  input.accept = source === 'documents' ? 'application/pdf' : 'image/jpeg,image/png,image/webp';
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  return Promise.all(
    Array.from(input.files ?? [], async (file) => ({
      fileName: file.name,
      contentType: file.type,
      bytes: new Uint8Array(await file.arrayBuffer()),
    })),
  );
}

function createUri({ bytes, contentType }: MemoryFile): string {
  return URL.createObjectURL(new Blob([bytes], { type: contentType }));
}

function openFile(file: MemoryFile): void {
  const link = document.createElement('a');
  link.href = createUri(file);
  link.download = file.fileName;
  link.click();
}
