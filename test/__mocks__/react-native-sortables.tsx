import { Fragment, type ReactNode } from 'react';

interface GridProps<Item> {
  data: Item[];
  renderItem(info: { item: Item; index: number }): ReactNode;
}

// The library needs Reanimated's UI runtime. Dragging is tested in e2e/templates.spec.ts.
export default {
  Grid<Item extends { id: string }>({ data, renderItem }: GridProps<Item>) {
    return data.map((item, index) => (
      <Fragment key={item.id}>{renderItem({ item, index })}</Fragment>
    ));
  },
  Handle: ({ children }: { children: ReactNode }) => children,
};
