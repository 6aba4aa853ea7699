import { expect, test } from 'vitest'
import { originOf } from './server-address'

test.each([
  [' portal.example.com ', 'https://portal.example.com'],
  ['Portal.Example.com:8443/', 'https://portal.example.com:8443'],
  [
    'https://portal.example.com/app/invite?code=abc',
    'https://portal.example.com',
  ],
])('%s is %s', (typed, origin) => {
  expect(originOf(typed, false)).toBe(origin)
})

test('a release build refuses http, which a development build takes', () => {
  expect(() => originOf('HTTP://portal.example.com', false)).toThrow(
    'not encrypted',
  )
  expect(originOf('http://localhost:3000', true)).toBe('http://localhost:3000')
})

test.each(['', 'two words', 'ftp://example.com', 'zeynep@example.com'])(
  '"%s" is no address',
  (typed) => {
    expect(() => originOf(typed, false)).toThrow('Enter the address')
  },
)
