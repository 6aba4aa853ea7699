const TURKISH_NUMBER = /^(?:\+?90|0090|0)?([2-58]\d\d)(\d{3})(\d\d)(\d\d)$/

/** The first number in a field that may hold two, or an extension, without its punctuation. */
function firstNumber(text: string): string {
  const [first = ''] = /\+?[\d(][\d ().-]*/.exec(text) ?? []
  return first.replace(/[^\d+]/g, '')
}

/** What a `tel:` link dials. */
export function dialablePhone(text: string): string {
  return firstNumber(text).replace(TURKISH_NUMBER, '+90$1$2$3$4')
}

/** `0532 000 00 01` for a Turkish number however it was typed. Anything else stays as it is. */
export function readablePhone(text: string): string {
  const bare = text.replace(/[ ().-]/g, '')
  return TURKISH_NUMBER.test(bare)
    ? bare.replace(TURKISH_NUMBER, '0$1 $2 $3 $4')
    : text
}
