import { withoutSpaces } from '@portal/domain/tax-numbers'
import { foldForSearch, turkishSortKey } from '@portal/domain/turkish-text'

/** Parts a client's names from its numbers in `search_text`. Folded text never holds it. */
const NUMBERS_MARK = '\t'

interface Searchable {
  name: string
  tax_no?: string | null
  national_id?: string | null
  officers?: Array<{ full_name: string }>
}

/** The stored columns by which a client is sorted and found. */
export function lookupColumns(client: Searchable): {
  sort_key: string
  search_text: string
} {
  const names = [
    client.name,
    ...(client.officers ?? []).map(({ full_name }) => full_name),
  ]
  return {
    sort_key: turkishSortKey(client.name),
    search_text: [
      foldForSearch(names.join(' ')),
      client.tax_no,
      client.national_id,
    ].join(NUMBERS_MARK),
  }
}

export const containing = (part: string): string =>
  `%${part.replace(/[\\%_]/g, '\\$&')}%`

/**
 * What a search asks for: its parts, and the `like` patterns that `search_text` must all match.
 * Digits alone may be part of a number. In "Depo 12" they are part of a name.
 */
export function searchTerms(
  q = '',
): { parts: Array<string>; patterns: Array<string> } | undefined {
  const folded = foldForSearch(q)
  if (folded === '') return undefined
  const digits = withoutSpaces(folded)
  if (/^\d+$/.test(digits))
    return { parts: [digits], patterns: [containing(digits)] }
  const parts = folded.split(' ')
  const beforeBothNumbers = `${NUMBERS_MARK}%`.repeat(2)
  return {
    parts,
    patterns: parts.map((part) => containing(part) + beforeBothNumbers),
  }
}
