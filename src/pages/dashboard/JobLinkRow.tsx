import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ArrowRight2 } from '../../components/icons';
import { ScalePressable } from '../../components/ScalePressable';
import { Text } from '../../components/Text';
import { useHasLargeText } from '../../components/useHasLargeText';
import { useIsCompact } from '../../components/useIsCompact';
import { sizes, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';

interface JobLinkRowProps {
  jobId: string;
  title: string;
  /** Share a line if they fit. Otherwise each has its own, so a long one cannot hide another. */
  captions: string[];
  leading?: ReactNode;
  /** Replaces the chevron. */
  trailing?: ReactNode;
}

const MAX_CAPTION_LINE_LENGTH = { compact: 32, regular: 40 };

/** A compact Dashboard row that opens its job. */
export function JobLinkRow({
  jobId,
  title,
  captions,
  leading,
  trailing,
}: JobLinkRowProps): ReactElement {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const maxLineLength = MAX_CAPTION_LINE_LENGTH[useIsCompact() ? 'compact' : 'regular'];
  const hasLargeText = useHasLargeText();
  const caption = captions.join(' · ');
  const captionLines = caption.length <= maxLineLength ? [caption] : captions;
  return (
    <ScalePressable
      label={`${title}, ${caption}`}
      onPress={() => navigation.navigate('JobDetail', { jobId })}
      style={styles.row}
    >
      {leading}
      <View style={styles.texts}>
        <Text variant="rowTitle" numberOfLines={3}>
          {title}
        </Text>
        {captionLines.map((line, index) => (
          <Text key={index} variant="caption" numberOfLines={hasLargeText ? 2 : 1}>
            {line}
          </Text>
        ))}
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
