import { describe, expect, it } from 'vitest'
import { blankCells, readCells } from '@portal/domain/invoice-cells'
import { draftLines } from './draft-table'

const draftOf = (given, extra = {}) => {
  const cells = { ...blankCells, ...given }
  return { ...readCells(cells).values, cells, origin: 'x', ...extra }
}
const sale = {
  number: 'A-1',
  date: '2027-01-03',
  counterparty: '0123456789',
  net: '1500.00',
  vat_rate: '20',
}

describe('draftLines', () => {
  it('tidies what was read and keeps what was not', () => {
    const [line] = draftLines([draftOf({ ...sale, total: '1,800' })], {}, [])
    expect(line.cells).toMatchObject({
      net: '1.500,00',
      vat: '',
      total: '1,800',
    })
    expect(line.problems).toEqual([{ field: 'total', code: 'unreadable' }])
  })

  it("names the buyer on the client's own sale", () => {
    const drafts = [draftOf(sale, { buyer: '1234567890' })]
    const counterparty = (numbers) =>
      draftLines(drafts, {}, numbers)[0].values.counterparty
    expect(counterparty([])).toBe('0123456789')
    expect(counterparty(['0123456789'])).toBe('1234567890')
  })

  it('applies corrections and removals by position', () => {
    const drafts = [draftOf({}), draftOf({}), draftOf({})]
    const corrections = { 0: null, 2: { ...blankCells, ...sale } }
    expect(draftLines(drafts, corrections, [])).toMatchObject([
      { position: 1, unread: true },
      { position: 2, unread: false, problems: [] },
    ])
  })
})
