import { expect, test } from 'vitest'
import { factsOf } from './event-facts'

test.each([
  ['update', { change: 'assigned' }, { outcome: 'assigned' }],
  ['update', { restored: true }, { outcome: 'restored' }],
  [
    'update',
    { type: 'vat', period: '2026-12' },
    { type: 'vat', period: '2026-12' },
  ],
  [
    'export',
    { review: 'accepted', category: 'receipt' },
    { category: 'receipt' },
  ],
  ['update', { change: 'unheard of', period: null, type: 7 }, {}],
  ['download', null, {}],
])('%s with %j', (action, detail, facts) => {
  expect(factsOf({ action, detail })).toEqual(facts)
})
