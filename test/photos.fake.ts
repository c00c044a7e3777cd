import type { Photos, PickedPhoto } from '../lib/photos/photos';

type FakePhotos = Photos & {
  /** What the camera or the library gives next. */
  nextPick: PickedPhoto | Promise<PickedPhoto>;
  temporary: Set<string>;
  kept: Set<string>;
};

export function createFakePhotos() {
  const fake: FakePhotos = {
    nextPick: { kind: 'picked', uri: 'cache/photo.jpg' },
    temporary: new Set(),
    kept: new Set(),

    pick: async () => {
      const picked = await fake.nextPick;
      if (picked.kind === 'picked') fake.temporary.add(picked.uri);
      return picked;
    },
    discard: async (uri) => void fake.temporary.delete(uri),
    keep: async (_, childId, file) => void fake.kept.add(fake.uriOf(childId, file)),
    remove: async (childId, file) => void fake.kept.delete(fake.uriOf(childId, file)),
    uriOf: (childId, file) => `${childId}/${file}`,
    sweep: async (childIds) => {
      fake.temporary.clear();
      fake.kept = new Set([...fake.kept].filter((uri) => childIds.includes(uri.split('/')[0])));
    },
  };
  return fake;
}
