import fc from 'fast-check'
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest'
import {
  dayAt,
  dayInPeriod,
  daysBetween,
  instantOf,
  shiftDay,
  shiftPeriod,
  timeAt,
  weekdayOf,
} from './days'

describe.each(['UTC', 'America/Santiago', 'Pacific/Kiritimati'])(
  'on a host in %s',
  (zone) => {
    beforeEach(() => void vi.stubEnv('TZ', zone))
    afterEach(() => void vi.unstubAllEnvs())

    it("turns the day at Istanbul's midnight", () => {
      expect(dayAt('2027-01-28T20:59:59Z')).toBe('2027-01-28')
      expect(dayAt('2027-01-28T21:00:00Z')).toBe('2027-01-29')
      expect(timeAt('2027-01-28T21:30:00Z')).toBe('00:30')
    })

    it("finds the instant of Istanbul's wall clock", () => {
      expect(instantOf('2027-03-01', '09:15').toISOString()).toBe(
        '2027-03-01T06:15:00.000Z',
      )
      expect(instantOf('2027-03-01').toISOString()).toBe(
        '2027-02-28T21:00:00.000Z',
      )
    })

    it('counts days as the calendar does', () => {
      fc.assert(
        fc.property(fc.integer({ min: -3000, max: 3000 }), (days) => {
          const expected = new Date(Date.UTC(2027, 0, 1 + days))
          const day = shiftDay('2027-01-01', days)
          expect(day).toBe(expected.toISOString().slice(0, 10))
          expect(daysBetween('2027-01-01', day)).toBe(days)
          expect(weekdayOf(day)).toBe(expected.getUTCDay())
        }),
        { seed: 1, numRuns: 300 },
      )
    })

    it('shifts periods across years', () => {
      expect(shiftPeriod('2027-01', -1)).toBe('2026-12')
      expect(shiftPeriod('2026-11', 15)).toBe('2028-02')
    })

    it('takes the last day of a shorter month', () => {
      expect(dayInPeriod('2027-02', 31)).toBe('2027-02-28')
      expect(dayInPeriod('2028-02', 31)).toBe('2028-02-29')
      expect(dayInPeriod('2027-03', 5)).toBe('2027-03-05')
    })
  },
)
