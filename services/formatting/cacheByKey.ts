/** Constructing an Intl formatter is slow on Hermes, so each one is built once. */
export function cacheByKey<Key, Value>(create: (key: Key) => Value): (key: Key) => Value {
  const cache = new Map<Key, Value>();
  return (key) => {
    if (!cache.has(key)) cache.set(key, create(key));
    return cache.get(key) as Value;
  };
}
