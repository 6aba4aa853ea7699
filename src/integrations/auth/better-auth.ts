import { drizzleAdapter } from 'better-auth/adapters/drizzle'
import { isAPIError } from 'better-auth/api'
import { betterAuth } from 'better-auth/minimal'
import { emailOTP } from 'better-auth/plugins/email-otp'
import { MAILED_CODE_DIGITS, MAILED_CODE_MINUTES } from '@portal/contract/auth'
import { credentials, sessions, users, verifications } from '#/db/schema/auth'
import { keyedHash } from './codes'
import type { InternalAdapter } from 'better-auth'
import type { Db } from '#/db/connection'

export const SIGN_IN_DAYS = 90

export interface BoundAuth {
  /** Its users, passwords, sessions and one-use values. */
  records: InternalAdapter
  newMailedCode: (email: string) => Promise<string>
  /** A right code is used up. A wrong one uses up a try, so commit either way. */
  redeemMailedCode: (email: string, code: string) => Promise<boolean>
}

/** Better Auth inside one of our transactions. Its own HTTP routes are never served. */
export async function bindAuth(db: Db, secret: string): Promise<BoundAuth> {
  const { api, $context } = betterAuth({
    secret,
    baseURL: 'http://localhost',
    database: drizzleAdapter(db, {
      provider: 'pg',
      schema: {
        user: users,
        session: sessions,
        account: credentials,
        verification: verifications,
      },
    }),
    session: {
      expiresIn: SIGN_IN_DAYS * 24 * 60 * 60,
      additionalFields: { clientId: { type: 'string', required: false } },
    },
    // Our tables leave out the columns for outside providers.
    advanced: { database: { generateId: 'uuid', validateSchema: false } },
    logger: { disabled: true },
    telemetry: { enabled: false },
    plugins: [
      emailOTP({
        otpLength: MAILED_CODE_DIGITS,
        expiresIn: MAILED_CODE_MINUTES * 60,
        allowedAttempts: 5,
        disableSignUp: true,
        storeOTP: { hash: (code) => Promise.resolve(keyedHash(code, secret)) },
        sendVerificationOTP: () =>
          Promise.reject(new Error('Codes go through the outbox.')),
      }),
    ],
  })

  // This kind of code proves the mailbox and leaves opening the sign-in to us.
  const type = 'email-verification'
  return {
    records: (await $context).internalAdapter,
    newMailedCode: (email) =>
      api.createVerificationOTP({ body: { email, type } }),
    redeemMailedCode: (email, code) =>
      api
        .verifyEmailOTP({ body: { email, otp: code.replace(/\s/g, '') } })
        .then(
          () => true,
          (error: unknown) => {
            if (isAPIError(error)) return false
            throw error
          },
        ),
  }
}
