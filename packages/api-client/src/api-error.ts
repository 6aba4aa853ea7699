import type { ErrorBody } from '@portal/contract/refusal'

/** A failed call. Without a reply, `status` is 0 and the app words the message. */
export class ApiError extends Error {
  readonly code: string
  readonly fields: Record<string, string>

  constructor(
    readonly status: number,
    readonly body: ErrorBody,
  ) {
    super(body.message)
    this.code = body.code
    this.fields = body.fields ?? {}
  }

  /** Whether the same call may succeed later. */
  get retryable(): boolean {
    return this.status === 0 || this.status === 429 || this.status >= 500
  }
}
