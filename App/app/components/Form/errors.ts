import type { FieldError } from '@haulbook/data';

/** Lists react-hook-form's nested errors, with dotted paths. */
export function flattenErrors(
  errors: unknown,
  path: string[] = [],
): FieldError[] {
  if (!errors || typeof errors !== 'object') return [];
  if ('message' in errors && typeof errors.message === 'string') {
    return [{ path: path.join('.'), message: errors.message }];
  }
  return Object.entries(errors).flatMap(([key, inner]) =>
    key === 'ref'
      ? []
      : flattenErrors(inner, key === 'root' ? path : [...path, key]),
  );
}
