import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { shrunkEdge, type Photos, type PhotoSource, type PickedPhoto } from './photos';

export async function pickPhoto(
  source: PhotoSource,
  discard: Photos['discard'],
): Promise<PickedPhoto> {
  if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) {
    return { kind: 'refused' };
  }

  const launch = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
  const result = await launch({ mediaTypes: ['images'] });
  if (result.canceled) return { kind: 'cancelled' };

  const [original] = result.assets;
  try {
    return { kind: 'picked', uri: await shrinkToJpeg(original.uri) };
  } finally {
    // The picker's copy is full size and may hold the place where it was taken.
    await discard(original.uri);
  }
}

/** A small photo is encoded again too, which drops its metadata. */
async function shrinkToJpeg(uri: string): Promise<string> {
  const editor = ImageManipulator.manipulate(uri);
  const upright = await editor.renderAsync();
  const edge = shrunkEdge(upright);
  const image = edge ? await editor.resize(edge).renderAsync() : upright;
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.8 });
  // A full-size bitmap is too large to leave to the garbage collector on a small phone.
  for (const held of new Set([editor, upright, image])) held.release();
  return saved.uri;
}
