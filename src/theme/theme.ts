import { createContext, use } from 'react';

import { type Colors, darkColors, lightColors } from './colors';

export type Tone = 'neutral' | 'accent' | 'info' | 'waiting' | 'success' | 'danger';

interface ToneColors {
  text: string;
  background: string;
  /** For bars, rings and other shapes that need a contrast of only 3:1. */
  graphic: string;
}

export interface Theme {
  isDark: boolean;
  colors: Colors;
  tones: Record<Tone, ToneColors>;
}

function createTheme(colors: Colors, isDark: boolean): Theme {
  return {
    isDark,
    colors,
    tones: {
      neutral: {
        text: colors.textSecondary,
        background: colors.input,
        graphic: colors.controlBorder,
      },
      accent: {
        text: colors.accentText,
        background: colors.accentBackground,
        graphic: colors.accent,
      },
      info: { text: colors.info, background: colors.infoBackground, graphic: colors.info },
      waiting: {
        text: colors.waiting,
        background: colors.waitingBackground,
        graphic: colors.waiting,
      },
      success: {
        text: colors.success,
        background: colors.successBackground,
        graphic: colors.success,
      },
      danger: { text: colors.danger, background: colors.dangerBackground, graphic: colors.danger },
    },
  };
}

export const lightTheme = createTheme(lightColors, false);
export const darkTheme = createTheme(darkColors, true);

/** A context, so that each `Text` does not subscribe to the device's appearance by itself. */
export const ThemeContext = createContext(lightTheme);

export function useTheme(): Theme {
  return use(ThemeContext);
}
