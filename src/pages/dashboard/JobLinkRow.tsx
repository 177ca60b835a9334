import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ArrowRight2 } from '../../components/icons';
import { ScalePressable } from '../../components/ScalePressable';
import { Text } from '../../components/Text';
import { sizes, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';

interface JobLinkRowProps {
  jobId: string;
  title: string;
  caption: string;
  leading?: ReactNode;
  /** Replaces the chevron. */
  trailing?: ReactNode;
}

/** At the default text size. In a narrower window the caption wraps onto a second line. */
const MIN_SINGLE_LINE_WIDTH = 360;

/** A compact Dashboard row that opens its job. */
export function JobLinkRow({
  jobId,
  title,
  caption,
  leading,
  trailing,
}: JobLinkRowProps): ReactElement {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  return (
    <ScalePressable
      label={`${title}, ${caption}`}
      onPress={() => navigation.navigate('JobDetail', { jobId })}
      style={styles.row}
    >
      {leading}
      <View style={styles.texts}>
        <Text variant="rowTitle" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" numberOfLines={width < MIN_SINGLE_LINE_WIDTH * fontScale ? 2 : 1}>
          {caption}
        </Text>
      </View>
      {trailing ?? <ArrowRight2 size={16} color={colors.textSecondary} />}
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 11,
  },
  texts: { flex: 1 },
});
