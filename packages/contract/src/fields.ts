import { z } from 'zod'
import { says } from './issues'

// Schemas for input. Replies use plain `z.string()`, which is quicker to check.

export const id = z.guid().toLowerCase()
export const idParams = z.object({ id })

export const MAX_IDS = 20_000
export const ids = z
  .array(id)
  .max(MAX_IDS)
  .overwrite((list) => [...new Set(list)])

/** Trimmed, composed text. PostgreSQL stores neither NUL nor half a surrogate pair. */
export function text(max: number): z.ZodString {
  return z
    .string()
    .trim()
    .normalize('NFC')
    .max(max)
    .refine(
      (value) => !/[\0\p{Surrogate}]/u.test(value),
      says({
        en: 'contains a character that cannot be stored',
        tr: 'kaydedilemeyen bir karakter içeriyor',
      }),
    )
}

export const email = z.string().trim().toLowerCase().max(254).check(z.email())

const inOurYears = (value: string): boolean => /^(19|20|21)/.test(value)
const outOfRange = says({
  en: 'the year must be between 1900 and 2199',
  tr: 'yıl 1900 ile 2199 arasında olmalı',
})

export const day = z.iso.date().refine(inOurYears, outOfRange)

/** Turned to UTC, because PostgreSQL takes fewer offsets than ISO 8601 allows. */
export const instant = z.iso
  .datetime({ offset: true, abort: true })
  .refine(inOurYears, outOfRange)
  .overwrite((value) => new Date(value).toISOString())

export const period = z
  .string()
  .refine(
    (value) => /^\d{4}-(0[1-9]|1[0-2])$/.test(value),
    says({ en: 'period invalid (YYYY-MM)', tr: 'dönem geçersiz' }),
  )
  .refine(inOurYears, outOfRange)
  .meta({ description: 'YYYY-MM', examples: ['2027-01'] })

/** Fits numeric(14,2). */
export const money = z
  .string()
  .refine(
    (value) => /^-?\d{1,12}(\.\d{1,2})?$/.test(value),
    says({ en: 'amount invalid (1234.50)', tr: 'tutar geçersiz' }),
  )
  .meta({ description: 'A decimal string', examples: ['1234.50'] })

/** A yes-or-no filter, which a query string carries as text. */
export const flag = z.union([z.boolean(), z.stringbool()])
