import { blankCells, readRate } from './invoice-cells'
import { readAmount } from './money'
import { differenceOf, sumOf } from './vat'
import type { InvoiceCells } from './invoice-cells'

// The tax authority's own stylesheet writes broken JSON, so pairs are picked out one by one.
const PAIR = /"([a-z]+)(?:\(([^()"]*)\))?"\s*:\s*"?([^",}]*)/gi

export interface ScannedInvoice {
  /** Tax numbers. The code holds no party's name. */
  seller: string
  buyer: string
  /** One for each VAT rate. */
  lines: Array<InvoiceCells>
}

interface RateShare {
  rate: string
  net: string
  vat: string
}

/** In a code a dot always marks decimals: `1.500` is one and a half. */
function codedAmount(text = ''): string {
  return /^-?\d{1,12}(\.\d+)?$/.test(text) ? sumOf([text]) : text
}

/** The last line takes what is left of the invoice's total, so that a difference shows. */
function totalsOf(shares: Array<RateShare>, total: string): Array<string> {
  const others = shares.slice(0, -1).flatMap(({ net, vat }) => [net, vat])
  const readable = [total, ...others].every((text) => readAmount(text) === text)
  const rest = readable ? differenceOf(total, sumOf(others)) : total
  return [...shares.slice(1).map(() => ''), rest]
}

/** Reads an e-invoice's QR code. Null for any other code. */
export function readInvoiceQr(payload: string): ScannedInvoice | null {
  const members = new Map<string, string>()
  const byRate = new Map<string, RateShare>()
  const pairs = payload.replace(/[\p{Cc}\p{Surrogate}]/gu, ' ').matchAll(PAIR)
  for (const [, name = '', rateText, text = ''] of pairs) {
    const key = name.toLowerCase()
    members.set(key, text.trim())
    if (key !== 'kdvmatrah' && key !== 'hesaplanankdv') continue
    const rate = String(readRate(rateText ?? '') ?? rateText ?? '')
    const share = byRate.get(rate) ?? { rate, net: '', vat: '' }
    share[key === 'kdvmatrah' ? 'net' : 'vat'] = codedAmount(text.trim())
    byRate.set(rate, share)
  }
  const seller = members.get('vkntckn')
  if (seller === undefined || !members.has('no')) return null

  const currency = members.get('parabirimi')?.toUpperCase() ?? ''
  const priced = (amount = ''): string =>
    amount && !['', 'TRY', 'TL'].includes(currency)
      ? `${amount} ${currency}`
      : amount
  const shares =
    byRate.size > 0 ? [...byRate.values()] : [{ rate: '', net: '', vat: '' }]
  const totals = totalsOf(shares, codedAmount(members.get('vergidahil')))
  return {
    seller,
    buyer: members.get('avkntckn') ?? '',
    lines: shares.map(({ rate, net, vat }, index) => ({
      ...blankCells,
      number: members.get('no') ?? '',
      date: members.get('tarih') ?? '',
      counterparty: seller,
      net: priced(net),
      vat_rate: rate,
      vat: priced(vat),
      total: priced(totals[index]),
    })),
  }
}
