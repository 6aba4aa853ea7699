import { inSystemTransaction } from '#/db/transaction'
import { createJoining } from './joining'
import { createLimits } from './limits'
import { createPasswords } from './passwords'
import { createRecovery } from './recovery'
import { createRegistrations } from './registration'
import { createSignIns } from './sign-ins'
import type { Database } from '#/db/database'
import type { Clock } from '#/db/scopes'
import type { Settings } from '#/env'
import type { AuthContext } from './context'
import type { Joining } from './joining'
import type { Limits } from './limits'
import type { Passwords } from './passwords'
import type { Recovery } from './recovery'
import type { Registrations } from './registration'
import type { SignIns } from './sign-ins'

/** Each of these opens its own transactions, so none may be called inside one. */
export type Auth = Registrations & Passwords & Recovery & Joining & SignIns

export function createAuth({
  database,
  secret,
  clock,
  settings,
}: {
  database: Database
  secret: string
  clock: Clock
  settings: Settings
}): { auth: Auth; limits: Limits } {
  const transact: AuthContext['transact'] = (work) =>
    inSystemTransaction(database, work)
  const limits = createLimits({ transact, secret })
  const context = { transact, secret, clock, limits }
  return {
    limits,
    auth: {
      ...createRegistrations(context, settings),
      ...createPasswords(context),
      ...createRecovery(context),
      ...createJoining(context),
      ...createSignIns(context),
    },
  }
}
