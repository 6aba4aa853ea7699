import fc from 'fast-check'
import { expect, test } from 'vitest'
import { dayInPeriod, periodOf, shiftDay, shiftPeriod } from './days'
import { firstDueFrom, nextDueAfter, recurrenceRules } from './recurrence'

test.each([
  [{ rule: 'monthly', day: 31 }, '2028-01-31', '2028-02-29'],
  [{ rule: 'quarterly', day: 17, month: 2 }, '2027-11-17', '2028-02-17'],
  [{ rule: 'quarterly', day: 31 }, '2027-01-31', '2027-04-30'],
  [{ rule: 'yearly', day: 29, month: 2 }, '2027-02-28', '2028-02-29'],
])('%o after %s is due on %s', (recurrence, done, next) => {
  expect(nextDueAfter(recurrence, done)).toBe(next)
})

test('the first due date is the earliest on the rule, and the next is one step on', () => {
  const recurrences = fc.record({
    rule: fc.constantFrom(...recurrenceRules),
    day: fc.integer({ min: 1, max: 31 }),
    month: fc.integer({ min: 1, max: 12 }),
  })
  const property = fc.property(
    recurrences,
    fc.nat(2000),
    (recurrence, days) => {
      const from = shiftDay('2026-01-01', days)
      const due = firstDueFrom(recurrence, from)
      const step = { monthly: 1, quarterly: 3, yearly: 12 }[recurrence.rule]
      const stepsOn = (steps) =>
        dayInPeriod(shiftPeriod(periodOf(due), steps * step), recurrence.day)
      expect(due >= from && stepsOn(-1) < from).toBe(true)
      expect(nextDueAfter(recurrence, due)).toBe(stepsOn(1))
    },
  )
  fc.assert(property, { seed: 1 })
})
