import { View } from 'react-native'
import { deleteDocument } from '@portal/contract/documents'
import { Card, LabelValue } from '@/components/data'
import { Button, Sheet } from '@/components/ui'
import { useWrite } from '@/lib/api'
import { toast } from '@/lib/feedback'
import { dotted, useFormat } from '@/lib/i18n'
import { useHome } from '@/lib/session'
import { useDocumentWords } from '../document-words'
import { useRestore } from '../documents-queries'
import { useDocumentsText } from '../documents-text'
import { useViewerText } from './viewer-text'
import type { ReactNode } from 'react'
import type { ClientDocument } from '@portal/contract/documents'

interface DetailsSheetProps {
  document: ClientDocument
  onPrint: (() => Promise<void>) | undefined
  onRefile: () => void
  onReject: () => void
  onDeleted: () => void
  onClose: () => void
}

export function DetailsSheet({
  document,
  onPrint,
  onRefile,
  onReject,
  onDeleted,
  onClose,
}: DetailsSheetProps): ReactNode {
  const t = useViewerText()
  const words = useDocumentsText()
  const format = useFormat()
  const { filing } = useDocumentWords()
  const remove = useWrite(deleteDocument)
  const restore = useRestore()
  const { id, origin, review, page_count } = document
  const canChange =
    useHome() === '/office' && origin !== 'return' && !document.deleted_at

  const moveToTrash = (): Promise<void> =>
    remove.fire({ params: { id } }, () => {
      toast.show(t('trashed'), { undo: () => restore(id) })
      onClose()
      onDeleted()
    })

  return (
    <Sheet title={document.file_name} onClose={onClose}>
      <Card>
        <LabelValue label={words('client')} value={document.client_name} />
        <LabelValue label={words('category')} value={filing(document)} />
        <LabelValue
          label={t('uploaded')}
          value={format.instant(document.uploaded_at)}
        />
        <LabelValue
          label={t('size')}
          value={dotted(
            format.size(document.size_bytes),
            page_count !== null && words('pages', { count: page_count }),
          )}
        />
        <LabelValue label={t('state')} value={words(`review.${review}`)} />
      </Card>
      <View className="gap-2">
        {onPrint && (
          <Button
            variant="secondary"
            icon="print-outline"
            label={t('print')}
            onPress={onPrint}
          />
        )}
        {canChange && (
          <>
            <Button
              variant="secondary"
              icon="create-outline"
              label={t('refile')}
              onPress={onRefile}
            />
            {review === 'accepted' && origin === 'client' && (
              <Button
                variant="danger"
                icon="close-circle-outline"
                label={t('reject')}
                onPress={onReject}
              />
            )}
            <Button
              variant="danger"
              icon="trash-outline"
              label={t('trash')}
              onPress={moveToTrash}
            />
          </>
        )}
      </View>
    </Sheet>
  )
}
