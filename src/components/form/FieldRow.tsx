import type { ReactElement, ReactNode } from 'react';

import { Columns } from '../Columns';

export function FieldRow({ children }: { children: ReactNode }): ReactElement {
  return <Columns minColumnWidth={140}>{children}</Columns>;
}
