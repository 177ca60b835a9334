import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import type { TextStyle } from 'react-native';

export const fontAssets = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold };

// Android ignores fontWeight for a font loaded at run time, so each weight is its own family.
const REGULAR = 'Inter_400Regular';
const MEDIUM = 'Inter_500Medium';
const SEMIBOLD = 'Inter_600SemiBold';
const BOLD = 'Inter_700Bold';

export const typography = {
  display: { fontFamily: BOLD, fontSize: 44, lineHeight: 52, letterSpacing: -1.2 },
  number: { fontFamily: BOLD, fontSize: 30, lineHeight: 36, letterSpacing: -0.6 },
  tabTitle: { fontFamily: BOLD, fontSize: 26, lineHeight: 32, letterSpacing: -0.5 },
  title: { fontFamily: BOLD, fontSize: 20, lineHeight: 25, letterSpacing: -0.3 },
  smallTitle: { fontFamily: BOLD, fontSize: 17, lineHeight: 21, letterSpacing: -0.3 },
  heading: { fontFamily: SEMIBOLD, fontSize: 17, lineHeight: 23, letterSpacing: -0.2 },
  button: { fontFamily: BOLD, fontSize: 16, lineHeight: 21 },
  input: { fontFamily: REGULAR, fontSize: 16 },
  rowTitle: { fontFamily: SEMIBOLD, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: REGULAR, fontSize: 15, lineHeight: 21 },
  bodyMedium: { fontFamily: MEDIUM, fontSize: 15, lineHeight: 20 },
  label: { fontFamily: SEMIBOLD, fontSize: 14, lineHeight: 18 },
  secondary: { fontFamily: MEDIUM, fontSize: 13, lineHeight: 18 },
  section: { fontFamily: SEMIBOLD, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: MEDIUM, fontSize: 12, lineHeight: 16 },
  badge: { fontFamily: SEMIBOLD, fontSize: 12, lineHeight: 16 },
  fieldLabel: {
    fontFamily: BOLD,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.4,
    textTransform: 'uppercase',
  },
  tiny: { fontFamily: SEMIBOLD, fontSize: 11, lineHeight: 14, letterSpacing: -0.1 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

const LARGE_VARIANTS: TextVariant[] = ['display', 'number', 'tabTitle', 'title', 'smallTitle'];

/** The factor up to which `variant` follows the system's text size. */
export function getMaxFontScale(variant: TextVariant): number {
  return LARGE_VARIANTS.includes(variant) ? 1.5 : 2;
}
