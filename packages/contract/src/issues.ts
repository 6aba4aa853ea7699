import { Refusal } from './refusal'
import type { Phrase } from './phrase'
import type { z } from 'zod'

type Issue = z.core.$ZodIssue

/** Gives a `.refine` its own message: `.refine(test, says({ en, tr }))`. */
export function says(
  phrase: Phrase,
  path?: Array<string | number>,
): { message: string; params: { phrase: Phrase }; path?: typeof path } {
  return { message: phrase.en, params: { phrase }, ...(path && { path }) }
}

const required: Phrase = {
  en: 'this field is required',
  tr: 'bu alan zorunludur',
}
const invalid: Phrase = { en: 'this value is invalid', tr: 'bu değer geçersiz' }

const formats: Partial<Record<string, Phrase>> = {
  email: { en: 'e-mail address invalid', tr: 'e-posta adresi geçersiz' },
  guid: { en: 'id invalid', tr: 'kayıt numarası geçersiz' },
  date: { en: 'date invalid (YYYY-MM-DD)', tr: 'tarih geçersiz' },
  datetime: {
    en: 'time invalid (ISO 8601 with an offset)',
    tr: 'tarih ya da saat geçersiz',
  },
}

function explainMinimum(origin: string, minimum: number | bigint): Phrase {
  if (origin === 'string' && minimum === 1) return required
  if (origin === 'string') {
    return {
      en: `at least ${minimum} characters are needed`,
      tr: `en az ${minimum} karakter olmalı`,
    }
  }
  return origin === 'array'
    ? { en: `choose at least ${minimum}`, tr: `en az ${minimum} seçim yapın` }
    : { en: `must be at least ${minimum}`, tr: `en az ${minimum} olmalı` }
}

function explainMaximum(origin: string, maximum: number | bigint): Phrase {
  if (origin === 'string') {
    return {
      en: `at most ${maximum} characters are allowed`,
      tr: `en çok ${maximum} karakter olabilir`,
    }
  }
  return origin === 'array'
    ? {
        en: `at most ${maximum} items are allowed`,
        tr: `en çok ${maximum} kayıt olabilir`,
      }
    : { en: `must be at most ${maximum}`, tr: `en çok ${maximum} olabilir` }
}

function explain(issue: Issue): Phrase {
  switch (issue.code) {
    case 'custom':
      return (issue.params?.phrase as Phrase | undefined) ?? invalid
    case 'invalid_type':
      return issue.input == null ? required : invalid
    case 'invalid_format':
      return formats[issue.format] ?? invalid
    case 'too_small':
      return explainMinimum(issue.origin, issue.minimum)
    case 'too_big':
      return explainMaximum(issue.origin, issue.maximum)
    case 'invalid_value':
      if (issue.input == null) return required
      return {
        en: `must be one of: ${issue.values.join(', ')}`,
        tr: `şunlardan biri olmalı: ${issue.values.join(', ')}`,
      }
    default:
      return invalid
  }
}

type Checked<T> =
  { ok: true; value: T } | { ok: false; fields: Record<string, Phrase> }

/** Validates for forms and routes alike. Keys are paths: `officers.0.full_name`. */
export function check<T extends z.ZodType>(
  schema: T,
  input: unknown,
): Checked<z.output<T>> {
  const result = schema.safeParse(input, { reportInput: true })
  if (result.success) return { ok: true, value: result.data }
  const fields: Record<string, Phrase> = {}
  for (const issue of result.error.issues) {
    fields[issue.path.join('.')] ??= explain(issue)
  }
  return { ok: false, fields }
}

const FIELDS_IN_MESSAGE = 5

/** The 422 for faulty fields. Its message names the first few of them. */
export function invalidFields(fields: Record<string, Phrase>): Refusal {
  const first = Object.entries(fields).slice(0, FIELDS_IN_MESSAGE)
  const list = (language: keyof Phrase): string =>
    first
      .map(([path, phrase]) => `${path && `${path}: `}${phrase[language]}`)
      .join('; ')
  const error = new Refusal(422, 'invalid', { en: list('en'), tr: list('tr') })
  error.fields = fields
  return error
}

export function parseOrRefuse<T extends z.ZodType>(
  schema: T,
  input: unknown,
): z.output<T> {
  const result = check(schema, input)
  if (!result.ok) throw invalidFields(result.fields)
  return result.value
}
