/** For a PATCH, so that an untouched field doesn't undo what someone else saved meanwhile. */
export const onlyEdited = <Values extends object>(
  values: Values,
  dirtyFields: object,
) =>
  Object.fromEntries(
    Object.entries(values).filter(([name]) => Reflect.get(dirtyFields, name)),
  ) as Partial<Values>;
