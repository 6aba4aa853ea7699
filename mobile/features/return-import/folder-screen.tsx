import { router, useIsFocused } from 'expo-router'
import { useState } from 'react'
import { View } from 'react-native'
import {
  confirmReturnReview,
  discardReviewFiles,
  getReturnReview,
} from '@portal/contract/return-import'
import { QueryState } from '@/components/data'
import { FormFooter, StackScreen } from '@/components/layout'
import { Button, Notice } from '@/components/ui'
import { useUndo } from '@/features/returns/cell/use-undo'
import { useRead, useWrite } from '@/lib/api'
import { isScreenBehind } from '@/lib/api/use-write'
import { useDroppedFiles } from '@/lib/device/use-dropped-files'
import { confirm } from '@/lib/feedback'
import { errorMessage, useCommonText } from '@/lib/i18n'
import { useRefresh } from '@/lib/session'
import { DropZone, pickPapers } from './drop-zone'
import { useFolderText } from './folder-text'
import { ReadingProgress } from './reading-progress'
import { ReviewList } from './review-list'
import { useFolderUpload } from './use-folder-upload'
import type { ReactNode } from 'react'
import type { RouteReply } from '@portal/contract/route'
import type { LocalFile } from '@/lib/device/local-file'

type Confirmed = RouteReply<typeof confirmReturnReview>

function Outcome({
  confirmed,
  onUndone,
}: {
  confirmed: Confirmed
  onUndone: () => void
}): ReactNode {
  const t = useFolderText()
  const common = useCommonText()
  const { undo } = useUndo()
  const { change_id, returns, clients } = confirmed
  return (
    <Notice
      tone="good"
      title={t('confirmed', { count: returns })}
      message={t('told', { count: clients })}
    >
      <Button
        variant="secondary"
        size="small"
        label={t('toTable')}
        onPress={() => router.dismissTo('/office/returns')}
      />
      {change_id ? (
        <Button
          variant="ghost"
          size="small"
          label={common('undo')}
          onPress={() => undo(change_id, onUndone)}
        />
      ) : null}
    </Notice>
  )
}

export function FolderScreen(): ReactNode {
  const t = useFolderText()
  const common = useCommonText()
  const refresh = useRefresh()
  const review = useRead(getReturnReview, {})
  const confirmation = useWrite(confirmReturnReview, { refresh: false })
  const discard = useWrite(discardReviewFiles)
  const { progress, failure, ...upload } = useFolderUpload()
  const [confirmed, setConfirmed] = useState<Confirmed>()
  const [wasBehind, setWasBehind] = useState(false)
  const items = review.data?.items ?? []
  const sure = items.flatMap(({ id, state, return_id }) =>
    state === 'sure' && return_id ? { id, return_id } : [],
  )
  const reviewing = items.length > 0 && !progress

  function send(files: Array<LocalFile>): void {
    setConfirmed(undefined)
    setWasBehind(false)
    void upload.send(files)
  }
  const hovering = useDroppedFiles(send, useIsFocused() && !progress)

  async function confirmSure(): Promise<void> {
    let reply: Confirmed | undefined
    try {
      reply = await confirmation.run({ body: { items: sure } })
    } catch (error) {
      if (!isScreenBehind(error)) throw error
    }
    await refresh()
    setConfirmed(reply)
    setWasBehind(!reply)
  }

  async function clear(): Promise<void> {
    const question = {
      title: t('clearQuestion', { count: items.length }),
      message: t('clearEffect'),
      confirmLabel: t('clear'),
      destructive: true,
    }
    if (await confirm(question))
      await discard.fire({ body: { ids: items.map((item) => item.id) } }, () =>
        setWasBehind(false),
      )
  }

  return (
    <StackScreen
      title={t('title')}
      scroll={!reviewing}
      actions={
        reviewing && (
          <Button
            variant="ghost"
            size="small"
            icon="add"
            label={t('addFiles')}
            onPress={() => pickPapers().then(send)}
          />
        )
      }
      footer={
        reviewing && (
          <FormFooter
            secondary={{ label: t('clear'), onPress: clear }}
            primary={{
              label: t('confirm', { count: sure.length }),
              disabled: sure.length === 0,
              onPress: confirmSure,
            }}
          />
        )
      }
    >
      <View className={reviewing ? 'gap-3 px-4' : 'gap-3'}>
        {confirmed && (
          <Outcome
            confirmed={confirmed}
            onUndone={() => setConfirmed(undefined)}
          />
        )}
        {wasBehind && (
          <Notice
            tone="bad"
            title={t('behind.title')}
            message={t('behind.why')}
          />
        )}
        {failure && (
          <Notice
            tone="bad"
            title={t('notSent', { count: failure.files.length })}
            message={errorMessage(failure.error)}
          >
            <Button
              variant="secondary"
              size="small"
              label={common('retry')}
              onPress={() => send(failure.files)}
            />
            <Button
              variant="ghost"
              size="small"
              label={t('skip')}
              onPress={upload.dismissFailure}
            />
          </Notice>
        )}
        {reviewing && hovering && <Notice message={t('release')} />}
        {progress && (
          <ReadingProgress progress={progress} inReview={items.length} />
        )}
        {!progress && !reviewing && (
          <QueryState query={review}>
            {() => <DropZone hovering={hovering} onFiles={send} />}
          </QueryState>
        )}
      </View>
      {reviewing && <ReviewList review={review} items={items} />}
    </StackScreen>
  )
}
