const CURRENCY = /^(?:₺|TRY|TL)\s*|\s*(?:₺|TRY|TL\.?)$/i
const MAX_LIRA_DIGITS = 12

/** Lira, then kuruş. One mark before three digits groups thousands only if it is a dot. */
const SPELLINGS = [
  /^(\d+)(?:[.,](\d{1,2}))?$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d{1,2})0*)?$/,
  /^([1-9]\d{0,2}(?:\s\d{3})+)(?:[.,](\d{1,2}))?$/,
  /^([1-9]\d{0,2}(?:,\d{3})+)\.(\d{1,2})$/,
  /^([1-9]\d{0,2}(?:,\d{3}){2,})$/,
  /^(\d+)[.,](\d{2})00+$/,
]

/**
 * An amount as people type it (`3.000`, `1.234,56 TL`, `1234.5`) as a decimal
 * string with two places. Null where it is no amount or could mean two (`1,234`).
 */
export function readAmount(text: string): string | null {
  const signed = text.replace(/\s+/g, ' ').trim().replace(CURRENCY, '')
  const unsigned = signed.replace(/^[-−] ?|^\((.*)\)$/, '$1')
  const digits = unsigned.replace(CURRENCY, '')
  const match = SPELLINGS.map((form) => form.exec(digits)).find(Boolean)
  if (!match) return null
  const [, whole = '', kurus = ''] = match
  const lira = whole.replace(/\D/g, '').replace(/^0+(?=\d)/, '')
  if (lira.length > MAX_LIRA_DIGITS) return null
  const amount = `${lira}.${kurus.padEnd(2, '0')}`
  return unsigned !== signed && amount !== '0.00' ? `-${amount}` : amount
}

/** A decimal string as Turks write it: `1.234,50`. `readAmount` reads it back. */
export function writeAmount(amount: string): string {
  const [lira = '', kurus = ''] = amount.split('.')
  return `${lira.replace(/\B(?=(\d{3})+$)/g, '.')},${kurus.padEnd(2, '0')}`
}
