import { readDay } from './day-text'
import { blankCells } from './invoice-cells'
import { readAmount } from './money'
import { foldForSearch } from './turkish-text'
import { agree, sumOf, vatWithin } from './vat'
import type { InvoiceCells } from './invoice-cells'

// Patterns are matched against folded lines.
const PRICE =
  /(?<![\d.,])(-?\d{1,3}(?:\.\d{3})+|-?\d+) ?[,.] ?(\d\d)(?: ?tl)?\W*$/
const DATE = /(?<!\d)\d\d ?[./-] ?\d\d ?[./-] ?(\d{4}|\d\d)(?![\d.:])/
const NUMBER =
  /(?:fis|fatura|belge)\W{0,2}n[o0](?![a-z])\W*([a-z]{0,3}\d[\da-z]*)/
const VAT_LINE = /^\W*(top\w{0,3}\W{0,2}k[do0][vuy]|kdv toplam|hesaplanan kdv)/
const TOTAL_LINE =
  /^\W*(genel toplam|vergiler dahil toplam|t[o0]plam(?! ?(k[do0]|isk|ind)))/
const RATE = /% ?(\d\d?)(?![\d,])/
const GREETING = /tesekkur|hos ?geldin|e-? ?(arsiv|fatura)|bilgi fisi/

function priceOn(line: string): string | null {
  const match = PRICE.exec(line)
  return match && readAmount(`${match[1]},${match[2]}`)
}

function pricesAfter(label: RegExp, lines: Array<string>): Array<string> {
  return lines.flatMap((line) => (label.test(line) && priceOn(line)) || [])
}

function dateOn(lines: Array<string>): string {
  const labelled = lines.filter((line) => line.includes('tarih'))
  const days = [...labelled, ...lines].map((line) =>
    readDay(DATE.exec(line)?.[0].replaceAll(' ', '') ?? ''),
  )
  return days.find(Boolean) ?? ''
}

/** The items' gross prices for each rate. */
function grossByRate(lines: Array<string>): Array<[number, string]> {
  const sums = new Map<number, string>()
  for (const line of lines) {
    if (VAT_LINE.test(line)) break
    const rate = RATE.exec(line)?.[1]
    const price = priceOn(line)
    if (!rate || !price) continue
    sums.set(Number(rate), sumOf([sums.get(Number(rate)) ?? '0', price]))
  }
  return [...sums]
}

/**
 * Reads the text of a till receipt. It is split by rate only where the items
 * add up to both printed sums. What is not found stays blank.
 */
export function readReceiptText(text: string): Array<InvoiceCells> {
  const printed = text.split('\n').filter((line) => line.trim())
  const lines = printed.map(foldForSearch)
  const vats = pricesAfter(VAT_LINE, lines)
  const [vat = ''] = vats.every((each) => each === vats[0]) ? vats : []
  const [total = ''] = pricesAfter(TOTAL_LINE, lines)
  const number = lines.map((line) => NUMBER.exec(line)?.[1]).find(Boolean) ?? ''
  const date = dateOn(lines)
  if (!vat && !total && !number) return [blankCells]

  const nameAt = lines
    .slice(0, 4)
    .findIndex((line) => /[a-z]{4}/.test(line) && !GREETING.test(line))
  const heading = {
    ...blankCells,
    number: number.toUpperCase(),
    date,
    counterparty: printed[nameAt]?.replace(/[|_—~]/g, '').trim() ?? '',
  }
  const shares = grossByRate(lines)
  const itemsAddUp =
    vat !== '' &&
    sumOf(shares.map(([, gross]) => gross)) === total &&
    agree(sumOf(shares.map(([rate, gross]) => vatWithin(gross, rate))), vat)
  return itemsAddUp && shares.length > 1
    ? shares.map(([rate, gross]) => ({
        ...heading,
        vat_rate: String(rate),
        total: gross,
      }))
    : [{ ...heading, vat, total }]
}
