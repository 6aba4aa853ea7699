import { foldForSearch } from './turkish-text'

const MAX_WORD_LETTERS = 24

/** The distinct words of a text, folded and cut to one length, for storing and asking alike. */
export function searchWords(text: string, maxWords: number): Array<string> {
  const words = new Set<string>()
  for (const [word] of foldForSearch(text).matchAll(/[\p{L}\p{N}]+/gu)) {
    if (words.size === maxWords) break
    words.add([...word].slice(0, MAX_WORD_LETTERS).join(''))
  }
  return [...words]
}
