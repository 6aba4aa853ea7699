import { View } from 'react-native'
import { EmptyState } from '@/components/data'
import { PagedList } from '@/components/data/paged-list'
import { StackScreen } from '@/components/layout'
import { Button, Heading, Notice } from '@/components/ui'
import { useProfile } from '@/lib/session'
import { useStore } from '@/lib/store'
import { tally } from './queue/upload'
import { openUploadSheet, sheetTarget } from './sheet-target'
import { UploadRow } from './upload-row'
import { UploadProgress } from './upload-status'
import { useUploadsText } from './uploads-text'
import { useQueue, useUploads } from './use-queue'
import { useTargetLabel } from './use-target-label'
import type { ReactNode } from 'react'
import type { Target, Upload } from './queue/upload'

interface Batch {
  id: string
  target: Target
  uploads: Array<Upload>
}

const urgency: Record<Upload['state'], number> = {
  failed: 0,
  draft: 1,
  waiting: 1,
  received: 2,
}

/** The newest batch first, each followed by its files with the failed ones on top. */
function linesOf(uploads: ReadonlyArray<Upload>): Array<Batch | Upload> {
  const batches = new Map<string, Batch>()
  for (const upload of uploads) {
    const batch = batches.get(upload.batch) ?? {
      id: upload.batch,
      target: upload.target,
      uploads: [],
    }
    batch.uploads.push(upload)
    batches.set(batch.id, batch)
  }
  return [...batches.values()]
    .reverse()
    .flatMap((batch) => [
      batch,
      ...batch.uploads.sort((a, b) => urgency[a.state] - urgency[b.state]),
    ])
}

function BatchHeading({ target, uploads }: Batch): ReactNode {
  const t = useUploadsText()
  const labelOf = useTargetLabel()
  const { ledger } = useQueue()
  const { drafts, failed } = tally(uploads)
  const retryAll = (): Promise<unknown> =>
    Promise.all(
      uploads
        .filter(({ state }) => state === 'failed')
        .map((upload) => ledger.save({ ...upload, state: 'waiting' })),
    )
  return (
    <View className="gap-2 pb-1 pt-3">
      <Heading level={2} variant="section" numberOfLines={2}>
        {labelOf(target)}
      </Heading>
      <View className="flex-row items-center gap-3">
        <UploadProgress uploads={uploads} />
        {drafts > 0 && (
          <Button
            size="small"
            label={t('resume')}
            onPress={() => sheetTarget.set(target)}
          />
        )}
      </View>
      {failed > 1 && (
        <Button
          size="small"
          variant="tinted"
          icon="refresh"
          label={t('retryAll')}
          onPress={retryAll}
        />
      )}
    </View>
  )
}

export function UploadsScreen(): ReactNode {
  const t = useUploadsText()
  const { ledger, sender } = useQueue()
  const activity = useStore(sender.activity)
  const uploads = useUploads()
  const isClient = useProfile().role === 'client'
  const received = uploads.filter(({ state }) => state === 'received')
  return (
    <StackScreen
      title={t('title')}
      width="narrow"
      scroll={false}
      add={
        isClient
          ? { label: t('sheetTitle'), onPress: () => openUploadSheet() }
          : undefined
      }
    >
      <PagedList
        query={{ data: linesOf(uploads) }}
        getItemType={(line) => ('uploads' in line ? 'batch' : 'file')}
        renderItem={(line) =>
          'uploads' in line ? (
            <BatchHeading {...line} />
          ) : (
            <UploadRow upload={line} />
          )
        }
        header={
          activity.kind === 'paused' && (
            <Notice tone="waiting" message={activity.reason ?? t('sendsLater')}>
              <Button
                size="small"
                variant="secondary"
                label={t('tryNow')}
                onPress={sender.wake}
              />
            </Notice>
          )
        }
        empty={<EmptyState icon="cloud-done-outline" message={t('empty')} />}
        footer={
          received.length > 0 && (
            <Button
              size="small"
              variant="ghost"
              label={t('clearReceived')}
              onPress={() => Promise.all(received.map(ledger.remove))}
            />
          )
        }
      />
    </StackScreen>
  )
}
