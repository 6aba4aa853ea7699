import { expect, test } from 'vitest'
import { byDay, timeSpan, weeksOf } from './slot-times'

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
