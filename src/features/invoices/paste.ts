import { defineWorker } from '#/integrations/workers/workers'
import { readPastedLines } from './pasted-lines'
import type * as worker from './paste.worker'
import type { PastedLines } from './pasted-lines'

/** A question or a few dozen lines are read sooner than a worker starts. */
const SHORT_TEXT = 4000

const inWorker = defineWorker<typeof worker>({
  name: 'paste',
  beside: import.meta.url,
})

export async function readPaste(text: string): Promise<PastedLines | null> {
  return text.length <= SHORT_TEXT
    ? readPastedLines(text)
    : inWorker('readPastedLines', text)
}
