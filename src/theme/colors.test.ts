import { type Colors, darkColors, lightColors } from './colors';

const MIN_TEXT_CONTRAST = 4.5;

const TEXT_PAIRS: [keyof Colors, keyof Colors][] = [
  ['text', 'input'],
  ['textSecondary', 'background'],
  ['textSecondary', 'input'],
  ['accentText', 'background'],
  ['accentText', 'accentBackground'],
  ['success', 'successBackground'],
  ['danger', 'dangerBackground'],
  ['info', 'infoBackground'],
  ['waiting', 'waitingBackground'],
  ['onPrimary', 'primary'],
  ['onBadge', 'badge'],
  ['onTabBar', 'tabBarSelected'],
  ['onTabBarInactive', 'tabBar'],
];

/** WCAG 2 relative luminance of `#RRGGBB`. */
function getLuminance(color: string) {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(color.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return (
      sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

function getContrast(...colors: [string, string]) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s palette', (_name, colors) => {
  it.each(TEXT_PAIRS)('has readable %s on %s', (foreground, background) => {
    expect(getContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });
});
