import { useEffect, useState } from 'react'
import { View } from 'react-native'
import { getDocumentFile } from '@portal/contract/documents'
import { StackScreen, useIsWide } from '@/components/layout'
import { IconButton, Notice } from '@/components/ui'
import { printFile } from '@/lib/device/print-file'
import { saveFile, shareFile } from '@/lib/device/share'
import { dotted, useCommonText } from '@/lib/i18n'
import { useHome, useRefresh } from '@/lib/session'
import { cn } from '@/lib/theme/cn'
import { useDocumentWords } from '../document-words'
import { DetailsSheet } from './details-sheet'
import { FilePreview } from './file-preview'
import { RefileSheet } from './refile-sheet'
import { RejectSheet } from './reject-sheet'
import { useFile } from './use-file'
import { ClientFooter, OfficeFooter } from './viewer-footer'
import { useViewerText } from './viewer-text'
import type { ReactNode } from 'react'
import type { ClientDocument } from '@portal/contract/documents'

function Remark({ document }: { document: ClientDocument }): ReactNode {
  const t = useViewerText()
  const {
    deleted_at,
    reject_reason: reason,
    duplicate,
    late,
    review,
  } = document
  const message = [
    deleted_at && t('notice.deleted'),
    reason && t('notice.rejected', { reason }),
    duplicate && t('notice.duplicate'),
    late && review === 'pending' && t('notice.late'),
  ].find(Boolean)
  return message ? (
    <View className="px-4 pb-2">
      <Notice tone={reason ? 'bad' : 'waiting'} message={message} />
    </View>
  ) : null
}

interface OpenDocumentProps {
  document: ClientDocument
  previous: ReactNode
  next: ReactNode
  /** It has been accepted, rejected or removed. */
  onDone: () => void
}

export function OpenDocument({
  document,
  previous,
  next,
  onDone,
}: OpenDocumentProps): ReactNode {
  const t = useViewerText()
  const common = useCommonText()
  const { filing } = useDocumentWords()
  const atOffice = useHome() === '/office'
  const isWide = useIsWide()
  const refresh = useRefresh()
  const [sheet, setSheet] = useState<'details' | 'refile' | 'reject'>()
  const closeSheet = (): void => setSheet(undefined)

  const { id, file_name: name, mime, review, seen_by_office } = document
  const input = { params: { id } }
  const { data: bytes, isFetching } = useFile(getDocumentFile, input)
  const file = bytes && { name, mime, bytes }
  const print = file && (() => printFile(file))

  // Fetching the file has marked it as seen, which changes the counts elsewhere.
  // Its details may say so before its bytes have arrived.
  const [wasUnseen] = useState(atOffice && !seen_by_office)
  const becameSeen = wasUnseen && bytes !== undefined
  useEffect(() => {
    if (becameSeen) void refresh()
  }, [becameSeen, refresh])

  const footer = atOffice
    ? (review !== 'accepted' || document.deleted_at) && (
        <OfficeFooter
          isOpening={isFetching}
          document={document}
          onDone={onDone}
          onReject={() => setSheet('reject')}
        />
      )
    : (review === 'rejected' || !seen_by_office) && (
        <ClientFooter document={document} onDone={onDone} />
      )

  return (
    <StackScreen
      dense
      title={name}
      subtitle={dotted(filing(document), atOffice && document.client_name)}
      scroll={false}
      width="full"
      footer={footer}
      actions={
        <>
          <IconButton
            icon="download-outline"
            label={common('download')}
            disabled={!file}
            onPress={() => file && saveFile(file)}
          />
          <IconButton
            icon="share-outline"
            label={common('share')}
            disabled={!file}
            onPress={() => file && shareFile(file)}
          />
          {isWide && (
            <IconButton
              icon="print-outline"
              label={t('print')}
              disabled={!file}
              onPress={() => print?.()}
            />
          )}
          <IconButton
            icon="ellipsis-horizontal"
            label={t('more')}
            onPress={() => setSheet('details')}
          />
        </>
      }
    >
      <Remark document={document} />
      <View className={cn('flex-1', isWide && '-mx-2')}>
        <FilePreview
          route={getDocumentFile}
          input={input}
          name={name}
          mime={mime}
          before={previous}
          after={next}
        />
      </View>
      {sheet === 'details' && (
        <DetailsSheet
          document={document}
          onPrint={isWide ? undefined : print}
          onRefile={() => setSheet('refile')}
          onReject={() => setSheet('reject')}
          onDeleted={onDone}
          onClose={closeSheet}
        />
      )}
      {sheet === 'refile' && (
        <RefileSheet document={document} onClose={closeSheet} />
      )}
      {sheet === 'reject' && (
        <RejectSheet id={id} onClose={closeSheet} onDone={onDone} />
      )}
    </StackScreen>
  )
}
