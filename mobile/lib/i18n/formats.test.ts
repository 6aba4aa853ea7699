import { expect, test } from 'vitest'
import { createFormats } from './formats'

const tr = createFormats('tr')
const en = createFormats('en')

test('days and periods are named in each language', () => {
  expect([tr.day('2027-02-01'), en.day('2027-02-01')]).toEqual([
    '1 Şub 2027',
    '1 Feb 2027',
  ])
  expect([tr.period('2026-12'), en.period('2026-12')]).toEqual([
    'Aralık 2026',
    'December 2026',
  ])
})

test("an instant is shown on Istanbul's clock", () => {
  expect(en.instant('2027-01-28T21:30:00Z')).toBe('29 Jan 2027 00:30')
})

test('money keeps every digit that the database can hold', () => {
  expect(tr.money('999999999999.99')).toBe('₺999.999.999.999,99')
  expect(en.money('-1234.5')).toBe('-₺1,234.50')
})

test('sizes are in the units of the upload limit', () => {
  expect([1, 500 * 1024, 20 * 1024 * 1024].map(en.size)).toEqual([
    '1 KB',
    '500 KB',
    '20 MB',
  ])
  expect(tr.size(1.5 * 1024 ** 3)).toBe('1,5 GB')
})
