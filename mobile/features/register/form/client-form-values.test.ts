import { expect, test } from 'vitest'
import { newClient } from '@portal/contract/client-fields'
import {
  blankValues,
  compareEdits,
  toInput,
  valuesOf,
} from './client-form-values'

const client = {
  name: 'Kaya Gıda',
  kind: 'company',
  tax_no: '1234567890',
  national_id: null,
  tax_office: null,
  nace_code: '47.11.01',
  book_type: 'balance_sheet',
  track_from: '2027-01',
  phone: null,
  email: null,
  officers: [
    { full_name: 'Ali', role: 'partner', share_pct: 0 },
    { full_name: 'Gül', role: 'manager', share_pct: null },
  ],
  notes: null,
}

test('a form that nobody touched gives the client back', () => {
  expect(newClient.parse(toInput(valuesOf(client)))).toEqual(client)
})

test('a national ID that was typed before choosing Company is not sent', () => {
  const values = {
    ...blankValues('2027-01'),
    name: 'A',
    tax_no: '1234567890',
    national_id: '123',
  }
  expect(newClient.parse(toInput(values)).national_id).toBeNull()
})

test("another person's changes are taken over, except where both changed a field", () => {
  const current = {
    ...client,
    phone: '0212',
    notes: 'theirs',
    email: 'same@example.com',
  }
  const typed = {
    ...valuesOf(client),
    name: 'Yeni',
    notes: 'mine',
    email: 'same@example.com',
  }
  expect(compareEdits(client, current, typed)).toEqual({
    taken: ['phone'],
    clashing: ['notes'],
  })
})
