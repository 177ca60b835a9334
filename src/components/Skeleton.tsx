import type { ReactElement } from 'react';
import { View } from 'react-native';

import { makeStyles } from '../theme/makeStyles';
import { radii, sizes, spacing } from '../theme/metrics';
import { Card } from './Card';

export function Skeleton({ rowCount = 5 }: { rowCount?: number }): ReactElement {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.list}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} style={[styles.row, { opacity: 1 - index / (rowCount + 1) }]}>
          <View style={styles.tile} />
          <View style={styles.lines}>
            <View style={[styles.line, styles.titleLine]} />
            <View style={styles.line} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  list: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.lg },
  tile: {
    width: sizes.tile,
    height: sizes.tile,
    borderRadius: radii.tile,
    backgroundColor: colors.input,
  },
  lines: { flex: 1, gap: spacing.sm },
  line: { width: '40%', height: 10, borderRadius: radii.pill, backgroundColor: colors.input },
  titleLine: { width: '65%', height: 12, backgroundColor: colors.border },
}));
