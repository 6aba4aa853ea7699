import { expect, test } from 'vitest'
import { neighboursOf, readFilter, searchHref } from './document-links'

test('a filter survives its address, and nonsense in one is left out', () => {
  const filter = { q: 'Şubat & %50', period: '2027-02', of_returns: false }
  const { searchParams } = new URL(searchHref('/office', filter), 'http://app')
  expect(readFilter(Object.fromEntries(searchParams))).toEqual(filter)
  expect(readFilter({ period: '2027-13', category: 'invoice', q: '' })).toEqual(
    {
      category: 'invoice',
    },
  )
})

test('a document that has left the list still has its neighbours', () => {
  const [c, b, a] = ['c', 'b', 'a'].map((id) => ({ id, uploaded_at: '2027' }))
  expect(neighboursOf([c, b, a], b)).toEqual({ previous: c, next: a })
  expect(neighboursOf([c, a], b)).toEqual({ previous: c, next: a })
  expect(neighboursOf([c, b], b).next).toBeUndefined()
})
