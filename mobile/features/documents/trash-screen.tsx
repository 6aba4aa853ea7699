import { router } from 'expo-router'
import { TRASH_DAYS } from '@portal/contract/documents'
import { dayAt, daysBetween } from '@portal/domain/days'
import { EmptyState, Row } from '@/components/data'
import { PagedList } from '@/components/data/paged-list'
import { StackScreen } from '@/components/layout'
import { Badge, Button, Text } from '@/components/ui'
import { today } from '@/lib/i18n'
import { useDocuments, useRestore } from './documents-queries'
import { useDocumentsText } from './documents-text'
import { Thumbnail } from './thumbnail'
import type { ReactNode } from 'react'

const daysLeft = (deletedAt: string): number =>
  Math.max(0, TRASH_DAYS - daysBetween(dayAt(deletedAt), today()))

export function TrashScreen(): ReactNode {
  const t = useDocumentsText()
  const documents = useDocuments({ deleted: true })
  const restore = useRestore()
  return (
    <StackScreen title={t('trash.title')} scroll={false} width="narrow">
      <PagedList
        query={documents}
        header={
          <Text tone="quiet">{t('trash.hint', { days: TRASH_DAYS })}</Text>
        }
        renderItem={(document) => (
          <Row
            title={document.file_name}
            subtitle={document.client_name}
            badges={
              <Badge
                label={t('trash.left', {
                  count: daysLeft(document.deleted_at!),
                })}
              />
            }
            leading={<Thumbnail document={document} />}
            onPress={() => router.push(`/office/documents/${document.id}`)}
            trailing={
              <Button
                variant="ghost"
                size="small"
                label={t('trash.restore')}
                accessibilityLabel={t('trash.restoreFile', {
                  name: document.file_name,
                })}
                onPress={() => restore(document.id)}
              />
            }
          />
        )}
        empty={<EmptyState icon="trash-outline" message={t('trash.empty')} />}
      />
    </StackScreen>
  )
}
