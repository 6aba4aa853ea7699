const TAX_NO_LENGTH = 10

const digitsOf = (text: string): Array<number> => [...text].map(Number)
const sum = (values: Array<number>): number =>
  values.reduce((total, value) => total + value, 0)

/** Drops the spaces that come along when a number is pasted. */
export function withoutSpaces(text: string): string {
  return text.replace(/[\s\u200b-\u200f]/g, '')
}

function taxNoCheckDigit(firstNine: string): number {
  const places = digitsOf(firstNine).map((digit, index) => {
    const shifted = (digit + 9 - index) % 10
    return shifted === 0 ? 0 : (shifted * 2 ** (9 - index)) % 9 || 9
  })
  return (10 - (sum(places) % 10)) % 10
}

function nationalIdCheckDigits(firstNine: string): string {
  const digits = digitsOf(firstNine)
  // Adding nine times a digit is subtracting it, modulo 10, and never goes negative.
  const tenth = sum(digits.map((d, index) => d * (index % 2 ? 9 : 7))) % 10
  return `${tenth}${(sum(digits) + tenth) % 10}`
}

/** A VKN: ten digits, the last of them a check digit. */
export function isTaxNo(text: string): boolean {
  return (
    /^\d{10}$/.test(text) &&
    taxNoCheckDigit(text.slice(0, 9)) === Number(text[9])
  )
}

/** A TCKN: eleven digits, no leading zero, the last two check digits. */
export function isNationalId(text: string): boolean {
  return (
    /^[1-9]\d{10}$/.test(text) &&
    nationalIdCheckDigits(text.slice(0, 9)) === text.slice(9)
  )
}

/**
 * Puts back the leading zeros that a spreadsheet's number cell drops, where the
 * check digit then passes. Fewer than six digits are more likely a row or
 * account number, one in ten of which would pass by chance.
 */
export function restoreLeadingZeros(text: string): string {
  const padded = text.padStart(TAX_NO_LENGTH, '0')
  return text.length >= 6 && isTaxNo(padded) ? padded : text
}

/** Nine digits that look unrelated for neighbouring seeds and never repeat below 900 million. */
function scatter(seed: number): string {
  return String(
    100_000_000n + ((BigInt(seed) * 387_420_491n + 7_654_321n) % 900_000_000n),
  )
}

/** A valid made-up VKN for tests, the demo and the benchmark. Distinct seeds give distinct numbers. */
export function makeTaxNo(seed: number): string {
  const body = scatter(seed)
  return `${body}${taxNoCheckDigit(body)}`
}

/** The same for a TCKN. */
export function makeNationalId(seed: number): string {
  const body = scatter(seed)
  return `${body}${nationalIdCheckDigits(body)}`
}
