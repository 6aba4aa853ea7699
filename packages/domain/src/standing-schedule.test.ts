import fc from 'fast-check'
import { expect, test } from 'vitest'
import { shiftDay, shiftPeriod } from './days'
import { firstSendDay, owedSendings, sendingOf } from './standing-schedule'

const dayOfMonth = fc.integer({ min: 1, max: 31 })
const rules = fc.record({ send_day: dayOfMonth, due_day: dayOfMonth })
const days = fc.nat(1500).map((offset) => shiftDay('2027-01-01', offset))
const outages = fc.array(fc.nat(100), { minLength: 1, maxLength: 15 })

test('asks for last month, due in the month of sending or the next', () => {
  expect(
    sendingOf({ send_day: 1, due_day: 10 }, '2027-01', '2027-01-01'),
  ).toEqual({ period: '2026-12', due_date: '2027-01-10' })
  expect(
    sendingOf({ send_day: 28, due_day: 5 }, '2027-01', '2027-01-28'),
  ).toEqual({ period: '2026-12', due_date: '2027-02-05' })
})

test('day 31 is the last day of a shorter month, and 31 again after it', () => {
  const rule = { send_day: 31, due_day: 31 }
  expect(firstSendDay(rule, '2027-02-01')).toBe('2027-02-28')
  expect(owedSendings(rule, '2027-02-28', '2027-02-28').next).toBe('2027-03-31')
})

test('a sending that goes out after its due date gives the usual time', () => {
  expect(
    sendingOf({ send_day: 1, due_day: 10 }, '2027-01', '2027-01-20').due_date,
  ).toBe('2027-01-29')
})

test('whatever the outages, each period is asked once and never already late', () => {
  fc.assert(
    fc.property(rules, days, outages, (rule, start, gaps) => {
      const first = firstSendDay(rule, start)
      const periods: Array<string> = []
      let [next, today] = [first, start]
      for (const gap of gaps) {
        today = shiftDay(today, gap)
        const owed = owedSendings(rule, next, today)
        for (const sending of owed.sendings) {
          expect(sending.due_date >= today).toBe(true)
          periods.push(sending.period)
        }
        next = owed.next
        expect(next > today).toBe(true)
      }
      expect([...periods, shiftPeriod(next.slice(0, 7), -1)]).toEqual(
        Array.from({ length: periods.length + 1 }, (_, index) =>
          shiftPeriod(first.slice(0, 7), index - 1),
        ),
      )
    }),
    { seed: 1 },
  )
})
