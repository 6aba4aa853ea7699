import { expect, test } from 'vitest'
import { comingPayments } from './coming-payments'

const filed = (amount, pay_by) => ({
  status: 'filed',
  amount,
  pay_by,
  due_date: '2027-01-28',
})

test('adds up what is to pay from today on, to the kuruş', () => {
  const cells = [
    filed('0.10', null),
    filed('1234.20', '2027-01-26'),
    filed('500.00', '2027-01-25'),
    filed('0.00', '2027-01-26'),
    filed(null, null),
    { ...filed(null, null), status: 'pending' },
  ]
  expect(comingPayments(cells, '2027-01-26')).toEqual({
    count: 2,
    total: '1234.30',
    firstDay: '2027-01-26',
  })
  expect(comingPayments(cells, '2027-01-29').count).toBe(0)
})
