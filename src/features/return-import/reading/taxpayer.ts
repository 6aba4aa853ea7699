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
  /** Whether a rival may be someone else's number. On a slip, the others are nobody's. */
  maybePreparer: boolean
}

const MAX_RIVALS = 20
const TAXPAYERS_LABEL = 'vergi kimlik numarasi'
/** A return labels its preparer so too. */
const ANYONES_LABEL = String.raw`kimlik no ?\)?`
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

/** Papers joined into one PDF: whichever client got it would see the others'. */
export function namesSeveralTaxpayers(lines: Array<string>): boolean {
  const slips = lines.filter((line) => line.includes('ana vergi kodu')).length
  const returns = new Set(captures(lines, /\d{2}:\d{2}:\d{2}/)).size
  const labelled = new Set(numbersAfter(TAXPAYERS_LABEL, lines)).size
  const repeats =
    slips > 1 ||
    (returns > 1 &&
      lines.filter((line) => line.includes('onay zamani')).length > 1)
  return repeats && labelled !== 1 && checkedNumbers(lines).length > 1
}

export function readTaxpayer(
  lines: Array<string>,
  kind: PaperKind,
  fileName: string,
): Taxpayer {
  const numbers = checkedNumbers(lines)
  const namesPreparer = lines.some(isPreparerHeading)
  const likeliest = namesPreparer ? abovePreparer(lines) : null
  const inName = theOnly(numbers.filter((number) => fileName.includes(number)))
  const agreed = inName === likeliest ? inName : null
  const shortLabelled =
    kind === 'slip' ? numbersAfter(ANYONES_LABEL, lines) : []
  const alone = theOnly(shortLabelled) ?? inName ?? theOnly(numbers)
  const certain =
    theOnly(numbersAfter(TAXPAYERS_LABEL, lines)) ??
    (namesPreparer ? agreed : alone)
  if (certain) return { tax_id: certain, rivals: [], maybePreparer: false }
  return {
    tax_id: likeliest,
    rivals: numbers
      .filter((number) => number !== likeliest)
      .slice(0, MAX_RIVALS),
    maybePreparer: namesPreparer || kind === 'return',
  }
}
