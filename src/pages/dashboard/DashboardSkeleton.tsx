import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Columns } from '../../components/Columns';
import { Skeleton } from '../../components/Skeleton';

export function DashboardSkeleton(): ReactElement {
  const placeholder = (
    <Card variant="summary">
      <View style={styles.placeholder} />
    </Card>
  );
  return (
    <>
      <Columns minColumnWidth={80}>
        {placeholder}
        {placeholder}
        {placeholder}
      </Columns>
      {placeholder}
      <Skeleton rowCount={3} />
    </>
  );
}

const styles = StyleSheet.create({ placeholder: { height: 84 } });
