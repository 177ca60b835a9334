/** Returns the fields of `values` that differ from `initialValues`, for the body of a PATCH. */
export function pickChangedFields<Values extends object>(
  values: Values,
  initialValues: Values,
): Partial<Values> {
  const changes: Partial<Values> = {};
  for (const name of Object.keys(values) as (keyof Values)[]) {
    if (JSON.stringify(values[name]) !== JSON.stringify(initialValues[name])) {
      changes[name] = values[name];
    }
  }
  return changes;
}
