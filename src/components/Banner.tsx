import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { ArrowRight2, type Icon } from './icons';
import { ScalePressable } from './ScalePressable';
import { Text } from './Text';

interface BannerProps {
  icon: Icon;
  title: string;
  message?: string;
  tone?: 'neutral' | 'danger';
  onPress?(): void;
}

/** A banner is pinned, so its height is taken from the content. */
const MAX_FONT_SCALE = 1.4;

const TONE_COLORS = {
  neutral: { background: 'tabBar', title: 'onTabBar', message: 'onTabBarInactive' },
  danger: { background: 'dangerBackground', title: 'danger', message: 'danger' },
} as const;

export function Banner({
  icon: BannerIcon,
  title,
  message,
  tone = 'neutral',
  onPress,
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  const colorNames = TONE_COLORS[tone];
  const style = [styles.banner, { backgroundColor: colors[colorNames.background] }];
  const content = (
    <>
      <BannerIcon size={18} color={colors[colorNames.title]} />
      <View style={styles.texts}>
        <Text variant="section" color={colorNames.title} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {title}
        </Text>
        {message ? (
          <Text
            variant="secondary"
            color={colorNames.message}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.message}
          >
            {message}
          </Text>
        ) : null}
      </View>
    </>
  );

  if (!onPress) {
    return (
      <View accessible role="status" aria-live="polite" style={style}>
        {content}
      </View>
    );
  }
  return (
    <ScalePressable
      label={message ? `${title}, ${message}` : title}
      onPress={onPress}
      style={style}
    >
      {content}
      <ArrowRight2 size={16} color={colors[colorNames.title]} />
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
  },
  texts: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  message: { flexShrink: 1 },
});
