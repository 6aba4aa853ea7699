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

/** On a return read from the top, the preparer's part comes after the taxpayer's. Empty for any other order. */
function abovePreparer(lines: Array<string>): Array<string> {
  const heading = lines.findIndex(isPreparerHeading)
  const above = lines.slice(0, Math.max(heading, 0))
  const preparerFollows = checkedNumbers(lines.slice(heading)).length > 0
  return preparerFollows && returnTitleOf(above) ? checkedNumbers(above) : []
}

/** Papers joined into one PDF: whichever client got it would see the others'. */
export function namesSeveralTaxpayers(lines: Array<string>): boolean {
  const linesWith = (words: string): number =>
    lines.filter((line) => line.includes(words)).length
  const labelled = new Set(numbersAfter(TAXPAYERS_LABEL, lines))
  const times = new Set(captures(lines, /\d{2}:\d{2}:\d{2}/))
  // One return repeats its approval on each page, and two can be approved in the same second.
  const returns = Math.min(
    linesWith('onay zamani'),
    Math.max(times.size, labelled.size),
  )
  const papers = linesWith('ana vergi kodu') + returns
  const taxpayer = theOnly([...labelled])
  const isOnEach = taxpayer !== null && linesWith(taxpayer) >= papers
  return papers > 1 && !isOnEach && checkedNumbers(lines).length > 1
}

export function readTaxpayer(
  lines: Array<string>,
  kind: PaperKind,
  fileName: string,
): Taxpayer {
  const numbers = checkedNumbers(lines)
  const namesPreparer = lines.some(isPreparerHeading)
  const above = abovePreparer(lines)
  const likeliest = theOnly(above)
  // The label alone does not make a number in the preparer's part the taxpayer's.
  const labelled = numbersAfter(TAXPAYERS_LABEL, lines).filter(
    (number) => above.length === 0 || above.includes(number),
  )
  const inName = theOnly(numbers.filter((number) => fileName.includes(number)))
  const agreed = inName === likeliest ? inName : null
  const shortLabelled =
    kind === 'slip' ? numbersAfter(ANYONES_LABEL, lines) : []
  const alone = theOnly(shortLabelled) ?? inName ?? theOnly(numbers)
  const certain = theOnly(labelled) ?? (namesPreparer ? agreed : alone)
  if (certain) return { tax_id: certain, rivals: [], maybePreparer: false }
  return {
    tax_id: likeliest,
    rivals: numbers
      .filter((number) => number !== likeliest)
      .slice(0, MAX_RIVALS),
    maybePreparer: namesPreparer || kind === 'return',
  }
}
