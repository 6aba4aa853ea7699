import { copyText } from './clipboard'
import { download } from './download'
import type { FileContents } from './share'

const DOWNLOAD_START_MS = 60_000

export function saveFile({ name, mime, bytes }: FileContents): Promise<void> {
  const href = URL.createObjectURL(new Blob([bytes], { type: mime }))
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_START_MS)
  return download(href, name)
}

/** False where the browser has no share sheet for this. */
async function offer(data: ShareData): Promise<boolean> {
  if (!('canShare' in navigator) || !navigator.canShare(data)) return false
  try {
    await navigator.share(data)
    return true
  } catch (error) {
    return (error as Error).name === 'AbortError'
  }
}

export async function shareFile(contents: FileContents): Promise<void> {
  const file = new File([contents.bytes], contents.name, {
    type: contents.mime,
  })
  if (!(await offer({ files: [file] }))) await saveFile(contents)
}

export async function shareText(text: string): Promise<void> {
  if (!(await offer({ text }))) await copyText(text)
}
