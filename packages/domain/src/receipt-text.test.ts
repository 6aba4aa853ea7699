import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { blankCells, lineOf, readCells } from './invoice-cells'
import { readReceiptText } from './receipt-text'

const receipt = (body) =>
  `HOŞ GELDİNİZ\nKAYA MARKET\nTARİH : 03/01/2027\nSAAT : 16:30:21\nFİŞ NO : 0042\n${body}\nZ NO:1322`
const linesOf = (text) =>
  readReceiptText(text).map((cells) => lineOf(readCells(cells)))

describe('readReceiptText', () => {
  it('takes the rate from the sums, since the small print is often misread', () => {
    const text = receipt(
      'YEMEK 510 *1.100,00\nTOPKDV *100,00\nTOPLAM *1.100,00',
    )
    expect(linesOf(text)).toEqual([
      {
        number: '0042',
        date: '2027-01-03',
        counterparty: 'KAYA MARKET',
        net: '1000.00',
        vat_rate: 10,
        vat: '100.00',
        total: '1100.00',
      },
    ])
  })

  it('gives one line for each rate where the items add up', () => {
    const text = receipt(
      'EKMEK %01 *50,50\nSÜT %1 *50,50\nSABUN %20 *120,00\nARA TOPLAM *221,00\nTOPKDV *21,00\nTOPLAM *221,00',
    )
    expect(linesOf(text)).toMatchObject([
      { vat_rate: 1, net: '100.00', total: '101.00' },
      { vat_rate: 20, net: '100.00', total: '120.00' },
    ])
  })

  it('leaves the rate open where they do not', () => {
    const text = receipt(
      'EKMEK %01 *60,50\nSABUN %20 *120,00\nTOPKDV *21,00\nTOPLAM *221,00',
    )
    expect(readReceiptText(text).map(readCells)).toMatchObject([
      { problems: [{ field: 'vat_rate', code: 'missing' }] },
    ])
  })

  it('finds nothing in other text, and always gives a line', () => {
    expect(readReceiptText('Sevgili okur,\nmerhaba')).toEqual([blankCells])
    fc.assert(
      fc.property(fc.string(), (noise) => {
        expect(readReceiptText(receipt(noise)).length).toBeGreaterThan(0)
      }),
      { seed: 1 },
    )
  })
})
