import type { Directory, File } from 'expo-file-system';

/** `delete` throws when there is nothing to delete. */
export function deleteIfPresent(item: File | Directory): void {
  if (item.exists) item.delete();
}
