import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { readDay, writeDay } from './day-text'
import { shiftDay } from './days'

describe('readDay', () => {
  it.each([
    '27.08.2024',
    '27/8/24',
    '27-08-2024',
    '27082024',
    '2024-08-27',
    '2024/8/27',
    '27 AĞUSTOS 2024',
    '27-Ağu-24',
    'Aug 27, 2024',
    ' 27.08.2024 14:05:00 ',
    '2024-08-27T00:00:00',
  ])('reads %s', (text) => {
    expect(readDay(text)).toBe('2024-08-27')
  })

  it('takes the day first', () => {
    expect(readDay('01/02/2024')).toBe('2024-02-01')
  })

  it.each(['', '30.02.2024', '08/27/2024', '27.08', '1.1.1024', '27 ma 2024'])(
    'refuses "%s"',
    (text) => {
      expect(readDay(text)).toBeNull()
    },
  )

  it('reads back what writeDay writes', () => {
    fc.assert(
      fc.property(fc.nat(60_000), (days) => {
        const day = shiftDay('2000-01-01', days)
        expect(readDay(writeDay(day))).toBe(day)
      }),
      { seed: 1 },
    )
  })
})
