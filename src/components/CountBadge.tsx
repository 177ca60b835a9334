import type { ReactElement } from 'react';
import { View } from 'react-native';

import { makeStyles } from '../theme/makeStyles';
import { radii } from '../theme/metrics';
import { Text } from './Text';

const MAX_COUNT = 99;

export function CountBadge({ count }: { count: number }): ReactElement | null {
  const styles = useStyles();
  if (count <= 0) return null;
  return (
    <View style={styles.badge}>
      <Text variant="tiny" color="onBadge" tabular maxFontSizeMultiplier={1.3}>
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  badge: {
    minWidth: 18,
    minHeight: 18,
    paddingHorizontal: 5,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.badge,
  },
}));
