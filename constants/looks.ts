import type Ionicons from '@expo/vector-icons/Ionicons';
import type { EntryType } from '../lib/entries/entry';
import { colors } from './theme';

export type IconName = keyof typeof Ionicons.glyphMap;

/** The icon and color by which a subject is known on every screen. */
export type Look = { icon: IconName; color: string };

export const TYPE_LOOKS: Record<EntryType, Look> = {
  meal: { icon: 'restaurant', color: colors.meal },
  supplement: { icon: 'flask', color: colors.supplement },
  sleep: { icon: 'moon', color: colors.sleep },
  behavior: { icon: 'heart', color: colors.behavior },
  activity: { icon: 'bicycle', color: colors.activity },
  bowel: { icon: 'water', color: colors.bowel },
};

export const ROUTINES_LOOK: Look = { icon: 'repeat', color: colors.routines };
export const PLUS_LOOK: Look = { icon: 'sparkles', color: colors.insights };
