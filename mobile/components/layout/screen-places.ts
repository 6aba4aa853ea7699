/** A day at the desk is hundreds of visits. Older screens are drawn afresh when Back reaches them. */
export const SCREENS_KEPT = 8

interface Visit {
  key: string
  name: string
  params?: object
}

/** The place that each visit is drawn in, by the visit's key. */
export type Places = ReadonlyMap<string, string>

/**
 * A browser's history has an entry for each visit to a tab. They share one place, so that
 * the tab comes back as it was left. A link that sets a tab's filters gets a place of its own.
 */
export function placesOf(
  visits: ReadonlyArray<Visit>,
  known: Places,
  isTab: (routeName: string) => boolean,
): Places {
  return new Map(
    visits.map(({ key, name, params = {} }) => {
      const isPlainTab = isTab(name) && Object.keys(params).length === 0
      return [key, known.get(key) ?? (isPlainTab ? name : key)]
    }),
  )
}

/** The places last visited, each with its latest visit. Their order is fixed, because an element that moves loses its scroll position. */
export function keptPlaces(
  places: Places,
): Array<[place: string, key: string]> {
  const latest = new Map<string, string>()
  for (const [key, place] of places) {
    latest.delete(place)
    latest.set(place, key)
  }
  return [...latest].slice(-SCREENS_KEPT).sort(([a], [b]) => (a < b ? -1 : 1))
}
