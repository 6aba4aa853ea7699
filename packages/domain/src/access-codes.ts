// Invite, reset and set-up codes are read aloud and typed on phones, so they
// use Crockford's alphabet: no I, L, O or U, and no difference of case.

export const CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ'
/** 80 bits: too many to guess, even from a copy of the stored hashes. */
export const CODE_LENGTH = 16

/** A code as it is hashed, however it was typed or pasted. */
export function bareCode(typed: string): string {
  return typed
    .replace(/[iıİl]/gi, '1')
    .replace(/o/gi, '0')
    .toUpperCase()
    .replace(/[^0-9A-Z]/g, '')
}

/** A code as it is shown: `7K2M-9XQD-4TBW-H3ZC`. */
export function groupedCode(bare: string): string {
  return bare.replace(/(.{4})(?=.)/g, '$1-')
}
