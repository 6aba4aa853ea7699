import { useState } from 'react'
import { storedTypes } from '@portal/contract/documents'
import { MAX_SCANNED_FILES } from '@portal/contract/invoices'
import { Sheet, Text } from '@/components/ui'
import { SourcePicker } from '@/features/uploads/source-picker'
import { pickFiles } from '@/lib/device/pick-files'
import { cameraReopens, pickPhotos, takePhoto } from '@/lib/device/pick-photos'
import { shrinkPhoto } from '@/lib/device/shrink-photo'
import { useAssistantText } from './assistant-text'
import type { ReactNode } from 'react'
import type { Source } from '@/features/uploads/gather'
import type { LocalFile } from '@/lib/device/local-file'

type Picked = Array<LocalFile> | 'denied'

async function photograph(taken: Array<LocalFile> = []): Promise<Picked> {
  const next = await takePhoto()
  if (next === 'denied') return next
  const all = [...taken, ...next]
  const goesOn =
    cameraReopens && next.length > 0 && all.length < MAX_SCANNED_FILES
  return goesOn ? photograph(all) : all
}

async function pickFrom(source: Source): Promise<Picked> {
  if (source === 'files') {
    return pickFiles({
      types: [...storedTypes, 'image/heic', '.heic'],
      multiple: true,
    })
  }
  const photos = await (source === 'camera' ? photograph() : pickPhotos())
  if (photos === 'denied' || photos.length > MAX_SCANNED_FILES) return photos
  const shrunk: Array<LocalFile> = []
  for (const photo of photos) shrunk.push((await shrinkPhoto(photo)) ?? photo)
  return shrunk
}

interface AttachSheetProps {
  isDropping: boolean
  onPick: (files: Array<LocalFile>) => void
  onClose: () => void
}

export function AttachSheet({
  isDropping,
  onPick,
  onClose,
}: AttachSheetProps): ReactNode {
  const t = useAssistantText()
  const [denied, setDenied] = useState<'camera' | 'gallery' | null>(null)

  async function pick(source: Source): Promise<void> {
    const picked = await pickFrom(source)
    if (picked !== 'denied') onPick(picked)
    else if (source !== 'files') setDenied(source)
  }

  return (
    <Sheet title={t('attach')} onClose={onClose}>
      <Text tone="quiet">{t('attachHint', { most: MAX_SCANNED_FILES })}</Text>
      <SourcePicker
        compact={false}
        denied={denied}
        isDropping={isDropping}
        onPick={pick}
      />
    </Sheet>
  )
}
