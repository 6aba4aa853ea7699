import { memo } from 'react'
import { Box } from '@/components/elements'
import { Button, SearchField } from '@/components/ui'
import { useEcho } from '@/lib/use-echo'
import { useClientsText } from './clients-text'
import { FilterChips } from './filter-chips'
import { MoreFilters } from './more-filters'
import { useFilterChoices } from './use-filter-choices'
import type { ReactNode } from 'react'
import type { ClientSearch } from './use-client-search'

interface ClientSearchBarProps {
  search: ClientSearch
  withArchive?: boolean
}

/** Search and book types in view; the other filters in a sheet, and listed once they are on. */
export const ClientSearchBar = memo(function PlainClientSearchBar({
  search,
  withArchive = false,
}: ClientSearchBarProps): ReactNode {
  const t = useClientsText()
  const { bookType, others } = useFilterChoices(withArchive)
  const [filters, change] = useEcho(search.filters, search.change)

  const applied = others.flatMap(({ name, options }) =>
    options
      .filter(({ value }) => value !== undefined && value === filters[name])
      .map(({ label }) => ({ name, label })),
  )

  return (
    <Box className="gap-2">
      <Box className="flex-row items-center gap-2">
        <SearchField
          label={t('search')}
          value={search.text}
          onChange={search.setText}
          className="flex-1"
        />
        <MoreFilters
          choices={others}
          search={search}
          isAnyOn={applied.length > 0}
        />
      </Box>
      <FilterChips filter choice={bookType} search={search} />
      {applied.length > 0 && (
        <Box className="flex-row flex-wrap gap-2">
          {applied.map(({ name, label }) => (
            <Button
              key={name}
              variant="tinted"
              size="small"
              icon="close"
              label={label}
              accessibilityLabel={t('removeFilter', { label })}
              onPress={() => change({ ...filters, [name]: undefined })}
            />
          ))}
        </Box>
      )}
    </Box>
  )
})
