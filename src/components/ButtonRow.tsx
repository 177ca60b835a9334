import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../theme/metrics';
import { Columns } from './Columns';

/** At the default text size. In a narrower window, a long label would wrap in half of the row. */
const MIN_WIDTH_FOR_EQUAL_BUTTONS = 390;

/** Buttons side by side: equally wide if there is room, otherwise as wide as their labels. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  if (width >= MIN_WIDTH_FOR_EQUAL_BUTTONS * fontScale) {
    return <Columns minColumnWidth={130}>{children}</Columns>;
  }
  return (
    <View style={styles.row}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child) => (
          <View key={child.key} style={styles.button}>
            {child}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, flexShrink: 1 },
});
