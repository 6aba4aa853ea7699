import { DrizzleQueryError } from 'drizzle-orm'
import { pino } from 'pino'
import type { Logger } from 'pino'

/** Database errors quote a query's values and whole rows, so only these members are logged. */
function describeError(thrown: unknown): object {
  const error = thrown instanceof DrizzleQueryError ? thrown.cause : thrown
  const { message, code, stack, cause } = Object(error) as NodeJS.ErrnoException
  return { message, code, stack, cause: cause && describeError(cause) }
}

export function createLog(level: string): Logger {
  return pino(
    {
      level,
      base: null,
      timestamp: pino.stdTimeFunctions.isoTime,
      serializers: { err: describeError },
    },
    process.stdout,
  )
}
