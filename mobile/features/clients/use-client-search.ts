import { useDeferredValue, useMemo, useState } from 'react'
import { useDebounced } from '@/lib/use-debounced'
import type { ClientFilter } from '@portal/contract/clients'

export type ClientFilters = Omit<ClientFilter, 'q'>

export interface ClientSearch {
  text: string
  setText: (text: string) => void
  filters: ClientFilters
  change: (filters: ClientFilters) => void
  clear: () => void
  /** For the API. It follows the text once typing has paused. */
  query: ClientFilter
  /** `query` has yet to follow the text or the filters. */
  isBehind: boolean
  isNarrowed: boolean
}

export function useClientSearch(initial: ClientFilters = {}): ClientSearch {
  const [text, setText] = useState('')
  const [filters, setFilters] = useState(initial)
  const q = useDebounced(text.trim())
  // A chip shows its tap first, and the list follows.
  const applied = useDeferredValue(filters)
  return useMemo(() => {
    const query = { ...applied, q: q || undefined }
    return {
      text,
      setText,
      filters,
      change: (changed) =>
        setFilters((current) => ({ ...current, ...changed })),
      clear() {
        setText('')
        setFilters({})
      },
      query,
      isBehind: q !== text.trim() || applied !== filters,
      isNarrowed: Object.values(query).some((value) => value !== undefined),
    }
  }, [text, filters, applied, q])
}
