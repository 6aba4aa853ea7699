import { documentFilter } from '@portal/contract/documents'
import { withQuery } from '@/lib/address'
import type {
  ClientDocument,
  DocumentFilter,
  Shelf,
} from '@portal/contract/documents'
import type { Side } from '@/lib/address'

export function searchHref(side: Side, filter: DocumentFilter): string {
  return withQuery(`${side}/documents/search`, filter)
}

/** With the filter of the list that it was opened from, for next and previous. */
export function viewerHref(
  side: Side,
  id: string,
  filter: DocumentFilter,
): string {
  return withQuery(`${side}/documents/${id}`, { ...filter, listed: true })
}

/** The filter that an address holds. A part that makes no sense is left out. */
export function readFilter(params: Record<string, unknown>): DocumentFilter {
  return Object.fromEntries(
    Object.entries(documentFilter.shape).flatMap(([name, schema]) => {
      const value = schema.safeParse(params[name]).data
      return value === undefined || value === '' ? [] : [[name, value]]
    }),
  )
}

export function shelfFilter(
  shelf: Shelf | undefined,
): Pick<DocumentFilter, 'category' | 'of_returns'> {
  if (shelf === 'return') return { category: undefined, of_returns: true }
  return {
    category: shelf,
    of_returns: shelf === 'certificate' ? false : undefined,
  }
}

type Place = Pick<ClientDocument, 'id' | 'uploaded_at'>

/** By position in time, so that it also works for a document that has just left the list. */
export function neighboursOf<T extends Place>(
  newestFirst: ReadonlyArray<T>,
  current: Place,
): { previous: T | undefined; next: T | undefined } {
  const keyOf = ({ uploaded_at, id }: Place): string => uploaded_at + id
  const here = keyOf(current)
  return {
    previous: newestFirst.filter((item) => keyOf(item) > here).at(-1),
    next: newestFirst.find((item) => keyOf(item) < here),
  }
}
