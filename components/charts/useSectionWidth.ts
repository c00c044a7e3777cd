import { useWindowDimensions } from 'react-native';
import { sizes } from '../../constants/theme';

/** How far a section's content is from the left of the screen. */
export const SECTION_LEFT = sizes.edge + sizes.padding;

/** Sections span the screen, so a chart knows its width without waiting to be measured. */
export function useSectionWidth(): number {
  return useWindowDimensions().width - SECTION_LEFT - sizes.padding;
}
