import { readDay, writeDay } from './day-text'
import { readAmount, writeAmount } from './money'
import {
  VAT_RATES,
  amountProblems,
  differenceOf,
  rateBehind,
  sumOf,
  vatOn,
  vatWithin,
} from './vat'
import type { Day } from './days'
import type { AmountProblem, Amounts } from './vat'

export const invoiceFields = [
  'number',
  'date',
  'counterparty',
  'net',
  'vat_rate',
  'vat',
  'total',
] as const
export type InvoiceField = (typeof invoiceFields)[number]

export const MAX_NUMBER_LENGTH = 50
export const MAX_COUNTERPARTY_LENGTH = 300

export interface InvoiceLine extends Amounts {
  number: string
  date: Day
  counterparty: string
}

/** One invoice line as it was typed, pasted or scanned. */
export type InvoiceCells = Record<InvoiceField, string>

export type InvoiceValues = { [T in InvoiceField]: InvoiceLine[T] | null }
type AmountValues = Pick<InvoiceValues, keyof Amounts>

export const cellFaults = [
  'missing',
  'unreadable',
  'too_long',
  'foreign_currency',
] as const

export type InvoiceProblem =
  AmountProblem | { field: InvoiceField; code: (typeof cellFaults)[number] }

export interface CellReading {
  values: InvoiceValues
  problems: Array<InvoiceProblem>
}

export const blankCells: InvoiceCells = {
  number: '',
  date: '',
  counterparty: '',
  net: '',
  vat_rate: '',
  vat: '',
  total: '',
}

const FOREIGN_MONEY = /[$€£]|\d ?(?!TRY)[A-Z]{3}$|^(?!TRY)[A-Z]{3} ?\d/

/** `%20`, `20%`, `20,00`, or `0,2` as a spreadsheet holds a percentage. */
export function readRate(text: string): number | null {
  const rate = text.replace(/\s/g, '')
  const fraction = /^0[.,](\d\d?)0*$/.exec(rate)?.[1]
  if (fraction) return Number(fraction.padEnd(2, '0'))
  const percent = /^%?(\d{1,2})(?:[.,]0+)?%?$/.exec(rate)?.[1]
  return percent ? Number(percent) : null
}

function readText(text: string, maxLength: number): string | null {
  const tidy = text.replace(/[\s\p{Cc}]+/gu, ' ').trim()
  return tidy.length > maxLength ? null : tidy
}

/** Works out the amounts that were left blank, where the others fix them. */
function completeAmounts(given: AmountValues): AmountValues {
  let { net, vat_rate, vat, total } = given
  if (net === null && total !== null) {
    vat ??= vat_rate === null ? null : vatWithin(total, vat_rate)
    net = vat && differenceOf(total, vat)
  }
  if (net === null) return given
  const charged = vat ?? (total && differenceOf(total, net))
  vat_rate ??= charged === null ? null : rateBehind(net, charged)
  vat ??= vat_rate === null ? null : vatOn(net, vat_rate)
  total ??= vat && sumOf([net, vat])
  return { net, vat_rate, vat, total }
}

function faultOf(field: InvoiceField, cell: string): InvoiceProblem {
  if (field === 'number' || field === 'counterparty') {
    return { field, code: 'too_long' }
  }
  const foreign = field !== 'date' && FOREIGN_MONEY.test(cell.trim())
  return { field, code: foreign ? 'foreign_currency' : 'unreadable' }
}

/** Reads a line's cells. A cell that cannot be read is never worked out instead. */
export function readCells(cells: InvoiceCells): CellReading {
  const read: InvoiceValues = {
    number: readText(cells.number, MAX_NUMBER_LENGTH) || null,
    date: readDay(cells.date),
    counterparty: readText(cells.counterparty, MAX_COUNTERPARTY_LENGTH),
    net: readAmount(cells.net),
    vat_rate: readRate(cells.vat_rate),
    vat: readAmount(cells.vat),
    total: readAmount(cells.total),
  }
  const values = { ...read, ...completeAmounts(read) }
  const problems: Array<InvoiceProblem> = []
  for (const field of invoiceFields) {
    if (read[field] === null && cells[field].trim()) {
      values[field] = null
      problems.push(faultOf(field, cells[field]))
    } else if (values[field] === null && field !== 'vat' && field !== 'total') {
      problems.push({ field, code: 'missing' })
    }
  }
  const { net, vat_rate, vat, total } = values
  if (net && vat_rate !== null && vat && total) {
    problems.push(...amountProblems({ net, vat_rate, vat, total }))
  } else if (vat_rate !== null && !VAT_RATES.includes(vat_rate)) {
    problems.push({ field: 'vat_rate', code: 'rate' })
  }
  return { values, problems }
}

/** The line to save, or null while it has a problem. */
export function lineOf({ values, problems }: CellReading): InvoiceLine | null {
  return problems.length === 0 ? (values as InvoiceLine) : null
}

/** Values as a person would type them. `readCells` reads them back. */
export function cellsOf(values: InvoiceValues): InvoiceCells {
  const amount = (value: string | null): string =>
    value === null ? '' : writeAmount(value)
  return {
    number: values.number ?? '',
    date: values.date === null ? '' : writeDay(values.date),
    counterparty: values.counterparty ?? '',
    net: amount(values.net),
    vat_rate: String(values.vat_rate ?? ''),
    vat: amount(values.vat),
    total: amount(values.total),
  }
}
