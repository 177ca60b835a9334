import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ArrowRight2 } from '../../components/icons';
import { ScalePressable } from '../../components/ScalePressable';
import { Text } from '../../components/Text';
import { useFitsOnLine } from '../../components/useFitsOnLine';
import { useHasLargeText } from '../../components/useHasLargeText';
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

/** The card's padding, the checkbox or tile, and the chevron. */
const WIDTH_BESIDE_TEXT = 100;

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
  const hasLargeText = useHasLargeText();
  const caption = captions.join(' · ');
  const captionLines = useFitsOnLine(caption, 'caption', WIDTH_BESIDE_TEXT) ? [caption] : captions;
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
