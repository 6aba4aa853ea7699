import { hashPassword } from 'better-auth/crypto'
import { and, eq, gt } from 'drizzle-orm'
import { wrongCode } from '@portal/contract/auth-refusals'
import { CODE_LENGTH, bareCode } from '@portal/domain/access-codes'
import { resetCodes } from '#/db/schema/invites'
import { enterOffice } from '#/db/scopes'
import { bindAuth } from './better-auth'
import { hashOfCode } from './codes'
import { lockLogin, replacePassword } from './login-store'
import { openSignIn } from './open-sign-in'
import { codeRequests, failuresFrom, guessesAt } from './sign-in-limits'
import type { PasswordReset } from '@portal/contract/auth'
import type { SignedIn } from '@portal/contract/session'
import type { Db } from '#/db/connection'
import type { Scope } from '#/db/scope'
import type { BoundAuth } from './better-auth'
import type { AuthContext, Visitor, Welcome } from './context'
import type { Login } from './login-store'

/** The ways in without the password. */
export interface Recovery {
  /** Calls `deliver` only for an active login, and tells the visitor nothing either way. */
  issueMailedCode: (
    email: string,
    visitor: Visitor,
    deliver: (scope: Scope, code: string, login: Login) => Promise<void>,
  ) => Promise<void>
  signInWithCode: (
    given: { email: string; code: string },
    visitor: Visitor,
    welcome: Welcome,
  ) => Promise<SignedIn>
  resetPassword: (
    reset: PasswordReset,
    visitor: Visitor,
    welcome: Welcome,
  ) => Promise<SignedIn>
  /** For whoever runs the server: works for the office of this address's active login. */
  asOfficeOf: <T>(
    email: string,
    work: (scope: Scope, userId: string) => Promise<T>,
  ) => Promise<T | undefined>
}

type Redeem = (db: Db, auth: BoundAuth) => Promise<Login | undefined>

function mailedCode(email: string, code: string): Redeem {
  return async (db, auth) => {
    const login = await lockLogin(db, { email })
    return (await auth.redeemMailedCode(email, code)) ? login : undefined
  }
}

function resetCode(code: string, now: Date): Redeem {
  return async (db) => {
    const [used] = await db
      .delete(resetCodes)
      .where(
        and(
          eq(resetCodes.code_hash, hashOfCode(code)),
          gt(resetCodes.expires_at, now.toISOString()),
        ),
      )
      .returning()
    return used && lockLogin(db, { id: used.user_id })
  }
}

export function createRecovery(context: AuthContext): Recovery {
  const { transact, secret, clock, limits } = context

  async function enterWith(
    redeem: Redeem,
    visitor: Visitor,
    welcome: Welcome,
    newPasswordHash?: string,
  ): Promise<SignedIn> {
    const signedIn = await transact(async (db) => {
      const auth = await bindAuth(db, secret)
      const login = await redeem(db, auth)
      if (!login) return undefined
      if (newPasswordHash) {
        await replacePassword(db, auth, login.id, newPasswordHash)
      }
      return openSignIn(context, db, auth, { login, visitor, welcome })
    })
    if (!signedIn) throw wrongCode().at('code')
    return signedIn
  }

  return {
    async issueMailedCode(email, visitor, deliver) {
      await limits.spend(codeRequests(email, visitor))
      await transact(async (db) => {
        const auth = await bindAuth(db, secret)
        const login = await lockLogin(db, { email })
        if (!login?.active) return
        const code = await auth.newMailedCode(email)
        const scope = await enterOffice(db, login.office_id, clock())
        await deliver(scope, code, login)
      })
    },

    signInWithCode: ({ email, code }, visitor, welcome) =>
      limits.countFailures(guessesAt('code', email, visitor), () =>
        enterWith(mailedCode(email, code), visitor, welcome),
      ),

    async resetPassword({ email, code, password }, visitor, welcome) {
      const mailed = email && bareCode(code).length < CODE_LENGTH
      const signedIn = await limits.countFailures(
        mailed ? guessesAt('code', email, visitor) : [failuresFrom(visitor)],
        async () =>
          enterWith(
            mailed ? mailedCode(email, code) : resetCode(code, clock()),
            visitor,
            welcome,
            await hashPassword(password),
          ),
      )
      const address = signedIn.profile.email
      if (address) {
        await limits.forgive(guessesAt('password', address, visitor)[0])
      }
      return signedIn
    },

    asOfficeOf: (email, work) =>
      transact(async (db) => {
        const login = await lockLogin(db, { email })
        if (!login?.active) return undefined
        return work(await enterOffice(db, login.office_id, clock()), login.id)
      }),
  }
}
