import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../theme/metrics';
import { ArrowLeft2 } from './icons';
import { RoundButton } from './RoundButton';
import { Text } from './Text';

export interface ScreenHeaderProps {
  title?: string;
  subtitle?: string;
  /** Replaces the back button of a stack screen. */
  leading?: ReactNode;
  actions?: ReactNode;
}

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
  return (
    <View style={styles.header}>
      {leading ?? (variant === 'stack' && <BackButton />)}
      <View style={styles.texts}>
        {title ? (
          <Text variant={variant === 'tab' ? 'tabTitle' : 'title'} role="heading" numberOfLines={2}>
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Text variant="secondary" numberOfLines={2} maxFontSizeMultiplier={1.5}>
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
  texts: { flex: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
