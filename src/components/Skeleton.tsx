import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../theme/metrics';
import { Card } from './Card';
import { SkeletonBlock } from './SkeletonBlock';

export function Skeleton({ rowCount = 5 }: { rowCount?: number }): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.list}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} style={[styles.row, { opacity: 1 - index / (rowCount + 1) }]}>
          <SkeletonBlock width={sizes.tile} height={sizes.tile} radius="tile" />
          <View style={styles.lines}>
            <SkeletonBlock width="65%" height={12} color="border" />
            <SkeletonBlock width="40%" height={10} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.lg },
  lines: { flex: 1, gap: spacing.sm },
});
