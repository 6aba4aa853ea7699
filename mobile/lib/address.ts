/** Where a user's screens live. */
export type Side = '/office' | '/client'

/** An address within the app. Empty values are left out. */
export function withQuery(
  path: string,
  query: Record<string, string | boolean | null | undefined>,
): string {
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    value == null || value === '' ? [] : `${name}=${encodeURIComponent(value)}`,
  )
  return pairs.length > 0 ? `${path}?${pairs.join('&')}` : path
}
