/** `Map.groupBy`, which Node 20 lacks. */
export function groupBy<T, TKey>(
  items: Iterable<T>,
  keyOf: (item: T) => TKey,
): Map<TKey, Array<T>> {
  const groups = new Map<TKey, Array<T>>()
  for (const item of items) {
    const group = groups.get(keyOf(item))
    if (group) group.push(item)
    else groups.set(keyOf(item), [item])
  }
  return groups
}
