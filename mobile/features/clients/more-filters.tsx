import { useState } from 'react'
import { FormFooter } from '@/components/layout'
import { IconButton, Sheet } from '@/components/ui'
import { useCommonText } from '@/lib/i18n'
import { useClientsText } from './clients-text'
import { FilterChips } from './filter-chips'
import type { ReactNode } from 'react'
import type { ClientSearch } from './use-client-search'
import type { FilterChoice } from './use-filter-choices'

interface MoreFiltersProps {
  choices: Array<FilterChoice>
  search: ClientSearch
  isAnyOn: boolean
}

/** A button and the sheet of filters that it opens, which redraws nothing around them. */
export function MoreFilters({
  choices,
  search,
  isAnyOn,
}: MoreFiltersProps): ReactNode {
  const t = useClientsText()
  const common = useCommonText()
  const [open, setOpen] = useState(false)
  return (
    <>
      <IconButton
        icon="options-outline"
        label={t('filters')}
        tone={isAnyOn ? 'brand' : 'ink'}
        className="h-12 w-12 rounded-control border border-line-strong"
        onPress={() => setOpen(true)}
      />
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
        {choices.map((choice) => (
          <FilterChips key={choice.name} choice={choice} search={search} />
        ))}
      </Sheet>
    </>
  )
}
