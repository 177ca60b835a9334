import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Columns } from '../../components/Columns';
import { Skeleton } from '../../components/Skeleton';
import { SkeletonBlock } from '../../components/SkeletonBlock';
import { sizes, spacing } from '../../theme/metrics';

export function JobSkeleton(): ReactElement {
  const summaryField = (
    <View style={styles.field}>
      <SkeletonBlock width="50%" height={10} />
      <SkeletonBlock width="85%" height={14} color="border" />
      <SkeletonBlock width="65%" height={10} />
    </View>
  );
  return (
    <>
      <Card variant="summary">
        <SkeletonBlock width={100} height={24} />
        <SkeletonBlock height={5} color="border" />
        <Columns minColumnWidth={72}>
          {summaryField}
          {summaryField}
          {summaryField}
        </Columns>
      </Card>
      <SkeletonBlock height={sizes.touchTarget} color="surface" />
      <Skeleton rowCount={3} />
    </>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.sm } });
