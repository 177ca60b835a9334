import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { Columns } from '../../components/Columns';
import { Skeleton } from '../../components/Skeleton';
import { SkeletonBlock } from '../../components/SkeletonBlock';
import { sizes, spacing } from '../../theme/metrics';

const BAR_HEIGHTS = [34, 18, 50, 26, 42, 62, 18, 34];

export function DashboardSkeleton(): ReactElement {
  const countCard = (
    <Card variant="summary" style={styles.countCard}>
      <SkeletonBlock width={sizes.tile} height={sizes.tile} radius="tile" />
      <SkeletonBlock width={32} height={26} color="border" radius="small" />
      <SkeletonBlock width="85%" height={10} />
    </Card>
  );
  return (
    <>
      <Columns minColumnWidth={80}>
        {countCard}
        {countCard}
        {countCard}
      </Columns>
      <Card variant="summary" style={styles.chart}>
        {BAR_HEIGHTS.map((height, index) => (
          <SkeletonBlock key={index} width={22} height={height} radius="small" />
        ))}
      </Card>
      <Skeleton rowCount={3} />
    </>
  );
}

const styles = StyleSheet.create({
  countCard: { padding: spacing.card },
  chart: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-around',
    gap: 0,
    padding: spacing.xl,
    paddingHorizontal: spacing.sm,
  },
});
