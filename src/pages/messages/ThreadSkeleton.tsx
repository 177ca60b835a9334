import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SkeletonBlock } from '../../components/SkeletonBlock';
import { spacing } from '../../theme/metrics';

export function ThreadSkeleton(): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.bubbles}>
      <SkeletonBlock width="70%" height={62} color="surface" radius="card" />
      <View style={styles.own}>
        <SkeletonBlock width="55%" height={42} color="border" radius="card" />
      </View>
      <SkeletonBlock width="45%" height={42} color="surface" radius="card" />
    </View>
  );
}

const styles = StyleSheet.create({
  bubbles: { gap: spacing.md },
  own: { alignItems: 'flex-end' },
});
