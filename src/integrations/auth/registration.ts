import { randomUUID } from 'node:crypto'
import { hashPassword } from 'better-auth/crypto'
import { addDays } from 'date-fns/addDays'
import { setupCodeNeeded } from '@portal/contract/auth-refusals'
import { offices } from '#/db/schema/offices'
import { profiles } from '#/db/schema/people'
import { bindAuth } from './better-auth'
import { hashOfCode, newCode } from './codes'
import { createLogin } from './login-store'
import { openSignIn } from './open-sign-in'
import { REGISTRATIONS, failuresFrom } from './sign-in-limits'
import type { Registration } from '@portal/contract/auth'
import type { SignedIn } from '@portal/contract/session'
import type { Settings } from '#/env'
import type { AuthContext, Visitor, Welcome } from './context'

export interface Registrations {
  register: (
    registration: Registration,
    visitor: Visitor,
    welcome: Welcome,
  ) => Promise<SignedIn>
  /** Good for one registration within a day. For the server's console only. */
  issueSetupCode: () => Promise<string>
}

export function createRegistrations(
  context: AuthContext,
  settings: Settings,
): Registrations {
  const { transact, secret, clock, limits } = context

  async function createOffice(
    { office_name, email, password, ...optional }: Registration,
    visitor: Visitor,
    welcome: Welcome,
  ): Promise<SignedIn> {
    const passwordHash = await hashPassword(password)
    return transact(async (db) => {
      const auth = await bindAuth(db, secret)
      if (!settings.registrationOpen) {
        const used = await auth.records.consumeVerificationValue(
          `setup:${hashOfCode(optional.setup_code ?? '')}`,
        )
        if (!used) throw setupCodeNeeded().at('setup_code')
      }

      const created_at = clock().toISOString()
      const office_id = randomUUID()
      const login = { id: randomUUID(), role: 'owner', active: true } as const
      await db
        .insert(offices)
        .values({ id: office_id, name: office_name, created_at })
      await db.insert(profiles).values({
        ...login,
        office_id,
        email,
        display_name: optional.display_name ?? office_name,
        language: visitor.language,
        created_at,
      })
      await createLogin(db, auth, { id: login.id, email }, passwordHash)
      return openSignIn(context, db, auth, { login, visitor, welcome })
    })
  }

  return {
    async register(registration, visitor, welcome) {
      // A local server has only its own machine's people to count.
      if (settings.tls ?? settings.trustedProxies) {
        await limits.spend([[REGISTRATIONS, visitor.address]])
      }
      return limits.countFailures([failuresFrom(visitor)], () =>
        createOffice(registration, visitor, welcome),
      )
    },

    issueSetupCode: () =>
      transact(async (db) => {
        const { code, code_hash } = newCode()
        const { records } = await bindAuth(db, secret)
        await records.createVerificationValue({
          identifier: `setup:${code_hash}`,
          value: '',
          expiresAt: addDays(new Date(), 1),
        })
        return code
      }),
  }
}
