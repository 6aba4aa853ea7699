import type { Language, Phrase } from '@portal/contract/phrase'
import type { PastedLines } from '#/features/invoices/pasted-lines'
import type { Answer } from './answer'

const TITLE_LENGTH = 80

export function draftsAnswer(
  { drafts, titles }: PastedLines,
  language: Language,
): Answer {
  const count = drafts.length
  const faulty = drafts.filter(({ problems }) => problems.length > 0).length
  const skipped = titles
    .map((title) => `“${[...title].slice(0, TITLE_LENGTH).join('')}”`)
    .slice(0, 3)
    .concat(titles.length > 3 ? ['…'] : [])
    .join(', ')
  const sentences: Array<Phrase | false> = [
    {
      en: `I made a draft of ${count} invoice ${count === 1 ? 'line' : 'lines'}.`,
      tr: `${count} fatura satırından taslak hazırladım.`,
    },
    faulty > 0 && {
      en: `${faulty} must be fixed before saving.`,
      tr: `Kaydetmeden önce ${faulty} satır düzeltilmeli.`,
    },
    drafts.some(({ read_from }) => read_from === 'ocr') && {
      en: 'Photos can be misread, so compare it with the paper.',
      tr: 'Fotoğraf yanlış okunabilir; belgeyle karşılaştırın.',
    },
    titles.length > 0 && {
      en: `I left out what stands above the header: ${skipped}.`,
      tr: `Başlığın üstündeki yazıyı almadım: ${skipped}.`,
    },
  ]
  return {
    intent: 'invoice_drafts',
    lead: sentences.flatMap((each) => (each ? each[language] : [])).join(' '),
    items: [],
    draft_count: count,
    drafts,
  }
}
