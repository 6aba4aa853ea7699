import pLimit from 'p-limit'
import { RateLimiterDrizzle } from 'rate-limiter-flexible'
import { tooOften } from '@portal/contract/common-refusals'
import { Refusal } from '@portal/contract/refusal'
import { rateLimits } from '#/db/schema/auth'
import { keyedHash } from './codes'
import type { Db } from '#/db/connection'
import type { AuthContext } from './context'

export interface Limit {
  name: string
  times: number
  minutes: number
}

/** A limit and whom it counts: a user, an office, an address. */
export type Counter = [Limit, string]

/** Counted in the database, so they hold across servers. Never call them inside a transaction. */
export interface Limits {
  /** Counts a use, or refuses with 429 and counts nothing. */
  spend: (counters: Array<Counter>, times?: number) => Promise<void>
  /** Runs an attempt unless too many have failed. A refusal counts as a failure. */
  countFailures: <T>(
    counters: Array<Counter>,
    attempt: () => Promise<T>,
  ) => Promise<T>
  forgive: (counter: Counter) => Promise<void>
}

/** Bounds the guesses that slip past a limit in parallel, and scrypt's 32 MB each. */
const ATTEMPTS_AT_ONCE = 3

export function createLimits({
  transact,
  secret,
}: Pick<AuthContext, 'transact' | 'secret'>): Limits {
  const inTurn = pLimit(ATTEMPTS_AT_ONCE)

  function limiterOf(db: Db, limit: Limit): RateLimiterDrizzle {
    return new RateLimiterDrizzle({
      storeClient: db,
      schema: rateLimits,
      keyPrefix: limit.name,
      points: limit.times,
      duration: limit.minutes * 60,
      clearExpiredByTimeout: false,
    })
  }

  function forEach(
    counters: Array<Counter>,
    step: (limiter: RateLimiterDrizzle, key: string) => Promise<unknown>,
  ): Promise<void> {
    return transact(async (db) => {
      for (const [limit, subject] of counters) {
        await step(limiterOf(db, limit), keyedHash(subject, secret))
      }
    })
  }

  return {
    spend: (counters, times = 1) =>
      forEach(counters, async (limiter, key) => {
        const { consumedPoints, msBeforeNext } = await limiter.penalty(
          key,
          times,
        )
        if (consumedPoints > limiter.points) {
          throw tooOften().retryAfter(msBeforeNext / 1000)
        }
      }),

    countFailures: (counters, attempt) =>
      inTurn(async () => {
        await forEach(counters, async (limiter, key) => {
          const state = await limiter.get(key)
          if (state?.remainingPoints === 0) {
            throw tooOften().retryAfter(state.msBeforeNext / 1000)
          }
        })
        try {
          return await attempt()
        } catch (error) {
          if (error instanceof Refusal && error.status !== 429) {
            await forEach(counters, (limiter, key) => limiter.penalty(key))
          }
          throw error
        }
      }),

    forgive: (counter) =>
      forEach([counter], (limiter, key) => limiter.delete(key)),
  }
}
