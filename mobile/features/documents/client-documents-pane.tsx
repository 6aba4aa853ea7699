import { router } from 'expo-router'
import { View } from 'react-native'
import { getShelves } from '@portal/contract/documents'
import { EmptyState, QueryState, Section } from '@/components/data'
import { Button } from '@/components/ui'
import { openUploadSheet } from '@/features/uploads'
import { useRead } from '@/lib/api'
import { useCommonText } from '@/lib/i18n'
import { useHome } from '@/lib/session'
import { categoryIcons } from './category-icons'
import { searchHref, shelfFilter } from './document-links'
import { DocumentRow } from './document-row'
import { useDocumentWords } from './document-words'
import { useDocumentsText } from './documents-text'
import { TaxCertificateRow } from './tax-certificate-row'
import type { ReactNode } from 'react'
import type { ClientShelves, Shelf } from '@portal/contract/documents'
import type { IconName } from '@/components/ui'

const icons: Record<Shelf, IconName> = {
  ...categoryIcons,
  return: 'checkmark-done-outline',
}

function ShelfSection({
  shelf,
  files,
  latest,
  clientId,
}: ClientShelves['shelves'][number] & { clientId?: string }): ReactNode {
  const t = useDocumentsText()
  const common = useCommonText()
  const name = useDocumentWords().shelfName(shelf)
  const home = useHome()
  const filter = { client_id: clientId, ...shelfFilter(shelf) }
  return (
    <Section
      icon={icons[shelf]}
      title={name}
      action={
        files > latest.length && (
          <Button
            variant="ghost"
            size="small"
            label={`${common('seeAll')} (${files})`}
            accessibilityLabel={t('seeAllOf', { name })}
            onPress={() => router.push(searchHref(home, filter))}
          />
        )
      }
    >
      <View className="gap-2">
        {latest.map((document) => (
          <DocumentRow key={document.id} document={document} filter={filter} />
        ))}
      </View>
    </Section>
  )
}

/** A client's documents by category. A signed-in client gives no `clientId`. */
export function ClientDocumentsPane({
  clientId,
}: {
  clientId?: string
}): ReactNode {
  const t = useDocumentsText()
  const read = useRead(getShelves, { query: { client_id: clientId } })
  return (
    <QueryState query={read}>
      {({ shelves, tax_certificate }) => (
        <View className="gap-6">
          <TaxCertificateRow certificate={tax_certificate} />
          {shelves.map((shelf) => (
            <ShelfSection key={shelf.shelf} clientId={clientId} {...shelf} />
          ))}
          {shelves.length === 0 && (
            <EmptyState
              icon="folder-open-outline"
              message={t(clientId ? 'noneOfClient' : 'noneOfMine')}
              action={
                clientId
                  ? undefined
                  : {
                      icon: 'camera-outline',
                      label: t('sendFirst'),
                      onPress: () => openUploadSheet(),
                    }
              }
            />
          )}
        </View>
      )}
    </QueryState>
  )
}
