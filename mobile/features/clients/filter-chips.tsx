import { Chips } from '@/components/ui'
import { useEcho } from '@/lib/use-echo'
import type { ReactNode } from 'react'
import type { ClientSearch } from './use-client-search'
import type { FilterChoice } from './use-filter-choices'

interface FilterChipsProps {
  choice: FilterChoice
  search: ClientSearch
  /** As for `Chips`: one line, without a visible label. */
  filter?: boolean
}

/** One filter's options. A tap redraws only these before it is painted. */
export function FilterChips({
  choice: { name, ...choice },
  search,
  filter,
}: FilterChipsProps): ReactNode {
  const [value, change] = useEcho(
    search.filters[name],
    (next: FilterChoice['options'][number]['value']) =>
      search.change({ [name]: next }),
  )
  return <Chips {...choice} filter={filter} value={value} onChange={change} />
}
