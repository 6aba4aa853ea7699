import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { importFields } from '@portal/contract/client-import'
import { findLayout } from './find-columns'
import { readOfficers } from './officer-cells'
import { readRow } from './read-row'
import { bareWord, columnWords } from './sheet-words'

const sheet = (...lines) =>
  lines.map((line, index) => ({ number: index + 1, cells: line.split('|') }))
const fieldsOf = (...sheets) =>
  findLayout(sheets).columns.map(({ field }) => field)
const read = (cells) =>
  readRow(
    { number: 2, cells: Object.values(cells) },
    Object.keys(cells).map((field) => ({ field })),
  )

describe('finding the columns', () => {
  it('looks past titles, and prefers the long name', () => {
    expect(
      fieldsOf(
        sheet(
          'MÜŞTERİ LİSTESİ',
          'Firma|Örnek SMMM',
          'Kısa Ad|Uzun Ad|VERGİ NO|T.C. Kimlik No',
        ),
      ),
    ).toEqual([null, 'name', 'tax_no', 'national_id'])
  })

  it.each([
    ['Kısa Ad|VKN / TCKN', ['name', 'tax_no']],
    ['Adı|Soyadı|TC', ['first_name', 'last_name', 'national_id']],
    ['Ad|Vergi No (10 hane)', ['name', 'tax_no']],
    ['name|tax_no|book_type|E-Mail:', ['name', 'tax_no', 'book_type', 'email']],
  ])('matches %s', (header, fields) => {
    expect(fieldsOf(sheet(header))).toEqual(fields)
  })

  it('takes the tab that has a header', () => {
    expect(
      fieldsOf(sheet('Rapor', 'Vergi No|1234567890'), sheet('Ünvan|Vergi No')),
    ).toEqual(['name', 'tax_no'])
  })

  it('skips a header that is repeated', () => {
    const { rows } = findLayout([sheet('Ünvan|VKN', 'A|1', 'Ünvan|VKN', 'B|2')])
    expect(rows.map(({ number }) => number)).toEqual([2, 4])
  })

  it('loses no client under unknown titles or none', () => {
    const chosen = ['name', 'tax_no']
    expect(
      findLayout([sheet('Liste', 'Kim|Kod', 'A|1234567890')], chosen),
    ).toMatchObject({
      columns: [{ title: 'Kim', sample: 'A', field: 'name' }, { title: 'Kod' }],
      rows: [{ number: 3 }],
    })
    expect(
      findLayout([sheet('A|1234567890', 'B|4444444444')], chosen).rows,
    ).toHaveLength(2)
  })

  it('gives no title two meanings', () => {
    const titles = Object.values(columnWords).flatMap(({ tr, en, also }) => [
      ...new Set([tr, en, ...also.split(',')].map(bareWord)),
    ])
    expect(
      titles.filter((title, index) => titles.indexOf(title) !== index),
    ).toEqual([])
  })
})

describe('reading a row', () => {
  it.each([
    [{ tax_no: '12345672' }, { tax_no: '0012345672' }],
    [{ tax_no: '123 456 7890' }, { tax_no: '1234567890' }],
    [{ tax_no: '1.234.567.890,00' }, { tax_no: '1234567890' }],
    [{ tax_no: '10000000146' }, { national_id: '10000000146' }],
    [
      { tax_no: '10000000146', national_id: '10000000146' },
      { national_id: '10000000146' },
    ],
    [{ national_id: '1234567890' }, { tax_no: '1234567890' }],
    [
      { tax_no: '1234567890', national_id: '0', email: '-', phone: 'YOK' },
      { tax_no: '1234567890' },
    ],
    [{ nace_code: '11107' }, { nace_code: '01.11.07' }],
    [{ nace_code: '471101 - Bakkal' }, { nace_code: '47.11.01' }],
    [{ first_name: 'Gül', last_name: 'Ak' }, { name: 'Gül Ak' }],
    [
      { kind: 'TÜZEL KİŞİ', book_type: '2. Sınıf' },
      { kind: 'company', book_type: 'business_account' },
    ],
    [
      { book_type: 'Yok', archived: 'Hayır' },
      { book_type: 'none', archived: false },
    ],
    ...['2026-12', '12.2026', '12/2026', 'Aralık 2026', '2026-12-01'].map(
      (track_from) => [{ track_from }, { track_from: '2026-12' }],
    ),
  ])('reads %o', (cells, values) => {
    expect(read(cells).values).toStrictEqual(values)
  })

  it.each([
    [{ tax_no: '1234567891' }, 'tax number invalid'],
    [{ tax_no: '11111111111' }, 'national ID invalid'],
    [{ tax_no: '1,01E+10' }, 'Excel has shortened the number'],
    [{ nace_code: '2001-11-10' }, 'Excel has made a date'],
    [
      { book_type: 'Çift taraflı' },
      'Bookkeeping type: “Çift taraflı” is not one of',
    ],
    [{ partners: 'Ali %60; Veli %50' }, 'Partners: shares total more than 100'],
    [{ name: 'a'.repeat(301) }, 'Name: at most 300'],
  ])('names the fault in %o', (cells, message) => {
    expect(read(cells).fault.en).toContain(message)
  })

  it('reads shares as people write them', () => {
    expect(
      readOfficers('Ali Ak (%33,5), Gül Ak 50%\nCan Ak', 'partner').map(
        (officer) => [officer.full_name.trim(), officer.share_pct],
      ),
    ).toEqual([
      ['Ali Ak', '33,5'],
      ['Gül Ak', '50'],
      ['Can Ak', null],
    ])
  })

  it('gives values or a fault for any cells', () => {
    const cell = fc.string({ unit: fc.constantFrom(...'aş0129%;,.-/E+( \0') })
    fc.assert(
      fc.property(
        fc.dictionary(fc.constantFrom(...importFields), cell),
        (cells) => {
          const { values, fault } = read(cells)
          expect(fault ?? JSON.stringify(values)).not.toEqual(
            expect.stringContaining('\\u0000'),
          )
        },
      ),
      { seed: 1, numRuns: 1000 },
    )
  })
})
