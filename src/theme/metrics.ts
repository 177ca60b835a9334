export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 28, screen: 20, card: 14 };

export const radii = { small: 6, tile: 12, card: 16, summary: 22, sheet: 28, pill: 999 };

export const sizes = {
  button: 56,
  input: 52,
  touchTarget: 44,
  chip: 36,
  tile: 38,
  tabBar: 62,
  minRegularWidth: 360,
  maxFormWidth: 440,
  maxDialogWidth: 540,
  maxDialogHeight: 720,
  maxContentWidth: 640,
};

export const DISABLED_OPACITY = 0.45;
