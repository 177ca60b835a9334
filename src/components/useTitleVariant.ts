import { useWindowDimensions } from 'react-native';

import { sizes } from '../theme/metrics';
import { MAX_TITLE_FONT_SCALE, type TextVariant, typography } from '../theme/typography';

const SMALLER_VARIANTS = { tabTitle: 'title', title: 'smallTitle' } as const;

/** The average width of a character of Inter Bold, as a fraction of the font size. */
const CHARACTER_WIDTH_RATIO = 0.51;

/** Returns `variant`, or the next smaller one if `title` would wrap beside `reservedWidth`. */
export function useTitleVariant(
  title: string,
  variant: keyof typeof SMALLER_VARIANTS,
  reservedWidth: number,
): TextVariant {
  const { width, fontScale } = useWindowDimensions();
  const fontSize = typography[variant].fontSize * Math.min(fontScale, MAX_TITLE_FONT_SCALE);
  const titleWidth = title.length * fontSize * CHARACTER_WIDTH_RATIO;
  const availableWidth = Math.min(width, sizes.maxContentWidth) - reservedWidth;
  return titleWidth <= availableWidth ? variant : SMALLER_VARIANTS[variant];
}
