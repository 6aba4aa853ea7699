import { createHash, createHmac, randomInt } from 'node:crypto'
import {
  CODE_ALPHABET,
  CODE_LENGTH,
  bareCode,
  groupedCode,
} from '@portal/domain/access-codes'

export function hashOfCode(typed: string): string {
  return createHash('sha256').update(bareCode(typed)).digest('base64url')
}

/** An invite, reset or set-up code. Show the code once and store the hash. */
export function newCode(): { code: string; code_hash: string } {
  const letters = Array.from({ length: CODE_LENGTH }, () =>
    CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length)),
  )
  const code = groupedCode(letters.join(''))
  return { code, code_hash: hashOfCode(code) }
}

/** For values few enough to try one by one against a copy of the database. */
export function keyedHash(value: string, secret: string): string {
  // The prefix keeps these apart from token signatures under the same secret.
  return createHmac('sha256', secret)
    .update(`hash:${value}`)
    .digest('base64url')
}
