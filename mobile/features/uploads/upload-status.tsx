import { router, usePathname } from 'expo-router'
import { View } from 'react-native'
import { Badge, Icon, Progress, Text, Touchable } from '@/components/ui'
import { useHome, useOnline } from '@/lib/session'
import { useStore } from '@/lib/store'
import { tally, unfinished } from './queue/upload'
import { sheetTarget } from './sheet-target'
import { useUploadsText } from './uploads-text'
import { useQueue, useUploads } from './use-queue'
import type { ReactNode } from 'react'
import type { Upload } from './queue/upload'

/** How far some uploads have come, and what holds them up. */
export function UploadProgress({
  uploads,
}: {
  uploads: ReadonlyArray<Upload>
}): ReactNode {
  const t = useUploadsText()
  const activity = useStore(useQueue().sender.activity)
  const isOnline = useOnline()
  const { drafts, waiting, failed, received, total } = tally(uploads)
  const underWay =
    activity.kind === 'sending' &&
    uploads.some(({ id, state }) => id === activity.id && state === 'waiting')
      ? activity.progress
      : 0
  const isHeld = waiting > 0 && (!isOnline || activity.kind === 'paused')
  const serverDeclines =
    isOnline && activity.kind === 'paused' && activity.reason !== undefined
  const progress = t('progress', { received, total })
  const tone = isHeld ? 'waiting' : waiting > 0 ? 'brand' : 'good'

  return (
    <View className="flex-1 gap-1.5">
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
        {total > 0 && (
          <Text variant="label" className="shrink grow">
            {progress}
          </Text>
        )}
        {isHeld && (
          <Badge
            tone="waiting"
            icon={serverDeclines ? 'time-outline' : 'cloud-offline-outline'}
            label={t(serverDeclines ? 'retrying' : 'waitingForConnection')}
          />
        )}
        {failed > 0 && (
          <Badge
            tone="bad"
            icon="alert-circle-outline"
            label={t('failed', { count: failed })}
          />
        )}
        {drafts > 0 && (
          <Badge
            tone="waiting"
            icon="pause-circle-outline"
            label={t('drafts', { count: drafts })}
          />
        )}
      </View>
      {total > 0 && (
        <Progress
          label={progress}
          tone={tone}
          value={(received + underWay) / total}
        />
      )}
    </View>
  )
}

function StatusLink({
  uploads,
  className,
}: {
  uploads: ReadonlyArray<Upload>
  className: string
}): ReactNode {
  const home = useHome()
  const [first] = uploads
  if (!first) return null
  const isOneDraftBatch = uploads.every(
    ({ state, batch }) => state === 'draft' && batch === first.batch,
  )
  return (
    <Touchable
      onPress={() =>
        isOneDraftBatch
          ? sheetTarget.set(first.target)
          : router.navigate(`${home}/uploads`)
      }
      className={`min-h-11 flex-row items-center gap-2 ${className}`}
    >
      <UploadProgress uploads={uploads} />
      <Icon name="chevron-forward" size={16} tone="quiet" />
    </Touchable>
  )
}

/** The strip that follows the user while anything is unsent. */
export function UploadStatusBar(): ReactNode {
  const uploads = unfinished(useUploads())
  const isOnUploads = usePathname().endsWith('/uploads')
  return (
    !isOnUploads && (
      <StatusLink
        uploads={uploads}
        className="border-t border-line bg-canvas px-4 py-2"
      />
    )
  )
}

/** One request's unsent files. Nothing when there are none. */
export function RequestUploadStatus({
  requestId,
}: {
  requestId: string
}): ReactNode {
  const uploads = unfinished(useUploads()).filter(
    ({ target }) => target.request_id === requestId,
  )
  return (
    <StatusLink
      uploads={uploads}
      className="rounded-control bg-canvas px-3 py-2"
    />
  )
}
