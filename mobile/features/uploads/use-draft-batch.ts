import { useState } from 'react'
import { useDroppedFiles } from '@/lib/device/use-dropped-files'
import { errorMessage } from '@/lib/i18n'
import { useAccount } from '@/lib/session'
import { gather } from './gather'
import { timestampName } from './pick-from'
import { photosToPdf } from './queue/photos-to-pdf'
import { draftBatchOf } from './queue/upload'
import { useQueue, useUploads } from './use-queue'
import type { LocalFile } from '@/lib/device/local-file'
import type { Denied, Source } from './pick-from'
import type { Target, Upload } from './queue/upload'

interface DraftBatch {
  drafts: Array<Upload>
  /** Chosen files that are still being copied. */
  copying: number
  /** Why files of the last choice were not added. */
  refusals: Array<string>
  denied: Denied | undefined
  isDropping: boolean
  addFrom: (source: Source) => Promise<void>
  send: (asOnePdf: boolean) => Promise<void>
}

/** The files gathered for one request or client. They outlast the sheet and the app. */
export function useDraftBatch(target: Target): DraftBatch {
  const { key: account } = useAccount()
  const { ledger } = useQueue()
  const drafts = useUploads().filter(
    ({ batch }) => batch === draftBatchOf(target),
  )
  const [copying, setCopying] = useState(0)
  const [refusals, setRefusals] = useState<Array<string>>([])
  const [denied, setDenied] = useState<Denied>()

  async function keep(
    files: Array<LocalFile>,
    kind: 'photo' | 'file',
  ): Promise<boolean> {
    const refused: Array<string> = []
    setCopying((count) => count + files.length)
    for (const file of files) {
      await ledger
        .add(file, target, kind)
        .catch((error) => refused.push(errorMessage(error)))
      setCopying((count) => count - 1)
    }
    if (files.length > 0) setRefusals(refused)
    return refused.length === 0
  }

  /** A kill in between leaves photos and PDF as drafts, for the user to see. */
  async function combine(): Promise<Upload> {
    const pdf = await ledger.add(
      await photosToPdf(drafts, `${timestampName()}.pdf`),
      target,
      'file',
    )
    await Promise.all(drafts.map(ledger.remove))
    return pdf
  }

  return {
    drafts,
    copying,
    refusals,
    denied,
    isDropping: useDroppedFiles((files) => void keep(files, 'file')),
    async addFrom(source) {
      setDenied(undefined)
      setDenied(await gather(source, { account, target }, keep))
    },
    async send(asOnePdf) {
      await ledger.submit(asOnePdf ? [await combine()] : drafts, target)
    },
  }
}
