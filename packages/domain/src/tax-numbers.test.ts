import fc from 'fast-check'
import { stdnum } from 'stdnum'
import { describe, expect, it } from 'vitest'
import {
  isNationalId,
  isTaxNo,
  makeNationalId,
  makeTaxNo,
  restoreLeadingZeros,
  withoutSpaces,
} from './tax-numbers'

const digits = (length) => fc.stringMatching(new RegExp(`^[0-9]{${length}}$`))
const runs = { seed: 1, numRuns: 3000 }

describe('isTaxNo', () => {
  it.each(['1234567890', '0123456789', '0000000019', '4444444444'])(
    'accepts %s',
    (value) => expect(isTaxNo(value)).toBe(true),
  )

  it.each([
    '1234567891',
    '',
    '123456789',
    '12345678900',
    '123456789O',
    '0000000000',
  ])('refuses "%s"', (value) => expect(isTaxNo(value)).toBe(false))

  it('agrees with an independent implementation', () => {
    fc.assert(
      fc.property(digits(10), (value) => {
        expect(isTaxNo(value)).toBe(stdnum.TR.vkn.validate(value).isValid)
      }),
      runs,
    )
  })
})

describe('isNationalId', () => {
  it.each(['10000000146', '19090909018', '11111111110'])(
    'accepts %s',
    (value) => expect(isNationalId(value)).toBe(true),
  )

  it.each(['11111111111', '00000000000', '1000000014', '10000000156'])(
    'refuses %s',
    (value) => expect(isNationalId(value)).toBe(false),
  )

  it('accepts one ending of a hundred, the one that the rule gives', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1e8, max: 1e9 - 1 }), (body) => {
        const d = [...String(body)].map(Number)
        const odd = d[0] + d[2] + d[4] + d[6] + d[8]
        const even = d[1] + d[3] + d[5] + d[7]
        const tenth = (((7 * odd - even) % 10) + 10) % 10
        const all = Array.from({ length: 100 }, (_, n) =>
          String(body * 100 + n),
        )
        expect(all.filter(isNationalId)).toEqual([
          `${body}${tenth}${(odd + even + tenth) % 10}`,
        ])
      }),
      { seed: 1, numRuns: 200 },
    )
  })
})

describe('restoreLeadingZeros', () => {
  it('pads a number whose check digit then passes', () => {
    expect(restoreLeadingZeros('12345672')).toBe('0012345672')
    expect(restoreLeadingZeros('123456789')).toBe('0123456789')
  })

  it('leaves a wrong number and a row number as they are', () => {
    expect(restoreLeadingZeros('12345673')).toBe('12345673')
    expect(restoreLeadingZeros('19')).toBe('19')
  })
})

it('drops pasted spaces of every kind', () => {
  expect(withoutSpaces(' 123 456\u00a078\u200b90\n')).toBe('1234567890')
})

it('makes valid and distinct numbers', () => {
  const seeds = Array.from({ length: 5000 }, (_, seed) => seed)
  expect(new Set(seeds.map(makeTaxNo).filter(isTaxNo)).size).toBe(5000)
  expect(new Set(seeds.map(makeNationalId).filter(isNationalId)).size).toBe(
    5000,
  )
})
