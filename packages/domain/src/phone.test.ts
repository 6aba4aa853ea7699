import { expect, it } from 'vitest'
import { dialablePhone, readablePhone } from './phone'

it.each([
  '5320000001',
  '0532 000 00 01',
  '+90 (532) 000-00-01',
  '905320000001',
])('knows %s as a Turkish number', (typed) => {
  expect(readablePhone(typed)).toBe('0532 000 00 01')
  expect(dialablePhone(typed)).toBe('+905320000001')
})

it('leaves other numbers as typed, and dials the first of two', () => {
  expect(readablePhone('+49 30 123456')).toBe('+49 30 123456')
  expect(dialablePhone('+49 30 123456')).toBe('+4930123456')
  expect(dialablePhone('Ofis: 0212 000 00 01 / 0532 000 00 01')).toBe(
    '+902120000001',
  )
})
