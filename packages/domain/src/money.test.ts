import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { readAmount, writeAmount } from './money'

describe('readAmount', () => {
  it.each([
    ['3.000', '3000.00'],
    ['1.234,56', '1234.56'],
    ['5323,54', '5323.54'],
    ['1.234.567', '1234567.00'],
    ['1234.5', '1234.50'],
    ['1,234.56', '1234.56'],
    ['1\u00a0234,56', '1234.56'],
    [' ₺1.234,56 ', '1234.56'],
    ['100 tl', '100.00'],
    ['-₺12,5', '-12.50'],
    ['(12,50)', '-12.50'],
    ['-0', '0.00'],
    ['007', '7.00'],
    ['12,5000', '12.50'],
  ])('reads %s', (text, amount) => {
    expect(readAmount(text)).toBe(amount)
  })

  it.each([
    '',
    'TL',
    '1,234',
    '0.500',
    '1234.567',
    '14,5454',
    '1.23.456',
    '1e5',
    '$5',
    '1234567890123',
  ])('does not guess at "%s"', (text) => {
    expect(readAmount(text)).toBeNull()
  })

  it('reads back what writeAmount and the API write', () => {
    const amounts = fc
      .tuple(
        fc.constantFrom('', '-'),
        fc.integer({ min: 1, max: 999_999_999_999 }),
        fc.stringMatching(/^\d\d$/),
      )
      .map(([sign, lira, kurus]) => `${sign}${lira}.${kurus}`)
    fc.assert(
      fc.property(amounts, (amount) => {
        expect(readAmount(writeAmount(amount))).toBe(amount)
        expect(readAmount(amount)).toBe(amount)
      }),
      { seed: 1 },
    )
  })
})
