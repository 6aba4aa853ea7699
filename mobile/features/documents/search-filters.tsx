import { View } from 'react-native'
import { reviews, shelves } from '@portal/contract/documents'
import { Chip, PeriodField, Select } from '@/components/ui'
import { ClientField } from '@/features/clients/client-field'
import { useHome } from '@/lib/session'
import { halfWidth } from '@/lib/theme/large-text'
import { shelfFilter } from './document-links'
import { useDocumentWords } from './document-words'
import { useDocumentsText } from './documents-text'
import type { ReactNode } from 'react'
import type { DocumentFilter } from '@portal/contract/documents'

export function SearchFilters({
  filter,
  onChange,
}: {
  filter: DocumentFilter
  /** Takes only what has changed. */
  onChange: (change: DocumentFilter) => void
}): ReactNode {
  const t = useDocumentsText()
  const { shelfName } = useDocumentWords()
  const atOffice = useHome() === '/office'
  const half = halfWidth()
  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        {atOffice && (
          <ClientField
            hideLabel
            optional
            className={half}
            placeholder={t('search.anyClient')}
            value={filter.client_id}
            onChange={(id) => onChange({ client_id: id ?? undefined })}
          />
        )}
        <PeriodField
          hideLabel
          optional
          className={half}
          label={t('period')}
          placeholder={t('search.anyPeriod')}
          value={filter.period}
          onChange={(period) => onChange({ period: period || undefined })}
        />
        <Select
          hideLabel
          className={half}
          label={t('category')}
          value={filter.of_returns ? 'return' : (filter.category ?? null)}
          onChange={(shelf) => onChange(shelfFilter(shelf ?? undefined))}
          options={[
            { value: null, label: t('search.anyCategory') },
            ...shelves.map((value) => ({ value, label: shelfName(value) })),
          ]}
        />
        <Select
          hideLabel
          className={half}
          label={t('search.state')}
          value={filter.review ?? null}
          onChange={(review) => onChange({ review: review ?? undefined })}
          options={[
            { value: null, label: t('search.anyState') },
            ...reviews.map((value) => ({ value, label: t(`review.${value}`) })),
          ]}
        />
      </View>
      {filter.request_id ? (
        <View className="flex-row">
          <Chip
            selected
            icon="close"
            label={t('search.oneRequest')}
            onPress={() => onChange({ request_id: undefined })}
          />
        </View>
      ) : null}
    </>
  )
}
