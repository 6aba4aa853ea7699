import { isNationalId, isTaxNo } from '@portal/domain/tax-numbers'
import { returnTitleOf } from './read-return'
import { captures, theOnly } from './tokens'
import type { PaperKind } from '@portal/contract/returns'

/**
 * Whose paper this is, by its text alone. The register has no say here, or a
 * return whose taxpayer is unknown would go to its preparer.
 */
export interface Taxpayer {
  /** The likeliest number, if any stands out. */
  tax_id: string | null
  /** Other numbers that could be meant. Empty when the text leaves no doubt. */
  rivals: Array<string>
}

const MAX_RIVALS = 20
const NUMBER = String.raw`(?<![\d.,/-])(\d{10,11})(?![\d/-]|[.,]\d)`
const AFTER_LABEL = String.raw`(?: ?\([^)]*\))?[ :]*${NUMBER}`

const numbersAfter = (label: string, lines: Array<string>): Array<string> =>
  captures(lines, new RegExp(label + AFTER_LABEL))

function checkedNumbers(lines: Array<string>): Array<string> {
  const numbers = captures(lines, new RegExp(NUMBER))
  return [...new Set(numbers)].filter(
    (number) => isTaxNo(number) || isNationalId(number),
  )
}

const isPreparerHeading = (line: string): boolean => /\bduzenleyen\b/.test(line)

/** On a return read from the top, the preparer's part comes after the taxpayer's. */
function abovePreparer(lines: Array<string>): string | null {
  const heading = lines.findIndex(isPreparerHeading)
  const above = lines.slice(0, Math.max(heading, 0))
  const preparerFollows = checkedNumbers(lines.slice(heading)).length > 0
  return preparerFollows && returnTitleOf(above)
    ? theOnly(checkedNumbers(above))
    : null
}

export function readTaxpayer(
  lines: Array<string>,
  kind: PaperKind,
  fileName: string,
): Taxpayer {
  const numbers = checkedNumbers(lines)
  // A return labels its preparer with the short `No` too; a slip names nobody else.
  const label =
    kind === 'slip' ? 'kimlik (?:numarasi|no ?\\)?)' : 'vergi kimlik numarasi'
  const couldBePreparer = kind === 'return' && lines.some(isPreparerHeading)
  const certain =
    theOnly(numbersAfter(label, lines)) ??
    theOnly(numbers.filter((number) => fileName.includes(number))) ??
    (couldBePreparer ? null : theOnly(numbers))
  if (certain) return { tax_id: certain, rivals: [] }
  const likeliest = kind === 'return' ? abovePreparer(lines) : null
  return {
    tax_id: likeliest,
    rivals: numbers
      .filter((number) => number !== likeliest)
      .slice(0, MAX_RIVALS),
  }
}
