import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { cellsOf, invoiceFields } from '@portal/domain/invoice-cells'
import { VAT_RATES, sumOf, vatOn } from '@portal/domain/vat'
import { readPastedLines } from './pasted-lines'

const HEADER = 'Fatura No;Tarih;Unvan;Matrah;KDV Oranı;KDV Tutarı;Toplam'
const LINE = 'A-1;27.08.2024;Kaya Gıda;3.000;%20;600;3.600,00'
const kaya = {
  number: 'A-1',
  date: '2024-08-27',
  counterparty: 'Kaya Gıda',
  net: '3000.00',
  vat_rate: 20,
  vat: '600.00',
  total: '3600.00',
  problems: [],
}
const draftsOf = (...lines) => readPastedLines(lines.join('\n')).drafts

describe('readPastedLines', () => {
  it.each([
    [LINE],
    [`\ufeff${HEADER}\r\n\r\n${LINE}\r\n;;;;;;\r\n`],
    [`\t${LINE.replaceAll(';', '\t')}\t`],
    ['27.08.2024;A-1;Kaya Gıda;3.000;20;3.600'],
    ['A-1; 27/08/2024; Kaya Gıda; 3000 TL; 20; 600'],
    ['A-1;27.08.2024;Kaya Gıda;3.000;20'],
    ['A-1,2024-08-27,"Kaya\nGıda","3,000.00",20%,600.00,3600.00'],
    [
      'TARİH;CARİ;AÇIKLAMA;NO;KDV;TUTAR (TL)\n27.08.2024;Kaya Gıda;un;A-1;%20;3.000',
    ],
    ['No;Date;Supplier;Net;VAT;Total\nA-1;8/27/2024;Kaya Gıda;3000;600;3600'],
    ['No;Tarih;Firma;Matrah;KDV;KDV;Tutar\n' + LINE],
  ])('reads %j', (text) => {
    expect(draftsOf(text)).toMatchObject([kaya])
  })

  it.each([
    'net 100, rate 20, total 125',
    '100;20;125',
    'matrah: 100 kdv %20 toplam 125',
  ])('finds the mismatch in "%s"', (text) => {
    expect(draftsOf(text)[0].problems).toContainEqual({
      field: 'total',
      code: 'mismatch',
      expected: '120.00',
    })
  })

  it('keeps a line that it cannot read, with its text', () => {
    const lines = [
      LINE,
      'bunu sonra sor',
      `${LINE};9`,
      '"A-2;dün;X;1,234;20',
      LINE,
    ]
    const drafts = draftsOf(...lines)
    expect(drafts.map(({ origin }) => origin)).toEqual(lines)
    expect(drafts.map(({ net }) => net)).toEqual([
      '3000.00',
      null,
      null,
      null,
      '3000.00',
    ])
    expect(drafts[3].cells).toMatchObject({ date: 'dün', net: '1,234' })
  })

  it('names the titles above a header', () => {
    const read = readPastedLines(`AĞUSTOS ALIŞLARI;;\n${HEADER}\n${LINE}`)
    expect(read).toMatchObject({ titles: ['AĞUSTOS ALIŞLARI'], drafts: [kaya] })
  })

  it('does not take euros for lira', () => {
    const [draft] = draftsOf(`${HEADER};Döviz`, `${LINE};EUR`)
    expect(draft.problems[0]).toEqual({
      field: 'net',
      code: 'foreign_currency',
    })
  })

  it.each([
    'mart, nisan, 2026 kdv verildi mi',
    'kdv 2026/11 verildi mi',
    '2026/11; kdv',
  ])('leaves the question "%s" alone', (text) => {
    expect(readPastedLines(text)).toBeNull()
  })

  it('takes 2,000 lines and a header, and no more', () => {
    expect(draftsOf(HEADER, ...Array(2000).fill(LINE))).toHaveLength(2000)
    expect(() => draftsOf(...Array(2001).fill(LINE))).toThrow('2,000 lines')
  })

  it('reads back any table, with its columns in any order under a header', () => {
    const line = fc
      .record({
        number: fc.stringMatching(/^[A-Z]{3}\d{1,13}$/),
        date: fc.constantFrom('2027-01-02', '2026-12-31'),
        counterparty: fc.constantFrom('Öz "Işık", Ltd.', 'Tarih', '7 Öncü'),
        net: fc.integer({ min: 1, max: 1e9 }).map((n) => (n / 100).toFixed(2)),
        vat_rate: fc.constantFrom(...VAT_RATES),
      })
      .map((made) => ({ ...made, vat: vatOn(made.net, made.vat_rate) }))
      .map((made) => ({ ...made, total: sumOf([made.net, made.vat]) }))
    const order = fc.shuffledSubarray([...invoiceFields], { minLength: 7 })
    const table = fc.array(line, { minLength: 1 })
    fc.assert(
      fc.property(
        table,
        order,
        fc.constantFrom(';', '\t'),
        (lines, fields, mark) => {
          const rows = (columns) =>
            lines.map((each) => columns.map((f) => cellsOf(each)[f]).join(mark))
          const header = fields
            .map((field) => HEADER.split(';')[invoiceFields.indexOf(field)])
            .join(mark)
          expect(draftsOf(header, ...rows(fields))).toMatchObject(lines)
          expect(draftsOf(...rows(invoiceFields))).toMatchObject(lines)
        },
      ),
      { seed: 1 },
    )
  })

  it('loses no line, whatever stands between the good ones', () => {
    const noise = fc.array(fc.stringMatching(/^x[a-c1-3;,."% ]{0,30}$/))
    fc.assert(
      fc.property(noise, (lines) => {
        const all = [LINE, ...lines, LINE]
        const origins = draftsOf(...all).map(({ origin }) => origin)
        expect(origins.join('\n')).toBe(all.join('\n'))
      }),
      { seed: 1 },
    )
  })
})
