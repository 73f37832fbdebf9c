import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { CameraPermissionError } from './AttachmentFiles';
import { deleteAllFiles, getCopy, listFileIds, moveFileToCache } from './localCopies';
import { pickFiles } from './pickFiles';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const OPTIONS = { maxCount: 10, getPhotoName: (index) => `Фото ${index + 1}.jpg` };

function createCacheFile(name, content) {
  const file = new File(Paths.cache, name);
  file.write(content);
  return file;
}

async function pickPhoto(size = { width: 800, height: 600 }) {
  const original = createCacheFile('original.heic', 'pixels and location');
  const image = {
    ...size,
    release: jest.fn(),
    saveAsync: async () => createCacheFile('encoded.jpg', 'pixels'),
  };
  const context = { resize: jest.fn(), release: jest.fn(), renderAsync: async () => image };
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ assets: [{ uri: original.uri }] });
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context);
  const [file] = await pickFiles('photoLibrary', OPTIONS);
  return { file, original, context };
}

test('the stored copy of a photo is the re-encoded one', async () => {
  const { file } = await pickPhoto();

  expect(await getCopy(file).text()).toBe('pixels');
  expect(file).toMatchObject({ fileName: 'Фото 1.jpg', contentType: 'image/jpeg', sizeBytes: 6 });
});

test("the picker's copy of a photo is deleted", async () => {
  const { original } = await pickPhoto();

  expect(original.exists).toBe(false);
});

test('the longer side of a large photo is reduced to 2560 pixels', async () => {
  const { context } = await pickPhoto({ width: 3000, height: 4000 });

  expect(context.resize).toHaveBeenCalledWith({ width: 1920 });
});

test('a picked file is outside the evictable cache until it is delivered', async () => {
  const { file } = await pickPhoto();
  expect(getCopy(file).uri).toContain(Paths.document.uri);

  moveFileToCache(file.id);
  expect(getCopy(file).uri).toContain(Paths.cache.uri);
});

test('deleting all files removes both unsent and delivered copies', async () => {
  await pickPhoto();
  moveFileToCache((await pickPhoto()).file.id);

  deleteAllFiles();

  expect(listFileIds()).toEqual([]);
});

test('canceling a picker gives no files', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await pickFiles('documents', OPTIONS)).toEqual([]);
});

test('a denied camera permission has its own error', async () => {
  jest.mocked(requestCameraPermissionsAsync).mockResolvedValue({ granted: false });

  await expect(pickFiles('camera', OPTIONS)).rejects.toThrow(CameraPermissionError);
});

test('deleting all files includes a photo that an interrupted selection left behind', () => {
  const photo = new File(Paths.cache, 'ImagePicker', 'photo.jpg');
  photo.parentDirectory.create();
  photo.write('pixels and location');

  deleteAllFiles();

  expect(photo.exists).toBe(false);
});
