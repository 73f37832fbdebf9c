import { createMemoryAttachmentFiles } from '../../dev/standIns/memoryAttachmentFiles';

/** `host.selectFiles` decides what a picker returns, and `host.openFile` records what was opened. */
export function createTestAttachmentFiles() {
  const host = {
    selectFiles: jest.fn().mockResolvedValue([]),
    createUri: ({ fileName }) => `file:///attachments/${fileName}`,
    openFile: jest.fn(),
  };
  return { ...createMemoryAttachmentFiles(host), host };
}
