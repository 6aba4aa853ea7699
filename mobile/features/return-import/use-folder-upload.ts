import { useState } from 'react'
import { ApiError } from '@portal/api-client'
import {
  MAX_FILES_IN_DROP,
  dropReturnFiles,
  isSystemFile,
} from '@portal/contract/return-import'
import { tooManyFiles } from '@portal/contract/upload-refusals'

import { useWrite } from '@/lib/api'
import { toast } from '@/lib/feedback'
import { useLanguage } from '@/lib/i18n'
import { useRefresh } from '@/lib/session'
import { inBatches, isZip } from './batches'
import type { LocalFile } from '@/lib/device/local-file'

export interface UploadProgress {
  done: number
  total: number
  /** How much of a ZIP has been sent, while one is on its way or being read. */
  zipSent?: number
}

interface FolderUpload {
  progress: UploadProgress | undefined
  failure: { error: unknown; files: Array<LocalFile> } | undefined
  send: (files: Array<LocalFile>) => Promise<void>
  dismissFailure: () => void
}

export function useFolderUpload(): FolderUpload {
  const language = useLanguage()
  const refresh = useRefresh()
  const write = useWrite(dropReturnFiles, { refresh: false })
  const [progress, setProgress] = useState<UploadProgress>()
  const [failure, setFailure] = useState<FolderUpload['failure']>()

  async function send(chosen: Array<LocalFile>): Promise<void> {
    const files = chosen.filter((file) => !isSystemFile(file.name))
    if (files.length > MAX_FILES_IN_DROP)
      return toast.error(tooManyFiles(MAX_FILES_IN_DROP).phrase[language])
    if (files.length === 0) return
    setFailure(undefined)
    let failed: FolderUpload['failure']
    let done = 0
    for (const batch of inBatches(files)) {
      const counts = { done, total: files.length }
      const onProgress = (sent: number): void =>
        setProgress({
          ...counts,
          zipSent: batch.some(isZip) ? sent : undefined,
        })
      onProgress(0)
      try {
        await write.run({}, { files: batch, onProgress })
      } catch (error) {
        // One refused ZIP holds nothing else up, but a server that is away is not asked again.
        const isAway = !(error instanceof ApiError) || error.retryable
        failed = {
          error,
          files: [
            ...(failed?.files ?? []),
            ...(isAway ? files.slice(done) : batch),
          ],
        }
        if (isAway) break
      }
      done += batch.length
    }
    await refresh()
    setFailure(failed)
    setProgress(undefined)
  }

  return {
    progress,
    failure,
    send,
    dismissFailure: () => setFailure(undefined),
  }
}
