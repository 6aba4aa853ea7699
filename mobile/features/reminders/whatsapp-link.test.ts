import { expect, test } from 'vitest'
import { whatsAppLink } from './whatsapp-link'

test.each([
  ['0532 123 45 67', '905321234567'],
  ['(532) 123-4567', '905321234567'],
  ['+90 (0532) 123 45 67', '905321234567'],
  ['0049 151 2345678', '491512345678'],
])('%s is dialled as %s', (phone, digits) => {
  expect(whatsAppLink(phone, 'Fiş & dekont')).toBe(
    `whatsapp://send?phone=${digits}&text=Fi%C5%9F%20%26%20dekont`,
  )
})

test.each(['0212 555 00 00', '+90 212 555 00 00', '', null])(
  '%s has no link',
  (phone) => expect(whatsAppLink(phone, 'Merhaba')).toBeNull(),
)
