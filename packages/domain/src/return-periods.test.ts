import { describe, expect, it } from 'vitest'
import {
  endsPeriod,
  overlap,
  periodNowDue,
  periodsBetween,
  standingOf,
} from './return-periods'

describe('periods', () => {
  it('are named by their last month', () => {
    const ending = (type, frequency) =>
      periodsBetween('2027-01', '2027-12').filter((period) =>
        endsPeriod(type, frequency, period),
      )
    expect(ending('vat', 'monthly')).toHaveLength(12)
    expect(ending('vat', 'quarterly')).toEqual([
      '2027-03',
      '2027-06',
      '2027-09',
      '2027-12',
    ])
    expect(ending('corporate', 'yearly')).toEqual(['2027-12'])
    expect(ending('corporate', 'monthly')).toEqual([])
  })

  it('have no fourth provisional quarter from 2022 to 2024', () => {
    expect(endsPeriod('provisional', 'quarterly', '2024-12')).toBe(false)
    expect(endsPeriod('provisional', 'quarterly', '2025-12')).toBe(true)
  })

  it.each([
    ['vat', '2027-01-06', '2026-12'],
    ['provisional', '2027-03-31', '2026-12'],
    ['provisional', '2027-04-01', '2027-03'],
    ['income', '2027-12-31', '2026-12'],
  ])('%s on %s is at %s', (type, today, period) => {
    expect(periodNowDue(type, today)).toBe(period)
  })
})

it('finds obligations that claim the same month', () => {
  const vat = (starts, ends) => ({
    type: 'vat',
    frequency: 'monthly',
    starts,
    ends,
  })
  expect(overlap(vat(null, '2027-03'), vat('2027-04', null))).toBe(false)
  expect(overlap(vat(null, '2027-04'), vat('2027-04', null))).toBe(true)
  expect(overlap(vat(null, null), vat('2027-04', '2027-04'))).toBe(true)
  expect(
    overlap(vat(null, null), { ...vat(null, null), type: 'withholding' }),
  ).toBe(false)
})

it.each([
  ['pending', '2027-01-20', 'pending'],
  ['pending', '2027-01-21', 'due_soon'],
  ['pending', '2027-01-28', 'due_soon'],
  ['pending', '2027-01-29', 'overdue'],
  ['filed', '2027-01-29', 'filed'],
])(
  'a %s return due on 28 January stands, on %s, as %s',
  (status, today, standing) => {
    expect(standingOf({ status, due_date: '2027-01-28' }, today)).toBe(standing)
  },
)
