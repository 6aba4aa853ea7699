import fc from 'fast-check'
import { expect, test } from 'vitest'
import {
  cleanFileName,
  createUniqueNamer,
  nameForType,
  portableName,
} from './file-names'

const anyText = fc.string({ unit: 'binary', maxLength: 300 })
const seeded = { seed: 1 }

test.each([
  ['Şubat ödeme İş.pdf'.normalize('NFD'), 'Şubat ödeme İş.pdf'],
  ['C:\\Users\\Ayşe\\fiş.jpg', 'fiş.jpg'],
  ['../../fatura.pdf', 'fatura.pdf'],
  ['fatura\u202Efdp.png', 'faturafdp.png'],
  ['..', 'dosya'],
  ['', 'dosya'],
  [`${'ş'.repeat(300)}.pdf`, `${'ş'.repeat(98)}.pdf`],
])('cleans %j', (sent, name) => {
  expect(cleanFileName(sent)).toBe(name)
})

test('a clean name is short, well formed and names no folder', () => {
  fc.assert(
    fc.property(anyText, (sent) => {
      const name = cleanFileName(sent)
      expect(Buffer.byteLength(name)).toBeLessThanOrEqual(200)
      expect(name).toMatch(/^[^/\\\p{Control}\p{Surrogate}]+$/u)
    }),
    seeded,
  )
})

test.each([
  ['IMG_1.HEIC', 'image/jpeg', 'IMG_1.jpg'],
  ['fiş.JPEG', 'image/jpeg', 'fiş.JPEG'],
  ['ekran.jpg', 'image/png', 'ekran.png'],
  ['fatura 01.2027', 'application/pdf', 'fatura 01.2027.pdf'],
  ['fatura.html', 'application/pdf', 'fatura.html.pdf'],
])('%s holding %s is named %s', (name, type, expected) => {
  expect(nameForType(name, type)).toBe(expected)
})

test.each([
  ['Işık İnşaat A.Ş.', 'Işık İnşaat A.Ş'],
  ['A/B: "C"', 'A_B_ _C_'],
  ['..', '_'],
  ['aux.pdf', 'aux_.pdf'],
])('%s is saved as %s', (name, expected) => {
  expect(portableName(name)).toBe(expected)
})

test('repeated paths are numbered, and never collide', () => {
  const unique = createUniqueNamer()
  expect(['a/x.pdf', 'a/X.pdf', 'a/x.pdf', 'b/x.pdf'].map(unique)).toEqual([
    'a/x.pdf',
    'a/X (2).pdf',
    'a/x (3).pdf',
    'b/x.pdf',
  ])
  const paths = fc.array(fc.constantFrom('x.pdf', 'X.pdf', 'x (2).pdf', 'x'))
  fc.assert(
    fc.property(paths, (list) => {
      const named = list.map(createUniqueNamer()).map((p) => p.toLowerCase())
      expect(new Set(named).size).toBe(list.length)
    }),
    seeded,
  )
})
