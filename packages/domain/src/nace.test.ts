import { expect, it } from 'vitest'
import { dotNaceCode, isNaceCode } from './nace'

it('dots six bare digits and nothing else', () => {
  expect(dotNaceCode('410001')).toBe('41.00.01')
  expect(dotNaceCode('41.00.01')).toBe('41.00.01')
  expect(dotNaceCode('41000')).toBe('41000')
})

it('knows the format', () => {
  expect(isNaceCode('01.11.07')).toBe(true)
  expect(['47.11', '471101', '47.11.1', '47,11,01'].filter(isNaceCode)).toEqual(
    [],
  )
})
