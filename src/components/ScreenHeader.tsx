import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { sizes, spacing } from '../theme/metrics';
import { ArrowLeft2 } from './icons';
import { RoundButton } from './RoundButton';
import { Text } from './Text';
import { useFitsOnLine } from './useFitsOnLine';

export interface ScreenHeaderProps {
  title?: string;
  subtitle?: string;
  /** Replaces the back button of a stack screen. */
  leading?: ReactNode;
  actions?: ReactNode;
}

const BUTTON_WIDTH = sizes.touchTarget + spacing.md;

const TITLE_VARIANTS = {
  tab: { regular: 'tabTitle', small: 'title' },
  stack: { regular: 'title', small: 'smallTitle' },
} as const;

function BackButton(): ReactElement {
  const navigation = useNavigation();
  return <RoundButton icon={ArrowLeft2} label="Back" onPress={() => navigation.goBack()} />;
}

export function ScreenHeader({
  variant,
  title,
  subtitle,
  leading,
  actions,
}: ScreenHeaderProps & { variant: 'tab' | 'stack' }): ReactElement {
  const isNarrow = useWindowDimensions().width < sizes.minRegularWidth;
  const leadingControl = leading ?? (variant === 'stack' && <BackButton />);
  const { regular, small } = TITLE_VARIANTS[variant];
  const buttonCount = [leadingControl, actions].filter(Boolean).length;
  const fitsOnLine = useFitsOnLine(title ?? '', regular, buttonCount * BUTTON_WIDTH);
  return (
    <View style={[styles.header, isNarrow && styles.narrowHeader]}>
      {leadingControl}
      <View style={styles.texts}>
        {title ? (
          <Text variant={fitsOnLine ? regular : small} role="heading" numberOfLines={2}>
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Text
            variant={isNarrow ? 'caption' : 'secondary'}
            numberOfLines={2}
            maxFontSizeMultiplier={1.5}
          >
            {subtitle}
          </Text>
        ) : null}
      </View>
      {actions ? <View style={styles.actions}>{actions}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.input, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  narrowHeader: { gap: spacing.sm },
  texts: { flex: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
