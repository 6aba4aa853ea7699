import { withoutSpaces } from '@portal/domain/tax-numbers'
import { foldForSearch, turkishSortKey } from '@portal/domain/turkish-text'

/** Parts a client's names from its numbers in `search_text`. Folded text never holds it. */
export const NUMBERS_MARK = '\t'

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

/** Digits alone may be part of a number. In "Depo 12" they are part of a name. */
export function searchTerms(q: string): {
  digits?: string
  words?: Array<string>
} {
  const folded = foldForSearch(q)
  if (folded === '') return {}
  const digits = withoutSpaces(folded)
  return /^\d+$/.test(digits) ? { digits } : { words: folded.split(' ') }
}
