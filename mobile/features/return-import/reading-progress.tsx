import { useState } from 'react'
import { View } from 'react-native'
import { countReturnReview } from '@portal/contract/return-import'
import { Card } from '@/components/data'
import { Progress, Spinner, Text } from '@/components/ui'
import { useRead } from '@/lib/api'
import { useFolderText } from './folder-text'
import type { ReactNode } from 'react'
import type { UploadProgress } from './use-folder-upload'

const POLL_MS = 1000

/** Only the server knows how far it is with a ZIP, so the growing review is counted. */
function ZipCount({ before }: { before: number }): ReactNode {
  const t = useFolderText()
  const count =
    useRead(countReturnReview, {}, { refetchInterval: POLL_MS }).data?.count ??
    0
  return t('readSoFar', { count: Math.max(count - before, 0) })
}

export function ReadingProgress({
  progress,
  inReview,
}: {
  progress: UploadProgress
  inReview: number
}): ReactNode {
  const t = useFolderText()
  const [before] = useState(inReview)
  const { done, total, zipSent } = progress
  const title = t(
    zipSent !== undefined && zipSent < 1 ? 'sendingZip' : 'reading',
  )
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <Spinner />
        <Text variant="strong" className="flex-1">
          {title}
        </Text>
        <Text aria-live="polite" tone="quiet">
          {zipSent === undefined
            ? t('progress', { done, total })
            : zipSent === 1 && <ZipCount before={before} />}
        </Text>
      </View>
      {zipSent !== 1 && (
        <Progress label={title} value={zipSent ?? done / total} />
      )}
    </Card>
  )
}
