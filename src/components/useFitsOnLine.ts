import { useWindowDimensions } from 'react-native';

import { sizes, spacing } from '../theme/metrics';
import { getMaxFontScale, type TextVariant, typography } from '../theme/typography';

/** The average width of a character of Inter, as a fraction of the font size. */
const CHARACTER_WIDTH_RATIO = 0.51;

/**
 * Estimates whether `text` fits on one line between the screen margins, beside other content of
 * `reservedWidth`. Measuring it would lay the screen out twice, with a visible jump.
 */
export function useFitsOnLine(text: string, variant: TextVariant, reservedWidth: number): boolean {
  const { width, fontScale } = useWindowDimensions();
  const fontSize = typography[variant].fontSize * Math.min(fontScale, getMaxFontScale(variant));
  const contentWidth = Math.min(width - 2 * spacing.screen, sizes.maxContentWidth);
  return text.length * fontSize * CHARACTER_WIDTH_RATIO <= contentWidth - reservedWidth;
}
