import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { Photos } from '../../lib/photos/photos';
import { pickPhoto } from '../../lib/photos/pickPhotoDevice';

/** localStorage holds only a few megabytes, so the preview keeps small copies. */
const PREVIEW_WIDTH = 480;

function keyOf(childId: string, file: string): string {
  return `photos/${childId}/${file}`;
}

async function discard(temporaryUri: string): Promise<void> {
  URL.revokeObjectURL(temporaryUri);
}

export const browserPhotos: Photos = {
  pick: (source) => pickPhoto(source, discard),
  discard,
  keep: async (temporaryUri, childId, file) => {
    const image = await ImageManipulator.manipulate(temporaryUri)
      .resize({ width: PREVIEW_WIDTH })
      .renderAsync();
    const { base64 } = await image.saveAsync({
      format: SaveFormat.JPEG,
      compress: 0.7,
      base64: true,
    });
    localStorage.setItem(keyOf(childId, file), `data:image/jpeg;base64,${base64}`);
  },
  remove: async (childId, file) => localStorage.removeItem(keyOf(childId, file)),
  uriOf: (childId, file) => localStorage.getItem(keyOf(childId, file)) ?? 'data:,',
  sweep: async (childIdsToKeep) => {
    for (const key of Object.keys(localStorage)) {
      const [folder, childId] = key.split('/');
      if (folder === 'photos' && !childIdsToKeep.includes(childId)) localStorage.removeItem(key);
    }
  },
};
