import { useState } from 'react'
import { MAX_SCANNED_FILES } from '@portal/contract/invoices'
import { Sheet, Text } from '@/components/ui'
import { pickFrom } from '@/features/uploads/pick-from'
import { SourcePicker } from '@/features/uploads/source-picker'
import { shrinkPhoto } from '@/lib/device/shrink-photo'
import { useAssistantText } from './assistant-text'
import type { ReactNode } from 'react'
import type { Denied, Source } from '@/features/uploads/pick-from'
import type { LocalFile } from '@/lib/device/local-file'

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
  const [denied, setDenied] = useState<Denied>()

  async function pick(source: Source): Promise<void> {
    const files: Array<LocalFile> = []
    const refused = await pickFrom(source, async (picked, kind) => {
      const shrinks = kind === 'photo' && picked.length <= MAX_SCANNED_FILES
      for (const file of picked)
        files.push((shrinks && (await shrinkPhoto(file))) || file)
      return files.length < MAX_SCANNED_FILES
    })
    setDenied(refused)
    onPick(files)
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
