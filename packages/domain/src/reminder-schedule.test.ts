import fc from 'fast-check'
import { expect, test } from 'vitest'
import { shiftDay } from './days'
import { defaultReminderSchedule, isReminderOwed } from './reminder-schedule'
import type { ReminderSchedule } from './reminder-schedule'

const DUE = '2027-01-28'
const range = (from: number, to: number) =>
  Array.from({ length: to - from + 1 }, (_, index) => from + index)

/** The days, counted from the due date, on which a daily run reminds. */
function remindedOn(
  schedule: ReminderSchedule,
  askedOn: number,
  runs: Array<number>,
) {
  let last_told = shiftDay(DUE, askedOn)
  return runs.filter((offset) => {
    const today = shiftDay(DUE, offset)
    const owed = isReminderOwed(schedule, { due_date: DUE, last_told }, today)
    if (owed) last_told = today
    return owed
  })
}

test('the default reminds 3 days before, on the day, and every 3 days after', () => {
  expect(remindedOn(defaultReminderSchedule, -9, range(-9, 8))).toEqual([
    -3, 0, 1, 4, 7,
  ])
})

test('days missed in an outage make one reminder', () => {
  expect(remindedOn(defaultReminderSchedule, -9, [-9, 5, 5, 6, 7])).toEqual([
    5, 7,
  ])
})

test('nothing goes out when it is switched off', () => {
  const off = { ...defaultReminderSchedule, automatic: false }
  expect(remindedOn(off, -9, range(-9, 9))).toEqual([])
})

test('run twice a day, it reminds on exactly the planned days after asking', () => {
  const schedules = fc.record({
    automatic: fc.constant(true),
    days_before: fc.uniqueArray(fc.nat(14), { maxLength: 4 }),
    repeat_days: fc.option(fc.integer({ min: 1, max: 10 })),
  })
  fc.assert(
    fc.property(schedules, fc.integer({ min: -20, max: 0 }), (rule, asked) => {
      const planned = range(asked + 1, 25).filter((offset) =>
        offset <= 0
          ? rule.days_before.includes(Math.abs(offset))
          : rule.repeat_days !== null && (offset - 1) % rule.repeat_days === 0,
      )
      const runs = range(asked, 25).flatMap((offset) => [offset, offset])
      expect(remindedOn(rule, asked, runs)).toEqual(planned)
    }),
    { seed: 1 },
  )
})
