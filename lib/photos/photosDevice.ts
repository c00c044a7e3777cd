import { Directory, File, Paths } from 'expo-file-system';
import { deleteIfPresent } from '../storage/filesDevice';
import type { Photos } from './photos';
import { pickPhoto } from './pickPhotoDevice';

/** The files in plugins/backupRules name this folder too. */
const PHOTO_FOLDER = 'photos';
/** Where expo-image-picker and expo-image-manipulator leave their copies. */
const CACHE_FOLDERS = ['ImagePicker', 'ImageManipulator'];

// Resolved at each use, because iOS moves the app's folder when the app is updated.
function photoAt(childId: string, file: string): File {
  return new File(Paths.document, PHOTO_FOLDER, childId, file);
}

async function discard(temporaryUri: string): Promise<void> {
  deleteIfPresent(new File(temporaryUri));
}

export const devicePhotos: Photos = {
  pick: (source) => pickPhoto(source, discard),
  discard,
  keep: async (temporaryUri, childId, file) => {
    const photo = photoAt(childId, file);
    photo.parentDirectory.create({ intermediates: true, idempotent: true });
    await new File(temporaryUri).copy(photo);
  },
  remove: async (childId, file) => deleteIfPresent(photoAt(childId, file)),
  uriOf: (childId, file) => photoAt(childId, file).uri,
  sweep: async (childIdsToKeep) => {
    for (const name of CACHE_FOLDERS) deleteIfPresent(new Directory(Paths.cache, name));
    const photos = new Directory(Paths.document, PHOTO_FOLDER);
    for (const folder of photos.exists ? photos.list() : []) {
      if (!childIdsToKeep.includes(folder.name)) folder.delete();
    }
  },
};
