import { readDay } from '@portal/domain/day-text'
import { blankCells, readRate } from '@portal/domain/invoice-cells'
import { readAmount } from '@portal/domain/money'
import { foldForSearch } from '@portal/domain/turkish-text'
import type { InvoiceCells, InvoiceField } from '@portal/domain/invoice-cells'

/** "KDV" and "Tutar" can each head two columns; the other headings settle which. */
type Heading = InvoiceField | 'currency' | 'vat_or_rate' | 'net_or_total'
export type Columns = Array<Heading | undefined>

const HEADINGS: Array<[Heading, RegExp]> = [
  [
    'number',
    /^((fatura|belge|evrak|fis|invoice|document) ?)?(no|nr|numara(si)?|number|#)$|^(fatura|invoice)$/,
  ],
  [
    'date',
    /^((fatura|belge|evrak|fis|duzenleme|islem|invoice|issue) )?(tarihi?|date)$/,
  ],
  [
    'counterparty',
    /^(karsi taraf|cari( hesap)?|firma|satici|alici|musteri|tedarikci|unvani?|counter ?party|supplier|vendor|customer|seller|buyer|company)( (adi|unvani?|name))?$/,
  ],
  [
    'net',
    /^(net|(kdv )?matrahi?|kdv haric|kdvsiz|ara toplam|subtotal)( (tutari?|amount|toplam))?$/,
  ],
  ['vat_rate', /^((kdv|vat|tax) ?)?(orani?|rate|%)( %)?$|^% ?(kdv|vat)$/],
  ['vat', /^(kdv|vat|tax) (tutari?|amount)$|^(hesaplanan|toplam) kdv$/],
  [
    'total',
    /^(((genel|fatura) )?toplami?|(grand )?total|gross|brut|(kdv|vergiler) dahil)( (tutari?|amount|toplam))?$/,
  ],
  ['currency', /^(para birimi|doviz( (cinsi|turu))?|currency)$/],
  ['vat_or_rate', /^(kdv|vat)$/],
  ['net_or_total', /^(tutari?|amount)$/],
]

function headingOf(cell: string): Heading | undefined {
  const name = foldForSearch(cell)
    .replace(/[.*]|\b(tl|try)\b/g, '')
    .replace(/[^a-z\d%#]+/g, ' ')
    .trim()
  return HEADINGS.find(([, names]) => names.test(name))?.[0]
}

/** The columns that a header row names, or null for any other row. */
export function readHeader(row: Array<string>): Columns | null {
  if (row.some((cell) => readAmount(cell) !== null)) return null
  const columns = row.map(headingOf)
  if (columns.filter(Boolean).length < 3) return null
  const settle = (unsure: Heading, choices: Array<InvoiceField>): void => {
    const at = columns.lastIndexOf(unsure)
    if (at < 0) return
    columns[at] = choices.find((choice) => !columns.includes(choice))
    settle(unsure, choices)
  }
  settle('vat_or_rate', ['vat', 'vat_rate'])
  settle('net_or_total', ['net', 'total'])
  return columns
}

/** Null where the row has more cells than the header, so that they may have slipped. */
export function cellsUnder(
  columns: Columns,
  row: Array<string>,
): InvoiceCells | null {
  if (row.slice(columns.length).some(Boolean)) return null
  const under = (heading: Heading): string =>
    row[columns.indexOf(heading)] ?? ''
  const currency = under('currency').toUpperCase()
  const inLira = /^(TL|TRY|₺|TÜRK L[Iİ]RASI)?$/.test(currency)
  const money = (heading: Heading): string =>
    inLira || !under(heading) ? under(heading) : `${under(heading)} ${currency}`
  const vatIsRate = !under('vat_rate') && under('vat').includes('%')
  return {
    number: under('number'),
    date: under('date'),
    counterparty: under('counterparty'),
    net: money('net'),
    vat_rate: under(vatIsRate ? 'vat' : 'vat_rate'),
    vat: vatIsRate ? '' : money('vat'),
    total: money('total'),
  }
}

function identityIn(cells: Array<string>): Partial<InvoiceCells> {
  // An invoice number of eight digits can look like a date, so it is tried last.
  const dateAt =
    [1, 0, 2].find(
      (at) => /\D/.test(cells[at] ?? '') && readDay(cells[at] ?? ''),
    ) ?? Math.min(1, cells.length - 1)
  const others = cells.filter((_, at) => at !== dateAt)
  const [first = '', second = ''] = others
  const nameFirst =
    /^\D+$/.test(first) && (others.length === 1 || /\d/.test(second))
  return {
    number: nameFirst ? second : first,
    date: cells[dateAt] ?? '',
    counterparty: nameFirst ? first : second,
  }
}

/** After net and rate, a lone amount is the total unless it is smaller than the net. */
function amountsIn(cells: Array<string>): Partial<InvoiceCells> {
  const [net = '', vat_rate = '', third = '', total = ''] = cells
  const size = (text: string): number => Math.abs(Number(readAmount(text)))
  return cells.length === 3 && size(third) >= size(net)
    ? { net, vat_rate, total: third }
    : { net, vat_rate, vat: third, total }
}

/** Without a header: number, date and counterparty, then net, rate, VAT and total. */
export function cellsInOrder(row: Array<string>): InvoiceCells | null {
  const end = row.findLastIndex(Boolean) + 1
  const start = Math.max(0, Math.min(row.findIndex(Boolean), end - 7))
  const cells = row.slice(start, end)
  const percentAt = cells.findIndex(
    (cell) => cell.includes('%') && readRate(cell) !== null,
  )
  const amountsOnly = cells.every((cell) => readAmount(cell) !== null)
  const netAt = percentAt > 0 ? percentAt - 1 : amountsOnly ? 0 : 3
  const amounts = cells.slice(netAt)
  if (netAt > 3 || amounts.length < 2 || amounts.length > 4) return null
  return {
    ...blankCells,
    ...identityIn(cells.slice(0, netAt)),
    ...amountsIn(amounts),
  }
}

const LABELLED =
  /\b(net|matrah|(?:vat |kdv )?(?:rate|orani?)|vat|kdv|total|toplam|no|tarih|date) ?[:=]? ?(%? ?[a-z-]{0,4}\d(?:[\d.,/-]*\d)?%?)/g

/** A line in words: "net 100, rate 20, total 125". */
export function cellsByLabel(line: string): InvoiceCells | null {
  const pairs = [...foldForSearch(line).matchAll(LABELLED)]
  const columns = readHeader([
    ...pairs.map(([, label = '']) => label),
    'counterparty',
  ])
  if (!columns?.includes('net') || pairs.length > new Set(columns).size - 1) {
    return null
  }
  return cellsUnder(
    columns,
    pairs.map(([, , value = '']) => value.toUpperCase()),
  )
}
