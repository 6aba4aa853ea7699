import { existsSync, readFileSync } from 'node:fs'
import { describe, expect, it } from 'vitest'
import { readCells } from './invoice-cells'
import { readInvoiceQr } from './invoice-qr'

const SAMPLES = '../shared/samples/invoices/qr-payloads.json'
const code = (amounts, currency = 'TRY') =>
  ` {"vkntckn":"0123456789", "avkntckn":"1234567890 ", ",  ", "tarih":"2027-01-03", "no":"ABC2027000000001", "parabirimi":"${currency}", "malhizmettoplam":"1"${amounts}, "odenecek":"1"}`
const readings = (payload) => readInvoiceQr(payload).lines.map(readCells)

describe('readInvoiceQr', () => {
  const twoRates = (total) =>
    code(
      `", "kdvmatrah(20.00)":"1500", "kdvmatrah(10)":"1.500",, "hesaplanankdv(20)":"300", "hesaplanankdv(10)":"0.15""vergidahil":"${total}"`,
    )

  it('reads broken JSON into one line for each rate', () => {
    expect(readings(twoRates('1801.65'))).toMatchObject([
      { values: { net: '1500.00', total: '1800.00' }, problems: [] },
      { values: { net: '1.50', total: '1.65' }, problems: [] },
    ])
  })

  it('shows a total that the lines do not reach as a mismatch', () => {
    expect(readings(twoRates('1900'))[1].problems).toMatchObject([
      { field: 'total', code: 'mismatch' },
    ])
  })

  it('does not take dollars for lira', () => {
    const [{ values, problems }] = readings(
      code(', "kdvmatrah(0)":"50", "vergidahil":"50"', 'USD'),
    )
    expect(values.net).toBeNull()
    expect(problems).toContainEqual({ field: 'net', code: 'foreign_currency' })
  })

  it('passes on no character that cannot be stored', () => {
    const { lines } = readInvoiceQr('{"vkntckn":"1","no":"A\0"}')
    expect(lines).toMatchObject([{ number: 'A' }])
  })

  it.skipIf(!existsSync(SAMPLES))('reads the sample payloads', () => {
    const samples = JSON.parse(readFileSync(SAMPLES, 'utf8'))
    for (const { raw } of samples.not_invoices) {
      expect(readInvoiceQr(raw)).toBeNull()
    }
    for (const { raw, expected } of samples.invoices) {
      const { number, date, seller, buyer, vat, currency } = expected
      expect(readInvoiceQr(raw)).toMatchObject({ seller, buyer: buyer ?? '' })
      const values = readings(raw).map((reading) => reading.values)
      expect(values[0]).toMatchObject({ number, date })
      if (currency !== 'TRY') continue
      expect(
        values.map((line) => [line.vat_rate, +line.net, +line.vat]),
      ).toEqual(
        vat.map((share) => [
          share.rate && +share.rate,
          +share.base,
          +share.vat,
        ]),
      )
      expect(values.reduce((sum, line) => sum + +line.total, 0)).toBeCloseTo(
        +expected.tax_inclusive,
      )
    }
  })
})
