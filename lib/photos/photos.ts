const MAX_PHOTO_EDGE = 1600;

export type PhotoSource = 'camera' | 'library';

export type PickedPhoto =
  { kind: 'picked'; uri: string } | { kind: 'cancelled' } | { kind: 'refused' };

export type Photos = {
  /** Gives a temporary copy, which lasts until it is discarded. */
  pick: (source: PhotoSource) => Promise<PickedPhoto>;
  discard: (temporaryUri: string) => Promise<void>;
  /** Copies it into the child's folder. The temporary copy stays, in case the save must be retried. */
  keep: (temporaryUri: string, childId: string, file: string) => Promise<void>;
  remove: (childId: string, file: string) => Promise<void>;
  uriOf: (childId: string, file: string) => string;
  /** Removes every temporary copy, and the folder of every child who is not listed. */
  sweep: (childIdsToKeep: string[]) => Promise<void>;
};

type Size = { width: number; height: number };

/** The one edge to resize to, or null for a photo that is small enough already. */
export function shrunkEdge({ width, height }: Size): Partial<Size> | null {
  if (Math.max(width, height) <= MAX_PHOTO_EDGE) return null;
  return width >= height ? { width: MAX_PHOTO_EDGE } : { height: MAX_PHOTO_EDGE };
}
