import { existsSync, readFileSync } from 'node:fs'
import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { periodFor, shiftDay, shiftPeriod, weekdayOf } from './days'
import { LONGEST_WAIT_MONTHS, loadFilingCalendar } from './filing-calendar'
import { endsPeriod, taxTypes } from './return-periods'

const { dueDate, isPublicHoliday } = await loadFilingCalendar()
const SAMPLES = '../shared/samples/calendar'
const sample = (name) =>
  JSON.parse(readFileSync(`${SAMPLES}/${name}.json`, 'utf8'))

describe('due dates', () => {
  it.each([
    ['vat', '2026-12', '2027-01-28'],
    ['vat', '2027-01', '2027-03-01'],
    ['vat', '2027-07', '2027-08-31'],
    ['provisional', '2027-03', '2027-05-20'],
    ['withholding', '2026-12', '2027-01-26'],
    ['income', '2026-12', '2027-03-31'],
    ['corporate', '2026-12', '2027-04-30'],
  ])('%s for %s is due on %s', (type, period, due) => {
    expect(dueDate(type, period)).toBe(due)
  })

  it('are not moved by a half day', () => {
    expect(dueDate('vat', '2027-09')).toBe('2027-10-28')
  })

  it('always fall on a working day within the longest wait', () => {
    const periods = fc
      .tuple(
        fc.integer({ min: 2020, max: 2040 }),
        fc.integer({ min: 1, max: 12 }),
      )
      .map(([year, month]) => periodFor(year, month))
    fc.assert(
      fc.property(fc.constantFrom(...taxTypes), periods, (type, period) => {
        const due = dueDate(type, period)
        expect([0, 6]).not.toContain(weekdayOf(due))
        expect(isPublicHoliday(due)).toBe(false)
        expect(due > `${period}-31`).toBe(true)
        expect(due < shiftPeriod(period, LONGEST_WAIT_MONTHS + 1)).toBe(true)
      }),
      { seed: 5 },
    )
  })
})

describe.skipIf(!existsSync(SAMPLES))('published calendars', () => {
  it('give every published due date', () => {
    for (const { type, frequency, period, due } of sample('published-due-dates')
      .dates) {
      expect(endsPeriod(type, frequency, period)).toBe(true)
      expect(dueDate(type, period), `${type} ${period}`).toBe(due)
    }
  })

  it('give the same full public holidays from 2025 to 2032', () => {
    const listed = sample('public-holidays').holidays.filter(
      (holiday) => !holiday.half_day,
    )
    const found = []
    for (let day = '2025-01-01'; day < '2033'; day = shiftDay(day, 1)) {
      if (isPublicHoliday(day)) found.push(day)
    }
    expect(found).toEqual(
      [...new Set(listed.map((holiday) => holiday.date))].sort(),
    )
  })
})
