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
