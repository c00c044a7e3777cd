import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchCameraAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { devicePhotos } from '../../lib/photos/photosDevice';

jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

function pickersCopy() {
  const file = new File(Paths.cache, 'ImagePicker', 'original.jpg');
  file.create({ intermediates: true, overwrite: true });
  return file;
}

function cameraGives(size, { granted = true } = {}) {
  const original = pickersCopy();
  const image = {
    ...size,
    saveAsync: jest.fn(async () => ({ uri: 'file:///encoded.jpg' })),
    release: jest.fn(),
  };
  const editor = {
    resize: jest.fn().mockReturnThis(),
    renderAsync: async () => image,
    release: jest.fn(),
  };
  requestCameraPermissionsAsync.mockResolvedValue({ granted });
  launchCameraAsync.mockResolvedValue({ canceled: false, assets: [{ uri: original.uri }] });
  ImageManipulator.manipulate.mockReturnValue(editor);
  return { original, image, editor };
}

function isKept(childId) {
  return new File(devicePhotos.uriOf(childId, 'a.jpg')).exists;
}

test.each([
  [{ width: 4000, height: 3000 }, { width: 1600 }],
  [{ width: 3000, height: 4000 }, { height: 1600 }],
])('a photo of %j is shrunk to %j', async (size, edge) => {
  const { editor } = cameraGives(size);

  await devicePhotos.pick('camera');

  expect(editor.resize).toHaveBeenCalledWith(edge);
});

test('a small photo is encoded again as JPEG, but not enlarged', async () => {
  const { editor, image } = cameraGives({ width: 800, height: 600 });

  await devicePhotos.pick('camera');

  expect(editor.resize).not.toHaveBeenCalled();
  expect(image.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
});

test("the picker's full-size copy is deleted", async () => {
  const { original } = cameraGives({ width: 800, height: 600 });

  await devicePhotos.pick('camera');

  expect(original.exists).toBe(false);
});

test('a camera without permission is reported as refused', async () => {
  cameraGives({}, { granted: false });

  expect(await devicePhotos.pick('camera')).toEqual({ kind: 'refused' });
});

test("a photo is found in the app's folder wherever that has moved", () => {
  const moved = jest.spyOn(Paths, 'document', 'get').mockReturnValue('file:///moved/');

  expect(devicePhotos.uriOf('mina', 'a.jpg')).toBe('file:///moved/photos/mina/a.jpg');

  moved.mockRestore();
});

test('removing a photo that is already gone is no error', async () => {
  await expect(devicePhotos.remove('mina', 'gone.jpg')).resolves.toBeUndefined();
});

test("a sweep keeps only the listed children's photos", async () => {
  await devicePhotos.keep(pickersCopy().uri, 'mina', 'a.jpg');
  await devicePhotos.keep(pickersCopy().uri, 'theo', 'a.jpg');

  await devicePhotos.sweep(['theo']);

  expect([isKept('mina'), isKept('theo')]).toEqual([false, true]);
});
