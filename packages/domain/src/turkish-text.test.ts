import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { foldForSearch, turkishSortKey } from './turkish-text'

const byKey = (a, b) => {
  const [left, right] = [turkishSortKey(a), turkishSortKey(b)]
  return left < right ? -1 : Number(left > right)
}

describe('foldForSearch', () => {
  it.each([
    'isik',
    'ışık',
    'inş',
    'INSAAT',
    'İNŞ'.normalize('NFD'),
    'ışık   inşaat',
  ])('lets "%s" find IŞIK İNŞAAT', (typed) => {
    expect(foldForSearch('IŞIK İNŞAAT')).toContain(foldForSearch(typed))
  })

  it('keeps punctuation', () => {
    expect(foldForSearch(' %100 Öz_Kâğıt ')).toBe('%100 oz_kagit')
  })
})

describe('turkishSortKey', () => {
  it('puts names in Turkish order, whatever their case', () => {
    const names = [
      '3M',
      'Ada',
      'Ada Yapı',
      'ADANA',
      'Cuma',
      'çam',
      'Gül',
      'Irmak',
      'ışık',
      'İnci',
      'Oya',
      'Ömer',
      'Su',
      'Şan',
      'Uz',
      'Ünal',
      'Zeki',
    ]
    expect(names.toReversed().sort(byKey)).toEqual(names)
  })

  it('treats a circumflex and decomposed letters as the plain word', () => {
    expect(turkishSortKey('Kâğıt')).toBe(
      turkishSortKey('KAĞIT'.normalize('NFD')),
    )
  })

  it("orders words as ICU's Turkish collation does", () => {
    const collator = new Intl.Collator('tr', { sensitivity: 'base' })
    const word = fc.stringMatching(/^[a-zA-ZçğıöşüÇĞİÖŞÜ]{1,4}$/)
    fc.assert(
      fc.property(word, word, (a, b) => {
        expect(byKey(a, b)).toBe(collator.compare(a, b))
      }),
      { seed: 1, numRuns: 3000 },
    )
  })

  it('is plain ASCII for any text', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary' }), (text) => {
        expect(turkishSortKey(text)).toMatch(/^[ -~]*$/)
      }),
      { seed: 1 },
    )
  })
})
