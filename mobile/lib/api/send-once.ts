import { ApiError } from '@portal/api-client'

/** A second tap this soon after a quick reply was meant as the same tap. */
const DOUBLE_TAP_MS = 500

interface Attempt {
  key: string
  reply?: Promise<unknown>
  answeredAt?: number
}

export interface Sent<T> {
  reply: Promise<T>
  /** Nothing was sent: `reply` is that of the same write a moment ago. */
  repeated: boolean
}

export type SendOnce = <T>(
  signature: string,
  send: (key: string) => Promise<T>,
) => Sent<T>

/**
 * A write that is under way is not sent again, and one that got no answer is
 * retried under its first idempotency key.
 */
export function createSendOnce(
  newKey: () => string,
  now: () => number = Date.now,
): SendOnce {
  const attempts = new Map<string, Attempt>()

  return <T>(signature: string, send: (key: string) => Promise<T>): Sent<T> => {
    for (const [other, { answeredAt }] of attempts) {
      if (answeredAt === undefined) continue
      if (other !== signature || now() - answeredAt > DOUBLE_TAP_MS)
        attempts.delete(other)
    }
    const attempt = attempts.get(signature) ?? { key: newKey() }
    if (attempt.reply)
      return { reply: attempt.reply as Promise<T>, repeated: true }

    attempts.set(signature, attempt)
    const reply = send(attempt.key)
    attempt.reply = reply
    reply.then(
      () => (attempt.answeredAt = now()),
      (error: unknown) => {
        attempt.reply = undefined
        if (!(error instanceof ApiError && error.retryable))
          attempts.delete(signature)
      },
    )
    return { reply, repeated: false }
  }
}
