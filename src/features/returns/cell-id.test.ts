import fc from 'fast-check'
import { expect, it } from 'vitest'
import { z } from 'zod'
import { periodFor } from '@portal/domain/days'
import { taxTypes } from '@portal/domain/return-periods'
import { addressOf, cellIdOf } from './cell-id'

it('gives every cell a uuid that leads back to it', () => {
  const cells = fc.record({
    client_id: fc.uuid({ version: 4 }),
    type: fc.constantFrom(...taxTypes),
    period: fc
      .tuple(
        fc.integer({ min: 1900, max: 2199 }),
        fc.integer({ min: 1, max: 12 }),
      )
      .map(([year, month]) => periodFor(year, month)),
  })
  fc.assert(
    fc.property(cells, (cell) => {
      const address = addressOf(z.uuidv4().parse(cellIdOf(cell)))
      expect(address).toMatchObject({ type: cell.type, period: cell.period })
      expect(cell.client_id.startsWith(address.clientPart)).toBe(true)
    }),
    { seed: 5 },
  )
})

it.each(['0202701', '6202701', '1202713', '1000001', 'abcdef0'])(
  'finds no cell at an id that ends in %s',
  (ending) => {
    expect(addressOf(`00000000-0000-4000-8000-00000${ending}`)).toBeNull()
  },
)
