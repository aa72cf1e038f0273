/** Keeps the values that the user changed, so that saving overwrites no edit from another device. */
export function pickDirtyValues<Values extends object>(
  values: Values,
  dirtyFields: NoInfer<Partial<Record<keyof Values, unknown>>>,
): Partial<Values> {
  const dirtyValues: Partial<Values> = {};
  for (const field in values) {
    if (dirtyFields[field]) dirtyValues[field] = values[field];
  }
  return dirtyValues;
}
