/** WhatsApp wants the country code and nothing but digits. A national number is taken as Turkish. */
function internationalDigits(phone: string): string | null {
  const digits = phone.replace(/\D/g, '')
  const mobile = /^(?:0090|90)?0?(5\d{9})$/.exec(digits)
  if (mobile) return `90${mobile[1]}`
  const foreign = /^\s*(\+|00)/.test(phone) && digits.replace(/^00/, '')
  return foreign && !foreign.startsWith('90') ? foreign : null
}

/** Opens the installed WhatsApp with the message typed in. Null for a landline or no number. */
export function whatsAppLink(
  phone: string | null,
  text: string,
): string | null {
  const digits = internationalDigits(phone ?? '')
  return (
    digits && `whatsapp://send?phone=${digits}&text=${encodeURIComponent(text)}`
  )
}
