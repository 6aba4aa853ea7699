import { expect, test } from 'vitest'
import { byDay, nextFreeStart, timeSpan, weeksOf } from './slot-times'

test.each([
  ['2027-02', 4, '2027-02-01', '2027-02-28'],
  ['2027-08', 6, '2027-07-26', '2027-09-05'],
])('%s takes %i weeks, from %s to %s', (month, count, first, last) => {
  const weeks = weeksOf(month)
  expect([weeks.length, weeks[0][0], weeks.at(-1)[6]]).toEqual([
    count,
    first,
    last,
  ])
})

test("a slot belongs to Istanbul's day and clock", () => {
  const slot = { starts_at: '2027-03-01T21:30:00Z', minutes: 45 }
  expect([...byDay([slot]).keys()]).toEqual(['2027-03-02'])
  expect(timeSpan(slot)).toBe('00:30–01:15')
})

test.each([
  ['a day to come', '2027-03-02', undefined, '2027-03-02T06:00'],
  ['a day with slots', '2027-03-02', '2027-03-02T08:00Z', '2027-03-02T08:45'],
  ['this afternoon', '2027-03-01', '2027-03-01T06:00Z', '2027-03-01T11:30'],
  ['a day that is over', '2027-02-10', undefined, '2027-03-01T11:30'],
])('a new slot on %s can be saved as offered', (_, day, last, start) => {
  const slot = last && { starts_at: last, minutes: 45 }
  expect(nextFreeStart(day, slot, new Date('2027-03-01T11:10Z'))).toEqual(
    new Date(`${start}Z`),
  )
})
