import type { TextStyle } from 'react-native';
import type { ChildColor } from '../lib/children/child';

export const colors = {
  background: '#1D2729',
  section: '#2B3739',
  row: '#222E30',
  text: '#EADFD2',
  quiet: '#A9B8BA',
  outline: '#7C8C8F',
  primary: '#82CBC6',
  onPrimary: '#10292A',
  error: '#F2B3A3',
  backdrop: 'rgba(0, 0, 0, 0.6)',
  meal: '#B7DF9F',
  supplement: '#9CDDC8',
  sleep: '#AEBAF5',
  behavior: '#F3BA93',
  activity: '#E5D39B',
  bowel: '#DBABDF',
  insights: '#96D5EA',
  routines: '#E5D39B',
};

export const childColors: Record<ChildColor, string> = {
  teal: colors.primary,
  green: colors.meal,
  blue: colors.sleep,
  peach: colors.behavior,
  sand: colors.activity,
  lilac: colors.bowel,
};

export const sizes = { gap: 8, padding: 16, edge: 4, radius: 10, touch: 44 };

export const TITLE_FONT = 'Nunito_700Bold';

export const typography = {
  title: { fontFamily: TITLE_FONT, fontSize: 24, color: colors.text },
  figure: { fontFamily: TITLE_FONT, fontSize: 22, color: colors.text },
  button: { fontFamily: TITLE_FONT, fontSize: 17, color: colors.text },
  body: { fontSize: 16, lineHeight: 22, color: colors.text },
  small: { fontSize: 13, lineHeight: 18, color: colors.text },
  quiet: { fontSize: 13, lineHeight: 18, color: colors.quiet },
} satisfies Record<string, TextStyle>;
