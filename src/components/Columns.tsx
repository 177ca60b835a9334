import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../theme/metrics';

interface ColumnsProps {
  /** At the default text size. Narrower columns wrap onto the next line. */
  minColumnWidth: number;
  children: ReactNode;
}

/** Lays its children out side by side in equal widths. */
export function Columns({ minColumnWidth, children }: ColumnsProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child) => (
          <View key={child.key} style={[styles.column, { flexBasis: minColumnWidth * fontScale }]}>
            {child}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  column: { flexGrow: 1, flexShrink: 1 },
});
