import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from './Card';
import { Divider } from './Divider';

/** A card with a divider between its children. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  const divider = <Divider />;
  return (
    <Card style={styles.card}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && divider}
            {child}
          </Fragment>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 0, paddingVertical: 0 } });
