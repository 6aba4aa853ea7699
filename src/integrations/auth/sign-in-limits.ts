import type { Visitor } from './context'
import type { Counter, Limit } from './limits'

const DAY = 24 * 60

// A stranger's ten guesses lock only their own address out of an account.
const PER_ACCOUNT_AND_ADDRESS: Limit = { name: 'pair', times: 10, minutes: 15 }
const PER_ACCOUNT: Limit = { name: 'account', times: 50, minutes: 15 }
const PER_ADDRESS: Limit = { name: 'address', times: 100, minutes: 15 }

export const REGISTRATIONS: Limit = { name: 'register', times: 30, minutes: 60 }

export function failuresFrom({ address }: Visitor): Counter {
  return [PER_ADDRESS, address]
}

/** Passwords and codes count apart, so that a forgotten password does not block its reset. */
export function guessesAt(
  what: 'password' | 'code',
  email: string,
  visitor: Visitor,
): [own: Counter, ...rest: Array<Counter>] {
  return [
    [PER_ACCOUNT_AND_ADDRESS, `${what} ${email} ${visitor.address}`],
    [PER_ACCOUNT, `${what} ${email}`],
    failuresFrom(visitor),
  ]
}

export function codeRequests(email: string, visitor: Visitor): Array<Counter> {
  return [
    [{ name: 'codes', times: 5, minutes: 15 }, email],
    [{ name: 'daily-codes', times: 20, minutes: DAY }, email],
    [{ name: 'address-codes', times: 200, minutes: 60 }, visitor.address],
  ]
}
