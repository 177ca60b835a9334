import type { ReactElement, ReactNode } from 'react';

import { Columns } from './Columns';

export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  return <Columns minColumnWidth={130}>{children}</Columns>;
}
