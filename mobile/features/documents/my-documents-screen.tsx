import { router } from 'expo-router'
import { TabScreen } from '@/components/layout'
import { IconButton } from '@/components/ui'
import { openUploadSheet } from '@/features/uploads'
import { ClientDocumentsPane } from './client-documents-pane'
import { useDocumentsText } from './documents-text'
import type { ReactNode } from 'react'

export function MyDocumentsScreen(): ReactNode {
  const t = useDocumentsText()
  return (
    <TabScreen
      title={t('title')}
      width="narrow"
      add={{ label: t('upload'), onPress: () => openUploadSheet({}) }}
      actions={
        <IconButton
          icon="search-outline"
          label={t('search.title')}
          onPress={() => router.push('/client/documents/search')}
        />
      }
    >
      <ClientDocumentsPane />
    </TabScreen>
  )
}
