/** For values that are slow to build and have few keys, such as one a country. */
export function memoise<Value>(build: (key: string) => Value) {
  const built = new Map<string, Value>();
  return (key: string) => {
    const value = built.get(key) ?? build(key);
    built.set(key, value);
    return value;
  };
}
