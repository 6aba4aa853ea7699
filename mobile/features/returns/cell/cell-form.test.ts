import { expect, it } from 'vitest'
import { initialValues, toCellInput } from './cell-form'

const pending = {
  status: 'pending',
  filed_at: null,
  amount: null,
  pay_by: null,
  due_date: '2027-01-28',
}
const filed = {
  ...pending,
  status: 'filed',
  filed_at: '2027-01-20',
  amount: '1250.50',
  pay_by: '2027-01-29',
}
const today = { status: 'filed', filed_at: '2027-01-25' }

function typed(cell, changes) {
  const initial = initialValues(cell, '2027-01-25')
  return toCellInput({ ...initial, ...changes }, initial)
}

it('files for today, and says nothing of an untouched amount', () => {
  expect(typed(pending, {})).toEqual(today)
  expect(typed(filed, {})).toEqual({ status: 'filed', filed_at: '2027-01-20' })
})

it.each([
  ['3.000', '3000.00'],
  ['1.234,5 TL', '1234.50'],
  ['0', '0.00'],
  ['1,234', '1,234'],
])('sends %s as %s, payable on the due date', (amount, sent) => {
  expect(typed(pending, { amount })).toEqual({
    ...today,
    amount: sent,
    pay_by: '2027-01-28',
  })
})

it('clears an emptied amount, and sends no figures with another status', () => {
  expect(typed(filed, { amount: ' ' })).toMatchObject({
    amount: null,
    pay_by: null,
  })
  expect(typed(filed, { status: 'n_a', amount: '5' })).toEqual({
    status: 'n_a',
    filed_at: null,
  })
})
