import { taxTypes } from './return-periods'
import { isPeriodWord } from './spoken-period'
import { foldForSearch } from './turkish-text'
import type { TaxType } from './return-periods'

export const questionIntents = [
  'missing_documents',
  'return_status',
  'upcoming_appointment',
  'certificate',
] as const
export type QuestionIntent = (typeof questionIntents)[number]

// Matched against folded words. Turkish words are stems, since any ending may follow.
const any = (pattern: string): RegExp => new RegExp(`\\b(?:${pattern})\\b`)

const CERTIFICATE = any('(?:vergi)?levha\\w*|sertifika\\w*|certificates?')
const APPOINTMENT = any(
  'randevu\\w*|gorusme\\w*|toplanti\\w*|appointments?|meetings?',
)
const DOCUMENTS = any(
  'evra[kg]\\w*|belge\\w*|dokuman\\w*|tale[pb]\\w*|documents?|docs?|papers?|paperwork|requests?',
)
const PAPER_KINDS = any(
  'fatura\\w*|fis(?:[il]\\w*)?|dekont\\w*|dosya\\w*|invoices?|receipts?|slips?|files',
)
const LACKING = any('eksi[kg]\\w*|missing|outstanding')
const WANTED = any(
  'bekle\\w*|iste(?:n|di|y)\\w*|istiyor\\w*|(?:gonder|yukle|getir)m\\w*|gelme\\w*|gerek\\w*|lazim|kal(?:di|an)|acik|gecik\\w*|hangi\\w*|durum\\w*|needs?|needed|owe|waiting|pending|requested|open|overdue|late|still|left|status|which|should|must',
)
const SENDING = any(
  '(?:gonder|yukle)me(?:li\\w*|m)|gonderecegim|(?:need|have) to (?:send|upload)|should i (?:send|upload)',
)
const RETURNS = any(
  'beyan\\w*|tahakkuk\\w*|returns?|declarations?|filings?|filed',
)
const PAYING = any('ode(?:me|ye|n|r)\\w*|borc\\w*|pay|payments?|owe')
const OTHER_TAX_TALK = any(
  'oran\\w*|hesapla\\w*|iade\\w*|ucret\\w*|rates?|calculate|refunds?|fees?',
)

const RETURN_TYPES: Record<TaxType, RegExp> = {
  provisional: any('gecici\\w*|provisional|advance tax'),
  vat: any('kdv\\w*|katma deger|vat'),
  withholding: any('muhtasar\\w*|muhsgk\\w*|stopaj\\w*|withholding'),
  corporate: any('kurumlar\\w*|corporate|corporation'),
  income: any('gelir (?:vergi|beyan)\\w*|yillik gelir|income'),
}

const TOPICS = [
  CERTIFICATE,
  APPOINTMENT,
  DOCUMENTS,
  PAPER_KINDS,
  LACKING,
  WANTED,
  RETURNS,
  PAYING,
  ...Object.values(RETURN_TYPES),
]
const SMALL_WORDS = any(
  [
    'm[iu](?:s[iu]n|y|d)?\\w{0,3}|ne|neler\\w*|nedir|nere\\w*|nasil|zaman|kadar|kac\\w*|kim\\w{0,5}|var|yok|ve|ile|icin|bu|su|bir|ben\\w{0,2}|bana|biz\\w{0,2}|tum|butun|hala|henuz|acaba|lutfen|merhaba|selam',
    'veril\\w*|verme\\w*|verdi\\w*|indir\\w*|goster\\w*|listele\\w*|ol(?:an|du)\\w*|yaklasan|sonraki|siradaki|bugun\\w*|yarin\\w*|hafta\\w*|vergi\\w*|gelir|katma|deger|mukellef\\w*|musteri\\w*|firma\\w*|sirket\\w*',
    'i|a|s|an|the|is|are|was|were|has|have|had|been|do|does|did|can|my|our|me|we|you|for|of|from|to|in|on|with|and|not|yet|any|all|there|what|when|where|who|whose|how|much|will|show|list|tell|get|download|please|hello|hi|this|next|upcoming|today|tomorrow|week|tax|clients?|company',
    '(?:is|are|was|were|has|have|did|do|does)n|let|it|that|they|their|sen[dt]|upload(?:ed)?',
  ].join('|'),
)

/** Which of the four fixed questions a sentence asks, in Turkish or English. */
export function intentOf(sentence: string): QuestionIntent | null {
  const text = foldForSearch(sentence)
  const has = (...patterns: Array<RegExp>): boolean =>
    patterns.some((pattern) => pattern.test(text))
  if (has(CERTIFICATE)) return 'certificate'
  if (has(APPOINTMENT)) return 'upcoming_appointment'
  if (has(DOCUMENTS) && has(LACKING, WANTED)) return 'missing_documents'
  if (has(PAPER_KINDS) && has(LACKING)) return 'missing_documents'
  if (has(RETURNS, ...Object.values(RETURN_TYPES))) {
    return has(OTHER_TAX_TALK) ? null : 'return_status'
  }
  if (has(PAPER_KINDS) && has(WANTED)) return 'missing_documents'
  if (has(LACKING, SENDING, DOCUMENTS)) return 'missing_documents'
  return has(PAYING) && !has(PAPER_KINDS, OTHER_TAX_TALK)
    ? 'return_status'
    : null
}

export function asksWhatToPay(sentence: string): boolean {
  return PAYING.test(foldForSearch(sentence))
}

/** The return types that a sentence names. "Kurumlar geçici" is provisional alone. */
export function returnTypesIn(sentence: string): Array<TaxType> {
  const text = foldForSearch(sentence).replace(
    /(kurumlar|gelir) gecici/,
    'gecici',
  )
  return taxTypes.filter((type) => RETURN_TYPES[type].test(text))
}

/** Whether a folded word is part of asking, and so alone names no client. */
export function isAskingWord(word: string): boolean {
  return (
    [SMALL_WORDS, ...TOPICS].some((pattern) => pattern.test(word)) ||
    isPeriodWord(word)
  )
}
