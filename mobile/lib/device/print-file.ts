import { printAsync } from 'expo-print'
import { dataUri } from '@/lib/data-uri'
import type { FileContents } from './share'

/** Opens the system's print dialog for a PDF or a picture. */
export async function printFile({ mime, bytes }: FileContents): Promise<void> {
  const uri = dataUri(bytes, mime)
  const job =
    mime === 'application/pdf'
      ? { uri }
      : { html: `<img src="${uri}" style="max-width:100%;max-height:95vh">` }
  await printAsync(job).catch((error: unknown) => {
    // iOS reports a dialog that was closed as a failure.
    if ((error as { code?: string }).code !== 'ERR_PRINT_INCOMPLETE')
      throw error
  })
}
