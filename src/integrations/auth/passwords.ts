import { hashPassword, verifyPassword } from 'better-auth/crypto'
import { wrongCredentials } from '@portal/contract/auth-refusals'
import { unauthorized } from '@portal/contract/common-refusals'
import { wrongPassword } from '@portal/contract/passwords'
import { enterUser } from '#/db/scopes'
import { bindAuth } from './better-auth'
import { lockLogin, replacePassword, tokenOf } from './login-store'
import { openSignIn } from './open-sign-in'
import { guessesAt } from './sign-in-limits'
import type { PasswordChange } from '@portal/contract/me'
import type { SignedIn } from '@portal/contract/session'
import type { Db } from '#/db/connection'
import type { Caller, UserScope } from '#/db/scope'
import type { AuthContext, Visitor, Welcome } from './context'
import type { Login } from './login-store'

export interface Passwords {
  signIn: (
    given: { email: string; password: string },
    visitor: Visitor,
    welcome: Welcome,
  ) => Promise<SignedIn>
  /** Before a grave step. Refuses with a 422 at `field`. Never call it inside a transaction. */
  confirmPassword: (
    caller: Caller,
    password: string,
    visitor: Visitor,
    field?: string,
  ) => Promise<void>
  changePassword: (
    caller: Caller,
    change: PasswordChange,
    visitor: Visitor,
    afterwards: (scope: UserScope) => Promise<void>,
  ) => Promise<void>
}

interface Claim {
  email: string
  password: string
  visitor: Visitor
  refuse: () => Error
}

/**
 * Hashing takes a tenth of a second, so it runs between transactions, and takes
 * as long where there is no login.
 */
export async function provePassword(
  { limits }: AuthContext,
  login: Login | undefined,
  { email, password, visitor, refuse }: Claim,
): Promise<Login> {
  const counters = guessesAt('password', email, visitor)
  const proven = await limits.countFailures(counters, async () => {
    const hash = login?.passwordHash
    if (!hash) await hashPassword(password)
    else if (await verifyPassword({ hash, password })) return login
    throw refuse()
  })
  await limits.forgive(counters[0])
  return proven
}

/** A reset may have come between the proof and the transaction that relies on it. */
export async function lockProven(db: Db, proven: Login): Promise<Login> {
  const login = await lockLogin(db, { id: proven.id })
  if (login?.passwordHash !== proven.passwordHash) throw wrongCredentials()
  return login
}

export function createPasswords(context: AuthContext): Passwords {
  const { transact, secret, clock } = context

  async function proveOwn(
    caller: Caller,
    password: string,
    visitor: Visitor,
    field: string,
  ): Promise<Login> {
    const login = await transact((db) => lockLogin(db, { id: caller.user_id }))
    if (!login) throw unauthorized()
    const refuse = (): Error => wrongPassword().at(field)
    const { email } = login
    return provePassword(context, login, { email, password, visitor, refuse })
  }

  return {
    async signIn({ email, password }, visitor, welcome) {
      const proven = await provePassword(
        context,
        await transact((db) => lockLogin(db, { email })),
        { email, password, visitor, refuse: wrongCredentials },
      )
      return transact(async (db) => {
        const login = await lockProven(db, proven)
        const auth = await bindAuth(db, secret)
        return openSignIn(context, db, auth, { login, visitor, welcome })
      })
    },

    async confirmPassword(caller, password, visitor, field = 'password') {
      await proveOwn(caller, password, visitor, field)
    },

    async changePassword(caller, change, visitor, afterwards) {
      const { current_password, password } = change
      const proven = await proveOwn(
        caller,
        current_password,
        visitor,
        'current_password',
      )
      const hash = await hashPassword(password)
      await transact(async (db) => {
        const { id } = await lockProven(db, proven)
        const token = await tokenOf(db, caller)
        const auth = await bindAuth(db, secret)
        await replacePassword(db, auth, id, hash, caller.session_id)
        await afterwards(await enterUser(db, token, clock()))
      })
    },
  }
}
