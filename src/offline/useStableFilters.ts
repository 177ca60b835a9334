import { useMemo } from 'react';

/** Returns a copy of `filters` without empty values, whose identity changes only with its content. */
export function useStableFilters<Filters extends object>(filters: Filters): Filters {
  const json = JSON.stringify(filters, (_key, value) =>
    value === '' || value === null ? undefined : value,
  );
  return useMemo(() => JSON.parse(json) as Filters, [json]);
}
