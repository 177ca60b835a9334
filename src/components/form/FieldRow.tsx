import type { ReactElement, ReactNode } from 'react';

import { Columns } from '../Columns';

interface FieldRowProps {
  /** Stacks the fields on a phone, where half of the row would cut a value off. */
  hasLongValue?: boolean;
  children: ReactNode;
}

export function FieldRow({ hasLongValue = false, children }: FieldRowProps): ReactElement {
  return <Columns minColumnWidth={hasLongValue ? 260 : 140}>{children}</Columns>;
}
