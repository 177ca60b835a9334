import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing } from '../theme/metrics';
import { type Tone, useTheme } from '../theme/theme';
import { Danger, type Icon, InfoCircle, TickCircle } from './icons';
import { ScalePressable } from './ScalePressable';
import { Text } from './Text';
import { useIsCompact } from './useIsCompact';

interface NoticeProps {
  message: string;
  tone?: Tone;
  title?: string;
  action?: { label: string; onPress(): void };
}

const TONE_ICONS: Partial<Record<Tone, Icon>> = { danger: Danger, success: TickCircle };

export function Notice({ message, tone = 'info', title, action }: NoticeProps): ReactElement {
  const { colors, tones } = useTheme();
  const { background, text: color } = tones[tone];
  // The neutral background is nearly the screen's.
  const borderColor = tone === 'neutral' ? colors.border : background;
  const NoticeIcon = TONE_ICONS[tone] ?? InfoCircle;
  const isActionBelow = useIsCompact() && action !== undefined;
  return (
    <View style={[styles.notice, { backgroundColor: background, borderColor }]}>
      <NoticeIcon size={18} color={color} />
      <View style={[styles.body, !isActionBelow && styles.row]}>
        <View
          accessible
          role={tone === 'danger' ? 'alert' : undefined}
          aria-live="polite"
          style={[styles.texts, isActionBelow ? styles.textsAboveAction : styles.fill]}
        >
          {title ? (
            <Text variant="label" style={{ color }}>
              {title}
            </Text>
          ) : null}
          <Text variant="secondary" style={{ color }}>
            {message}
          </Text>
        </View>
        {action && (
          <ScalePressable
            label={action.label}
            onPress={action.onPress}
            style={[styles.action, !isActionBelow && styles.sideAction]}
          >
            <Text variant="label" style={{ color }}>
              {action.label}
            </Text>
          </ScalePressable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radii.tile,
  },
  body: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  fill: { flex: 1 },
  texts: { paddingVertical: spacing.md },
  textsAboveAction: { paddingBottom: 0 },
  sideAction: { maxWidth: '40%' },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    justifyContent: 'center',
  },
});
