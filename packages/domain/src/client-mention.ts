import { isAskingWord } from './question'
import { ENDING } from './spoken-period'
import { foldForSearch } from './turkish-text'

export interface NamedClient {
  id: string
  name: string
  tax_no: string | null
  national_id: string | null
}

export interface Mention<T> {
  /** Those that fit best. Several, where the words fit several equally. */
  clients: Array<T>
  /** The sentence without the name, so that "Ekim Tarım" is not October. */
  rest: string
  /** Words written like a name that fit no client. */
  stranger: string | null
}

const WORD = /([\p{L}\p{N}]+)(?:['’]\p{L}+)?/gu
const ending = new RegExp(`^(?:s?[iu])?${ENDING}$`)

interface Word {
  written: string
  folded: string
  asking: boolean
  opensSentence: boolean
}

function wordsIn(sentence: string): Array<Word> {
  return [...sentence.matchAll(WORD)].map(
    ({ 0: written, 1: stem = '', index }) => {
      const folded = foldForSearch(stem)
      const opensSentence = /(^|[.!?\n])\s*$/.test(sentence.slice(0, index))
      return { written, folded, asking: isAskingWord(folded), opensSentence }
    },
  )
}

/** A client can be meant only if its folded name or number holds one of these. */
export function nameFragments(sentence: string): Array<string> {
  return wordsIn(sentence.normalize('NFC'))
    .filter((word) => !word.asking)
    .map(({ folded }) =>
      /^\d+$/.test(folded)
        ? folded
        : folded.slice(0, 3).replace(/(?<=..)g/, ''),
    )
}

function wordsOf(text: string): Array<string> {
  return foldForSearch(text).match(/[\p{L}\p{N}]+/gu) ?? []
}

function fits({ folded, asking }: Word, nameWord: string): boolean {
  if (folded === nameWord) return true
  if (asking || nameWord.length < 3) return false
  // An ending softens a final k: "Işık", "Işığın".
  const stem = [nameWord, nameWord.replace(/k$/, 'g')].find((form) =>
    folded.startsWith(form),
  )
  return stem !== undefined && ending.test(folded.slice(stem.length))
}

/** The words that name this client: with its first word, or leaving no other word over. */
function wordsNaming(client: NamedClient, words: Array<Word>): Array<Word> {
  const byNumber = words.filter(
    ({ folded }) => folded === client.tax_no || folded === client.national_id,
  )
  if (byNumber.length > 0) return byNumber
  const name = wordsOf(client.name)
  const naming = name.flatMap(
    (part) => words.find((word) => fits(word, part)) ?? [],
  )
  if (naming.every((word) => word.asking)) return []
  const opensName = words.some((word) => fits(word, name[0] ?? ''))
  const leavesNone = words.every((word) => word.asking || naming.includes(word))
  return opensName || leavesNone ? naming : []
}

function strangerIn(sentence: string, words: Array<Word>): string | null {
  const shouted = !/\p{Ll}/u.test(sentence)
  const unknown = words.filter((word) => !word.asking)
  const likeAName = unknown.some(
    (word) =>
      /['’]|^\d{10,11}$/.test(word.written) ||
      (!shouted && !word.opensSentence && /^\p{Lu}/u.test(word.written)),
  )
  if (!likeAName) return null
  return unknown
    .filter(({ written }) => /['’]|^[\p{Lu}\d]/u.test(written))
    .map(({ written }) => written.replace(/['’].*/, ''))
    .join(' ')
}

/** Finds the client that a sentence names, by name or by number. */
export function findMention<T extends NamedClient>(
  sentence: string,
  clients: Array<T>,
): Mention<T> {
  const text = sentence.normalize('NFC')
  const words = wordsIn(text)
  const named = clients.map((client) => ({
    client,
    naming: wordsNaming(client, words),
  }))
  const most = named.reduce(
    (top, { naming }) => Math.max(top, naming.length),
    1,
  )
  const best = named.filter(({ naming }) => naming.length === most)
  const [first] = best
  if (!first)
    return { clients: [], rest: text, stranger: strangerIn(text, words) }
  let index = 0
  return {
    clients: best.map(({ client }) => client),
    rest: text.replace(WORD, (written) => {
      const word = words[index++]
      return word && first.naming.includes(word) ? '' : written
    }),
    stranger: null,
  }
}
