import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { blankCells, cellsOf, lineOf, readCells } from './invoice-cells'
import { VAT_RATES, amountProblems, sumOf, vatOn } from './vat'

const lira = (kurus) =>
  `${kurus / 100n}.${String(kurus % 100n).padStart(2, '0')}`
const kurus = fc.bigInt(0n, 10n ** 13n)
const rate = fc.constantFrom(...VAT_RATES)
const heading = { ...blankCells, number: 'A-1', date: '27.08.2024' }
const faults = (cells) =>
  readCells({ ...heading, ...cells }).problems.map(
    ({ field, code }) => `${field} ${code}`,
  )

describe('VAT', () => {
  it('rounds half up, as whole-number arithmetic does', () => {
    expect(vatOn('1.05', 10)).toBe('0.11')
    expect(vatOn('-0.01', 10)).toBe('0.00')
    fc.assert(
      fc.property(kurus, rate, (net, percent) => {
        const expected = (net * BigInt(percent) + 50n) / 100n
        expect(vatOn(lira(net), percent)).toBe(lira(expected))
      }),
      { seed: 1 },
    )
  })

  it.each([
    ['20.00', '120.00', []],
    ['20.01', '120.01', []],
    ['20.00', '119.99', []],
    ['20.02', '120.00', ['vat']],
    ['20.00', '120.02', ['total']],
    ['20.01', '120.02', ['total']],
    ['19.99', '120.01', ['total']],
    ['25.00', '125.00', ['vat', 'total']],
  ])(
    'on net 100 at 20%%, VAT %s and total %s fault %j',
    (vat, total, fields) => {
      const problems = amountProblems({ net: '100', vat_rate: 20, vat, total })
      expect(problems.map(({ field }) => field)).toEqual(fields)
    },
  )
})

describe('readCells', () => {
  it('blocks net 100, rate 20, total 125', () => {
    const cells = { ...heading, net: '100', vat_rate: '%20', total: '125' }
    expect(readCells(cells).problems).toEqual([
      { field: 'total', code: 'mismatch', expected: '120.00' },
    ])
    expect(lineOf(readCells(cells))).toBeNull()
  })

  it.each([
    [{ net: '100', vat_rate: '18' }, ['vat_rate rate']],
    [{ net: '?', vat_rate: '8' }, ['net unreadable', 'vat_rate rate']],
    [{ net: '100' }, ['vat_rate missing']],
    [{ net: '100', vat: '13' }, ['vat_rate missing']],
    [{ net: 'yüz', vat_rate: '20', total: '120' }, ['net unreadable']],
    [{ net: '100 USD', vat_rate: '20' }, ['net foreign_currency']],
    [{ net: '1', vat_rate: '0', date: '31.02.2024' }, ['date unreadable']],
    [{ net: '1', vat_rate: '0', number: ' ' }, ['number missing']],
    [{ net: '1', vat_rate: '0', number: 'A'.repeat(51) }, ['number too_long']],
  ])('names the fault in %j', (cells, expected) => {
    expect(faults(cells)).toEqual(expected)
  })

  it.each(['20', '%20', '20 %', '20,00', '0,2', '0.20'])(
    'reads the rate %s',
    (vat_rate) => {
      const { values } = readCells({ ...heading, net: '3.000', vat_rate })
      expect(values).toMatchObject({ vat: '600.00', total: '3600.00' })
    },
  )

  it('works any gross price back to a line that can be saved', () => {
    fc.assert(
      fc.property(kurus, rate, (gross, percent) => {
        const cells = { total: lira(gross), vat_rate: String(percent) }
        const line = lineOf(readCells({ ...heading, ...cells }))
        expect(sumOf([line.net, line.vat])).toBe(lira(gross))
        expect(lineOf(readCells(cellsOf(line)))).toEqual(line)
      }),
      { seed: 1 },
    )
  })
})
