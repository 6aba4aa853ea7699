import { router } from 'expo-router'
import { TRASH_DAYS } from '@portal/contract/documents'
import { dayAt, shiftDay } from '@portal/domain/days'
import { EmptyState, Row } from '@/components/data'
import { PagedList } from '@/components/data/paged-list'
import { StackScreen } from '@/components/layout'
import { Button, Text } from '@/components/ui'
import { useFormat } from '@/lib/i18n'
import { useDocuments, useRestore } from './documents-queries'
import { useDocumentsText } from './documents-text'
import { Thumbnail } from './thumbnail'
import type { ReactNode } from 'react'

export function TrashScreen(): ReactNode {
  const t = useDocumentsText()
  const format = useFormat()
  const documents = useDocuments({ deleted: true })
  const restore = useRestore()
  const lastDay = (deletedAt: string): string =>
    format.day(shiftDay(dayAt(deletedAt), TRASH_DAYS))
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
            subtitle={`${document.client_name}\n${t('trash.until', { day: lastDay(document.deleted_at!) })}`}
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
