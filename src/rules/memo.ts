/**
 * Works a value out once for each immutable object. A save replaces one
 * record, so what was derived from all the others is still here.
 */
export function memoByIdentity<Key extends object, Value extends {} | null>(
  derive: (key: Key) => Value,
): (key: Key) => Value {
  const known = new WeakMap<Key, Value>();
  return (key) => {
    let value = known.get(key);
    if (value === undefined) {
      value = derive(key);
      known.set(key, value);
    }
    return value;
  };
}

/** Works a value out again only when the key differs from the last one. */
export function memoOfLast<Key, Value>(
  derive: (key: Key) => Value,
): (key: Key) => Value {
  let last: { key: Key; value: Value } | undefined;
  return (key) => {
    if (!last || last.key !== key) last = { key, value: derive(key) };
    return last.value;
  };
}
