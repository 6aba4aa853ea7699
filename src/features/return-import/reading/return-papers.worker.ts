import { detectKind } from '#/integrations/media/file-kind'
import { pageTexts, withPdf } from '#/integrations/media/pdf'
import { bytesOf } from '#/integrations/media/source'
import { readPaper, setAside } from './read-paper'
import type { Reading } from './read-paper'

/** The longest returns name their preparer well within this. */
const MAX_PAGES = 30

export async function readPaperFile({
  path,
  name,
}: {
  path: string
  name: string
}): Promise<Reading> {
  const bytes = await bytesOf(path)
  if ((await detectKind(bytes)) !== 'pdf') return setAside('not_pdf')
  const result = await withPdf(bytes, (pdf) => ({
    text: pageTexts(pdf, MAX_PAGES).join('\n'),
  }))
  return result.state === 'read'
    ? readPaper(result.text, name)
    : setAside(result.state)
}
