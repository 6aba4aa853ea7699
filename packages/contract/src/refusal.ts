import { z } from 'zod'
import type { Language, Phrase } from './phrase'

export const errorBody = z.looseObject({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
})
export type ErrorBody = z.infer<typeof errorBody>

/** An expected "no", with a message that is fit to show. */
export class Refusal extends Error {
  fields?: Record<string, Phrase>
  details?: Record<string, unknown>
  retryAfterSeconds?: number

  constructor(
    readonly status: number,
    readonly code: string,
    readonly phrase: Phrase,
  ) {
    super(phrase.en)
  }

  /** Shows the message beside a form field as well. */
  at(field: string): this {
    this.fields = { ...this.fields, [field]: this.phrase }
    return this
  }

  /** Adds members to the error body, such as the current state of a row. */
  with(details: Record<string, unknown>): this {
    this.details = details
    return this
  }

  retryAfter(seconds: number): this {
    this.retryAfterSeconds = Math.max(1, Math.ceil(seconds))
    return this
  }

  toBody(language: Language): ErrorBody {
    return {
      ...this.details,
      code: this.code,
      message: this.phrase[language],
      fields: this.fields && inLanguage(this.fields, language),
    }
  }
}

export function inLanguage(
  phrases: Record<string, Phrase>,
  language: Language,
): Record<string, string> {
  return Object.fromEntries(
    Object.entries(phrases).map(([key, phrase]) => [key, phrase[language]]),
  )
}

/** Declares a refusal. The server throws its result; the app compares `.code`. */
export function refusal<TArgs extends Array<unknown> = []>(
  status: number,
  code: string,
  say: Phrase | ((...args: TArgs) => Phrase),
): ((...args: TArgs) => Refusal) & { code: string } {
  const make = (...args: TArgs): Refusal =>
    new Refusal(status, code, typeof say === 'function' ? say(...args) : say)
  return Object.assign(make, { code })
}
