import { router } from 'expo-router'
import { useState } from 'react'
import { View } from 'react-native'
import { updateRequest } from '@portal/contract/requests'
import { isCollecting } from '@portal/domain/collection'
import { ShortcutGrid } from '@/components/data'
import { useWrite } from '@/lib/api'
import { confirm, toast } from '@/lib/feedback'
import { ChaseButtons } from '../reminders/remind-buttons'
import { openUploadSheet } from '../uploads'
import { DueDateSheet } from './due-date-sheet'
import { ReopenSheet } from './reopen-sheet'
import { useRequestsText } from './requests-text'
import type { ReactNode } from 'react'
import type { DocumentRequest } from '@portal/contract/requests'
import type { Shortcut } from '@/components/data'

export function OfficeActions({
  request,
}: {
  request: DocumentRequest
}): ReactNode {
  const t = useRequestsText()
  const update = useWrite(updateRequest)
  const [sheet, setSheet] = useState<'reopen' | 'due'>()
  const { id, stage, batch_id } = request
  const params = { id }
  const client = { id: request.client_id, name: request.client_name }
  const collecting = isCollecting(stage)
  const unfinished = collecting || stage === 'all_sent'
  const closeSheet = (): void => setSheet(undefined)

  const close = (on_paper: boolean): Promise<void> =>
    update.fire({ params, body: { status: 'fulfilled', on_paper } }, () =>
      toast.show(t('done.closed')),
    )

  async function cancel(): Promise<void> {
    const sure = await confirm({
      title: t('cancelTitle'),
      message: t('cancelMessage'),
      confirmLabel: t('action.cancel'),
      cancelLabel: t('keep'),
      destructive: true,
    })
    if (!sure) return
    await update.fire({ params, body: { status: 'cancelled' } }, () =>
      toast.show(t('done.cancelled')),
    )
  }

  const actions: Array<Shortcut | false> = [
    collecting && {
      icon: 'file-tray-full-outline',
      label: t('action.onPaper'),
      onPress: () => close(true),
    },
    unfinished && {
      icon: 'checkmark-done-outline',
      label: t('action.close'),
      onPress: () => close(false),
    },
    unfinished && {
      icon: 'cloud-upload-outline',
      label: t('action.uploadFor'),
      onPress: () => openUploadSheet({ request, client }),
    },
    collecting && {
      icon: 'calendar-outline',
      label: t('action.moveDue'),
      onPress: () => setSheet('due'),
    },
    stage !== 'waiting' && {
      icon: 'refresh-outline',
      label: t('action.reopen'),
      onPress: () => setSheet('reopen'),
    },
    {
      icon: 'person-outline',
      label: t('action.openClient'),
      onPress: () => router.push(`/office/clients/${client.id}`),
    },
    batch_id !== null && {
      icon: 'layers-outline',
      label: t('action.openBatch'),
      onPress: () => router.push(`/office/requests/batches/${batch_id}`),
    },
    collecting && {
      icon: 'close-circle-outline',
      label: t('action.cancel'),
      onPress: cancel,
    },
  ]

  return (
    <View className="gap-4">
      {collecting && <ChaseButtons client={client} />}
      <ShortcutGrid items={actions.filter((action) => action !== false)} />
      {sheet === 'reopen' && (
        <ReopenSheet request={request} onClose={closeSheet} />
      )}
      {sheet === 'due' && (
        <DueDateSheet
          current={request.due_date}
          save={(body) => update.run({ params, body })}
          onClose={closeSheet}
        />
      )}
    </View>
  )
}
