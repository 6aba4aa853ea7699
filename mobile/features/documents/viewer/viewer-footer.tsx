import { router } from 'expo-router'
import { deleteDocument } from '@portal/contract/documents'
import { getRequest } from '@portal/contract/requests'
import { FormFooter } from '@/components/layout'
import { openUploadSheet } from '@/features/uploads'
import { useRead, useWrite } from '@/lib/api'
import { confirm, toast } from '@/lib/feedback'
import { useAccept, useRestore } from '../documents-queries'
import { useDocumentsText } from '../documents-text'
import { useViewerText } from './viewer-text'
import type { ReactNode } from 'react'
import type { ClientDocument } from '@portal/contract/documents'

interface FooterProps {
  document: ClientDocument
  /** The document has been dealt with. */
  onDone: () => void
}

export function OfficeFooter({
  document: { id, review, deleted_at },
  onDone,
  onReject,
  isOpening,
}: FooterProps & {
  onReject: () => void
  /** So that a double tap does not accept the next file unseen. */
  isOpening: boolean
}): ReactNode {
  const t = useViewerText()
  const words = useDocumentsText()
  const accept = useAccept()
  const restore = useRestore()
  if (deleted_at) {
    return (
      <FormFooter
        primary={{ label: words('trash.restore'), onPress: () => restore(id) }}
      />
    )
  }
  const isPending = review === 'pending'
  return (
    <FormFooter
      secondary={
        isPending
          ? { variant: 'danger', label: t('reject'), onPress: onReject }
          : undefined
      }
      primary={{
        variant: isPending ? 'primary' : 'secondary',
        icon: 'checkmark',
        disabled: isOpening,
        label: t('accept'),
        onPress: () => accept({ ids: [id] }, onDone),
      }}
    />
  )
}

export function ClientFooter({
  document: { id, review, request_id, category, period },
  onDone,
}: FooterProps): ReactNode {
  const t = useViewerText()
  const remove = useWrite(deleteDocument)
  const isRejected = review === 'rejected'
  const request = useRead(
    getRequest,
    { params: { id: request_id ?? '' } },
    { enabled: isRejected && request_id !== null },
  )

  /** Leaves the rejected file, which would go on asking for a new one after it was sent. */
  function sendAnother(): void {
    router.dismissTo(
      request_id ? `/client/requests/${request_id}` : '/client/documents',
    )
    openUploadSheet({ request: request.data, category, period })
  }

  async function withdraw(): Promise<void> {
    const sure = await confirm({
      title: t('withdrawTitle'),
      message: t('withdrawMessage'),
      confirmLabel: t('withdraw'),
      destructive: true,
    })
    if (!sure) return
    await remove.fire({ params: { id } }, () => {
      toast.show(t('withdrawn'))
      onDone()
    })
  }

  return (
    <FormFooter
      primary={
        isRejected
          ? {
              icon: 'cloud-upload-outline',
              label: t('sendAgain'),
              busy: request.isFetching && !request.data,
              onPress: sendAnother,
            }
          : { variant: 'danger', label: t('withdraw'), onPress: withdraw }
      }
    />
  )
}
