/** Lower case without marks, so that `isik`, `ışık` and `IŞIK` are one word. */
export function foldForSearch(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/\p{Mark}/gu, '')
    .replaceAll('ı', 'i')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim()
}

const ALPHABET = '0123456789abcçdefgğhıijklmnoöpqrsştuüvwxyz'
const FIRST_RANK = '0'.charCodeAt(0)
const ranks = new Map(
  [...ALPHABET].map((letter, rank) => [
    letter,
    String.fromCharCode(FIRST_RANK + rank),
  ]),
)

/**
 * An ASCII key whose byte order is Turkish alphabetical order. Databases
 * disagree on Turkish collation, so names are sorted by this instead.
 */
export function turkishSortKey(text: string): string {
  const lower = text
    .normalize('NFC')
    .replaceAll('İ', 'i')
    .replaceAll('I', 'ı')
    .toLowerCase()
  return [...lower]
    .map((char) => ranks.get(char) ?? ranks.get(foldForSearch(char)) ?? ' ')
    .join('')
    .replace(/ +/g, ' ')
    .trim()
}
