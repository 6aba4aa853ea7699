import { router } from 'expo-router'
import { View } from 'react-native'
import { getShelves } from '@portal/contract/documents'
import { EmptyState, QueryState, Row, Section } from '@/components/data'
import { Button } from '@/components/ui'
import { useRead } from '@/lib/api'
import { useCommonText } from '@/lib/i18n'
import { searchHref, shelfFilter } from './document-links'
import { DocumentRow } from './document-row'
import { useDocumentsText } from './documents-text'
import { TaxCertificateRow } from './tax-certificate-row'
import type { ReactNode } from 'react'

const SHOWN = 3

/** For the client's home: the tax certificate, the certificates and the newest papers. Returns have their own section. */
export function RecentDocuments(): ReactNode {
  const t = useDocumentsText()
  const common = useCommonText()
  const read = useRead(getShelves, { query: {} })
  const recent = (read.data?.shelves ?? [])
    .flatMap(({ shelf, latest }) => (shelf === 'return' ? [] : latest))
    .filter(({ id }) => id !== read.data?.tax_certificate?.id)
    .sort((a, b) => (a.uploaded_at < b.uploaded_at ? 1 : -1))
    .slice(0, SHOWN)
  const certificates = read.data?.shelves.find(
    ({ shelf }) => shelf === 'certificate',
  )
  return (
    <Section
      icon="folder-open-outline"
      title={t('recent')}
      action={
        <Button
          variant="ghost"
          size="small"
          label={common('seeAll')}
          accessibilityLabel={t('seeAllOf', { name: t('title') })}
          onPress={() => router.navigate('/client/documents')}
        />
      }
    >
      <QueryState query={read}>
        {({ tax_certificate }) => (
          <View className="gap-2">
            <TaxCertificateRow certificate={tax_certificate} />
            {certificates && (
              <Row
                icon="folder-outline"
                tone="brand"
                title={common('categories.certificate')}
                subtitle={t('files', { count: certificates.files })}
                onPress={() =>
                  router.push(searchHref('/client', shelfFilter('certificate')))
                }
              />
            )}
            {recent.map((document) => (
              <DocumentRow
                key={document.id}
                document={document}
                filter={{ of_returns: false }}
              />
            ))}
            {!tax_certificate && recent.length === 0 && (
              <EmptyState message={t('noneOfMine')} />
            )}
          </View>
        )}
      </QueryState>
    </Section>
  )
}
