import { memo, useState } from 'react'
import { Box } from '@/components/elements'
import { FormFooter } from '@/components/layout'
import { Button, Chips, IconButton, SearchField, Sheet } from '@/components/ui'
import { useCommonText } from '@/lib/i18n'
import { useEcho } from '@/lib/use-echo'
import { useClientsText } from './clients-text'
import { useFilterChoices } from './use-filter-choices'
import type { ReactNode } from 'react'
import type { ClientSearch } from './use-client-search'
import type { FilterChoice } from './use-filter-choices'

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
  const common = useCommonText()
  const [open, setOpen] = useState(false)
  const { bookType, others } = useFilterChoices(withArchive)
  const [filters, change] = useEcho(search.filters, search.change)

  const chipsOf = ({ name, label, options }: FilterChoice): ReactNode => (
    <Chips
      key={name}
      filter={name === bookType.name}
      label={label}
      options={options}
      value={filters[name]}
      onChange={(value) => change({ ...filters, [name]: value })}
    />
  )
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
        <IconButton
          icon="options-outline"
          label={t('filters')}
          tone={applied.length > 0 ? 'brand' : 'ink'}
          className="h-12 w-12 rounded-control border border-line-strong"
          onPress={() => setOpen(true)}
        />
      </Box>
      {chipsOf(bookType)}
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
      <Sheet
        open={open}
        title={t('filters')}
        onClose={() => setOpen(false)}
        footer={
          <FormFooter
            primary={{ label: common('done'), onPress: () => setOpen(false) }}
            secondary={{ label: t('clearFilters'), onPress: search.clear }}
          />
        }
      >
        {others.map(chipsOf)}
      </Sheet>
    </Box>
  )
})
