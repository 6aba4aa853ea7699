import { expect, test } from 'vitest'
import { SCREENS_KEPT, keptPlaces, placesOf } from './screen-places'

const isTab = (name) => name === 'clients'
const clients = (key, params) => ({ key, name: 'clients', params })
const task = (key) => ({ key, name: 'task' })
const drawn = (visits, known = new Map()) =>
  Object.fromEntries(keptPlaces(placesOf(visits, known, isTab)))

test('visits to a tab share a place, unless a link sets its filters', () => {
  expect(
    drawn([clients('a'), task('b'), clients('c'), clients('d', { q: 'x' })]),
  ).toEqual({ clients: 'c', b: 'b', d: 'd' })
})

test('a tab keeps its place when its address changes', () => {
  const known = placesOf([clients('a')], new Map(), isTab)
  expect(drawn([clients('a', { selected: '1' })], known)).toEqual({
    clients: 'a',
  })
})

test('the places visited longest ago are dropped', () => {
  const tasks = Array.from({ length: SCREENS_KEPT }, (_, n) => task(`t${n}`))
  const places = drawn([clients('a'), ...tasks, clients('b')])
  expect(places).toMatchObject({ clients: 'b', t1: 't1' })
  expect(places).not.toHaveProperty('t0')
})
