import { uploadAttachment } from './fileTransfers';

const FILE = { id: 'file', fileName: 'Скан.pdf', contentType: 'application/pdf', sizeBytes: 100 };

/** Starts an upload that stays pending until the test answers it or its signal aborts. */
function startUpload() {
  const transfer = {};
  const uploadFile = (_file, options) =>
    new Promise((resolve, reject) => {
      Object.assign(transfer, options, { sendResponse: resolve });
      options.signal.addEventListener('abort', () => reject(new Error('Aborted')));
    });
  const dependencies = {
    apiUrl: 'https://api.example',
    store: { deviceId: 'device' },
    attachmentFiles: { uploadFile },
  };
  const controls = { signal: new AbortController().signal, onProgress: jest.fn() };
  const outcome = uploadAttachment(dependencies, 'request', FILE, controls).then(
    () => 'uploaded',
    (error) => (error.isRetryable ? 'retryable' : 'refused'),
  );
  return { transfer, outcome };
}

beforeEach(() => jest.useFakeTimers({ doNotFake: [] }));
afterEach(() => jest.useRealTimers());

test('an upload with no progress for 60 seconds is aborted', async () => {
  const { outcome } = startUpload();

  jest.advanceTimersByTime(60_000);

  expect(await outcome).toBe('retryable');
});

test('an upload that makes progress has no time limit', async () => {
  const { transfer, outcome } = startUpload();

  for (let transferredBytes = 1; transferredBytes <= 100; transferredBytes++) {
    jest.advanceTimersByTime(59_000);
    transfer.onProgress(transferredBytes);
  }
  transfer.sendResponse({ status: 204, body: '' });

  expect(await outcome).toBe('uploaded');
});

test("a captive portal's status 200 does not count as an upload", async () => {
  const { transfer, outcome } = startUpload();

  transfer.sendResponse({ status: 200, body: '<html>' });

  expect(await outcome).toBe('retryable');
});
