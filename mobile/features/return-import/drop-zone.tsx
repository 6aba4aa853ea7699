import { useState } from 'react'
import { Platform, View } from 'react-native'
import { countReturnReview } from '@portal/contract/return-import'
import { Card } from '@/components/data'
import { useIsWide } from '@/components/layout'
import {
  Button,
  Heading,
  IconBox,
  Progress,
  Spinner,
  Text,
} from '@/components/ui'
import { useRead } from '@/lib/api'
import { pickFiles } from '@/lib/device/pick-files'
import { cn } from '@/lib/theme/cn'
import { useFolderText } from './folder-text'
import type { ReactNode } from 'react'
import type { LocalFile } from '@/lib/device/local-file'
import type { UploadProgress } from './use-folder-upload'

const TYPES = [
  'application/pdf',
  'application/zip',
  'application/x-zip-compressed',
  '.pdf',
  '.zip',
]
const POLL_MS = 1000

export function pickPapers(): Promise<Array<LocalFile>> {
  return pickFiles({ types: TYPES, multiple: true })
}

export function DropZone({
  hovering,
  onFiles,
}: {
  hovering: boolean
  onFiles: (files: Array<LocalFile>) => unknown
}): ReactNode {
  const t = useFolderText()
  const atDesk = useIsWide() && Platform.OS === 'web'
  return (
    <View
      className={cn(
        'items-center gap-3 rounded-tile border border-dashed px-6 py-12',
        hovering
          ? 'border-brand bg-brand-tint'
          : 'border-line-strong bg-canvas',
      )}
    >
      <IconBox name="folder-open-outline" tone="brand" />
      <Heading level={2} variant="section" className="text-center">
        {t(hovering ? 'release' : atDesk ? 'lead' : 'leadOnPhone')}
      </Heading>
      <Text tone="quiet" className="max-w-[440px] text-center">
        {t('explain')}
      </Text>
      <View className="flex-row flex-wrap justify-center gap-3 pt-2">
        {atDesk && (
          <Button
            variant="secondary"
            label={t('chooseFolder')}
            onPress={() => pickFiles({ folder: true }).then(onFiles)}
          />
        )}
        <Button
          label={t('chooseFiles')}
          onPress={() => pickPapers().then(onFiles)}
        />
      </View>
    </View>
  )
}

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
