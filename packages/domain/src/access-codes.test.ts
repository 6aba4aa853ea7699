import fc from 'fast-check'
import { expect, test } from 'vitest'
import {
  CODE_ALPHABET,
  CODE_LENGTH,
  bareCode,
  groupedCode,
} from './access-codes'

const anyCode = fc.string({
  unit: fc.constantFrom(...CODE_ALPHABET),
  minLength: CODE_LENGTH,
  maxLength: CODE_LENGTH,
})

test('a code is shown in groups of four', () => {
  expect(groupedCode('7K2M9XQD4TBWH3ZC')).toBe('7K2M-9XQD-4TBW-H3ZC')
})

test('letters that look like digits are read as those digits', () => {
  expect(bareCode('oO iI ıİ lL')).toBe('00111111')
})

test('case, spaces and dashes make no difference', () => {
  fc.assert(
    fc.property(anyCode, fc.constantFrom('-', ' ', '–', ''), (code, gap) => {
      const typed = ` ${groupedCode(code).replaceAll('-', gap).toLowerCase()}\n`
      expect(bareCode(typed)).toBe(code)
    }),
    { seed: 1 },
  )
})
