import { dotted, useCommonText, useFormat } from '@/lib/i18n'
import { useHome } from '@/lib/session'
import { useDocumentsText } from './documents-text'
import type { ClientDocument, Shelf } from '@portal/contract/documents'
import type { Tone } from '@/components/ui'

interface Mark {
  label: string
  tone: Tone
}

interface DocumentWords {
  shelfName: (shelf: Shelf) => string
  /** Invoice · December 2026 */
  filing: (document: ClientDocument) => string
  /** What is worth a badge. */
  marks: (document: ClientDocument) => Array<Mark>
}

export function useDocumentWords(): DocumentWords {
  const t = useDocumentsText()
  const common = useCommonText()
  const format = useFormat()
  const atOffice = useHome() === '/office'
  const mark = (shown: boolean, label: string, tone: Tone): Array<Mark> =>
    shown ? [{ label, tone }] : []

  return {
    shelfName: (shelf) =>
      shelf === 'return' ? t('returns') : common(`categories.${shelf}`),
    filing: ({ origin, category, period }) =>
      dotted(
        origin === 'return' ? t('return') : common(`category.${category}`),
        period && format.period(period),
      ),
    marks: ({ review, origin, seen_by_office, duplicate, late, preview }) => [
      ...mark(atOffice && !seen_by_office, t('mark.new'), 'brand'),
      ...mark(review === 'rejected', t('review.rejected'), 'bad'),
      ...mark(
        review === 'accepted' && origin === 'client',
        t('review.accepted'),
        'good',
      ),
      ...mark(duplicate, t('mark.duplicate'), 'waiting'),
      ...mark(late && review === 'pending', t('mark.late'), 'waiting'),
      ...mark(preview === 'locked', t('mark.locked'), 'quiet'),
      ...mark(preview === 'damaged', t('mark.damaged'), 'quiet'),
    ],
  }
}
