// Excel reads a CSV cell as if it were typed: as a formula, a number or a date.

const FORMULA_START = /^'*[=+\-@\t\r＝＋－＠]/
const LOOKS_NUMERIC = /^[+(]?\d[\d .,:/()+eE-]{0,200}$/
const SURVIVES_AS_NUMBER = /^[1-9]\d{0,10}$/

/** Writes text so that Excel neither runs it nor drops its zeros nor makes a date of it. */
export function shieldText(text: string): string {
  if (SURVIVES_AS_NUMBER.test(text)) return text
  if (LOOKS_NUMERIC.test(text)) return `="${text}"`
  return FORMULA_START.test(text) ? `'${text}` : text
}

export function unshieldText(cell: string): string {
  if (cell.startsWith("'") && FORMULA_START.test(cell)) return cell.slice(1)
  return /^="([^"]*)"$/.exec(cell)?.[1] ?? cell
}
